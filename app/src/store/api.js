import {createApi} from '@reduxjs/toolkit/query/react';
import {isRefusal, plainError, request} from '../utils/api';

async function baseQuery(query) {
  try {
    const config = typeof query === 'string' ? {url: query} : query;
    return {data: (await request(config)) ?? null};
  } catch (error) {
    return {error: plainError(error)};
  }
}

/** What the server holds. Each subject injects its own endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Subject', 'Followed', 'Failed'],
  // The default waits for every call to end, so one that hangs would hold up all news.
  invalidationBehavior: 'immediately',
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** A subject is named after the socket frame that tells of it, such as 'order'. */
export const tagsOf = (...subjects) =>
  subjects.map(id => ({type: 'Subject', id}));

/**
 * The `providesTags` of a query that stays current while it is in use: it is
 * fetched again when one of its subjects changes, by polling while no frames
 * come, and after a failure.
 */
export const follows =
  (...subjects) =>
  (result, error) => [
    ...tagsOf(...subjects),
    'Followed',
    ...(error && !isRefusal(error) ? ['Failed'] : []),
  ];

export const changed = (...subjects) =>
  api.util.invalidateTags(tagsOf(...subjects));
export const refetchFollowed = () => api.util.invalidateTags(['Followed']);
export const refetchFailed = () => api.util.invalidateTags(['Failed']);

/** `changed`, which resolves once the endpoint's call has ended, well or not. */
export const refetched = (endpointName, subject) => async dispatch => {
  const running = () => dispatch(api.util.getRunningQueryThunk(endpointName));
  const earlier = running();
  dispatch(changed(subject));
  await earlier;
  await running();
};

/** Takes news that came another way as an endpoint's data. An older reply cannot undo it. */
export const learned = (endpointName, value) =>
  api.util.upsertQueryEntries([{endpointName, value}], {
    ignoreEarlierFetches: true,
    keepRequestState: true,
  });

/** The options of an infinite query over one of the server's lists. */
export const BY_CURSOR = {
  initialPageParam: null,
  getNextPageParam: ({nextCursor}) => nextCursor,
};
