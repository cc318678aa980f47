import {PAIRS} from '@exchange/core/assets';
import {MAX as MAX_ID} from 'uuid';
import {ORDER_COLUMNS, eventOf, rowOf} from './orderRows.js';

const pairsWith = asset =>
  PAIRS.filter(pair => pair.split('-').includes(asset));

const page = condition => `
  SELECT ${ORDER_COLUMNS} FROM orders WHERE user_id = $1 AND id < $2 AND ${condition}
  ORDER BY id DESC LIMIT $3`;

/** Each filter has an index, so a page costs the same however many orders it skips. */
function listQuery({asset, status, quoteId}) {
  const hasStatus = '($5::text IS NULL OR status = $5)';
  if (quoteId) return [page('quote_id = $4'), [quoteId]];
  if (status && status !== 'filled') {
    return [
      page(`status <> 'filled' AND status = $4 AND pair = ANY($5)`),
      [status, asset ? pairsWith(asset) : PAIRS],
    ];
  }
  if (!asset) return [page(status ? `status = 'filled'` : 'true'), []];
  return [
    `SELECT ${ORDER_COLUMNS} FROM unnest($4::text[]) AS wanted,
       LATERAL (${page(`pair = wanted AND ${hasStatus}`)}) AS newest
     ORDER BY id DESC LIMIT $3`,
    [pairsWith(asset), status ?? null],
  ];
}

/** Stored orders, and every change to one but its fill. Each change also tells the user. */
export function createOrders({db, notifications, payments, tellUser}) {
  const findBy = column => async (source, userId, id) => {
    const rows = await source.query(
      `SELECT ${ORDER_COLUMNS} FROM orders WHERE user_id = $1 AND ${column} = $2`,
      [userId, id],
    );
    return (await payments.attach(source, rows))[0];
  };
  const find = findBy('id');

  /** Newest first, with one more than `limit` if there is a next page. */
  async function list(userId, {cursor = MAX_ID, limit, ...filters}) {
    const [sql, values] = listQuery(filters);
    const rows = await db.query(sql, [userId, cursor, limit + 1, ...values]);
    return payments.attach(db, rows);
  }

  async function announce(tx, {userId, id}) {
    const order = await find(tx, userId, id);
    tellUser(tx, userId, {type: 'order', order});
    return order;
  }

  /** Stores a new order, or the end of a waiting one. */
  async function save(tx, order) {
    const saved = await tx.one(
      `INSERT INTO orders (${ORDER_COLUMNS})
       SELECT ${ORDER_COLUMNS} FROM jsonb_populate_record(NULL::orders, $1::text::jsonb)
       ON CONFLICT (user_id, id) DO UPDATE
         SET status = excluded.status, fail_reason = excluded.fail_reason
         WHERE orders.status = 'awaiting_payment'
       RETURNING id`,
      [JSON.stringify(rowOf(order))],
    );
    if (!saved) throw new Error(`Order ${order.id} has already ended`);
    return announce(tx, order);
  }

  return {
    find,
    findByQuote: findBy('quote_id'),
    list,
    announce,
    awaitPayment: (tx, order) =>
      save(tx, {...order, status: 'awaiting_payment'}),
    cancel: (tx, order) => save(tx, {...order, status: 'cancelled'}),

    async fail(tx, order, failReason) {
      const failed = await save(tx, {...order, status: 'failed', failReason});
      await notifications.notify(tx, order.userId, eventOf(failed));
      return failed;
    },

    async countWaiting(source, userId) {
      const {count} = await source.one(
        `SELECT count(*) FROM orders WHERE user_id = $1 AND status <> 'filled' AND status = 'awaiting_payment'`,
        [userId],
      );
      return count;
    },
  };
}
