import {splitPair} from '@exchange/core/assets';
import {roundAmount, roundPrice} from '@exchange/core/money';
import {
  MAX_OPEN_ORDERS,
  ORDER_LIMIT,
  fundsSetAside,
  priceAtTarget,
  targetProblem,
} from '@exchange/core/targets';
import {stillUnderWay} from '../../accounts/deletion.js';
import {assertMayTrade} from '../../accounts/users.js';
import {invalid, notFound, unprocessable} from '../../platform/errors.js';
import {idempotencyKeys} from '../../platform/idempotency.js';
import {assertAmount} from '../../platform/schemas.js';
import {newOrder} from '../orderRows.js';
import {notCancellable} from '../orders.js';
import {inBothCurrencies, limitsFor} from '../valuation.js';
import {createEndings} from './endings.js';

const keys = idempotencyKeys({subject: 'order', movesMoney: true});

const HOLD_POSTINGS = {
  subject: 'order at a price',
  types: ['order'],
  expected: `
    SELECT user_id, 'order', id, 'hold' FROM orders WHERE type = 'target'
    UNION ALL SELECT user_id, 'order', id, 'release' FROM orders WHERE type = 'target' AND status <> 'open'`,
};

/** The request's terms, as they are stored. */
function termsOf(body, nowMs) {
  const {pair, side, below, above} = body;
  const [field, other] =
    side === 'buy' ? ['fiatAmount', 'amount'] : ['amount', 'fiatAmount'];
  if (!body[field] || body[other])
    throw invalid(
      `To ${side} at a price, give ${field} and no ${other}.`,
      field,
    );
  const funds = fundsSetAside(body);
  assertAmount(funds, field);
  if (!below && !above)
    throw invalid('Give a price below the market, above it, or both.', 'below');
  const expiresAt = body.expiresAt ? new Date(body.expiresAt) : null;
  if (expiresAt && !(expiresAt > nowMs))
    throw invalid('Choose an end that is still to come.', 'expiresAt');
  // A zone west of UTC can carry the last day of 9999 past what the API can write.
  if (expiresAt?.getUTCFullYear() > 9999)
    throw invalid('Choose an earlier end, or none.', 'expiresAt');
  return {
    pair,
    side,
    [field]: roundAmount(funds.amount, funds.asset),
    below: below ? roundPrice(below) : null,
    above: above ? roundPrice(above) : null,
    expiresAt,
  };
}

/** Orders that wait for a price, with their funds set aside. */
export function createTargets({
  db,
  clock,
  queue,
  accounts,
  market,
  ledger,
  orders,
  fillAll,
}) {
  const endings = createEndings({queue, market, ledger, orders, fillAll});

  /** Until it fills, an order shows what it would come to at its first target. */
  function openOrder(userId, terms) {
    const {pair, below, above} = terms;
    market.assertTradable(splitPair(pair).asset);
    const price = market.freshPrice(pair);
    const problem = targetProblem(terms, price, limitsFor(market, pair));
    if (problem) throw unprocessable(problem, problem.field);
    const trade = {userId, pair, ...priceAtTarget(terms, below ?? above)};
    return newOrder(trade, clock.now(), {
      ...terms,
      ...inBothCurrencies(trade, market.rate()),
      type: 'target',
      status: 'open',
    });
  }

  async function open(tx, user, body) {
    assertMayTrade(user);
    const order = openOrder(user.id, termsOf(body, clock.now()));
    if (body.replaces) {
      const old = await orders.find(tx, user.id, body.replaces);
      if (!old) throw notFound('order');
      if (old.status !== 'open') throw notCancellable(old);
      await endings.end(tx, old, 'cancelled', 'You changed this order.');
    }
    if (
      (await orders.withStatus(tx, user.id, 'open')).length >= MAX_OPEN_ORDERS
    )
      throw unprocessable(ORDER_LIMIT);
    await endings.begin(tx, order);
    return orders.add(tx, order);
  }

  ledger.expectPostings(HOLD_POSTINGS);

  accounts.onFreeze(async (tx, userId) => {
    await endings.catchUp(tx, userId);
    for (const order of await orders.withStatus(tx, userId, 'open'))
      await endings.end(tx, order, 'cancelled', 'Your account was frozen.');
  });

  accounts.onDeletion(async (tx, userId) => {
    if ((await orders.withStatus(tx, userId, 'open')).length > 0)
      throw stillUnderWay('Cancel your open orders in History first.');
  });

  return {
    place: attempt =>
      db.transaction(async tx => {
        const user = await endings.catchUp(tx, attempt.userId);
        return keys.once(tx, attempt, {
          make: () => open(tx, user, attempt.body),
          show: id => orders.find(tx, user.id, id),
        });
      }),

    /** Someone who looks does not wait for their turn on the queue. */
    async catchUp(userId) {
      if (await endings.hasMet(db, userId))
        await db.transaction(tx => endings.catchUp(tx, userId));
    },

    async madeWith(userId, key) {
      const id = await keys.idMadeWith(db, userId, key);
      return id ? [await orders.find(db, userId, id)] : [];
    },

    /** An order that a tick has met is filled instead. */
    cancel: ({userId, id}) =>
      db.transaction(async tx => {
        await endings.catchUp(tx, userId);
        const order = await orders.find(tx, userId, id);
        if (order.status === 'open') await endings.end(tx, order, 'cancelled');
      }),
  };
}
