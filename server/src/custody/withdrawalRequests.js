import {isFiat} from '@exchange/core/assets';
import {roundAmount} from '@exchange/core/money';
import {
  NO_PAYOUT_WALLET,
  readDestination,
  withdrawalAmountProblem,
  withdrawalFee,
} from '@exchange/core/withdrawals';
import {v7 as newId} from 'uuid';
import {assertMayTrade, lockUser} from '../accounts/users.js';
import {findWallet} from '../payments/wallets.js';
import {
  conflict,
  invalid,
  unconfirmed,
  unprocessable,
  wrongPassword,
} from '../platform/errors.js';
import {idempotencyKeys} from '../platform/idempotency.js';
import {assertAmount} from '../platform/schemas.js';
import {withdrawalOf} from './withdrawalRows.js';

const keys = idempotencyKeys({
  subject: 'withdrawal',
  movesMoney: true,
  // The password or signature is no part of it.
  fingerprintOf: ({asset, amount, address, memo, method}) =>
    JSON.stringify([asset, roundAmount(amount, asset), address, memo, method]),
});

/** Takes customers' withdrawals: once for each Idempotency-Key, and only when confirmed. */
export function createWithdrawalRequests({
  db,
  clock,
  accounts,
  pool,
  biometricKeys,
  books,
}) {
  async function walletDestination(userId, {method}) {
    if (!method) throw invalid('Choose Skrill or Neteller', 'method');
    const wallet = await findWallet(db, userId, {method});
    if (!wallet) throw unprocessable(NO_PAYOUT_WALLET, 'method');
    return {method, address: wallet.email, memo: null};
  }

  async function coinDestination({asset, address: text = '', memo: typed}) {
    const {problem, address, account, memo} = readDestination({
      asset,
      address: text,
      memo: typed,
    });
    if (problem) throw unprocessable(problem, problem.field);
    if (await pool.find(db, account)) {
      const message =
        'This is one of our own deposit addresses. Use an address outside the exchange';
      throw unprocessable({code: 'invalid_address', message}, 'address');
    }
    return {method: 'crypto', address, memo};
  }

  /** Everything that can be checked before the user is locked, the slow password last. */
  async function vet(user, body) {
    const {asset, amount, password, signature} = body;
    assertMayTrade(user);
    const destination = isFiat(asset)
      ? await walletDestination(user.id, body)
      : await coinDestination(body);
    const problem = withdrawalAmountProblem(amount, asset);
    if (problem) throw unprocessable(problem, 'amount');
    if (
      !signature &&
      !(password && (await accounts.checkPassword(user.id, password)))
    ) {
      throw wrongPassword();
    }
    return destination;
  }

  async function firstResult(source, attempt) {
    const spent = await keys.find(source, attempt);
    if (!spent) return undefined;
    if (!spent.result) {
      const message =
        'That withdrawal did not reach us, so nothing was sent. You can send it again.';
      throw conflict('withdrawal_not_received', message);
    }
    const row = await source.one('SELECT * FROM withdrawals WHERE id = $1', [
      spent.result,
    ]);
    return {result: withdrawalOf(row), isNew: false};
  }

  /** Voids an unused key, so that a delayed copy of the request cannot land after this answer. */
  async function check(attempt) {
    await db.transaction(async tx => {
      await lockUser(tx, attempt.userId);
      if (!(await keys.find(tx, attempt))) await keys.spend(tx, attempt, null);
    });
    return firstResult(db, attempt);
  }

  async function open(tx, attempt, {sessionId, method, address, memo}) {
    const {userId, body} = attempt;
    const {asset, amount} = body;
    const locked = await lockUser(tx, userId);
    const raced = await firstResult(tx, attempt);
    if (raced) return raced;
    assertMayTrade(locked);
    if (
      body.signature &&
      !(await biometricKeys.approves(tx, sessionId, body))
    ) {
      throw unconfirmed('The biometric check failed. Use your password.');
    }
    const row = await tx.one(
      `INSERT INTO withdrawals
         (user_id, id, asset, amount, fee, method, address, memo, status, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, 'processing', $9) RETURNING *`,
      [
        userId,
        newId(),
        asset,
        amount,
        withdrawalFee(asset),
        method,
        address,
        memo,
        new Date(clock.now()),
      ],
    );
    await keys.spend(tx, attempt, row.id);
    await books.enter(tx, row);
    return {result: withdrawalOf(row), isNew: true};
  }

  async function submit(attempt, {user, sessionId}) {
    const {body} = attempt;
    assertAmount(body);
    if (body.checkOnly) return check(attempt);
    const first = await firstResult(db, attempt);
    if (first) return first;
    const destination = await vet(user, body);
    return db.transaction(tx => open(tx, attempt, {...destination, sessionId}));
  }

  return {submit};
}
