import {deviceTimeZone} from '../utils/dates';
import {api, follows} from './api';

// The screen lists this many. Its totals and the downloads cover them all.
const LATEST_DISPOSALS = 500;

/** Without a `method` the server takes that of the user's country, and without a `year` the current one. */
export const {useTaxReportQuery, useSaleGainQuery} = api.injectEndpoints({
  endpoints: build => ({
    taxReport: build.query({
      query: ({method, year}) => ({
        url: '/tax-report',
        params: {
          method,
          year,
          timeZone: deviceTimeZone(),
          latest: LATEST_DISPOSALS,
        },
      }),
      providesTags: follows('order', 'deposit', 'withdrawal'),
    }),
    saleGain: build.query({
      query: terms => ({
        url: '/tax-preview',
        method: 'POST',
        data: {...terms, timeZone: deviceTimeZone()},
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});
