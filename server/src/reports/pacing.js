import {setImmediate, setTimeout as sleep} from 'node:timers/promises';
import {overloaded} from '../platform/errors.js';

/** So many rows take about as long as one trade. */
export const BATCH_SIZE = 250;

const SHARE_OF_TIME = 1 / 3;
// A batch also lasts as long as its reader takes, which is no work.
const LONGEST_WORK_MS = 50;
// Work that has lasted this long rests between other requests too, so that few of them meet a batch.
const LONG_RUN_MS = 2000;
const QUIET_AFTER_MS = 500;

/** Long work goes a batch at a time, and rests after each while any other request is being served. */
export function createPacing(app) {
  const others = new Set();
  let lastServedAt = -Infinity;
  let running = 0;
  // Ahead of Fastify's own listener, which may reach `exempt` at once.
  app.server.prependListener('request', (request, response) => {
    others.add(request);
    response.once('close', () => {
      if (others.delete(request)) lastServedAt = performance.now();
    });
  });

  /** However many run, together they keep to their share. */
  function giveWay(runStartedAt, batchStartedAt) {
    const now = performance.now();
    const expectsOthers =
      now - runStartedAt > LONG_RUN_MS && now - lastServedAt < QUIET_AFTER_MS;
    if (others.size === 0 && !expectsOthers) return setImmediate();
    const workMs = Math.min(now - batchStartedAt, LONGEST_WORK_MS);
    return sleep(workMs * (running / SHARE_OF_TIME - 1));
  }

  return {
    /** An `onRequest` hook for the long requests, which need not give way to each other. */
    exempt: async request => void others.delete(request.raw),

    /** The same batches, for as long as the client waits for them. */
    async *paced(request, batches) {
      running += 1;
      try {
        const startedAt = performance.now();
        let batchStartedAt = startedAt;
        for await (const batch of batches) {
          yield batch;
          await giveWay(startedAt, batchStartedAt);
          if (request.socket.destroyed) throw overloaded();
          batchStartedAt = performance.now();
        }
      } finally {
        running -= 1;
      }
    },
  };
}

export function* inBatches(items) {
  for (let start = 0; start < items.length; start += BATCH_SIZE)
    yield items.slice(start, start + BATCH_SIZE);
}
