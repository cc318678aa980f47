import {createApi} from '@reduxjs/toolkit/query/react';
import {plainError, request} from '../utils/api';

async function baseQuery(query) {
  try {
    const config = typeof query === 'string' ? {url: query} : query;
    return {data: (await request(config)) ?? null};
  } catch (error) {
    return {error: plainError(error)};
  }
}

/** Server data that screens fetch. Each subject injects its own endpoints. */
export const api = createApi({
  baseQuery,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
