import {conflict} from './errors.js';

/** The headers of a request that moves money and may be repeated. */
export const IDEMPOTENCY_HEADERS = {
  type: 'object',
  required: ['idempotency-key'],
  properties: {
    'idempotency-key': {type: 'string', minLength: 1, maxLength: 200},
  },
};

/**
 * The keys that users have spent on one kind of request. An `attempt` is `{userId, key,
 * body}`, and two bodies are the same request if `fingerprintOf` gives the same text.
 */
export function idempotencyKeys({
  subject,
  table,
  keyColumn = 'key',
  resultColumn,
  fingerprintOf,
}) {
  /** Resolves with `{result}` for a repeat, and refuses a key that was spent on another request. */
  async function find(source, {userId, key, body}) {
    const spent = await source.one(
      `SELECT request, ${resultColumn} AS result FROM ${table} WHERE user_id = $1 AND ${keyColumn} = $2`,
      [userId, key],
    );
    if (!spent || spent.request === fingerprintOf(body)) return spent;
    throw conflict(
      'idempotency_conflict',
      `This key was already used for another ${subject}.`,
    );
  }

  /** Call it under the user's lock, once `find` has found nothing there. */
  const spend = (tx, {userId, key, body}, result) =>
    tx.query(
      `INSERT INTO ${table} (user_id, ${keyColumn}, request, ${resultColumn}) VALUES ($1, $2, $3, $4)`,
      [userId, key, fingerprintOf(body), result],
    );

  return {find, spend};
}

/** A handler for `make(attempt, request)`, which resolves with `{result, isNew}`. */
export const idempotent = make => async (request, reply) => {
  const {user, headers, body} = request;
  const attempt = {userId: user.id, key: headers['idempotency-key'], body};
  const {result, isNew} = await make(attempt, request);
  reply.code(isNew ? 201 : 200);
  return result;
};
