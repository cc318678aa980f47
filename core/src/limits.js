import {DEFAULT_LIMITS} from './assetLimits.js';
import {assetOf, splitPair} from './assets.js';
import {formatAmount, formatFiat} from './format.js';
import {Decimal, fromEur} from './money.js';
import {priceTrade} from './pricing.js';

export const QUOTE_LIFETIME_MS = 15_000;
const QUOTE_TOLERANCE = '0.005';
export const REQUEST_TIMEOUT_MS = 15_000;
export const PRICE_STALE_AFTER_MS = 30_000;

export const MIN_ORDER_TOTAL = '10.00';
const MIN_DEPOSIT = '1.00';
/** Bounds one deposit, and one buy by e-wallet. */
const MAX_PROVIDER_PAYMENT = '50000.00';
/** The most that Skrill sends in one transfer. */
export const MAX_PAYOUT_EUR = '10000.00';
export const DAILY_CARD_CAP_EUR = '5000.00';

export const PAYMENT_WINDOW_MS = 5 * 60_000;
export const PAYMENT_PRICE_TOLERANCE = '0.03';
export const MAX_ORDERS_AWAITING_PAYMENT = 5;

export const INSUFFICIENT_BALANCE = {
  code: 'insufficient_balance',
  message: 'Insufficient balance',
};

const isByWallet = payMethod => ['skrill', 'neteller'].includes(payMethod);

/**
 * The largest total of one order, in its pair's currency. `maxOrderEur` is the
 * asset's limit in force. Without `gbpRate` nothing trades in pounds anyway.
 */
export function largestTotal({pair, payMethod}, {maxOrderEur, gbpRate} = {}) {
  const {asset, currency} = splitPair(pair);
  const inEuros = maxOrderEur ?? DEFAULT_LIMITS[asset].maxOrder;
  return Decimal.min(
    fromEur(inEuros, currency, gbpRate ?? 1),
    isByWallet(payMethod) ? MAX_PROVIDER_PAYMENT : Infinity,
  ).toFixed(2, Decimal.ROUND_DOWN);
}

/**
 * Why a priced trade cannot be placed, as `{code, message}`; undefined if it can.
 * `limits` are those of `largestTotal`.
 */
export function orderProblem({pair, payMethod, amount, total}, limits) {
  const {asset, currency} = splitPair(pair);
  const {name, minOrder, tradable} = assetOf(asset);
  if (!tradable) {
    return {
      code: 'not_tradable',
      message: `${name} can be held, but not bought or sold.`,
    };
  }
  if (Decimal(total).lt(MIN_ORDER_TOTAL)) {
    return belowMinimum('order', formatFiat(MIN_ORDER_TOTAL, currency));
  }
  if (Decimal(amount).lt(minOrder)) {
    return belowMinimum('order', formatAmount(minOrder, asset));
  }
  const largest = largestTotal({pair, payMethod}, limits);
  if (Decimal(total).gt(largest)) {
    const isWalletLimit =
      isByWallet(payMethod) && largest === MAX_PROVIDER_PAYMENT;
    return aboveMaximum(
      isWalletLimit ? 'e-wallet order' : 'order',
      formatFiat(largest, currency),
    );
  }
}

/** The market may move no further than the fee covers, so that waiting to confirm gains nothing. */
export const isQuoteHonoured = (quoted, market) =>
  quoted === market ||
  Decimal(market)
    .minus(quoted)
    .abs()
    .lte(Decimal(quoted).times(QUOTE_TOLERANCE));

/** Whether a whole holding is too little for an order at this price. */
export function isSmallBalance({pair, amount, price}) {
  const {total} = priceTrade({pair, side: 'sell', amount, price});
  const {minOrder} = assetOf(splitPair(pair).asset);
  return Decimal(total).lt(MIN_ORDER_TOTAL) || Decimal(amount).lt(minOrder);
}

/** Whether cash is too little for an order, so that its owner may give it up. */
export const isRemainder = amount =>
  Decimal(amount).gt(0) && Decimal(amount).lt(MIN_ORDER_TOTAL);

/** What a trade takes from the user's balances; undefined if it is paid from outside. */
export function fundsNeeded({pair, side, payMethod, amount, total}) {
  const {asset, currency} = splitPair(pair);
  if (side === 'sell') return {asset, amount};
  if (payMethod === 'balance') return {asset: currency, amount: total};
}

/** Why a deposit by card or e-wallet cannot be made; undefined if it can. */
export function depositProblem({asset, amount}) {
  if (Decimal(amount).lt(MIN_DEPOSIT)) {
    return belowMinimum('deposit', formatFiat(MIN_DEPOSIT, asset));
  }
  if (Decimal(amount).gt(MAX_PROVIDER_PAYMENT)) {
    return aboveMaximum('deposit', formatFiat(MAX_PROVIDER_PAYMENT, asset));
  }
}

const belowMinimum = (subject, limit) => ({
  code: 'below_minimum',
  message: `The minimum ${subject} is ${limit}`,
});

const aboveMaximum = (subject, limit) => ({
  code: 'above_maximum',
  message: `The largest ${subject} is ${limit}`,
});
