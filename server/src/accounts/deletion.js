import {conflict} from '../platform/errors.js';
import {assertActive} from './users.js';

/** What a feature throws from `onDeletion` while something of the user's is under way. */
export const stillUnderWay = message => conflict('balance_not_zero', message);

/** Ends every sign-in and frees the address. The ledger's records stay. */
export function createDeletion({
  clock,
  sessions,
  emailLinks,
  secondFactor,
  securityChanges,
}) {
  const checks = [];

  /** Call it under the user's lock. */
  async function deleteAccount(tx, user) {
    const userId = user.id;
    assertActive(user);
    for (const check of checks) await check(tx, userId);
    // Losing the verification stops any trade or deposit that is waiting for this lock.
    await tx.query(
      `UPDATE users SET deleted_at = $2, email = NULL, email_confirmed = false, password_hash = NULL,
         has_second_factor = false, kyc_status = 'none', kyc_reject_reason = NULL, favourites = '{}'
       WHERE id = $1`,
      [userId, new Date(clock.now())],
    );
    await emailLinks.voidAll(tx, userId);
    await sessions.endAll(tx, userId);
    await secondFactor.erase(tx, userId);
    await securityChanges.record(tx, user, 'account_deleted');
  }

  return {
    deleteAccount,
    /** `check(tx, userId)` runs under the user's lock. It throws to refuse, or erases its rows. */
    onDeletion: check => void checks.push(check),
  };
}
