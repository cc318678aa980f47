import {setMaxListeners} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';

/**
 * Repeating work, run at start and never overlapping itself. Every process runs
 * every job, so what must happen only once belongs on the queue.
 */
export function createJobs({log}) {
  const jobs = [];
  const finishers = [];
  const stopping = new AbortController();
  const {signal} = stopping;
  let loops;

  function run(job) {
    job.lastRun = job.lastRun
      .then(() => job.work())
      .catch(err =>
        log.error({err, job: job.name}, 'A job failed and will run again'),
      );
    return job.lastRun;
  }

  async function repeat(job) {
    while (!signal.aborted) {
      const rested = sleep(job.intervalMs, undefined, {signal}).catch(() => {});
      await run(job);
      await rested;
    }
  }

  return {
    every(name, intervalMs, work) {
      jobs.push({name, intervalMs, work, lastRun: Promise.resolve()});
    },
    /** `stop` ends with these, one after another. */
    onStop: finish => void finishers.push(finish),
    isRunning: () => Boolean(loops) && !signal.aborted,
    /** Runs every job once more, without waiting for its time. */
    async runAll() {
      for (const job of jobs) await run(job);
    },
    start() {
      setMaxListeners(jobs.length, signal);
      loops = jobs.map(repeat);
    },
    async stop() {
      stopping.abort();
      await Promise.all(loops ?? []);
      for (const finish of finishers) await finish();
    },
  };
}
