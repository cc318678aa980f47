import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {ID_PARAMS, PAGE_QUERY, pageOf} from '../platform/paging.js';
import {BOOLEAN, DECIMAL, nullable, object, text} from '../platform/schemas.js';
import {forStaff} from '../platform/staffRoute.js';
import {readTxHash} from './txHash.js';
import {staffViewOf} from './withdrawalRows.js';

const COIN = {enum: CRYPTO_SYMBOLS};
const ADDRESS = text(200);
const TX_HASH = {type: 'string', pattern: '^[A-Za-z0-9_-]{1,128}$'};

export function addStaffRoutes(
  app,
  {db, pool, transfers, decisions, reserves},
) {
  app.get('/ops/addresses', forStaff('Count the deposit pool'), async () => ({
    items: await pool.counts(),
  }));

  app.post(
    '/ops/addresses',
    forStaff('Add to the deposit pool', {
      body: object({
        asset: COIN,
        addresses: {type: 'array', items: ADDRESS, minItems: 1, maxItems: 1000},
      }),
    }),
    ({body}) => pool.load(body.asset, body.addresses),
  );

  app.post(
    '/ops/transfers',
    forStaff('Report an incoming transfer; safe to repeat', {
      body: object(
        {
          asset: COIN,
          address: ADDRESS,
          amount: DECIMAL,
          txHash: TX_HASH,
          status: {enum: ['pending', 'confirmed', 'dropped']},
        },
        {
          memo: nullable(text(1000)),
          output: {type: 'integer', minimum: 0, maximum: 1_000_000},
          anotherOutput: BOOLEAN,
          correction: BOOLEAN,
        },
      ),
    }),
    ({body}) =>
      transfers.report({...body, txHash: readTxHash(body.txHash, body.asset)}),
  );

  app.get(
    '/ops/withdrawals',
    forStaff('List withdrawals', {
      querystring: object(
        {},
        {...PAGE_QUERY, status: {enum: ['processing', 'sent', 'rejected']}},
      ),
    }),
    async ({query: {status = 'processing', cursor = null, limit}}) => {
      const rows = await db.query(
        `SELECT * FROM withdrawals WHERE status = $1 AND ($2::uuid IS NULL OR id < $2)
         ORDER BY id DESC LIMIT $3`,
        [status, cursor, limit + 1],
      );
      return pageOf(rows.map(staffViewOf), limit);
    },
  );

  app.post(
    '/ops/withdrawals/:id/release',
    forStaff('Record coins as sent, or pay cash out', {
      params: ID_PARAMS,
      body: nullable(object({}, {txHash: TX_HASH})),
    }),
    async ({params, body}) =>
      staffViewOf(await decisions.release(params.id, body?.txHash)),
  );

  app.post(
    '/ops/withdrawals/:id/reject',
    forStaff('Return the whole amount', {
      params: ID_PARAMS,
      body: object({reason: {...text(300), pattern: '\\S'}}),
    }),
    async ({params, body}) =>
      staffViewOf(await decisions.reject(params.id, body.reason.trim())),
  );

  app.get('/ops/reserves', forStaff('What is held against what is owed'), () =>
    reserves.report(),
  );

  app.post(
    '/ops/reserves',
    forStaff('Record a count of the coins held', {
      body: object({asset: COIN, cold: DECIMAL, hot: DECIMAL}),
    }),
    ({body}) => reserves.record(body),
  );
}
