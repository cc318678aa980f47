import {createHmac} from 'node:crypto';
import {calendarDay} from '@exchange/core/days';
import {lockUser} from '../accounts/users.js';
import {doubtsFromHistory} from './history.js';
import {CHECK} from './submissions.js';

const MAX_ATTEMPTS = 5;

const leftToStaff = note => ({status: 'pending', note});

/** Staff or a newer submission may have settled it meanwhile. */
const findWaiting = (source, userId, id) =>
  source.one(
    'SELECT user_id, id, legal_name, dob FROM kyc_submissions WHERE user_id = $1 AND id = $2 AND awaits_check',
    [userId, id],
  );

/** Runs the automatic check on waiting submissions, whichever server took them in. */
export function runChecks({
  clock,
  queue,
  checker,
  photoStore,
  submissions,
  documentSecret,
}) {
  async function verdictOn(db, submission, attempt) {
    if (attempt > MAX_ATTEMPTS)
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

  async function settle(tx, {userId, id}, verdict) {
    await lockUser(tx, userId);
    if (!(await findWaiting(tx, userId, id))) return;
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
  }

  queue.handle(CHECK, async ({key, payload, attempt}, db) => {
    const submission = await findWaiting(db, payload.userId, key);
    if (!submission) return;
    const verdict = await verdictOn(db, submission, attempt);
    await db.transaction(tx => settle(tx, submission, verdict));
  });
}
