// A bar is what is drawn: a candle, or several joined where each would be too thin to see.
import {spanStartOf} from '@exchange/core/candles';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@exchange/core/durations';
import {bisector, greatest, least} from 'd3-array';
import {boundsAround} from '../../../components/Chart/plot';
import {groupCandles} from '../../../utils/candles';

const BAR_SPANS_MS = [
  ...[1, 2, 3, 5, 10, 15, 20, 30].map(count => count * MINUTE_MS),
  ...[1, 2, 3, 4, 6, 8, 12].map(count => count * HOUR_MS),
  ...[1, 2, 3, 7, 14, 28, 56, 112].map(count => count * DAY_MS),
];
const LEAST_BAR_WIDTH = {candles: 6.5, line: 0.6};
/** Room for a marker above the high and below the low. */
const HEADROOM = 0.14;
const LEAST_HEADROOM = 0.04;

export const byTime = bisector(({time}) => time);

/** The shortest span of whole candles whose bars can be told apart. */
export const barSpanOf = (candleMs, msPerPixel, kind) =>
  BAR_SPANS_MS.find(
    spanMs =>
      spanMs % candleMs === 0 && spanMs >= msPerPixel * LEAST_BAR_WIDTH[kind],
  ) ?? BAR_SPANS_MS.at(-1);

export const barsOf = (candles, barMs) =>
  groupCandles(candles, time => spanStartOf(time, barMs));

/** Those that reach into the time from `start` to `end`. */
export const barsBetween = (bars, barMs, start, end) =>
  bars.slice(byTime.right(bars, start - barMs), byTime.left(bars, end));

export const highestOf = bars => greatest(bars, ({high}) => Number(high));
export const lowestOf = bars => least(bars, ({low}) => Number(low));

/**
 * Bounds around the `settled` prices that also hold the `moving` ones. They
 * widen in steps, so that most ticks leave them, and so the drawing, as it is.
 */
export function boundsOf(settled, moving) {
  const extentOf = prices => [Math.min(...prices), Math.max(...prices)];
  let [min, max] = boundsAround(extentOf(settled), HEADROOM);
  const [low, high] = extentOf(moving);
  const lacksRoom = room => room < (max - min) * LEAST_HEADROOM;
  while (lacksRoom(max - high) || lacksRoom(low - min)) {
    const step = (max - min) * HEADROOM;
    if (lacksRoom(max - high)) max += step;
    else min -= step;
  }
  return [min, max];
}
