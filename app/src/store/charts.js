import {MAX_CANDLES, PRICE_RANGES} from '@exchange/core/candles';
import {plainError, request} from '../utils/api';
import {api, follows} from './api';

const NO_CANDLES = {candles: [], isComplete: false};
/** Enough to meet those that are known, unless the app has been away. */
const RECENT_CANDLES = 5;
const MOST_CANDLES_KEPT = 4_000;
const KEPT_FOR_SECONDS = 600;

async function fetchCandles({pair, range}, limit, beforeMs) {
  const {interval} = PRICE_RANGES[range];
  const before = beforeMs && new Date(beforeMs).toISOString();
  const {items} = await request({
    url: '/candles',
    params: {pair, interval, limit, before},
  });
  return items.map(({openTime, open, high, low, close, volume}) => ({
    time: Date.parse(openTime),
    ...{open, high, low, close},
    volumes: [volume],
  }));
}

function withOlder({candles}, older, limit) {
  const all = [...older, ...candles];
  const isComplete = older.length < limit || all.length >= MOST_CANDLES_KEPT;
  return {candles: all, isComplete};
}

async function fetchRange(chart) {
  const {count} = PRICE_RANGES[chart.range];
  let series = NO_CANDLES;
  while (!series.isComplete && series.candles.length < count) {
    const limit = Math.min(count - series.candles.length, MAX_CANDLES);
    const older = await fetchCandles(chart, limit, series.candles[0]?.time);
    series = withOlder(series, older, limit);
  }
  return series;
}

/** A chart that is known asks only for its newest candles, and keeps the rest. */
async function fetchSeries(chart, getState) {
  const known = () => selectSeries(getState(), chart);
  if (known().candles.length <= RECENT_CANDLES) return fetchRange(chart);
  const recent = await fetchCandles(chart, RECENT_CANDLES);
  const {candles, isComplete} = known();
  const meeting = candles.findLastIndex(({time}) => time === recent[0]?.time);
  if (meeting < 0) return fetchRange(chart);
  return {candles: [...candles.slice(0, meeting), ...recent], isComplete};
}

const resultOf = work =>
  work.then(
    data => ({data}),
    error => ({error: plainError(error)}),
  );

const byPair = (items, valueOf) =>
  Object.fromEntries(items.map(item => [item.pair, valueOf(item)]));

const chartsApi = api.injectEndpoints({
  endpoints: build => ({
    /** For `{pair, range}`: `candles` as utils/candles.js has them, and whether none is older. */
    candles: build.query({
      queryFn: (chart, {getState}) => resultOf(fetchSeries(chart, getState)),
      providesTags: follows(),
      keepUnusedDataFor: KEPT_FOR_SECONDS,
    }),
    /** Puts the page before a chart's first candle, at `beforeMs`, in front of it. */
    olderCandles: build.query({
      queryFn: ({beforeMs, ...chart}, {dispatch, getState}) =>
        resultOf(
          fetchCandles(chart, MAX_CANDLES, beforeMs).then(older => {
            const series = selectSeries(getState(), chart);
            if (series.candles[0]?.time !== beforeMs) return null;
            const longer = withOlder(series, older, MAX_CANDLES);
            dispatch(api.util.updateQueryData('candles', chart, () => longer));
            return null;
          }),
        ),
      providesTags: follows(),
      keepUnusedDataFor: 0,
    }),
    /** The user's buys and sales of one coin, oldest first. */
    trades: build.query({
      query: asset => ({url: '/trades', params: {asset}}),
      transformResponse: ({items}) =>
        items.map(({filledAt, ...trade}) => ({
          ...trade,
          time: Date.parse(filledAt),
        })),
      providesTags: follows('order'),
    }),
    /** For `{currency, range}`: the last day's or week's prices of every pair, by pair. */
    sparklines: build.query({
      query: params => ({url: '/sparklines', params}),
      transformResponse: ({items}) => byPair(items, ({prices}) => prices),
    }),
    /** The changes, volume in cash and year of every pair in one currency, by pair. */
    statistics: build.query({
      query: currency => ({url: '/statistics', params: {currency}}),
      transformResponse: ({items}) => byPair(items, item => item),
      providesTags: follows(),
    }),
  }),
});

const selectSeries = (state, chart) =>
  chartsApi.endpoints.candles.select(chart)(state).data ?? NO_CANDLES;

export const {
  useCandlesQuery,
  useOlderCandlesQuery,
  useSparklinesQuery,
  useStatisticsQuery,
  useTradesQuery,
} = chartsApi;
