import {PAIRS} from '@exchange/core/assets';
import {MAX as MAX_ID} from 'uuid';
import {failedNews, filledNews} from './orderNews.js';
import {orderOf} from './orderRows.js';
import {tradePosting} from './tradePosting.js';

const pairsWith = asset =>
  PAIRS.filter(pair => pair.split('-').includes(asset));

/** Reads orders, and keeps the books of those that wait for a payment. */
export function createOrders({
  db,
  clock,
  ledger,
  notifications,
  payments,
  tellUser,
}) {
  async function find(source, userId, id) {
    const row = await source.one(
      'SELECT * FROM orders WHERE user_id = $1 AND id = $2',
      [userId, id],
    );
    if (!row) return undefined;
    const [order] = await payments.attach(source, [orderOf(row)]);
    return order;
  }

  /** Newest first, with one more than `limit` if there is a next page. */
  async function list(
    userId,
    {asset = null, status = null, cursor = MAX_ID, limit},
  ) {
    const rows = await db.query(
      `SELECT * FROM orders
       WHERE user_id = $1 AND ($2::text[] IS NULL OR pair = ANY($2))
         AND ($3::text IS NULL OR status = $3) AND id < $4
       ORDER BY id DESC LIMIT $5`,
      [userId, asset && pairsWith(asset), status, cursor, limit + 1],
    );
    return payments.attach(db, rows.map(orderOf));
  }

  async function announce(tx, row) {
    const [order] = await payments.attach(tx, [orderOf(row)]);
    await tellUser(tx, order.userId, {type: 'order', order});
    return order;
  }

  async function awaitPayment(tx, quote) {
    const row = await tx.one(
      `INSERT INTO orders
         (user_id, id, pair, side, amount, avg_price, fee, total, fee_eur, total_eur, pay_method, status, created_at)
       VALUES ($1, $2, $3, 'buy', $4, $5, $6, $7, $8, $9, $10, 'awaiting_payment', $11)
       RETURNING *`,
      [
        quote.userId,
        quote.id,
        quote.pair,
        quote.amount,
        quote.price,
        quote.fee,
        quote.total,
        quote.feeEur,
        quote.totalEur,
        quote.payMethod,
        new Date(clock.now()),
      ],
    );
    return announce(tx, row);
  }

  async function end(tx, {userId, id}, {status, failReason = null, news}) {
    const filledAt = status === 'filled' ? new Date(clock.now()) : null;
    const row = await tx.one(
      `UPDATE orders SET status = $3, fail_reason = $4, filled_at = $5
       WHERE user_id = $1 AND id = $2 AND status = 'awaiting_payment' RETURNING *`,
      [userId, id, status, failReason, filledAt],
    );
    if (!row) throw new Error(`Order ${id} has already ended`);
    await announce(tx, row);
    if (news) {
      await notifications.notify(tx, userId, {
        type: 'order',
        subjectId: id,
        ...news,
      });
    }
  }

  return {
    find,
    list,
    awaitPayment,
    async fillFromProvider(tx, order) {
      await ledger.post(tx, tradePosting(order));
      await end(tx, order, {status: 'filled', news: filledNews(order)});
    },
    fail: (tx, order, failReason) =>
      end(tx, order, {
        status: 'failed',
        failReason,
        news: failedNews(order, failReason),
      }),
    cancel: (tx, order) => end(tx, order, {status: 'cancelled'}),
  };
}
