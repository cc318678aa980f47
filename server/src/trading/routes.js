import {notFound} from '../platform/errors.js';
import {idempotent} from '../platform/idempotency.js';
import {pageOf} from '../platform/paging.js';
import {notCancellable} from './orders.js';
import {
  CANCEL_ORDER,
  NEW_ORDER,
  NEW_QUOTE,
  NEW_SWEEP,
  NEW_TARGET_ORDER,
  ONE_ORDER,
  ORDER_LIST,
  SWEEP_PREVIEW,
  TRADE_LIST,
} from './schemas.js';
import {listTrades} from './trades.js';

export function addOrderRoutes(
  app,
  {db, quotes, confirmations, orders, paidOrders, targets},
) {
  app.post(
    '/quotes',
    {config: {access: 'trader'}, schema: NEW_QUOTE},
    ({user, body}) => quotes.create(user, body),
  );

  // Not for traders only: a user frozen since must still learn of the first result.
  app.post(
    '/orders',
    {config: {isUrgent: true}, schema: NEW_ORDER},
    async ({user, body}, reply) => {
      const quote = quotes.read(user.id, body.quoteToken);
      const {order, isNew} = await confirmations.confirm(quote, user);
      reply.code(isNew ? 201 : 200);
      return order;
    },
  );

  app.post(
    '/target-orders',
    {schema: NEW_TARGET_ORDER},
    idempotent(targets.place),
  );

  app.get('/orders', {schema: ORDER_LIST}, async ({user, query}) => {
    await targets.catchUp(user.id);
    return pageOf(
      await (query.key
        ? targets.madeWith(user.id, query.key)
        : orders.list(user.id, query)),
      query.limit,
    );
  });

  app.get('/trades', {schema: TRADE_LIST}, async ({user, query}) => ({
    items: await listTrades(db, user.id, query.asset),
  }));

  async function find({user, params}) {
    const order = await orders.find(db, user.id, params.id);
    if (!order) throw notFound('order');
    return order;
  }

  app.get('/orders/:id', {schema: ONE_ORDER}, async request => {
    await targets.catchUp(request.user.id);
    return find(request);
  });

  app.post('/orders/:id/cancel', {schema: CANCEL_ORDER}, async request => {
    const before = await find(request);
    if (before.status === 'open') await targets.cancel(before);
    if (before.status === 'awaiting_payment') await paidOrders.cancel(before);
    const order = await find(request);
    if (order.status !== 'cancelled') throw notCancellable(order);
    return order;
  });
}

export function addSmallBalanceRoutes(app, {smallBalances}) {
  app.get('/sweeps/preview', {schema: SWEEP_PREVIEW}, ({user, query}) =>
    smallBalances.preview(user.id, query.currency),
  );
  app.post('/sweeps', {schema: NEW_SWEEP}, idempotent(smallBalances.convert));
}
