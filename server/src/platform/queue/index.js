import {setTimeout as sleep} from 'node:timers/promises';
import {createLane} from './lane.js';
import {countTasks, deleteTasks, insertTasks, kindsDue} from './tasks.js';

const POLL_EVERY_MS = 500;
const AWAIT_OTHERS_MS = 20;

const GIVEN_TASKS = `SELECT key, payload, "dueAt" AS due_at
  FROM jsonb_to_recordset($1::text::jsonb) AS task (key text, payload jsonb, "dueAt" timestamptz)`;

/**
 * Work that must happen once, whichever server dies. A task is added in the transaction
 * that causes it. A crash can repeat a handler, so it checks what is still to be done.
 */
export function createQueue({db, clock, jobs, log}) {
  const lanes = new Map();
  const now = () => new Date(clock.now());
  const workers = () => [...lanes.values()].flatMap(lane => [...lane.workers]);

  const due = options =>
    kindsDue(db.background, [...lanes.keys()], now(), options);

  async function poll() {
    const kinds = await due();
    for (const kind of kinds) lanes.get(kind).wake();
    return kinds.length > 0;
  }

  async function drain() {
    while (workers().length > 0) await Promise.all(workers());
  }

  /**
   * Adds a task for each row of a SELECT, or of a change with RETURNING, that gives
   * `key`, `payload` and `due_at`. Resolves with their number.
   */
  async function addFrom(tx, kind, sql, values = []) {
    const {count, firstDueAt} = await insertTasks(tx, kind, sql, values);
    if (count > 0 && firstDueAt <= now())
      tx.afterCommit(() => lanes.get(kind)?.wake());
    return count;
  }

  jobs.every('poll the queue', POLL_EVERY_MS, poll);
  jobs.onStop(drain);

  return {
    /**
     * `handler({key, payload, attempt}, db)` resolves with nothing when the task is done, or
     * with `{againAtMs}`. If it throws, the task is tried again after a growing delay. With a
     * `batchSize` it is given a list of tasks, and may resolve with a list of such results.
     * Its `db` uses the connections that are set aside for background work.
     */
    handle(kind, handler, {concurrency = 1, batchSize} = {}) {
      const lane = createLane(
        {db, clock, log, isOpen: jobs.isRunning},
        {kind, handler, concurrency, batchSize},
      );
      lanes.set(kind, lane);
    },

    /** Takes `{key, payload?, dueAtMs?}` or a list of them. Each replaces any with its key. */
    add(tx, kind, tasks) {
      const rows = [tasks].flat().map(({key, payload, dueAtMs}) => ({
        key,
        payload,
        dueAt: new Date(dueAtMs ?? clock.now()),
      }));
      return addFrom(tx, kind, GIVEN_TASKS, [JSON.stringify(rows)]);
    },
    addFrom,

    /** Takes a key or a list of them. A handler may end its own task so, along with its work. */
    cancel: (tx, kind, keys) => deleteTasks(tx, kind, [keys].flat()),

    /** Resolves once everything that is due has run, on whichever server. */
    async runDue() {
      const isUnfinished = async () =>
        (await due({evenClaimed: true})).length > 0 || workers().length > 0;
      await drain();
      while (jobs.isRunning() && (await isUnfinished())) {
        if (!(await poll())) await sleep(AWAIT_OTHERS_MS);
        await drain();
      }
    },

    /** `{kind, waiting, due, failing}` for each kind that has tasks. */
    counts: () => countTasks(db.background, now()),
  };
}
