import {Worker} from 'node:worker_threads';

const WORKER = new URL('worker.js', import.meta.url);
const LIMITS = {maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 16};

/**
 * The bytes of a document, made in a thread of its own from a `heading` and the `batches` that it
 * asks for. So neither loading its library nor laying it out holds up a trade, and the memory is
 * returned afterwards.
 */
export function renderDocument(kind, heading, batches) {
  const worker = new Worker(WORKER, {
    workerData: {kind, heading},
    stdout: true,
    resourceLimits: LIMITS,
  });
  const bytes = worker.stdout;
  const fail = error => bytes.destroy(error);
  worker.on('message', () =>
    batches.next().then(step => worker.postMessage(step), fail),
  );
  worker.on('error', fail);
  return bytes.once('close', () => {
    worker.terminate();
    batches.return();
  });
}
