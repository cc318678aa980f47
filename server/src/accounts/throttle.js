import {createHmac} from 'node:crypto';
import {MINUTE_MS, formatWait} from '@exchange/core/durations';
import {prune} from '../platform/database/prune.js';
import {ApiError} from '../platform/errors.js';

const WINDOW_MS = 15 * MINUTE_MS;

/** Counts attempts in the database, so that restarts and other servers agree. */
export function createThrottle({db, clock, secrets}) {
  // The subjects are whatever strangers typed, so they are not kept readable.
  const keyOf = subject =>
    createHmac('sha256', secrets.key('throttles'))
      .update(subject)
      .digest('base64url');

  /** Resolves with `{attempts, resetsAt}` once these attempts are added. */
  const add = (source, subject, attempts = 1, windowMs = WINDOW_MS) =>
    source.one(
      `INSERT INTO throttles AS t (key, attempts, resets_at) VALUES ($1, $4, $3)
       ON CONFLICT (key) DO UPDATE SET
         attempts = CASE WHEN t.resets_at > $2 THEN t.attempts + $4 ELSE $4 END,
         resets_at = CASE WHEN t.resets_at > $2 THEN t.resets_at ELSE $3 END
       RETURNING attempts, resets_at`,
      [
        keyOf(subject),
        new Date(clock.now()),
        new Date(clock.now() + windowMs),
        attempts,
      ],
    );

  const tooMany = resetsAt =>
    new ApiError(
      429,
      'rate_limited',
      `Too many attempts. Try again in ${formatWait(resetsAt - clock.now())}.`,
    );

  return {
    add,

    /** Counts one attempt, and refuses it if that makes more than `most`. */
    async count(subject, most, windowMs) {
      const {attempts, resetsAt} = await add(db, subject, 1, windowMs);
      if (attempts > most) throw tooMany(resetsAt);
    },

    /** Refuses if there have been `most` attempts. Others with this subject wait for `tx`. */
    async assertRoom(tx, subject, most) {
      const {attempts, resetsAt} = await add(tx, subject, 0);
      if (attempts >= most) throw tooMany(resetsAt);
    },

    /** Like `assertRoom`, but it writes nothing and makes nobody wait. */
    async assertBelow(subject, most) {
      const full = await db.one(
        'SELECT resets_at FROM throttles WHERE key = $1 AND attempts >= $2 AND resets_at > $3',
        [keyOf(subject), most, new Date(clock.now())],
      );
      if (full) throw tooMany(full.resetsAt);
    },

    forgive: subjects =>
      db.query('DELETE FROM throttles WHERE key = ANY($1::text[])', [
        subjects.map(keyOf),
      ]),

    prune: () =>
      prune(db, 'throttles', 'resets_at < $1', [new Date(clock.now())]),
  };
}
