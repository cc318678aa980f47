import {ID_PARAMS, PAGE_QUERY, pageOf} from '../../platform/paging.js';
import {nullable, object, page, replies, text} from '../../platform/schemas.js';
import {forTreasury} from '../../platform/staffRoute.js';
import {TX_HASH} from '../txHash.js';
import {COLUMNS, staffViewOf} from './rows.js';
import {STAFF_VIEW, STATUS} from './schemas.js';

export function addWithdrawalStaffRoutes(app, {db, decisions, reviewOf}) {
  async function withReview(row) {
    const view = staffViewOf(row);
    return row.decidedAt ? view : {...view, ...(await reviewOf(row))};
  }

  app.get(
    '/ops/withdrawals',
    forTreasury('List withdrawals, with warnings on those to decide', {
      querystring: object({}, {...PAGE_QUERY, status: STATUS}),
      response: replies(page(STAFF_VIEW)),
    }),
    async ({query: {status = 'processing', cursor = null, limit}}) => {
      const rows = await db.query(
        `SELECT ${COLUMNS} FROM withdrawals WHERE status = $1 AND ($2::uuid IS NULL OR id < $2)
         ORDER BY id DESC LIMIT $3`,
        [status, cursor, limit + 1],
      );
      const {items, nextCursor} = pageOf(rows, limit);
      return {items: await Promise.all(items.map(withReview)), nextCursor};
    },
  );

  app.post(
    '/ops/withdrawals/:id/release',
    forTreasury('Record coins as sent, or pay cash out', {
      params: ID_PARAMS,
      body: nullable(object({}, {txHash: TX_HASH})),
      response: replies(STAFF_VIEW),
    }),
    async ({params, body}) =>
      staffViewOf(await decisions.release(params.id, body?.txHash)),
  );

  app.post(
    '/ops/withdrawals/:id/reject',
    forTreasury('Return all that has not left', {
      params: ID_PARAMS,
      body: object({reason: {...text(300), pattern: '\\S'}}),
      response: replies(STAFF_VIEW),
    }),
    async ({params, body}) =>
      staffViewOf(await decisions.reject(params.id, body.reason.trim())),
  );
}
