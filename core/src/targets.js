// An order at a price waits for the market to fall to `below`, to rise to `above`, or for either.
import {splitPair} from './assets.js';
import {formatPrice} from './format.js';
import {orderProblem} from './limits.js';
import {Decimal} from './money.js';
import {priceTrade} from './pricing.js';

export const MAX_OPEN_ORDERS = 50;

export const ORDER_LIMIT = {
  code: 'order_limit',
  message: `You can have ${MAX_OPEN_ORDERS} open orders. Cancel one to add another.`,
};

/** The trade that it becomes at `price`: a buy spends its sum, and a sale sells its coins. */
export const priceAtTarget = ({pair, side, fiatAmount, amount}, price) =>
  priceTrade({
    pair,
    side,
    price,
    ...(side === 'buy' ? {fiatAmount} : {amount}),
  });

/** What it sets aside until it ends. */
export function fundsSetAside({pair, side, fiatAmount, amount}) {
  const {asset, currency} = splitPair(pair);
  return side === 'buy'
    ? {asset: currency, amount: fiatAmount}
    : {asset, amount};
}

function alreadyMet({pair, side}, field, market) {
  const now = formatPrice(market, splitPair(pair).currency);
  return {
    code: 'already_met',
    field,
    message: `The market is already at ${now}. Choose a price ${field} that, or ${side} now.`,
  };
}

/**
 * Why it cannot be placed while the price is `market`, as `{code, message, field}`;
 * undefined if it can. `limits` are those of `orderProblem`, and count at each target.
 */
export function targetProblem(order, market, limits) {
  const {pair, side, below, above} = order;
  if (below && Decimal(market).lte(below))
    return alreadyMet(order, 'below', market);
  if (above && Decimal(market).gte(above))
    return alreadyMet(order, 'above', market);
  const problem = [below, above]
    .filter(Boolean)
    .map(price => orderProblem({pair, ...priceAtTarget(order, price)}, limits))
    .find(Boolean);
  const field = side === 'buy' ? 'fiatAmount' : 'amount';
  return problem && {...problem, field};
}
