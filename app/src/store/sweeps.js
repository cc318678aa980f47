import {api} from './api';

/** Its data is `{currency, total, items}`: what each small balance would fetch now. */
export const {useSweepPreviewQuery} = api.injectEndpoints({
  endpoints: build => ({
    sweepPreview: build.query({
      query: currency => ({url: '/sweeps/preview', params: {currency}}),
      keepUnusedDataFor: 0,
    }),
  }),
});
