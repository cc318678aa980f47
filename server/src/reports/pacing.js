import {setImmediate, setTimeout as sleep} from 'node:timers/promises';
import {overloaded} from '../platform/errors.js';

/** So many rows take about as long as one trade. */
export const BATCH_SIZE = 250;

const REST_PER_WORK = 2;
// A batch also lasts as long as its reader takes, which is no work.
const LONGEST_REST_MS = 100;

/** Long work goes a batch at a time, and rests after each while any other request is being served. */
export function createPacing(app) {
  const others = new Set();
  // Ahead of Fastify's own listener, which may reach `exempt` at once.
  app.server.prependListener('request', (request, response) => {
    others.add(request);
    response.once('close', () => others.delete(request));
  });

  return {
    /** An `onRequest` hook for the long requests, which need not give way to each other. */
    exempt: async request => void others.delete(request.raw),

    /** The same batches, for as long as the client waits for them. */
    async *paced(request, batches) {
      let startedAt = performance.now();
      for await (const batch of batches) {
        yield batch;
        const restMs = (performance.now() - startedAt) * REST_PER_WORK;
        await (others.size > 0
          ? sleep(Math.min(restMs, LONGEST_REST_MS))
          : setImmediate());
        if (request.socket.destroyed) throw overloaded();
        startedAt = performance.now();
      }
    },
  };
}

export function* inBatches(items) {
  for (let start = 0; start < items.length; start += BATCH_SIZE)
    yield items.slice(start, start + BATCH_SIZE);
}
