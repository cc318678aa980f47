import {api} from './api';

const change = (build, query) =>
  build.mutation({query, invalidatesTags: ['Alerts']});

const alertsApi = api.enhanceEndpoints({addTagTypes: ['Alerts']});

export const alertsChanged = () => alertsApi.util.invalidateTags(['Alerts']);

export const {
  useAlertsInfiniteQuery,
  useCreateAlertMutation,
  useUpdateAlertMutation,
  useDeleteAlertMutation,
} = alertsApi.injectEndpoints({
  endpoints: build => ({
    alerts: build.infiniteQuery({
      query: ({pageParam}) => ({
        url: '/alerts',
        params: {limit: 100, cursor: pageParam ?? undefined},
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({nextCursor}) => nextCursor,
      },
      providesTags: ['Alerts'],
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
  }),
});
