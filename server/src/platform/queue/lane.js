import {MINUTE_MS} from '@exchange/core/durations';
import {CLAIM_MS, claimTasks, renewClaim, settleClaim} from './tasks.js';

const RENEW_EVERY_MS = CLAIM_MS / 4;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;

const retryDelayMs = failures =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);

/** The workers of one kind of task. Each kind has its own, so a slow one holds up no other. */
export function createLane(
  {db, clock, log, isOpen},
  {kind, handler, concurrency, batchSize},
) {
  const workers = new Set();
  let hasNews = false;

  const handle = tasks =>
    batchSize
      ? handler(tasks, db.background)
      : Promise.all([handler(tasks[0], db.background)]);

  function failed({key, failures}, err) {
    log.warn({err, kind, key}, 'A task failed and will be tried again');
    const dueAt = new Date(clock.now() + retryDelayMs(failures));
    return {key, dueAt, failures: failures + 1};
  }

  async function outcomesOf(tasks) {
    try {
      const results = await handle(tasks);
      return tasks.map(({key}, index) => {
        const againAtMs = results?.[index]?.againAtMs;
        return againAtMs
          ? {key, dueAt: new Date(againAtMs), failures: 0}
          : {key};
      });
    } catch (error) {
      if (tasks.length === 1) return [failed(tasks[0], error)];
      // Halving finds a task that fails, so that it does not hold back its batch.
      const half = tasks.length >> 1;
      return [
        ...(await outcomesOf(tasks.slice(0, half))),
        ...(await outcomesOf(tasks.slice(half))),
      ];
    }
  }

  const noteTrouble = err =>
    log.error({err, kind}, 'The queue could not be reached');

  async function run(claim) {
    // Not on the background's connections, which the work itself may be using up.
    const renewing = setInterval(
      () => renewClaim(db, claim).catch(noteTrouble),
      RENEW_EVERY_MS,
    );
    try {
      await settleClaim(db.background, claim, await outcomesOf(claim.tasks));
    } finally {
      clearInterval(renewing);
    }
  }

  async function work() {
    while (isOpen()) {
      hasNews = false;
      const claim = await claimTasks(db.background, kind, {
        now: new Date(clock.now()),
        most: batchSize ?? 1,
      });
      if (claim.tasks.length > 0) {
        // There may be more, for another worker.
        wake();
        await run(claim);
      } else if (!hasNews) return;
    }
  }

  function wake() {
    hasNews = true;
    if (workers.size >= concurrency) return;
    const worker = work()
      .catch(noteTrouble)
      .finally(() => workers.delete(worker));
    workers.add(worker);
  }

  return {wake, workers};
}
