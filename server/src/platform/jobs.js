import {setMaxListeners} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';

/**
 * Repeating work, run at start and never overlapping itself. Every process runs
 * every job, so a job claims its work through the database.
 */
export function createJobs({log}) {
  const jobs = [];
  const stopping = new AbortController();
  const {signal} = stopping;
  let loops = [];

  async function repeat({name, intervalMs, work}) {
    while (!signal.aborted) {
      const rested = sleep(intervalMs, undefined, {signal}).catch(() => {});
      try {
        await work();
      } catch (err) {
        log.error({err, job: name}, 'A job failed and will run again');
      }
      await rested;
    }
  }

  return {
    every(name, intervalMs, work) {
      jobs.push({name, intervalMs, work});
    },
    start() {
      setMaxListeners(jobs.length, signal);
      loops = jobs.map(repeat);
    },
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
