import {REQUEST_TIMEOUT_MS} from '@exchange/core/limits';
import {ApiError} from './ApiError';
import {request} from './session';

/** A call that may take as long as it needs, provided that it never falls silent for long. */
export async function longRequest({stalledMessage, ...config}) {
  const stalled = new AbortController();
  let timer;
  function waitAgain() {
    clearTimeout(timer);
    timer = setTimeout(() => stalled.abort(), REQUEST_TIMEOUT_MS);
  }

  waitAgain();
  try {
    return await request({
      ...config,
      timeout: 0,
      signal: stalled.signal,
      onUploadProgress: waitAgain,
      onDownloadProgress: waitAgain,
    });
  } catch (error) {
    if (!stalled.signal.aborted) throw error;
    throw new ApiError({code: 'timeout', message: stalledMessage});
  } finally {
    clearTimeout(timer);
  }
}
