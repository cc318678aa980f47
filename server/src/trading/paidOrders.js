import {splitPair} from '@exchange/core/assets';
import {formatAmount} from '@exchange/core/format';
import {
  MAX_ORDERS_AWAITING_PAYMENT,
  PAYMENT_PRICE_TOLERANCE,
  PAYMENT_WINDOW_MS,
} from '@exchange/core/limits';
import {Decimal} from '@exchange/core/money';
import {lockUser} from '../accounts/users.js';
import {ApiError, conflict, notFound} from '../platform/errors.js';

const TOO_MANY_UNPAID = `You have ${MAX_ORDERS_AWAITING_PAYMENT} orders awaiting payment. Pay or cancel one of them first.`;
const KEPT_AS_CASH = 'Your money was added to your cash balance.';

/**
 * Buys by card or e-wallet. `orders` is the order book-keeping that they share
 * with balance orders: each of its changes also tells the user.
 */
export function createPaidOrders(
  {db, clock, market, payments, funding},
  orders,
) {
  async function assertRoomForAnother(tx, userId) {
    const unpaid = await tx.query(
      `SELECT id FROM payments WHERE user_id = $1 AND purpose = 'order' AND status = 'open'`,
      [userId],
    );
    if (unpaid.length >= MAX_ORDERS_AWAITING_PAYMENT) {
      throw new ApiError(422, 'too_many_pending', TOO_MANY_UNPAID);
    }
  }

  /** Places the order for a quote that has not expired; of two at once, the second gets the first's. */
  async function place(quote) {
    const {id, userId, pair, payMethod, amount, total} = quote;
    const {asset, currency} = splitPair(pair);
    const payment = await payments.prepare(
      {
        id,
        userId,
        purpose: 'order',
        method: payMethod,
        amount: total,
        currency,
      },
      `Buy ${formatAmount(amount, asset)}`,
    );
    return db.transaction(async tx => {
      const user = await lockUser(tx, userId);
      const earlier = await orders.find(tx, userId, id);
      if (earlier) return {order: earlier, isNew: false};
      await assertRoomForAnother(tx, userId);
      await payments.open(tx, user, payment, PAYMENT_WINDOW_MS);
      return {
        order: await orders.awaitPayment(tx, quote),
        isNew: true,
      };
    });
  }

  async function cancel(userId, id) {
    if (!(await orders.find(db, userId, id))) throw notFound('order');
    await payments.close(id, {isCancelled: true});
    const order = await orders.find(db, userId, id);
    if (order.status === 'cancelled') return order;
    throw conflict(
      'not_cancellable',
      `This order has already ${order.status === 'filled' ? 'been filled' : 'failed'}.`,
    );
  }

  function currentPrice(pair) {
    try {
      return market.freshPrice(pair);
    } catch (error) {
      if (error.code !== 'prices_unavailable') throw error;
    }
  }

  /** Why an order cannot be filled now that its money is here; undefined if it can. */
  function reasonNotToFill(order, payment, user) {
    if (clock.now() >= payment.expiresAt)
      return 'The payment arrived too late for the price you confirmed.';
    if (user.frozen)
      return 'Your account is frozen, so the order could not be filled.';
    if (!market.isEnabled(splitPair(order.pair).asset))
      return 'Trading was paused when the payment arrived.';
    const price = currentPrice(order.pair);
    if (!price) return 'Prices were unavailable when the payment arrived.';
    const highest = Decimal(PAYMENT_PRICE_TOLERANCE)
      .plus(1)
      .times(order.avgPrice);
    if (highest.lt(price))
      return 'The price rose too far before the payment arrived.';
  }

  payments.addPurpose('order', {
    async paid(tx, payment, user) {
      if (payment.status === 'open') {
        const order = await orders.find(tx, user.id, payment.id);
        const reason = reasonNotToFill(order, payment, user);
        if (!reason) return orders.fillFromProvider(tx, order);
        await orders.fail(tx, order, `${reason} ${KEPT_AS_CASH}`);
      }
      return funding.takeOver(tx, payment);
    },
    async unpaid(tx, {userId, id}, {reason, isCancelled}) {
      const order = await orders.find(tx, userId, id);
      await (isCancelled
        ? orders.cancel(tx, order)
        : orders.fail(tx, order, reason));
    },
  });

  return {place, cancel};
}
