import {DAY_MS, HOUR_MS, MINUTE_MS} from './durations.js';
import {Decimal} from './money.js';

/** Finest first. Each is kept for `keptMs`, which bounds their storage. */
export const CANDLE_INTERVALS = {
  '5m': {spanMs: 5 * MINUTE_MS, keptMs: 3 * DAY_MS},
  '1h': {spanMs: HOUR_MS, keptMs: 45 * DAY_MS},
  '4h': {spanMs: 4 * HOUR_MS, keptMs: 400 * DAY_MS},
  '1d': {spanMs: DAY_MS, keptMs: 3660 * DAY_MS},
};

export const MAX_CANDLES = 400;

/** The candles that each chart is drawn from. */
export const CHART_RANGES = {
  '1D': {interval: '5m', count: 288},
  '1W': {interval: '1h', count: 168},
  '1M': {interval: '4h', count: 180},
  '1Y': {interval: '1d', count: 365},
};

/** When the candle that holds `timeMs` opened. Days start at midnight UTC. */
export const openTimeOf = (timeMs, interval) =>
  timeMs - (timeMs % CANDLE_INTERVALS[interval].spanMs);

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
