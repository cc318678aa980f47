import {createHmac} from 'node:crypto';
import {calendarDay} from '@exchange/core/days';
import {lockUser} from '../accounts/users.js';
import {doubtsFromHistory} from './history.js';

// Short, so that a check cut off by a crash is soon run again. If a slow one is
// claimed twice, the first verdict counts and the second is dropped.
const CLAIM_MS = 15_000;
const MAX_ATTEMPTS = 5;

const leftToStaff = note => ({status: 'pending', note});

/** Runs the automatic check on waiting submissions, whichever server took them in. */
export function createCheckQueue(
  {db, clock},
  {checker, photoStore, submissions, documentSecret},
) {
  const claim = () =>
    db.one(
      `UPDATE kyc_submissions SET check_due_at = $2, check_attempts = check_attempts + 1
       WHERE (user_id, id) = (
         SELECT user_id, id FROM kyc_submissions WHERE check_due_at <= $1
         ORDER BY check_due_at LIMIT 1 FOR UPDATE SKIP LOCKED)
       RETURNING user_id, id, legal_name, dob::text, check_attempts`,
      [new Date(clock.now()), new Date(clock.now() + CLAIM_MS)],
    );

  async function verdictOn(submission) {
    if (submission.checkAttempts > MAX_ATTEMPTS)
      return leftToStaff('The automatic check kept failing');
    const {documentId, ...verdict} = await checker.check({
      details: submission,
      photos: await photoStore.load(db, submission),
      today: calendarDay(clock.now()),
    });
    const documentKey =
      documentId &&
      createHmac('sha256', documentSecret).update(documentId).digest('hex');
    return {...verdict, documentKey};
  }

  const settle = ({userId, id}, verdict) =>
    db.transaction(async tx => {
      await lockUser(tx, userId);
      const isWaiting = await tx.one(
        'SELECT id FROM kyc_submissions WHERE user_id = $1 AND id = $2 AND check_due_at IS NOT NULL',
        [userId, id],
      );
      if (!isWaiting) return;
      const {status, documentKey, note} = verdict;
      const doubts =
        status === 'rejected'
          ? []
          : await doubtsFromHistory(tx, userId, documentKey);
      const notes = [...doubts, note].filter(Boolean).join('; ');
      await submissions.record(
        tx,
        {userId, id},
        doubts.length > 0 ? {...verdict, ...leftToStaff(notes)} : verdict,
      );
    });

  /** Checks one submission, if any is due. */
  return async function checkNext() {
    const submission = await claim();
    if (submission) await settle(submission, await verdictOn(submission));
  };
}
