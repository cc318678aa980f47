import {createAddressPool} from './addressPool.js';
import {createBiometricKeys} from './biometricKeys.js';
import {createCoinDeposits} from './coinDeposits.js';
import {addBiometricRoutes, addDepositRoutes} from './customerRoutes.js';
import {createReserves} from './reserves.js';
import {addStaffRoutes} from './staffRoutes.js';
import {createTransfers} from './transfers.js';
import {setUpWithdrawals} from './withdrawals/index.js';

/** Coins in, money out, and the reserves behind them. The server holds no private key. */
export function setUpCustody(
  app,
  {
    db,
    clock,
    queue,
    secrets,
    mail,
    tellUser,
    accounts,
    ledger,
    market,
    notifications,
    payments,
    funding,
  },
) {
  const pool = createAddressPool({db});
  const biometricKeys = createBiometricKeys({db, clock});
  const coinDeposits = createCoinDeposits({payments, funding});
  const transfers = createTransfers({db, clock, pool, coinDeposits});
  const reserves = createReserves({db, clock, ledger});
  const withdrawals = setUpWithdrawals(app, {
    db,
    clock,
    queue,
    secrets,
    mail,
    tellUser,
    accounts,
    ledger,
    market,
    notifications,
    payments,
    pool,
    biometricKeys,
  });

  addDepositRoutes(app, {pool});
  addBiometricRoutes(app, {accounts, biometricKeys});
  addStaffRoutes(app, {pool, transfers, reserves});

  return {
    pool,
    transfers,
    giveTo: coinDeposits.giveTo,
    listRecovery: withdrawals.listRecovery,
    waiting: withdrawals.waiting,
    txHashesOf: withdrawals.txHashesOf,
  };
}
