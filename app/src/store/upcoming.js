// What will happen without the user: orders at a price, and repeating buys.
import {splitPair} from '@exchange/core/assets';
import {MAX_OPEN_ORDERS} from '@exchange/core/targets';
import {useMemo} from 'react';
import {api, follows, tagsOf} from './api';

const planUrl = id => `/plans/${encodeURIComponent(id)}`;
const itemsOf = ({items}) => items;

const upcomingApi = api.injectEndpoints({
  endpoints: build => ({
    openOrders: build.query({
      query: () => ({
        url: '/orders',
        params: {status: 'open', limit: MAX_OPEN_ORDERS},
      }),
      transformResponse: itemsOf,
      providesTags: follows('order'),
    }),
    cancelOrder: build.mutation({
      query: id => ({url: `/orders/${id}/cancel`, method: 'POST'}),
      invalidatesTags: tagsOf('order', 'balances'),
    }),
    plans: build.query({
      query: () => '/plans',
      transformResponse: itemsOf,
      providesTags: follows('plan'),
    }),
    plan: build.query({query: planUrl, providesTags: follows('plan')}),
    changePlan: build.mutation({
      query: ({id, ...data}) => ({url: planUrl(id), method: 'PATCH', data}),
      invalidatesTags: tagsOf('plan'),
    }),
    endPlan: build.mutation({
      query: id => ({url: planUrl(id), method: 'DELETE'}),
      invalidatesTags: tagsOf('plan'),
    }),
  }),
});

export const {
  useCancelOrderMutation,
  useChangePlanMutation,
  useEndPlanMutation,
  usePlanQuery,
} = upcomingApi;

export const changePlan = upcomingApi.endpoints.changePlan.initiate;

/** Keeps a reply, so that it shows without asking again. */
export const planArrived = plan =>
  upcomingApi.util.upsertQueryEntries([
    {endpointName: 'plan', arg: plan.id, value: plan},
  ]);

function useInvolving(items, symbol) {
  return useMemo(
    () =>
      (items ?? []).filter(
        ({pair}) => !symbol || Object.values(splitPair(pair)).includes(symbol),
      ),
    [items, symbol],
  );
}

/** Those in one coin or currency, or all. Empty until they are known. */
export const useOpenOrders = (symbol, options) =>
  useInvolving(upcomingApi.useOpenOrdersQuery(undefined, options).data, symbol);

export const usePlans = symbol =>
  useInvolving(upcomingApi.usePlansQuery().data, symbol);
