import {DAY_MS, HOUR_MS, MINUTE_MS} from './durations.js';
import {Decimal} from './money.js';

/** The intervals that are stored, finest first. Each is kept for `keptMs`, which bounds their storage. */
export const CANDLE_INTERVALS = {
  '1m': {spanMs: MINUTE_MS, keptMs: 2 * DAY_MS},
  '5m': {spanMs: 5 * MINUTE_MS, keptMs: 3 * DAY_MS},
  '1h': {spanMs: HOUR_MS, keptMs: 45 * DAY_MS},
  '4h': {spanMs: 4 * HOUR_MS, keptMs: 400 * DAY_MS},
  '1d': {spanMs: DAY_MS, keptMs: 3660 * DAY_MS},
};

/** Every interval that can be asked for. Weeks are made from days. */
export const CANDLE_SPANS_MS = {
  ...Object.fromEntries(
    Object.entries(CANDLE_INTERVALS).map(([name, {spanMs}]) => [name, spanMs]),
  ),
  '1w': 7 * DAY_MS,
};

export const MAX_CANDLES = 400;

/** The candles that each range of any chart is drawn from, the unfinished one included. */
export const CHART_RANGES = {
  '1D': {interval: '5m', count: 289},
  '1W': {interval: '1h', count: 168},
  '1M': {interval: '4h', count: 180},
  '1Y': {interval: '1d', count: 365},
};

/** A price also has its last hour, and as many weeks as are kept. */
export const PRICE_RANGES = {
  '1H': {interval: '1m', count: 61},
  ...CHART_RANGES,
  All: {
    interval: '1w',
    count: Math.ceil(CANDLE_INTERVALS['1d'].keptMs / CANDLE_SPANS_MS['1w']) + 1,
  },
};

const A_MONDAY_MS = Date.UTC(1969, 11, 29);

/** When the span that holds `timeMs` began. Days start at midnight UTC, and weeks on Monday. */
export const spanStartOf = (timeMs, spanMs) =>
  timeMs - ((timeMs - A_MONDAY_MS) % spanMs);

/** When the candle that holds `timeMs` opened. */
export const openTimeOf = (timeMs, interval) =>
  spanStartOf(timeMs, CANDLE_SPANS_MS[interval]);

/** Where a range that ends at `timeMs` starts, for its chart and its figures alike. */
export function rangeStartOf(range, timeMs) {
  const {interval, count} = PRICE_RANGES[range];
  return openTimeOf(timeMs, interval) - (count - 1) * CANDLE_SPANS_MS[interval];
}

/** Why an imported candle cannot be right; undefined if it can. */
export function candleProblem(candle, nowMs) {
  const {interval, openTime, open, high, low, close} = candle;
  const timeMs = Date.parse(openTime);
  if (timeMs > nowMs) return `${openTime} is in the future`;
  if (timeMs !== openTimeOf(timeMs, interval)) {
    return `${openTime} is not the start of a ${interval} candle in UTC`;
  }
  if (Decimal(low).isZero()) return 'Prices must be above zero';
  if (Decimal.max(open, low, close).gt(high)) {
    return `The high, ${high}, is below another price of the candle`;
  }
  if (Decimal.min(open, close).lt(low)) {
    return `The low, ${low}, is above another price of the candle`;
  }
}
