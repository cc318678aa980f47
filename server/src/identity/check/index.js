import {fork} from 'node:child_process';
import {judge} from './judge.js';

const WORKER = new URL('worker.js', import.meta.url);
const IDLE_MS = 60_000;
const CHECK_TIMEOUT_MS = 90_000;

/**
 * The automatic identity check, one submission at a time. Anything with the
 * same `check` and `close` can take its place.
 *
 * The photos are examined in a process of its own, started on demand and ended
 * when idle, so the models cost the server no memory and cannot stall it.
 */
export function createChecker({acceptSpecimens}) {
  let worker;
  let timer;

  function close() {
    clearTimeout(timer);
    worker?.kill('SIGKILL');
    worker = undefined;
  }

  function closeAfter(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(close, delayMs).unref();
  }

  function examine(photos) {
    if (!worker?.connected)
      worker = fork(WORKER, {execArgv: [], serialization: 'advanced'});
    closeAfter(CHECK_TIMEOUT_MS);
    return new Promise((resolve, reject) => {
      worker
        .removeAllListeners('message')
        .removeAllListeners('exit')
        .removeAllListeners('error')
        .on('message', resolve)
        .on('error', reject)
        .on('exit', (code, signal) =>
          reject(new Error(`The identity check ended with ${signal ?? code}`)),
        )
        .send(photos);
    });
  }

  /** `{status, reason?, note?, documentId?}` for a form and its JPEG photos. */
  async function check({details, photos, today}) {
    const evidence = await examine(photos);
    closeAfter(IDLE_MS);
    return judge(evidence, details, {today, acceptSpecimens});
  }

  return {check, close};
}
