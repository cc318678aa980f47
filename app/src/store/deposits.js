import {api, follows} from './api';

const depositsApi = api.injectEndpoints({
  endpoints: build => ({
    fiatDeposit: build.query({
      query: id => `/deposits/${encodeURIComponent(id)}`,
      providesTags: follows('deposit'),
    }),
    unpaidDeposits: build.query({
      query: () => ({url: '/deposits', params: {status: 'pending'}}),
      transformResponse: ({items}) =>
        items.filter(({method}) => method !== 'crypto'),
      providesTags: follows('deposit'),
    }),
  }),
});

export const {useFiatDepositQuery, useUnpaidDepositsQuery} = depositsApi;

/** Keeps a reply, so that its screen opens without asking again. */
export const depositOpened = deposit =>
  depositsApi.util.upsertQueryEntries([
    {endpointName: 'fiatDeposit', arg: deposit.id, value: deposit},
  ]);
