import {setTimeout as sleep} from 'node:timers/promises';
import {ApiError} from '../errors.js';
import {STRING, object, replies} from '../schemas.js';

const LONGEST_WAIT_MS = 3000;
// Quotes, tokens and prices are judged by each server's own clock.
const LARGEST_SKEW_MS = 2000;

const notReady = message => new ApiError(503, 'not_ready', message);

async function checkDatabase(db) {
  const askedAtMs = Date.now();
  const answer = await Promise.race([
    db.one('SELECT clock_timestamp() AS time').catch(() => {}),
    sleep(LONGEST_WAIT_MS, undefined, {ref: false}),
  ]);
  if (!answer) throw notReady('The database does not answer.');
  const skewMs = Math.max(askedAtMs - answer.time, answer.time - Date.now());
  if (skewMs > LARGEST_SKEW_MS) {
    throw notReady(
      `This server’s clock is ${Math.round(skewMs / 1000)} s from the database’s.`,
    );
  }
}

export function addHealthRoutes(app, {settings, db}) {
  const route = summary => ({
    config: {access: 'public', rateLimit: false},
    schema: {
      summary,
      response: replies(object({status: STRING, mode: STRING})),
    },
  });
  const well = {status: 'ok', mode: settings.mode};
  // Anyone may ask, so those who ask together share one check.
  let checking;

  app.get('/health', route('Whether this server is running'), () => well);
  app.get(
    '/ready',
    route('Whether this server’s database answers, and their clocks agree'),
    async () => {
      await (checking ??= checkDatabase(db).finally(() => (checking = null)));
      return well;
    },
  );
}
