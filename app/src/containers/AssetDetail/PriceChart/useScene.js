import {spanStartOf} from '@exchange/core/candles';
import {max, sum} from 'd3-array';
import {useMemo, useState} from 'react';
import {plotOf} from '../../../components/Chart/plot';
import {useTextScale} from '../../../styles';
import {joinCandles} from '../../../utils/candles';
import {
  barSpanOf,
  barsBetween,
  barsOf,
  boundsOf,
  highestOf,
  lowestOf,
} from './bars';
import {FEWEST_CANDLES} from './view';

const USUAL_AXIS_WIDTH = 64;
const VOLUME_SHARE = 0.15;
/** A target that is further from the price than this is pinned to the edge. */
const FURTHEST_FITTED = 0.3;

/** The times from one edge to the other, and how long a bar is. */
function timesOf({current, whole, spanMs: candleMs}, view, width, kind) {
  const spanMs =
    view?.spanMs ??
    Math.max(current.time - whole.time, FEWEST_CANDLES * candleMs) + candleMs;
  const barMs = barSpanOf(candleMs, spanMs / (width - USUAL_AXIS_WIDTH), kind);
  const latestMs = spanStartOf(current.time, barMs) + barMs;
  const endMs = view?.endMs ?? latestMs;
  const startMs = view
    ? endMs - spanMs
    : spanStartOf(current.time + candleMs - spanMs, barMs);
  return {barMs, startMs, endMs, latestMs};
}

/**
 * What the chart shows of a series through a view. `bars` and `plot` keep their
 * identity from tick to tick; only `live`, the unfinished bar, changes. It is
 * null while it is out of sight.
 */
export function useScene({series, view, kind, targets, size, currency}) {
  const {width, height} = size;
  const {past, current} = series;
  const times = timesOf(series, view, width, kind);
  const {barMs, startMs, endMs, latestMs} = times;
  const liveMs = latestMs - barMs;

  // At rest the first bar must not bring in a high or a low from before the range.
  const fromMs = view ? 0 : series.startMs;
  const {closed, begun} = useMemo(() => {
    const all = barsOf(
      past.filter(({time}) => time >= fromMs),
      barMs,
    );
    return {begun: all.at(-1)?.time === liveMs && all.pop(), closed: all};
  }, [past, fromMs, barMs, liveMs]);
  const settled = useMemo(() => {
    const bars = barsBetween(closed, barMs, startMs, endMs);
    return {
      bars,
      highest: highestOf(bars),
      lowest: lowestOf(bars),
      mostVolume: max(bars, ({volumes}) => sum(volumes)) ?? 0,
    };
  }, [closed, barMs, startMs, endMs]);

  const latest = begun
    ? joinCandles(begun, current)
    : {...current, time: liveMs};
  const live = endMs > liveMs ? latest : null;
  const still = [settled.highest?.high, settled.lowest?.low, live?.open];
  const near = targets.filter(
    ({price}) => Math.abs(price / latest.close - 1) < FURTHEST_FITTED,
  );
  const prices = [...still, ...near.map(({price}) => price)].filter(Boolean);
  // The scale stands still under a line that is being dragged.
  const [heldBounds, holdBounds] = useState(null);
  const fitted = prices.length > 0 ? prices : [latest.open];
  const [least, most] =
    heldBounds ?? boundsOf(fitted, live ? [live.low, live.high] : fitted);

  const textScale = useTextScale();
  const plot = useMemo(
    () => ({
      ...plotOf({
        width,
        height,
        times: [startMs, endMs],
        bounds: [least, most],
        currency,
        textScale,
        footHeight: kind === 'candles' ? height * VOLUME_SHARE : 0,
      }),
      barMs,
    }),
    [width, height, startMs, endMs, barMs, least, most, currency, textScale, kind], // prettier-ignore
  );

  return {
    ...times,
    ...settled,
    plot,
    live,
    latest,
    holdScale: isHeld => holdBounds(isHeld ? [least, most] : null),
  };
}
