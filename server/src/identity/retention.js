import {HOUR_MS} from '@exchange/core/durations';

const ERASE_EVERY_MS = HOUR_MS;

/** UK money laundering rules ask that a customer's identity records outlive the account by this long. */
const KEPT_FOR_CUSTOMERS = '5 years';
/** For someone who was never verified and never held funds. */
const KEPT_FOR_APPLICANTS = '30 days';

/** Erases a deleted account's submissions and photos once their time is up. */
export function enforceRetention({db, clock, jobs}) {
  jobs.every('erase identity records', ERASE_EVERY_MS, () =>
    db.query(
      `WITH due AS (
         SELECT id FROM users
         WHERE deleted_at + CASE
           WHEN EXISTS (SELECT FROM kyc_submissions WHERE user_id = users.id AND status = 'verified')
             OR EXISTS (SELECT FROM balances WHERE user_id = users.id)
           THEN $2::interval ELSE $3::interval END <= $1
           AND deleted_at IS NOT NULL),
       photos AS (DELETE FROM kyc_photos WHERE user_id IN (TABLE due))
       DELETE FROM kyc_submissions WHERE user_id IN (TABLE due)`,
      [new Date(clock.now()), KEPT_FOR_CUSTOMERS, KEPT_FOR_APPLICANTS],
    ),
  );
}
