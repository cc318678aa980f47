import {api, follows, tagsOf} from './api';

const RECENT_TRANSFERS = 3;

export const {
  useDepositAddressQuery,
  useIncomingTransfersQuery,
  useSimulateTransferMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    depositAddress: build.query({
      query: asset => `/deposit-addresses/${asset}`,
      // Asked anew at each visit, since staff may have stopped its deposits.
      keepUnusedDataFor: 0,
    }),
    incomingTransfers: build.query({
      query: asset => ({
        url: '/deposits',
        params: {asset, limit: RECENT_TRANSFERS},
      }),
      transformResponse: ({items}) => items,
      providesTags: follows('deposit'),
    }),
    simulateTransfer: build.mutation({
      query: data => ({url: '/sandbox/transfers', method: 'POST', data}),
      invalidatesTags: tagsOf('deposit'),
    }),
  }),
});
