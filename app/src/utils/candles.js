// A candle is `{time, open, high, low, close, volumes}`: when it opened, decimal
// strings, and the volume of each stored candle that it is made of.

const higher = (a, b) => (Number(b) > Number(a) ? b : a);
const lower = (a, b) => (Number(b) < Number(a) ? b : a);

/** One candle for both, at the earlier one's time. */
export const joinCandles = (earlier, later) => ({
  ...earlier,
  high: higher(earlier.high, later.high),
  low: lower(earlier.low, later.low),
  close: later.close,
  volumes: earlier.volumes.concat(later.volumes),
});

/** Joins the candles for which `startOf(time)` is the same. They must be in order. */
export function groupCandles(candles, startOf) {
  const groups = [];
  for (const candle of candles) {
    const time = startOf(candle.time);
    groups.push(
      groups.at(-1)?.time === time
        ? joinCandles(groups.pop(), candle)
        : {...candle, time},
    );
  }
  return groups;
}

export const candleOfTick = (time, price) => ({
  time,
  open: price,
  high: price,
  low: price,
  close: price,
  volumes: [],
});
