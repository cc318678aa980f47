import {createHmac} from 'node:crypto';
import {ApiError} from '../platform/errors.js';

const WINDOW_MS = 15 * 60_000;

/** Counts attempts in the database, so that restarts and other servers agree. */
export function createThrottle({db, clock, secrets}) {
  // The subjects are whatever strangers typed, so they are not kept readable.
  const keyOf = subject =>
    createHmac('sha256', secrets.key('throttles'))
      .update(subject)
      .digest('base64url');

  /** Counts one attempt, and refuses it if that makes more than `most`. */
  async function count(subject, most) {
    const now = clock.now();
    const {attempts, resetsAt} = await db.one(
      `INSERT INTO throttles AS t (key, attempts, resets_at) VALUES ($1, 1, $3)
       ON CONFLICT (key) DO UPDATE SET
         attempts = CASE WHEN t.resets_at > $2 THEN t.attempts + 1 ELSE 1 END,
         resets_at = CASE WHEN t.resets_at > $2 THEN t.resets_at ELSE $3 END
       RETURNING attempts, resets_at`,
      [keyOf(subject), new Date(now), new Date(now + WINDOW_MS)],
    );
    if (attempts <= most) return;
    const minutes = Math.ceil((resetsAt - now) / 60_000);
    throw new ApiError(
      429,
      'rate_limited',
      `Too many attempts. Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`,
    );
  }

  return {
    count,
    forgive: subjects =>
      db.query('DELETE FROM throttles WHERE key = ANY($1::text[])', [
        subjects.map(keyOf),
      ]),
    prune: () =>
      db.query('DELETE FROM throttles WHERE resets_at < $1', [
        new Date(clock.now()),
      ]),
  };
}
