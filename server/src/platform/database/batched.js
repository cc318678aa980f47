import DataLoader from 'dataloader';

/**
 * Turns `work`, which answers a list of requests in order, into a function of one.
 * Calls made in the same turn of the event loop share a round trip, so a busy server
 * does less for each and an idle one waits for nothing. No answer is ever reused.
 */
export function batched(work, {largest = 64} = {}) {
  const loader = new DataLoader(work, {
    cache: false,
    maxBatchSize: largest,
    batchScheduleFn: setImmediate,
  });
  return request => loader.load(request);
}
