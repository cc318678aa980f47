import {api, tagsOf} from './api';
import {defineSlice} from './defineSlice';

/** The range that Home opens with, and so the one worth storing. */
export const FIRST_RANGE = '1D';

const {endpoints, useValueHistoryQuery} = api.injectEndpoints({
  endpoints: build => ({
    // The server answers in the display currency, which is part of the cache key.
    valueHistory: build.query({
      query: ({range}) => ({url: '/portfolio/history', params: {range}}),
      transformResponse: ({currency, items}) => ({
        currency,
        points: items
          .filter(({value}) => value !== null)
          .map(({time, value}) => ({time: Date.parse(time), value})),
      }),
      // It costs the server too much to be polled with the rest.
      providesTags: tagsOf('balances'),
    }),
  }),
});

export {useValueHistoryQuery};

/** Keeps the last chart on the device, for a start without a connection. */
export const valueHistorySlice = defineSlice({
  name: 'valueHistory',
  initialState: {stored: null},
  cached: ['stored'],
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      endpoints.valueHistory.matchFulfilled,
      (state, {payload, meta}) => {
        if (meta.arg.originalArgs.range === FIRST_RANGE) state.stored = payload;
      },
    ),
});

export const selectStoredHistory = (state, range) =>
  range === FIRST_RANGE ? state.valueHistory.stored : null;
