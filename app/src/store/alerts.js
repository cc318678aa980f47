import {BY_CURSOR, api, follows, tagsOf} from './api';

const change = (build, query) =>
  build.mutation({query, invalidatesTags: tagsOf('alert')});

export const {
  useAlertsInfiniteQuery,
  useCreateAlertMutation,
  useUpdateAlertMutation,
  useDeleteAlertMutation,
  useUnsubscribeMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    alerts: build.infiniteQuery({
      query: ({pageParam}) => ({
        url: '/alerts',
        params: {limit: 100, cursor: pageParam ?? undefined},
      }),
      infiniteQueryOptions: BY_CURSOR,
      providesTags: follows('alert'),
    }),
    createAlert: change(build, data => ({
      url: '/alerts',
      method: 'POST',
      data,
    })),
    updateAlert: change(build, ({id, ...data}) => ({
      url: `/alerts/${id}`,
      method: 'PATCH',
      data,
    })),
    deleteAlert: change(build, id => ({
      url: `/alerts/${id}`,
      method: 'DELETE',
    })),
    unsubscribe: build.mutation({
      query: token => ({url: '/unsubscribe', method: 'POST', params: {token}}),
    }),
  }),
});
