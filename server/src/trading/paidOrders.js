import {splitPair} from '@exchange/core/assets';
import {formatAmount} from '@exchange/core/format';
import {
  MAX_ORDERS_AWAITING_PAYMENT,
  PAYMENT_PRICE_TOLERANCE,
  PAYMENT_WINDOW_MS,
} from '@exchange/core/limits';
import {Decimal} from '@exchange/core/money';
import {ApiError} from '../platform/errors.js';

const TOO_MANY_UNPAID = `You have ${MAX_ORDERS_AWAITING_PAYMENT} orders awaiting payment. Pay or cancel one of them first.`;
const KEPT_AS_CASH = 'Your money was added to your cash balance.';

/** Why an order could not fill once its money was here, by the refusal's code. */
const REASONS = {
  too_late: 'The payment arrived too late for the price you confirmed.',
  price_rose: 'The price rose too far before the payment arrived.',
  prices_unavailable: 'Prices were unavailable when the payment arrived.',
  not_tradable: 'Trading was paused when the payment arrived.',
  house_limit: 'We could not sell more of this coin when the payment arrived.',
  account_frozen: 'Your account is frozen, so the order could not be filled.',
  not_verified: 'Your identity is no longer verified.',
};

/** Buys by card or e-wallet, which wait for their payment and then fill. */
export function createPaidOrders({
  clock,
  market,
  payments,
  funding,
  orders,
  fill,
}) {
  function prepare({id, userId, pair, payMethod, amount, total}) {
    const {asset, currency} = splitPair(pair);
    return payments.prepare(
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
  }

  async function open(tx, user, order, payment) {
    const unpaid = await orders.withStatus(tx, user.id, 'awaiting_payment');
    if (unpaid.length >= MAX_ORDERS_AWAITING_PAYMENT)
      throw new ApiError(422, 'too_many_pending', TOO_MANY_UNPAID);
    await payments.open(tx, user, payment, PAYMENT_WINDOW_MS);
    return orders.add(tx, {...order, status: 'awaiting_payment'});
  }

  const cancel = ({id}) => payments.close(id, {isCancelled: true});

  function priceProblem(order, payment) {
    if (clock.now() >= payment.expiresAt) return 'too_late';
    const price = market.goodPrice(order.pair);
    if (!price) return 'prices_unavailable';
    const highest = Decimal(PAYMENT_PRICE_TOLERANCE)
      .plus(1)
      .times(order.avgPrice);
    if (highest.lt(price)) return 'price_rose';
  }

  /** Resolves with the code of whatever stood in the way. */
  async function tryToFill(tx, order, payment, user) {
    const problem = priceProblem(order, payment);
    if (problem) return problem;
    try {
      await fill(tx, {order, user});
    } catch (error) {
      if (!REASONS[error.code]) throw error;
      return error.code;
    }
  }

  payments.addPurpose('order', {
    async paid(tx, payment, user) {
      if (payment.status === 'open') {
        const order = await orders.find(tx, user.id, payment.id);
        const problem = await tryToFill(tx, order, payment, user);
        if (!problem) return;
        await orders.end(
          tx,
          order,
          'failed',
          `${REASONS[problem]} ${KEPT_AS_CASH}`,
        );
      }
      await funding.takeOver(tx, payment);
      await orders.announce(tx, payment);
    },
    async unpaid(tx, {userId, id}, {reason, isCancelled}) {
      const order = await orders.find(tx, userId, id);
      await (isCancelled
        ? orders.end(tx, order, 'cancelled')
        : orders.end(tx, order, 'failed', reason));
    },
    changed: orders.announce,
  });

  return {prepare, open, cancel};
}
