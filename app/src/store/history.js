import {api} from './api';

// The first page is quick, and the later ones are few.
const FIRST_PAGE_SIZE = 30;
const PAGE_SIZE = 100;

const byKind = (result, error, {kind}) => [{type: 'History', id: kind}];

/** A `kind` is 'orders', 'deposits' or 'withdrawals'. */
export const {useHistoryEntryQuery, useHistoryInfiniteQuery} = api
  .enhanceEndpoints({addTagTypes: ['History']})
  .injectEndpoints({
    endpoints: build => ({
      history: build.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: ({nextCursor}) => nextCursor,
        },
        query: ({queryArg: {kind, asset, status}, pageParam: cursor}) => ({
          url: `/${kind}`,
          params: {
            asset,
            status,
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

export const historyChanged = kind =>
  api.util.invalidateTags([{type: 'History', id: kind}]);
