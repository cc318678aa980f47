import {stillUnderWay} from '../accounts/deletion.js';
import {createAddressPool} from './addressPool.js';
import {createBiometricKeys} from './biometricKeys.js';
import {createCoinDeposits} from './coinDeposits.js';
import {
  addBiometricRoutes,
  addDepositRoutes,
  addWithdrawalRoutes,
} from './customerRoutes.js';
import {createReserves} from './reserves.js';
import {addStaffRoutes} from './staffRoutes.js';
import {createTransfers} from './transfers.js';
import {createWithdrawalBooks} from './withdrawalBooks.js';
import {createWithdrawalDecisions} from './withdrawalDecisions.js';
import {createWithdrawalRequests} from './withdrawalRequests.js';

/** Coins in, money out, and the reserves behind them. The server holds no private key. */
export function setUpCustody(app, parts) {
  const {payouts} = parts.payments;
  const pool = createAddressPool(parts);
  const biometricKeys = createBiometricKeys(parts);
  const books = createWithdrawalBooks(parts);
  const coinDeposits = createCoinDeposits(parts);
  const shared = {...parts, payouts, pool, biometricKeys, books, coinDeposits};
  const transfers = createTransfers(shared);
  const decisions = createWithdrawalDecisions(shared);

  parts.accounts.onDeletion(async (tx, userId) => {
    const unfinished = await tx.one(
      `SELECT id FROM withdrawals WHERE user_id = $1 AND status = 'processing' LIMIT 1`,
      [userId],
    );
    if (unfinished)
      throw stillUnderWay(
        'A withdrawal is still under way. You can delete your account once it has been sent.',
      );
  });

  addDepositRoutes(app, shared);
  addBiometricRoutes(app, shared);
  addWithdrawalRoutes(app, {
    ...shared,
    requests: createWithdrawalRequests(shared),
  });
  addStaffRoutes(app, {
    ...shared,
    transfers,
    decisions,
    reserves: createReserves(parts),
  });

  const waiting = async () =>
    (
      await parts.db.one(
        `SELECT count(*) FROM withdrawals WHERE status = 'processing'`,
      )
    ).count;

  return {waiting, pool, transfers, giveTo: coinDeposits.giveTo};
}
