import {roundAmount} from '@exchange/core/money';
import {
  EMAIL_UNCONFIRMED,
  withdrawalAmountProblem,
  withdrawalFee,
} from '@exchange/core/withdrawals';
import {v7 as newId} from 'uuid';
import {assertMayTrade, lockUser} from '../../accounts/users.js';
import {planWithdrawal} from '../../payments/refunds/plans.js';
import {
  conflict,
  forbidden,
  unconfirmed,
  unprocessable,
  wrongPassword,
} from '../../platform/errors.js';
import {idempotencyKeys} from '../../platform/idempotency.js';
import {assertAmount} from '../../platform/schemas.js';
import {COLUMNS, findWithdrawal, withdrawalOf} from './rows.js';

const keys = idempotencyKeys({
  subject: 'withdrawal',
  movesMoney: true,
  // The password, signature or code is no part of it.
  fingerprintOf: ({asset, amount, address, memo, method, wallet}) =>
    JSON.stringify([
      asset,
      roundAmount(amount, asset),
      address ?? wallet,
      memo,
      method,
    ]),
});

function assertMayWithdraw(user) {
  assertMayTrade(user);
  if (!user.emailConfirmed) throw forbidden(EMAIL_UNCONFIRMED);
}

/** Takes customers' withdrawals: once for each Idempotency-Key, and only when approved. */
export function createRequests({
  db,
  clock,
  accounts,
  biometricKeys,
  destinations,
  limits,
  codes,
  books,
}) {
  /** Everything that can be checked before the user is locked, the guessable last. */
  async function vet(user, body) {
    const {asset, amount, password, signature} = body;
    assertMayWithdraw(user);
    const destination = await destinations.of(user.id, body);
    const problem = withdrawalAmountProblem(amount, asset);
    if (problem) throw unprocessable(problem, 'amount');
    if (
      !signature &&
      !(password && (await accounts.checkPassword(user.id, password)))
    ) {
      throw wrongPassword();
    }
    return {destination, proof: await accounts.checkCode(user.id, body.code)};
  }

  async function firstResult(source, attempt) {
    const spent = await keys.find(source, attempt);
    if (!spent) return undefined;
    if (!spent.result) {
      const message =
        'That withdrawal did not reach us, so nothing was sent. You can send it again.';
      throw conflict('withdrawal_not_received', message);
    }
    const row = await findWithdrawal(source, {id: spent.result});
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

  const insert = (tx, {userId, asset, amount, method, address, memo}, status) =>
    tx.one(
      `INSERT INTO withdrawals
         (user_id, id, asset, amount, fee, method, address, memo, status, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING ${COLUMNS}`,
      [
        userId,
        newId(),
        asset,
        amount,
        withdrawalFee(asset),
        method,
        address,
        memo,
        status,
        new Date(clock.now()),
      ],
    );

  async function open(tx, attempt, sessionId, {destination, proof}) {
    const {userId, body} = attempt;
    const user = await lockUser(tx, userId);
    const raced = await firstResult(tx, attempt);
    if (raced) return raced;
    assertMayWithdraw(user);
    if (
      body.signature &&
      !(await biometricKeys.approves(tx, sessionId, body))
    ) {
      throw unconfirmed('The biometric check failed. Use your password.');
    }
    await accounts.spendCode(tx, user, proof);
    const {asset, amount} = body;
    const wanted = {userId, asset, amount, ...destination};
    await limits.assertMayLeave(tx, wanted);

    const isRefund = wanted.method === 'card';
    const needsCode = !isRefund && !(await codes.isKnown(tx, wanted));
    const row = await insert(
      tx,
      wanted,
      needsCode ? 'requested' : 'processing',
    );
    await keys.spend(tx, attempt, row.id);
    await books.open(tx, row);
    if (isRefund) await planWithdrawal(tx, row);
    if (needsCode) await codes.issue(tx, row, user);
    return {result: withdrawalOf(row), isNew: true};
  }

  async function submit(attempt, {user, sessionId}) {
    const {body} = attempt;
    assertAmount(body);
    if (body.checkOnly) return check(attempt);
    const first = await firstResult(db, attempt);
    if (first) return first;
    const vetted = await vet(user, body);
    return db.transaction(tx => open(tx, attempt, sessionId, vetted));
  }

  return {submit};
}
