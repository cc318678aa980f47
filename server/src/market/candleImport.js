import {CANDLE_INTERVALS} from '@exchange/core/candles';

const FINEST_FIRST = Object.keys(CANDLE_INTERVALS);

// Intervals are stored apart, or a day and its own hours would add up. In both
// orders, a candle that is given wins over one that is built from shorter ones.
const REPLACING = FINEST_FIRST.map(interval => [interval, 'replace']);
const ADDING = FINEST_FIRST.toReversed().map(interval => [interval, 'keep']);

const barOf = ({interval, openTime, volume = '0', ...candle}) => ({
  ...candle,
  volume,
  timeMs: Date.parse(openTime),
  spanMs: CANDLE_INTERVALS[interval].spanMs,
});

/** Stores past candles and the longer ones that they make up. Resolves with the number written. */
export async function importCandles(tx, market, {candles, replace}) {
  const passes = replace ? [...REPLACING, ...ADDING] : ADDING;
  let count = 0;
  for (const [interval, existing] of passes) {
    const bars = candles.filter(item => item.interval === interval).map(barOf);
    if (bars.length > 0) count += await market.takeBars(tx, bars, {existing});
  }
  return count;
}
