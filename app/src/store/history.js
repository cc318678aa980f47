import {BY_CURSOR, api, follows} from './api';

// The first page is quick, and the later ones are few.
const FIRST_PAGE_SIZE = 30;
const PAGE_SIZE = 100;

const SUBJECTS = {
  orders: 'order',
  deposits: 'deposit',
  withdrawals: 'withdrawal',
};

const byKind = (result, error, {kind}) =>
  follows(SUBJECTS[kind])(result, error);

/** A `kind` is 'orders', 'deposits' or 'withdrawals'. */
const historyApi = api.injectEndpoints({
  endpoints: build => ({
    history: build.infiniteQuery({
      infiniteQueryOptions: BY_CURSOR,
      query: ({queryArg: {kind, ...filters}, pageParam: cursor}) => ({
        url: `/${kind}`,
        params: {
          ...filters,
          cursor,
          limit: cursor ? PAGE_SIZE : FIRST_PAGE_SIZE,
        },
      }),
      providesTags: byKind,
    }),
    historyEntry: build.query({
      query: ({kind, id}) => `/${kind}/${encodeURIComponent(id)}`,
      providesTags: byKind,
    }),
  }),
});

export const {useHistoryEntryQuery, useHistoryInfiniteQuery} = historyApi;

export const selectEntry = (state, kind, id) =>
  historyApi.endpoints.historyEntry.select({kind, id})(state).data;

/** Keeps a reply, so that its screen opens without asking again. */
export const entryArrived = (kind, item) =>
  historyApi.util.upsertQueryEntries([
    {endpointName: 'historyEntry', arg: {kind, id: item.id}, value: item},
  ]);
