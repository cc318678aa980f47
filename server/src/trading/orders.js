import {PAIRS} from '@exchange/core/assets';
import {CONVERSION_PAIRS} from '@exchange/core/conversions';
import {MAX as MAX_ID} from 'uuid';
import {conflict} from '../platform/errors.js';
import {ORDER_COLUMNS, eventOf, rowOf} from './orderRows.js';

export const pairsWith = asset =>
  [...PAIRS, ...CONVERSION_PAIRS].filter(pair =>
    pair.split('-').includes(asset),
  );

export const notCancellable = ({status}) =>
  conflict(
    'not_cancellable',
    `This order has already ${['filled', 'cancelled'].includes(status) ? 'been ' : ''}${status}.`,
  );

const page = condition => `
  SELECT ${ORDER_COLUMNS} FROM orders WHERE user_id = $1 AND id < $2 AND ${condition}
  ORDER BY id DESC LIMIT $3`;

/** Each filter has an index, so a page costs the same however many orders it skips. */
function listQuery({asset, status, quoteId, planId}) {
  const hasStatus = '($5::text IS NULL OR status = $5)';
  if (quoteId) return [page('quote_id = $4'), [quoteId]];
  if (planId)
    return [page(`plan_id = $4 AND ${hasStatus}`), [planId, status ?? null]];
  if (status && status !== 'filled') {
    return [
      page(
        `status <> 'filled' AND status = $4 AND coalesce(pair = ANY($5), true)`,
      ),
      [status, asset ? pairsWith(asset) : null],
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
export function createOrders({db, clock, notifications, payments, tellUser}) {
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

  /** Stores a new order, or a change to a waiting one. */
  async function save(tx, order) {
    const saved = await tx.one(
      `INSERT INTO orders (${ORDER_COLUMNS})
       SELECT ${ORDER_COLUMNS} FROM jsonb_populate_record(NULL::orders, $1::text::jsonb)
       ON CONFLICT (user_id, id) DO UPDATE
         SET status = excluded.status, fail_reason = excluded.fail_reason, held_up_at = excluded.held_up_at
         WHERE orders.status IN ('open', 'awaiting_payment')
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
    add: save,

    /** The order of each `{userId, id}`. */
    findEach: (source, wanted) =>
      source.query(
        `SELECT ${ORDER_COLUMNS}
         FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS wanted (owner, wanted_id, place),
           LATERAL (SELECT ${ORDER_COLUMNS} FROM orders WHERE user_id = owner AND id = wanted_id LIMIT 1) AS found
         ORDER BY place`,
        [wanted.map(({userId}) => userId), wanted.map(({id}) => id)],
      ),

    /** All that are `open`, or all that are `awaiting_payment`. Each is a bounded number. */
    withStatus: (source, userId, status) =>
      source.query(
        `SELECT ${ORDER_COLUMNS} FROM orders WHERE user_id = $1 AND status <> 'filled' AND status = $2`,
        [userId, status],
      ),

    /** Ends it unfilled. A cancellation is no news. */
    async end(tx, order, status, failReason = null) {
      const ended = await save(tx, {...order, status, failReason});
      if (status !== 'cancelled')
        await notifications.notify(tx, order.userId, eventOf(ended));
      return ended;
    },

    async markHeldUp(tx, order) {
      await save(tx, {...order, heldUpAt: new Date(clock.now())});
      await notifications.notify(tx, order.userId, eventOf(order, 'held_up'));
    },
  };
}
