import {conflict} from '../platform/errors.js';
import {assertActive, lockUser} from './users.js';

const ERASED_TABLES = [
  'alerts',
  'fired_alerts',
  'notifications',
  'email_links',
];

async function assertSettled(tx, userId) {
  const {hasFunds, hasPending} = await tx.one(
    `SELECT
       EXISTS (SELECT FROM balances WHERE user_id = $1 AND (available <> 0 OR locked <> 0)) AS has_funds,
       EXISTS (SELECT FROM orders WHERE user_id = $1 AND status = 'awaiting_payment')
         OR EXISTS (SELECT FROM deposits WHERE user_id = $1 AND status = 'pending')
         OR EXISTS (SELECT FROM withdrawals WHERE user_id = $1 AND status = 'processing') AS has_pending`,
    [userId],
  );
  if (hasFunds) {
    throw conflict(
      'balance_not_zero',
      'Withdraw your funds first. An account can be deleted only when it is empty.',
    );
  }
  if (hasPending) {
    throw conflict(
      'balance_not_zero',
      'An order, deposit or withdrawal is still under way. Cancel it in History or wait for it to finish.',
    );
  }
}

/** Ends every sign-in and frees the address. The ledger's records stay. */
export async function deleteAccount(tx, {userId, sessions, at}) {
  assertActive(await lockUser(tx, userId));
  await assertSettled(tx, userId);
  // Losing the verification stops any trade or deposit that is waiting for this lock.
  await tx.query(
    `UPDATE users SET deleted_at = $2, email = NULL, email_confirmed = false, password_hash = NULL,
       kyc_status = 'none', kyc_reject_reason = NULL, favourites = '{}'
     WHERE id = $1`,
    [userId, at],
  );
  for (const table of ERASED_TABLES) {
    await tx.query(`DELETE FROM ${table} WHERE user_id = $1`, [userId]);
  }
  await sessions.endAll(tx, userId);
}
