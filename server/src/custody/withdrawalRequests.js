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
import {
  conflict,
  invalid,
  unconfirmed,
  unprocessable,
  wrongPassword,
} from '../platform/errors.js';
import {assertAmount} from '../platform/schemas.js';

/** What makes two requests the same. The password or signature is no part of it. */
const fingerprintOf = ({asset, amount, address, memo, method}) =>
  JSON.stringify([asset, roundAmount(amount, asset), address, memo, method]);

/** Takes customers' withdrawals: once for each Idempotency-Key, and only when confirmed. */
export function createWithdrawalRequests({
  db,
  clock,
  accounts,
  payouts,
  pool,
  biometricKeys,
  books,
}) {
  async function walletDestination(userId, {method}) {
    if (!method) throw invalid('Choose Skrill or Neteller', 'method');
    const wallet = await payouts.walletOf(db, userId, method);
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

  async function firstResult(source, userId, key, body) {
    const used = await source.one(
      'SELECT * FROM withdrawal_keys WHERE user_id = $1 AND key = $2',
      [userId, key],
    );
    if (!used) return undefined;
    if (used.request !== fingerprintOf(body)) {
      const message = 'This key was already used for another withdrawal.';
      throw conflict('idempotency_conflict', message);
    }
    if (!used.withdrawalId) {
      const message =
        'That withdrawal did not reach us, so nothing was sent. You can send it again.';
      throw conflict('withdrawal_not_received', message);
    }
    const row = await source.one('SELECT * FROM withdrawals WHERE id = $1', [
      used.withdrawalId,
    ]);
    return {row, isNew: false};
  }

  const useKey = (tx, userId, key, body, withdrawalId) =>
    tx.query(
      'INSERT INTO withdrawal_keys VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING',
      [userId, key, fingerprintOf(body), withdrawalId],
    );

  /** Voids an unused key, so that a delayed copy of the request cannot land after this answer. */
  async function check(userId, key, body) {
    await db.transaction(async tx => {
      await lockUser(tx, userId);
      await useKey(tx, userId, key, body, null);
    });
    return firstResult(db, userId, key, body);
  }

  async function open(
    tx,
    {user, sessionId, key, body},
    {method, address, memo},
  ) {
    const {asset, amount} = body;
    const locked = await lockUser(tx, user.id);
    const raced = await firstResult(tx, user.id, key, body);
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
        user.id,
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
    await useKey(tx, user.id, key, body, row.id);
    await books.enter(tx, row, locked);
    return {row, isNew: true};
  }

  async function submit(request) {
    const {user, key, body} = request;
    assertAmount(body);
    if (body.checkOnly) return check(user.id, key, body);
    const first = await firstResult(db, user.id, key, body);
    if (first) return first;
    const destination = await vet(user, body);
    return db.transaction(tx => open(tx, request, destination));
  }

  return {submit};
}
