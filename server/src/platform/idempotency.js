import {createHash} from 'node:crypto';
import {HOUR_MS} from '@exchange/core/durations';
import {NIL as STAFF} from 'uuid';
import {prune} from './database/prune.js';
import {conflict} from './errors.js';
import {object} from './schemas.js';

const KEPT_FOR = '7 days';
const KEY = {'idempotency-key': {type: 'string', minLength: 1, maxLength: 200}};

/** The headers of a request that moves money and may be repeated. */
export const IDEMPOTENCY_HEADERS = object(KEY);
/** The headers of any other request that creates something. */
export const OPTIONAL_IDEMPOTENCY_HEADERS = object({}, KEY);

/** The query of a list that can be asked for what one key made. */
export const KEY_QUERY = {key: KEY['idempotency-key']};

const digestOf = body =>
  createHash('sha256')
    .update(JSON.stringify(Object.entries(body ?? {}).sort()))
    .digest('base64url');

/**
 * The keys that have been spent on one kind of request. An `attempt` is `{userId, key,
 * body}`, and two bodies are the same request if `fingerprintOf` gives the same text.
 * The `subject` is stored with each key. Keys last a week, or for good if it `movesMoney`.
 */
export function idempotencyKeys({
  subject,
  fingerprintOf = digestOf,
  movesMoney = false,
}) {
  /** Resolves with `{result}` for a repeat, and refuses a key that was spent on another request. */
  async function find(source, {userId, key, body}) {
    if (!key) return undefined;
    const spent = await source.one(
      'SELECT request, result FROM idempotency_keys WHERE user_id = $1 AND subject = $2 AND key = $3',
      [userId, subject, key],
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
      `INSERT INTO idempotency_keys (user_id, subject, key, request, result, expires_at)
       VALUES ($1, $2, $3, $4, $5::text::jsonb, now() + $6::text::interval)`,
      [
        userId,
        subject,
        key,
        fingerprintOf(body),
        result && JSON.stringify(result),
        movesMoney ? null : KEPT_FOR,
      ],
    );

  /**
   * Both steps, for a request that is one transaction. `make()` resolves with something
   * that has an `id`, and for a repeat `show(id)` gives it as it now is.
   */
  async function once(tx, attempt, {make, show}) {
    if (!attempt.key) return {result: await make(), isNew: true};
    await tx.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
      `${attempt.userId} ${subject} ${attempt.key}`,
    ]);
    const spent = await find(tx, attempt);
    if (spent) return {result: await show(spent.result), isNew: false};
    const result = await make();
    await spend(tx, attempt, result.id);
    return {result, isNew: true};
  }

  /** The id of what a key made, so that a client can ask about a lost reply without sending again. */
  async function idMadeWith(source, userId, key) {
    const spent = await source.one(
      'SELECT result FROM idempotency_keys WHERE user_id = $1 AND subject = $2 AND key = $3',
      [userId, subject, key],
    );
    return spent?.result;
  }

  return {find, spend, once, idMadeWith};
}

/** A handler for `make(attempt, request)`, which resolves with `{result, isNew}`. */
export const idempotent =
  (make, {status = 201} = {}) =>
  async (request, reply) => {
    const {user, headers, body} = request;
    const key = headers['idempotency-key'];
    const attempt = {userId: user?.id ?? STAFF, key, body};
    const {result, isNew} = await make(attempt, request);
    reply.code(isNew ? status : 200);
    return result;
  };

export const pruneIdempotencyKeys = ({db, clock, jobs}) =>
  jobs.every('prune idempotency keys', HOUR_MS, () =>
    prune(db, 'idempotency_keys', 'expires_at < $1', [new Date(clock.now())]),
  );
