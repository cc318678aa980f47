import {MINUTE_MS} from '@exchange/core/durations';
import {createBus} from './bus.js';
import {createClock} from './clock.js';
import {openDatabase} from './database/index.js';
import {pruneIdempotencyKeys} from './idempotency.js';
import {createJobs} from './jobs.js';
import {createLog} from './log.js';
import {createMail} from './mail.js';
import {createQueue} from './queue/index.js';
import {openSecrets} from './secrets.js';

const TIDY_EVERY_MS = 2 * MINUTE_MS;

/** The embedded database has no background processes to reuse its dead rows and its log. */
async function tidy(db) {
  await db.script('VACUUM');
  await db.script('CHECKPOINT');
}

/** The parts that every feature builds on. */
export async function openPlatform(settings) {
  const log = createLog(settings);
  const db = await openDatabase({settings, log});
  const clock = createClock();
  const jobs = createJobs({log});
  const secrets = await openSecrets({db, settings}).catch(async error => {
    await db.close();
    throw error;
  });
  const bus = await createBus({db, jobs, log});
  const queue = createQueue({db, clock, jobs, log});
  pruneIdempotencyKeys({db, clock, jobs});
  const mail = createMail({db, clock, jobs, queue, secrets, settings, log});
  if (!db.isShared)
    jobs.every('tidy the database', TIDY_EVERY_MS, () => tidy(db));

  /** Sends a frame to the user's sockets once `source` has committed. */
  const tellUser = (source, userId, frame) =>
    source.afterCommit(() => bus.publish('user', {userId, frame}));

  return {settings, log, db, clock, jobs, queue, secrets, bus, mail, tellUser};
}
