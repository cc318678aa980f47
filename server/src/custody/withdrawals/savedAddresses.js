import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {MAX_SAVED_ADDRESSES, labelProblem} from '@exchange/core/savedAddresses';
import {v7 as newId} from 'uuid';
import {lockUser} from '../../accounts/users.js';
import {ApiError, invalid, notFound} from '../../platform/errors.js';
import {OPTIONAL_IDEMPOTENCY_HEADERS} from '../../platform/idempotency.js';
import {ID_PARAMS} from '../../platform/paging.js';
import {
  NO_CONTENT,
  STRING,
  UUID,
  choice,
  created,
  listOf,
  nullable,
  object,
  replies,
  text,
} from '../../platform/schemas.js';
import {ADDRESS_TEXT, MEMO_TEXT} from './schemas.js';

const COLUMNS = 'id, asset, address, memo, label';

const SAVED_ADDRESS = object({
  id: UUID,
  asset: STRING,
  address: STRING,
  memo: nullable(STRING),
  label: STRING,
});

const NEW_ADDRESS = {
  summary: 'Save an address under a label, or rename one that is saved',
  headers: OPTIONAL_IDEMPOTENCY_HEADERS,
  body: object(
    {asset: choice(CRYPTO_SYMBOLS), address: ADDRESS_TEXT, label: text(1000)},
    {memo: MEMO_TEXT},
  ),
  response: created(SAVED_ADDRESS),
};

/** The user's address book. Saving an address does not confirm it: its first withdrawal still needs the code. */
export function setUpSavedAddresses(app, {db, accounts, destinations}) {
  const listOfUser = (source, userId) =>
    source.query(
      `SELECT ${COLUMNS} FROM saved_addresses WHERE user_id = $1 ORDER BY lower(label), id`,
      [userId],
    );

  async function save(tx, {userId, id, asset, address, memo, label}) {
    await lockUser(tx, userId);
    const saved = await tx.one(
      `INSERT INTO saved_addresses (user_id, id, asset, address, memo, label)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (user_id, asset, address, memo) DO UPDATE SET label = $6 RETURNING ${COLUMNS}`,
      [userId, id, asset, address, memo, label],
    );
    if ((await listOfUser(tx, userId)).length > MAX_SAVED_ADDRESSES) {
      const message = `You can save ${MAX_SAVED_ADDRESSES} addresses. Remove one first.`;
      throw new ApiError(422, 'address_limit', message);
    }
    return saved;
  }

  accounts.onDeletion((tx, userId) =>
    tx.query('DELETE FROM saved_addresses WHERE user_id = $1', [userId]),
  );

  app.get(
    '/saved-addresses',
    {
      schema: {
        summary: 'List saved addresses',
        response: replies(object({items: listOf(SAVED_ADDRESS)})),
      },
    },
    async ({user}) => ({items: await listOfUser(db, user.id)}),
  );

  app.post(
    '/saved-addresses',
    {schema: NEW_ADDRESS},
    async ({user, body}, reply) => {
      const problem = labelProblem(body.label);
      if (problem) throw invalid(problem, 'label');
      const wanted = {
        ...(await destinations.ofCoins(body)),
        userId: user.id,
        id: newId(),
        asset: body.asset,
        label: body.label.trim(),
      };
      const saved = await db.transaction(tx => save(tx, wanted));
      reply.code(saved.id === wanted.id ? 201 : 200);
      return saved;
    },
  );

  app.delete(
    '/saved-addresses/:id',
    {
      schema: {
        summary: 'Remove a saved address',
        params: ID_PARAMS,
        response: NO_CONTENT,
      },
    },
    async ({user, params}, reply) => {
      const removed = await db.one(
        'DELETE FROM saved_addresses WHERE user_id = $1 AND id = $2 RETURNING id',
        [user.id, params.id],
      );
      if (!removed) throw notFound('saved address');
      return reply.code(204).send();
    },
  );
}
