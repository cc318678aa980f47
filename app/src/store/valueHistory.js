import {api, follows, tagsOf} from './api';
import {defineSlice} from './defineSlice';

/** The range that Home opens with, and so the one worth storing. */
export const FIRST_RANGE = '1D';

// The server answers in the display currency, which is part of each cache key.
const {endpoints, useGainQuery, useValueHistoryQuery} = api.injectEndpoints({
  endpoints: build => ({
    valueHistory: build.query({
      query: ({range}) => ({url: '/portfolio/history', params: {range}}),
      transformResponse: ({currency, items}) => ({
        currency,
        points: items.map(point => ({...point, time: Date.parse(point.time)})),
      }),
      // It costs the server too much to be polled with the rest.
      providesTags: tagsOf('balances'),
    }),
    gain: build.query({
      query: ({range}) => ({url: '/portfolio/performance', params: {range}}),
      transformResponse: ({currency, basis}) => ({currency, basis}),
      providesTags: follows('balances'),
    }),
  }),
});

export {useGainQuery, useValueHistoryQuery};

const keepAs =
  field =>
  (state, {payload, meta}) => {
    if (meta.arg.originalArgs.range === FIRST_RANGE) state[field] = payload;
  };

/** Keeps the last chart and gain on the device, for a start without a connection. */
export const valueHistorySlice = defineSlice({
  name: 'valueHistory',
  initialState: {stored: null, storedGain: null},
  cached: ['stored', 'storedGain'],
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(endpoints.valueHistory.matchFulfilled, keepAs('stored'))
      .addMatcher(endpoints.gain.matchFulfilled, keepAs('storedGain')),
});

export const selectStoredHistory = state => state.valueHistory.stored;
export const selectStoredGain = state => state.valueHistory.storedGain;
