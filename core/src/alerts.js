// An alert waits for a `price`, or for a move of `movePct` `within` a window.
import {splitPair} from './assets.js';
import {DAY_MS, HOUR_MS} from './durations.js';
import {formatNumber, formatPrice} from './format.js';
import {Decimal, roundPrice} from './money.js';

export const MAX_ACTIVE_ALERTS = 50;
export const ALERT_DIRECTIONS = ['above', 'below', 'either'];
export const MOVE_WINDOWS = {
  '1h': {spanMs: HOUR_MS, name: '1 hour'},
  '24h': {spanMs: DAY_MS, name: '24 hours'},
};
export const MOVE_DECIMALS = 2;
const SMALLEST_MOVE = '0.1';
const LARGEST_MOVE = '99';

/** How far back the price must go before a repeating alert fires again. */
export const RETURN_PCT = 1;

export const ALERT_LIMIT = {
  code: 'alert_limit',
  message: `You can have ${MAX_ACTIVE_ALERTS} active alerts. Delete one to add another.`,
};

export function moveProblem(movePct) {
  const move = Decimal(movePct);
  if (move.lt(SMALLEST_MOVE) || move.gt(LARGEST_MOVE))
    return `Choose a move from ${formatNumber(SMALLEST_MOVE)}% to ${LARGEST_MOVE}%`;
  if (move.decimalPlaces() > MOVE_DECIMALS)
    return `Use at most ${MOVE_DECIMALS} decimals`;
}

/** Whether a tick at `last` fires an alert on a price. */
export const isMet = ({direction, price}, last) =>
  direction === 'above' ? Decimal(last).gte(price) : Decimal(last).lte(price);

const movedBy = (value, percent) =>
  Decimal(value).times(Decimal(100).plus(percent)).shiftedBy(-2);

/** What fires an alert: `above`, `below` or both. For a move they are ratios to the earlier price. */
export function levelOf({direction, price, movePct, within}) {
  if (price) return {[direction]: price};
  return {
    within,
    ...(direction !== 'below' && {above: movedBy(1, movePct).toFixed()}),
    ...(direction !== 'above' && {below: movedBy(1, -movePct).toFixed()}),
  };
}

/** Where the price must have been before a repeating alert on a price fires again. */
export const returnOf = ({direction, price}) =>
  direction === 'above'
    ? {direction: 'below', price: movedBy(price, -RETURN_PCT).toFixed()}
    : {direction: 'above', price: movedBy(price, RETURN_PCT).toFixed()};

/** The earliest time at which a repeating alert fires again. */
export const restEndOf = ({triggeredAt, within}) =>
  new Date(triggeredAt).getTime() + (MOVE_WINDOWS[within]?.spanMs ?? HOUR_MS);

const MOVES = {above: 'up', below: 'down', either: 'up or down'};

/** "BTC above €65,000.00", "BTC up or down 5% in 24 hours" */
export function describeAlert({pair, direction, price, movePct, within}) {
  const {asset, currency} = splitPair(pair);
  return price
    ? `${asset} ${direction} ${formatPrice(price, currency, {exact: true})}`
    : `${asset} ${MOVES[direction]} ${formatNumber(movePct)}% in ${MOVE_WINDOWS[within].name}`;
}

/** The price `percent` away from `last`, to five significant digits. */
export const priceAfterMove = (last, percent) =>
  roundPrice(movedBy(last, percent).precision(5, Decimal.ROUND_HALF_UP));
