import {api} from './api';

export const {useLegalQuery, useLegalDocumentQuery} = api.injectEndpoints({
  endpoints: build => ({
    legal: build.query({query: () => '/legal'}),
    legalDocument: build.query({
      query: ({name, version}) => ({
        url: `/legal/${encodeURIComponent(name)}`,
        params: {version},
      }),
    }),
  }),
});
