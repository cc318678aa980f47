import {api} from './api';

export const {
  useSupportContactQuery,
  useTicketsInfiniteQuery,
  useOpenTicketMutation,
  useReplyToTicketMutation,
} = api.enhanceEndpoints({addTagTypes: ['Tickets']}).injectEndpoints({
  endpoints: build => ({
    supportContact: build.query({query: () => '/support'}),
    tickets: build.infiniteQuery({
      query: ({pageParam}) => ({
        url: '/tickets',
        params: {cursor: pageParam ?? undefined},
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({nextCursor}) => nextCursor,
      },
      providesTags: ['Tickets'],
    }),
    openTicket: build.mutation({
      query: data => ({url: '/tickets', method: 'POST', data}),
      invalidatesTags: ['Tickets'],
    }),
    replyToTicket: build.mutation({
      query: ({id, body}) => ({
        url: `/tickets/${id}/replies`,
        method: 'POST',
        data: {body},
      }),
      invalidatesTags: ['Tickets'],
    }),
  }),
});
