import {api, follows} from './api';

export const {useUnpaidDepositsQuery} = api.injectEndpoints({
  endpoints: build => ({
    unpaidDeposits: build.query({
      query: () => ({url: '/deposits', params: {status: 'pending'}}),
      transformResponse: ({items}) =>
        items.filter(({method}) => method !== 'crypto'),
      providesTags: follows('deposit'),
    }),
  }),
});
