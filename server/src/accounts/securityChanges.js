import {DAY_MS, HOUR_MS} from '@exchange/core/durations';
import {v7 as newId} from 'uuid';
import {prune} from '../platform/database/prune.js';
import {KINDS} from './securityChangeKinds.js';

const HOLD_MS = 72 * HOUR_MS;
const KEPT_MS = 365 * DAY_MS;
const MOST_LISTED = 200;

const worded = rows =>
  rows.map(row => ({...row, words: KINDS[row.kind].words}));

/** What has happened to the ways into an account: told to its owner, and kept for staff. */
export function createSecurityChanges({db, clock, mail}) {
  async function record(tx, user, kind, facts = {}) {
    await tx.query(
      'INSERT INTO security_changes (user_id, id, kind, created_at) VALUES ($1, $2, $3, $4)',
      [user.id, newId(), kind, new Date(clock.now())],
    );
    // An address that was never confirmed may be a stranger's.
    if (!user.emailConfirmed) return;
    const {subject, paragraphs} = KINDS[kind];
    await mail.queue(tx, {
      to: user.email,
      subject,
      text: paragraphs(facts).join('\n\n'),
    });
  }

  /** `{kind, words, createdAt}`, newest first. */
  const listOf = async (source, userId, since = new Date(0)) =>
    worded(
      await source.query(
        `SELECT kind, created_at FROM security_changes WHERE user_id = $1 AND created_at >= $2
         ORDER BY id DESC LIMIT $3`,
        [userId, since, MOST_LISTED],
      ),
    );

  /** The same with only the last of each kind, so that many of one cannot hide another. */
  const latestOf = async (source, userId, since) =>
    worded(
      await source.query(
        `SELECT kind, max(created_at) AS created_at FROM security_changes
         WHERE user_id = $1 AND created_at > $2 GROUP BY kind ORDER BY 2 DESC, 1`,
        [userId, since],
      ),
    );

  /** When withdrawals are free again, as ISO text; null if they are not held. */
  async function holdEndOf(source, userId) {
    const recent = await latestOf(
      source,
      userId,
      new Date(clock.now() - HOLD_MS),
    );
    const cause = recent.find(({kind}) => KINDS[kind].holdsWithdrawals);
    return cause
      ? new Date(cause.createdAt.getTime() + HOLD_MS).toISOString()
      : null;
  }

  return {
    record,
    listOf,
    latestOf,
    holdEndOf,
    prune: () =>
      prune(db, 'security_changes', 'created_at < $1', [
        new Date(clock.now() - KEPT_MS),
      ]),
  };
}
