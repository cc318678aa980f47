import {
  CANDLE_INTERVALS,
  CHART_RANGES,
  rangeStartOf,
} from '@exchange/core/candles';

/**
 * A range's line: where each candle opened, ending at the live price, or at the
 * last close if that is newer. Without candles there is no line.
 */
export function chartPoints(candles, range, ticker) {
  if (candles.length === 0) return [];
  const {interval} = CHART_RANGES[range];
  const {spanMs} = CANDLE_INTERVALS[interval];
  const opens = candles.map(({openTime, open}) => ({
    time: Date.parse(openTime),
    value: open,
  }));
  const tickTime = ticker ? Date.parse(ticker.ts) : 0;
  const end =
    tickTime >= opens.at(-1).time
      ? {time: tickTime, value: ticker.last}
      : {time: opens.at(-1).time + spanMs, value: candles.at(-1).close};
  // After a gap in the feed, the newest candles reach back beyond the range.
  const start = rangeStartOf(range, end.time);
  return [...opens.filter(({time}) => time >= start && time < end.time), end];
}
