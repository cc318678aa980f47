// Orders at a price, in words. Text between asterisks is for <Emphasis>.
import {assetOf, splitPair} from '@exchange/core/assets';
import {fieldText, formatNumber, formatPrice} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {unambiguous} from '@exchange/core/parseAmount';
import {fundsSetAside} from '@exchange/core/targets';
import {formatUnhidden} from './amounts';
import {formatLongDay} from './dates';

const ROUND_PRICE_DIGITS = 5;

export const TARGET_NAMES = ['above', 'below'];

/** An order's one or two targets, as `{name, price}`. */
export const targetsOf = order =>
  TARGET_NAMES.filter(name => order[name]).map(name => ({
    name,
    price: order[name],
  }));

export const targetNameFor = (price, market) =>
  Decimal(price).gt(market) ? 'above' : 'below';

export const TARGET_LABELS = {
  buy: {above: 'When the price rises to', below: 'When the price falls to'},
  sell: {above: 'Take profit above', below: 'Stop loss below'},
};

export const formatTarget = (price, currency) =>
  formatPrice(price, currency, {exact: true});

/** A price as its field shows it: "58,178.00". */
export function targetText(price) {
  const hasTwoReadings = unambiguous(price) !== fieldText(price);
  if (hasTwoReadings) return unambiguous(price);
  return formatTarget(price, 'EUR').replace('€', '').trim();
}

/** For a price that was pointed at, not typed. */
export const roundTarget = price =>
  Decimal(price).precision(ROUND_PRICE_DIGITS, Decimal.ROUND_DOWN).toFixed();

export const targetAt = (market, percent) =>
  roundTarget(
    Decimal(market)
      .times(100 + percent)
      .div(100),
  );

/** "5.0% below market" */
export function describeDistance(price, market) {
  const percent = Decimal(price).minus(market).div(market).times(100).abs();
  const places = percent.lt(1) ? 2 : 1;
  return `${formatNumber(percent, places)}% ${targetNameFor(price, market)} market`;
}

/** "buy if Bitcoin falls to *€58,178.00* or less by 12 February" */
function describeCondition({pair, side, expiresAt, ...order}) {
  const {asset, currency} = splitPair(pair);
  const moves = targetsOf(order).map(({name, price}) =>
    name === 'above'
      ? `rises to *${formatTarget(price, currency)}* or more`
      : `falls to *${formatTarget(price, currency)}* or less`,
  );
  const end = expiresAt ? ` by ${formatLongDay(expiresAt)}` : '';
  const either = moves.length > 1 ? ', whichever comes first' : '';
  return `${side} if ${assetOf(asset).name} ${moves.join(', or ')}${end}${either}`;
}

function describeFunds(order) {
  const {amount, asset} = fundsSetAside(order);
  return formatUnhidden(amount, asset);
}

/** What placing it will do. */
export function describePromise(order) {
  const ofCash = order.side === 'buy' ? ' of your cash' : '';
  return `We set aside *${describeFunds(order)}*${ofCash} now, and ${describeCondition(order)}.`;
}

/** What it is waiting for. */
export const describeWait = order =>
  `We will ${describeCondition(order).replaceAll('*', '')}. Until then ${describeFunds(order)} is set aside.`;
