import {DAY_MS} from '@exchange/core/durations';
import {findUser} from '../accounts/users.js';

const ERASE = 'erase identity records';

/** UK money laundering rules ask that a customer's identity records outlive the account by this long. */
const CUSTOMER_YEARS = 5;
/** For someone who was never verified and never held funds. */
const APPLICANT_MS = 30 * DAY_MS;

/** Erases a deleted account's submissions and photos once their time is up. */
export function enforceRetention({clock, queue, accounts, ledger}) {
  async function keptUntilMs(db, userId) {
    const {deletedAt} = await findUser(db, userId);
    const verified = await db.one(
      `SELECT id FROM kyc_submissions WHERE user_id = $1 AND status = 'verified' LIMIT 1`,
      [userId],
    );
    const wasCustomer =
      verified || (await ledger.balancesOf(db, userId)).length > 0;
    return wasCustomer
      ? new Date(deletedAt).setUTCFullYear(
          deletedAt.getUTCFullYear() + CUSTOMER_YEARS,
        )
      : deletedAt.getTime() + APPLICANT_MS;
  }

  accounts.onDeletion((tx, userId) =>
    queue.add(tx, ERASE, {key: userId, dueAtMs: clock.now() + APPLICANT_MS}),
  );

  queue.handle(ERASE, async ({key: userId}, db) => {
    const againAtMs = await keptUntilMs(db, userId);
    if (againAtMs > clock.now()) return {againAtMs};
    await db.query(
      `WITH photos AS (DELETE FROM kyc_photos WHERE user_id = $1)
       DELETE FROM kyc_submissions WHERE user_id = $1`,
      [userId],
    );
  });
}
