import {api} from './api';

/** Its data is `{cap, remaining: {EUR, GBP}}`; GBP is missing while there is no rate. */
export const {useCardAllowanceQuery} = api
  .enhanceEndpoints({addTagTypes: ['CardAllowance']})
  .injectEndpoints({
    endpoints: build => ({
      cardAllowance: build.query({
        query: () => '/card-allowance',
        providesTags: ['CardAllowance'],
        // Payments age out of the cap unannounced, so no copy is kept.
        keepUnusedDataFor: 0,
      }),
    }),
  });
