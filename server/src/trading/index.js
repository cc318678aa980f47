import {splitPair} from '@exchange/core/assets';
import {HOUR_MS} from '@exchange/core/durations';
import {stillUnderWay} from '../accounts/deletion.js';
import {notFound} from '../platform/errors.js';
import {pageOf} from '../platform/paging.js';
import {createBalanceOrders} from './balanceOrders.js';
import {createOrders} from './orders.js';
import {createPaidOrders} from './paidOrders.js';
import {createQuotes, quoteExpired} from './quotes.js';
import {
  CANCEL_ORDER,
  NEW_ORDER,
  NEW_QUOTE,
  ONE_ORDER,
  ORDER_LIST,
} from './schemas.js';

/** Quotes, and the orders that confirm them. */
export function setUpTrading(app, parts) {
  const {db, clock, market} = parts;
  const quotes = createQuotes(parts);
  const orders = createOrders(parts);
  const balanceOrders = createBalanceOrders(parts, orders);
  const paidOrders = createPaidOrders(parts, orders);
  parts.jobs.every(
    'forget expired quotes',
    HOUR_MS,
    balanceOrders.forgetExpiredQuotes,
  );

  parts.accounts.onDeletion(async (tx, userId) => {
    const unfinished = await tx.one(
      `SELECT id FROM orders WHERE user_id = $1 AND status = 'awaiting_payment' LIMIT 1`,
      [userId],
    );
    if (unfinished)
      throw stillUnderWay(
        'An order is still awaiting payment. Cancel it in History or wait for it to finish.',
      );
  });

  async function place(quote, user) {
    const {asset} = splitPair(quote.pair);
    const isFromBalance = quote.payMethod === 'balance';
    // A repeat gets its order even if the quote has expired or trading is
    // paused. The usual balance order looks for one within its single SQL call.
    if (!isFromBalance || !market.isEnabled(asset)) {
      const earlier = await orders.find(db, user.id, quote.id);
      if (earlier) return {order: earlier, isNew: false};
    }
    market.assertTradable(asset);
    if (isFromBalance) return balanceOrders.place(quote, user);
    if (clock.now() >= Date.parse(quote.expiresAt)) throw quoteExpired();
    return paidOrders.place(quote);
  }

  app.post(
    '/quotes',
    {config: {access: 'trader'}, schema: NEW_QUOTE},
    ({user, body}) => quotes.create(user.id, body),
  );

  app.post(
    '/orders',
    {config: {access: 'trader', isUrgent: true}, schema: NEW_ORDER},
    async ({user, body}, reply) => {
      const quote = quotes.read(user.id, body.quoteToken);
      const {order, isNew} = await place(quote, user);
      reply.code(isNew ? 201 : 200);
      return order;
    },
  );

  app.get('/orders', {schema: ORDER_LIST}, async ({user, query}) =>
    pageOf(await orders.list(user.id, query), query.limit),
  );

  app.get('/orders/:id', {schema: ONE_ORDER}, async ({user, params}) => {
    const order = await orders.find(db, user.id, params.id);
    if (!order) throw notFound('order');
    return order;
  });

  app.post('/orders/:id/cancel', {schema: CANCEL_ORDER}, ({user, params}) =>
    paidOrders.cancel(user.id, params.id),
  );
}
