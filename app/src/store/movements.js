import {BY_CURSOR, api, follows, tagsOf} from './api';

export const {useEnterCostMutation, useMovementsInfiniteQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      // The server answers in the display currency, which is part of the cache key.
      movements: build.infiniteQuery({
        infiniteQueryOptions: BY_CURSOR,
        query: ({queryArg: {asset}, pageParam: cursor}) => ({
          url: `/portfolio/movements/${asset}`,
          params: {cursor},
        }),
        providesTags: follows('balances', 'deposit'),
      }),
      enterCost: build.mutation({
        query: ({id, ...data}) => ({
          url: `/deposits/${id}`,
          method: 'PATCH',
          data,
        }),
        invalidatesTags: tagsOf('deposit'),
      }),
    }),
  });
