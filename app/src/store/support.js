import {BY_CURSOR, api, follows, tagsOf} from './api';

export const {
  useSupportContactQuery,
  useTicketsInfiniteQuery,
  useOpenTicketMutation,
  useReplyToTicketMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    supportContact: build.query({query: () => '/support'}),
    tickets: build.infiniteQuery({
      query: ({pageParam}) => ({
        url: '/tickets',
        params: {cursor: pageParam ?? undefined},
      }),
      infiniteQueryOptions: BY_CURSOR,
      providesTags: follows('ticket'),
    }),
    openTicket: build.mutation({
      query: data => ({url: '/tickets', method: 'POST', data}),
      invalidatesTags: tagsOf('ticket'),
    }),
    replyToTicket: build.mutation({
      query: ({id, body}) => ({
        url: `/tickets/${id}/replies`,
        method: 'POST',
        data: {body},
      }),
      invalidatesTags: tagsOf('ticket'),
    }),
  }),
});
