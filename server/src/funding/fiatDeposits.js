import {isFiat} from '@exchange/core/assets';
import {MINUTE_MS} from '@exchange/core/durations';
import {depositProblem} from '@exchange/core/limits';
import {Decimal, fitsDecimals, roundFiat} from '@exchange/core/money';
import {v7 as newId} from 'uuid';
import {lockUser} from '../accounts/users.js';
import {transfer} from '../ledger/postings.js';
import {worthNow} from '../market/worth.js';
import {
  ApiError,
  conflict,
  notFound,
  unprocessable,
} from '../platform/errors.js';
import {idempotencyKeys} from '../platform/idempotency.js';
import {assertAmount} from '../platform/schemas.js';
import {DEPOSIT_COLUMNS, depositOf} from './depositRows.js';

const DEPOSIT_WINDOW_MS = 30 * MINUTE_MS;
const MOST_AWAITING_PAYMENT = 200;
const CANCELLED = {reason: 'You cancelled this deposit.', isCancelled: true};

const keys = idempotencyKeys({
  subject: 'deposit',
  movesMoney: true,
  fingerprintOf: ({asset, amount, method}) =>
    [asset, roundFiat(amount), method].join(),
});

/** Deposits by card or e-wallet, and the cash that a payment becomes when its order is off. */
export function createFiatDeposits({
  db,
  clock,
  ledger,
  market,
  notifications,
  tellUser,
  payments,
}) {
  async function find(source, userId, id) {
    const row = await source.one(
      `SELECT ${DEPOSIT_COLUMNS} FROM deposits WHERE user_id = $1 AND id = $2`,
      [userId, id],
    );
    if (!row) throw notFound('deposit');
    const [deposit] = await payments.attach(source, [depositOf(row)]);
    return deposit;
  }

  async function announce(tx, {userId, id}) {
    const deposit = await find(tx, userId, id);
    await tellUser(tx, userId, {type: 'deposit', deposit});
    return deposit;
  }

  const insert = (tx, {userId, id, currency, amount, method}) =>
    tx.query(
      `INSERT INTO deposits (user_id, id, asset, amount, method, provider_ref, status, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, 'pending', $7)`,
      [userId, id, currency, amount, method, id, new Date(clock.now())],
    );

  async function assertRoomForAnother(source, userId) {
    const count = await payments.countAwaiting(source, userId, 'deposit');
    if (count < MOST_AWAITING_PAYMENT) return;
    const message = `You have ${count} deposits awaiting payment. Pay or cancel one of them first.`;
    throw new ApiError(422, 'too_many_pending', message);
  }

  /** What an earlier request with this key made, if there was one. */
  async function repeatOf(source, attempt) {
    const spent = await keys.find(source, attempt);
    if (!spent) return undefined;
    return {
      result: await find(source, attempt.userId, spent.result),
      isNew: false,
    };
  }

  async function create(attempt) {
    const {userId, body} = attempt;
    const {asset, amount, method} = body;
    assertAmount(body);
    const earlier = await repeatOf(db, attempt);
    if (earlier) return earlier;
    const problem = depositProblem(body);
    if (problem) throw unprocessable(problem, 'amount');
    await assertRoomForAnother(db, userId);

    const payment = await payments.prepare(
      {
        id: newId(),
        userId,
        purpose: 'deposit',
        method,
        amount,
        currency: asset,
      },
      `Deposit to your ${asset} balance`,
    );
    return db.transaction(async tx => {
      const user = await lockUser(tx, userId);
      const winner = await repeatOf(tx, attempt);
      if (winner) return winner;
      await assertRoomForAnother(tx, userId);
      await payments.open(tx, user, payment, DEPOSIT_WINDOW_MS);
      await insert(tx, payment);
      await keys.spend(tx, attempt, payment.id);
      return {result: await announce(tx, payment), isNew: true};
    });
  }

  async function cancel(userId, id) {
    await find(db, userId, id);
    await payments.close(id, CANCELLED);
    const deposit = await find(db, userId, id);
    if (deposit.status === 'failed') return deposit;
    throw conflict('not_cancellable', 'This deposit has already been paid.');
  }

  async function complete(tx, payment, {note = null, from = 'provider'} = {}) {
    const {userId, id, amount, currency: asset} = payment;
    const value = worthNow(market, {asset, amount});
    await ledger.post(tx, {
      userId,
      type: 'deposit',
      reference: id,
      legs: transfer({from, to: 'available', asset, amount, value}),
    });
    await tx.query(
      `UPDATE deposits SET status = 'completed', fail_reason = NULL, note = $3, completed_at = $4
       WHERE user_id = $1 AND id = $2`,
      [userId, id, note, new Date(clock.now())],
    );
    await announce(tx, payment);
    await notifications.notify(tx, userId, {
      kind: 'deposit.completed',
      subjectId: id,
      facts: {asset, amount, note},
    });
  }

  async function unpaid(tx, payment, {reason, isCancelled}) {
    const {userId, id} = payment;
    await tx.query(
      `UPDATE deposits SET status = 'failed', fail_reason = $3 WHERE user_id = $1 AND id = $2`,
      [userId, id, reason],
    );
    await announce(tx, payment);
    if (isCancelled) return;
    await notifications.notify(tx, userId, {
      kind: 'deposit.failed',
      subjectId: id,
      facts: {reason},
    });
  }

  payments.addPurpose('deposit', {
    paid: (tx, payment) => complete(tx, payment),
    unpaid,
    changed: announce,
  });

  /** Credits an order's payment as a deposit, which takes the order's id. */
  async function takeOver(tx, payment) {
    await insert(tx, payment);
    await complete(tx, payment, {
      note: 'It was paid for an order that did not go through.',
    });
  }

  /** Turns cash in suspense into a deposit of `owner`, which takes the item's id. */
  async function giveTo(tx, {id, asset, amount, method}, owner) {
    if (
      !isFiat(asset) ||
      !fitsDecimals(amount, asset) ||
      Decimal(amount).isZero()
    ) {
      throw conflict(
        'not_creditable',
        'Only whole cents of euros or pounds can be credited. Return this instead.',
      );
    }
    // As with the card cap, a payment of unknown type is taken for a card's.
    const payment = {
      id,
      userId: owner.id,
      currency: asset,
      amount,
      method: method ?? 'card',
    };
    await insert(tx, payment);
    await complete(tx, payment, {
      note: 'Our team credited it after checking the payment.',
      from: 'suspense',
    });
  }

  return {create, cancel, find, takeOver, giveTo};
}
