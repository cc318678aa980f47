import {api, follows, tagsOf} from './api';

export const {useCancelPaymentMutation, useCardAllowanceQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      /** `{cap, remaining: {EUR, GBP}}`; GBP is missing while there is no rate. */
      cardAllowance: build.query({
        query: () => '/card-allowance',
        providesTags: follows('order', 'deposit'),
        // Payments age out of the cap unannounced, so no copy is kept.
        keepUnusedDataFor: 0,
      }),
      /** Its `kind` is 'orders' or 'deposits'. */
      cancelPayment: build.mutation({
        query: ({kind, id}) => ({url: `/${kind}/${id}/cancel`, method: 'POST'}),
        invalidatesTags: tagsOf('order', 'deposit'),
      }),
    }),
  });
