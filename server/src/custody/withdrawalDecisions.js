import {isFiat} from '@exchange/core/assets';
import {lockUser} from '../accounts/users.js';
import {conflict, invalid, notFound} from '../platform/errors.js';

const ASK_AGAIN_AFTER_MS = 15_000;
const PAYING = 'pay withdrawal';

const alreadyDecided = ({status}) =>
  conflict('already_decided', `This withdrawal is already ${status}.`);

/** Staff's release or rejection of a withdrawal. Repeating a decision changes nothing. */
export function createWithdrawalDecisions({db, clock, queue, payouts, books}) {
  const find = (source, id) =>
    source.one('SELECT * FROM withdrawals WHERE id = $1', [id]);
  const nextQuestion = () => clock.now() + ASK_AGAIN_AFTER_MS;

  /** Every change is made under its owner's lock, so decisions cannot cross. */
  const changing = (id, change) =>
    db.transaction(async tx => {
      const seen = await find(tx, id);
      if (!seen) throw notFound('withdrawal');
      const user = await lockUser(tx, seen.userId);
      return change(tx, await find(tx, id), user);
    });

  async function decide(tx, id, {status, txHash = null, reason = null}) {
    const row = await tx.one(
      `UPDATE withdrawals
       SET status = $2, tx_hash = $3, reject_reason = $4, decided_at = $5, is_paying_out = false
       WHERE id = $1 RETURNING *`,
      [id, status, txHash, reason, new Date(clock.now())],
    );
    await books.enter(tx, row);
    return row;
  }

  const markPayout = (tx, id, {isPayingOut = false, refusal = null}) =>
    tx.one(
      'UPDATE withdrawals SET is_paying_out = $2, payout_refusal = $3 WHERE id = $1 RETURNING *',
      [id, isPayingOut, refusal],
    );

  async function followPayout(id) {
    const {status, providerRef, reason} = await payouts.drive(id);
    return changing(id, async (tx, row) => {
      if (row.status !== 'processing' || status === 'pending') return row;
      if (status === 'sent')
        return decide(tx, id, {status, txHash: providerRef});
      // Staff may have released it again since that refusal.
      return (await payouts.hasStarted(tx, id))
        ? row
        : markPayout(tx, id, {refusal: reason});
    });
  }

  async function release(id, txHash) {
    const released = await changing(id, async (tx, row, user) => {
      const {asset, status} = row;
      if (status === 'sent' && (isFiat(asset) || row.txHash === txHash))
        return row;
      if (status !== 'processing') throw alreadyDecided(row);
      if (user.frozen) {
        throw conflict(
          'account_frozen',
          'This account is frozen, so nothing can be released.',
        );
      }
      if (isFiat(asset)) {
        await payouts.start(tx, row);
        await queue.add(tx, PAYING, {key: id, dueAtMs: nextQuestion()});
        return markPayout(tx, id, {isPayingOut: true});
      }
      if (!txHash) {
        const message =
          'Give the hash of the transaction that sends the coins.';
        throw invalid(message, 'txHash');
      }
      return decide(tx, id, {status: 'sent', txHash});
    });
    return released.isPayingOut ? followPayout(id) : released;
  }

  const reject = (id, reason) =>
    changing(id, async (tx, row) => {
      if (row.status === 'rejected') return row;
      if (row.status === 'sent') throw alreadyDecided(row);
      if (await payouts.hasStarted(tx, id)) {
        throw conflict(
          'payout_started',
          'The payout has started, so the money may have left.',
        );
      }
      return decide(tx, id, {status: 'rejected', reason});
    });

  // Carries on after a timeout or a killed server.
  queue.handle(PAYING, async ({key}) => {
    const {isPayingOut} = await followPayout(key);
    return isPayingOut ? {againAtMs: nextQuestion()} : undefined;
  });

  return {release, reject};
}
