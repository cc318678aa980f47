import {isFiat} from '@exchange/core/assets';
import {conflict, invalid} from '../../platform/errors.js';
import {changing, findWithdrawal, updateWithdrawal} from './rows.js';

const PAYING = 'pay withdrawal';
const ASK_AGAIN_AFTER_MS = 15_000;
const PAYOUTS_AT_ONCE = 4;

const CANCELLED = {reason: 'You cancelled it.', isCancelled: true};

const alreadyDecided = ({status}) =>
  conflict('already_decided', `This withdrawal is already ${status}.`);

function assertReleasable(row, user) {
  if (row.status === 'requested')
    throw conflict(
      'not_confirmed',
      'The customer has not yet entered the code from their e-mail.',
    );
  if (row.status !== 'processing') throw alreadyDecided(row);
  if (user.frozen)
    throw conflict(
      'account_frozen',
      'This account is frozen, so nothing can be released.',
    );
  if (!user.identityReviewed)
    throw conflict(
      'identity_unreviewed',
      'Nobody has seen this customer’s identity photos yet. Look at them, and approve their submission.',
    );
}

/** How a withdrawal ends: staff release or reject it, or its owner cancels it. Repeating a decision changes nothing. */
export function createDecisions({db, clock, queue, payments, limits, books}) {
  const senderOf = ({method}) =>
    method === 'card' ? payments.refunds : payments.payouts;
  const nextQuestion = () => clock.now() + ASK_AGAIN_AFTER_MS;

  const markPayout = (tx, id, {isPayingOut = false, refusal = null}) =>
    updateWithdrawal(tx, id, 'is_paying_out = $2, payout_refusal = $3', [
      isPayingOut,
      refusal,
    ]);

  async function followPayout(source, id) {
    const seen = await findWithdrawal(source, {id});
    if (!seen.isPayingOut) return seen;
    const sender = senderOf(seen);
    const {status, providerRef, reason} = await sender.drive(id);
    return changing(source, {id}, async (tx, row) => {
      if (row.status !== 'processing' || status === 'pending') return row;
      if (status === 'sent') return books.send(tx, row, {txHash: providerRef});
      // Staff may have released it again since that refusal.
      return (await sender.hasStarted(tx, id))
        ? row
        : markPayout(tx, id, {refusal: reason});
    });
  }

  // Carries on after a timeout or a killed server.
  queue.handle(
    PAYING,
    async ({key: id}, background) => {
      const {isPayingOut} = await followPayout(background, id);
      return isPayingOut ? {againAtMs: nextQuestion()} : undefined;
    },
    {concurrency: PAYOUTS_AT_ONCE},
  );

  async function startPayout(tx, row) {
    await senderOf(row).start(tx, row);
    await queue.add(tx, PAYING, {key: row.id, dueAtMs: nextQuestion()});
    return markPayout(tx, row.id, {isPayingOut: true});
  }

  async function release(id, txHash) {
    const released = await changing(db, {id}, async (tx, row, user) => {
      const isCash = isFiat(row.asset);
      if (row.status === 'sent' && (isCash || row.txHash === txHash))
        return row;
      assertReleasable(row, user);
      if (!row.isPayingOut) await limits.assertNotPaused(tx, row);
      if (row.method !== 'card' && !row.isPayingOut)
        await limits.assertStillCovered(tx, row);
      if (isCash) return startPayout(tx, row);
      if (txHash) return books.send(tx, row, {txHash});
      const message = 'Give the hash of the transaction that sends the coins.';
      throw invalid(message, 'txHash');
    });
    return released.isPayingOut ? followPayout(db, id) : released;
  }

  const hasStarted = (tx, row) => senderOf(row).hasStarted(tx, row.id);

  const reject = (id, reason) =>
    changing(db, {id}, async (tx, row) => {
      if (row.status === 'rejected') return row;
      if (row.status === 'sent') throw alreadyDecided(row);
      if (await hasStarted(tx, row))
        throw conflict(
          'payout_started',
          'The payout has started, so the money may have left.',
        );
      return books.reject(tx, row, {reason});
    });

  const cancel = which =>
    changing(db, which, async (tx, row) => {
      if (row.status === 'rejected') return row;
      if (row.status === 'sent' || (await hasStarted(tx, row)))
        throw conflict(
          'not_cancellable',
          'This withdrawal has already been released.',
        );
      return books.reject(tx, row, CANCELLED);
    });

  return {release, reject, cancel};
}
