import {REQUEST_TIMEOUT_MS} from '@exchange/core/limits';
import {ApiError, request} from '../../utils/api';

/** A call that may take as long as it needs, provided that it never falls silent for long. */
export async function download(config) {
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
      onDownloadProgress: waitAgain,
    });
  } catch (error) {
    if (!stalled.signal.aborted) throw error;
    throw new ApiError({
      code: 'timeout',
      message: 'The download stopped. Try again, or choose a shorter period.',
    });
  } finally {
    clearTimeout(timer);
  }
}
