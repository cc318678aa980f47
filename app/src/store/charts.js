import {CHART_RANGES} from '@exchange/core/candles';
import {api} from './api';

export const {useCandlesQuery, useSparklinesQuery} = api.injectEndpoints({
  endpoints: build => ({
    candles: build.query({
      query({pair, range}) {
        const {interval, count} = CHART_RANGES[range];
        return {url: '/candles', params: {pair, interval, limit: count}};
      },
      transformResponse: ({items}) => items,
    }),
    /** The last day's prices of every pair in one currency, by pair. */
    sparklines: build.query({
      query: currency => ({url: '/sparklines', params: {currency}}),
      transformResponse: ({items}) =>
        Object.fromEntries(items.map(({pair, prices}) => [pair, prices])),
    }),
  }),
});
