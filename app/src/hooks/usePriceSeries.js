import {
  CANDLE_SPANS_MS,
  PRICE_RANGES,
  openTimeOf,
  rangeStartOf,
} from '@exchange/core/candles';
import {useEffect, useMemo, useState} from 'react';
import {useCandlesQuery} from '../store/charts';
import {selectIsLive, selectTicker} from '../store/market';
import {candleOfTick, groupCandles, joinCandles} from '../utils/candles';
import {useVisibleSelector} from './useVisibleSelector';

// Ticks carry no volume, so the newest candles are asked for again.
const REFRESH_MS = 30_000;
const MOST_HEARD = 5;

/** A refresh behind candles that are shown then draws nothing by itself. */
const selectFromResult = ({currentData, isFetching, error}) => ({
  stored: currentData,
  error: currentData || isFetching ? undefined : error,
});

const firstHeard = (key, ticker, time) => ({
  key,
  ticker,
  closed: [],
  open: ticker && candleOfTick(time, ticker.last),
  misses: 0,
});

/** A day's high or low that was never heard as a price: it came and went between frames. */
const hasUnheardExtreme = (before, ticker) =>
  ['high24h', 'low24h'].some(
    name => ticker[name] !== before[name] && ticker[name] !== ticker.last,
  );

function afterTick(heard, ticker, time, spanMs) {
  const {closed, open} = heard;
  const tick = candleOfTick(time, ticker.last);
  const hasMissed =
    time > open.time + spanMs || hasUnheardExtreme(heard.ticker, ticker);
  return {
    ...heard,
    ticker,
    misses: heard.misses + Number(hasMissed),
    ...(time > open.time
      ? {closed: [...closed, open].slice(-MOST_HEARD), open: tick}
      : {open: joinCandles(open, tick)}),
  };
}

/** The candles that the ticks heard here make, and how often some were missed. */
function useHeard(pair, interval) {
  const ticker = useVisibleSelector(state => selectTicker(state, pair));
  const key = `${pair} ${interval}`;
  const time = ticker && openTimeOf(Date.parse(ticker.ts), interval);
  const [heard, setHeard] = useState(() => firstHeard(key, ticker, time));
  if (heard.key === key && heard.ticker === ticker) return heard;
  const next =
    heard.key === key && heard.ticker && ticker
      ? afterTick(heard, ticker, time, CANDLE_SPANS_MS[interval])
      : firstHeard(key, ticker, time);
  setHeard(next);
  return next;
}

/**
 * A range's candles, kept up with the ticks. `series` is undefined until they
 * have loaded, and null if there are none. Its `current` candle is apart from
 * the `past` ones, so that a tick changes nothing else.
 */
export function usePriceSeries(pair, range) {
  const {interval} = PRICE_RANGES[range];
  const isLive = useVisibleSelector(state => selectIsLive(state, pair));
  const query = useCandlesQuery(
    {pair, range},
    {
      pollingInterval: isLive ? REFRESH_MS : 0,
      refetchOnMountOrArgChange: true,
      selectFromResult,
    },
  );
  const {stored, refetch} = query;
  const {ticker, closed, open, misses} = useHeard(pair, interval);
  useEffect(() => {
    if (misses > 0) refetch();
  }, [misses, refetch]);

  const openTime = open?.time;
  const settled = useMemo(() => {
    if (!stored?.candles.length) return null;
    const newest = stored.candles.at(-1);
    const heard = closed.filter(({time}) => time >= newest.time);
    const past = [
      ...stored.candles.slice(0, -1),
      ...groupCandles([newest, ...heard], time => time),
    ];
    const begun = past.at(-1).time < openTime ? null : past.pop();
    const startMs = rangeStartOf(range, begun?.time ?? openTime);
    // After a gap in the feed, the newest candles reach back beyond the range.
    const inRange = past.filter(({time}) => time >= startMs);
    const [whole] = groupCandles(inRange, () => inRange[0].time);
    return {past, begun, startMs, whole};
  }, [stored, closed, openTime, range]);

  if (!settled) return {series: stored && null, ticker, isLive, query};
  const {past, begun, startMs, whole} = settled;
  let current = begun ?? open;
  if (begun?.time === openTime) current = joinCandles(begun, open);
  const series = {
    past,
    current,
    startMs,
    /** The whole range as one candle. */
    whole: whole ? joinCandles({...whole, volumes: []}, current) : current,
    spanMs: CANDLE_SPANS_MS[interval],
    isComplete: stored.isComplete,
  };
  return {series, ticker, isLive, query};
}
