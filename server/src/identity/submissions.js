import {DAY_MS, HOUR_MS} from '@exchange/core/durations';
import {MAX_SUBMISSIONS_PER_DAY} from '@exchange/core/identity';
import {v7 as newId} from 'uuid';
import {assertActive, lockUser} from '../accounts/users.js';
import {ApiError, conflict} from '../platform/errors.js';

/** The kind of task that runs the automatic check. */
export const CHECK = 'check identity';

export const COLUMNS = `id, user_id, legal_name, dob::text, address_line, city, postcode,
  status, reject_reason, submitted_at, decided_at,
  status = 'pending' AND NOT awaits_check AS in_review`;

export function createSubmissions({
  clock,
  queue,
  accounts,
  notifications,
  tellUser,
  photoStore,
}) {
  const now = () => new Date(clock.now());

  const madeToday = (source, userId) =>
    source.query(
      'SELECT submitted_at FROM kyc_submissions WHERE user_id = $1 AND submitted_at > $2 ORDER BY submitted_at',
      [userId, new Date(now() - DAY_MS)],
    );

  /** What the user may know of their latest submission. */
  async function latest(source, userId) {
    const submission = await source.one(
      `SELECT ${COLUMNS} FROM kyc_submissions WHERE user_id = $1 ORDER BY submitted_at DESC, id DESC LIMIT 1`,
      [userId],
    );
    const made = await madeToday(source, userId);
    return {
      status: 'none',
      ...submission,
      submissionsLeft: MAX_SUBMISSIONS_PER_DAY - made.length,
    };
  }

  async function assertMaySubmit(source, user) {
    assertActive(user);
    if (user.kycStatus === 'verified') {
      throw conflict('already_verified', 'Your identity is already verified.');
    }
    const made = await madeToday(source, user.id);
    if (made.length >= MAX_SUBMISSIONS_PER_DAY) {
      const hours = Math.ceil(
        (DAY_MS - (now() - new Date(made[0].submittedAt))) / HOUR_MS,
      );
      throw new ApiError(
        429,
        'rate_limited',
        `You can submit ${MAX_SUBMISSIONS_PER_DAY} times in 24 hours. Try again in ${hours} h.`,
      );
    }
  }

  /** Gives the user their latest submission's status, and tells their app. */
  async function announce(tx, userId) {
    const submission = await latest(tx, userId);
    await accounts.setKycStatus(
      tx,
      userId,
      submission.status,
      submission.rejectReason,
    );
    tellUser(tx, userId, {type: 'kyc', submission});
    return submission;
  }

  async function submit(tx, userId, {details, photos}) {
    await assertMaySubmit(tx, await lockUser(tx, userId));
    await tx.query(
      `UPDATE kyc_submissions
       SET status = 'rejected', reject_reason = 'Replaced by a newer submission.', awaits_check = false, decided_at = $2
       WHERE user_id = $1 AND status = 'pending'`,
      [userId, now()],
    );
    const id = newId();
    const {legalName, dob, addressLine, city, postcode} = details;
    await tx.query(
      `INSERT INTO kyc_submissions
         (user_id, id, legal_name, dob, address_line, city, postcode, status, submitted_at, awaits_check)
       VALUES ($1, $2, $3, $4, $5, $6, $7, 'pending', $8, true)`,
      [userId, id, legalName, dob, addressLine, city, postcode, now()],
    );
    await photoStore.save(tx, {userId, id}, photos);
    await queue.add(tx, CHECK, {key: id, payload: {userId}});
    return announce(tx, userId);
  }

  /** Records a verdict on the latest submission of a user whom `tx` has locked. */
  async function record(tx, {userId, id}, {status, reason, note, documentKey}) {
    await tx.query(
      `UPDATE kyc_submissions
       SET status = $3, reject_reason = $4, note = coalesce($5, note),
         document_key = coalesce($6, document_key), decided_at = $7, awaits_check = false
       WHERE user_id = $1 AND id = $2`,
      [
        userId,
        id,
        status,
        reason ?? null,
        note ?? null,
        documentKey ?? null,
        status === 'pending' ? null : now(),
      ],
    );
    await announce(tx, userId);
    if (status === 'pending') return;
    await notifications.notify(tx, userId, {
      kind: `kyc.${status}`,
      subjectId: id,
      facts: {reason},
    });
  }

  /** Like `record`, for a decision by staff. Repeating one tells the user nothing new. */
  async function decide(tx, submission, {status, reason}) {
    await tx.query(
      'UPDATE kyc_submissions SET rejected_by_staff = $3 WHERE user_id = $1 AND id = $2',
      [submission.userId, submission.id, status === 'rejected'],
    );
    if (submission.status !== status || submission.rejectReason !== reason)
      await record(tx, submission, {status, reason});
    if (status === 'verified')
      await accounts.setIdentityReviewed(tx, submission.userId);
  }

  async function countPending(source) {
    const {count} = await source.one(
      `SELECT count(*) FROM kyc_submissions WHERE status = 'pending'`,
    );
    return count;
  }

  return {latest, assertMaySubmit, submit, record, decide, countPending};
}
