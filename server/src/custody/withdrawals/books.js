import {isFiat} from '@exchange/core/assets';
import {Decimal, negate} from '@exchange/core/money';
import {worthNow} from '../../market/worth.js';
import {dropUnsent} from '../../payments/refunds/plans.js';
import {COLUMNS, updateWithdrawal, withdrawalOf} from './rows.js';

const WITHDRAWAL_POSTINGS = {
  subject: 'withdrawal',
  types: ['withdrawal'],
  expected: `
    SELECT user_id, 'withdrawal', id, 'hold' FROM withdrawals WHERE method <> 'chargeback'
    UNION ALL SELECT user_id, 'withdrawal', id, '' FROM withdrawals WHERE status = 'sent' AND method <> 'chargeback'
    UNION ALL SELECT user_id, 'withdrawal', id, 'release' FROM withdrawals WHERE status = 'rejected'`,
};

const holdOf = ({id, userId, asset, amount}) => ({
  userId,
  reason: 'withdrawal',
  reference: id,
  asset,
  amount,
});

/** Each step of a withdrawal: its row, its money and the news of it. The caller holds the owner's lock. */
export function createBooks({clock, tellUser, ledger, market, notifications}) {
  ledger.expectPostings(WITHDRAWAL_POSTINGS);
  const now = () => new Date(clock.now());

  async function announce(tx, row) {
    const withdrawal = withdrawalOf(row);
    const {id, userId, status, isCancelled, asset, amount, net} = withdrawal;
    const {method, address, memo, rejectReason} = withdrawal;
    tellUser(tx, userId, {type: 'withdrawal', withdrawal});
    await notifications.notify(tx, userId, {
      kind: `withdrawal.${isCancelled ? 'cancelled' : status}`,
      subjectId: id,
      facts: {asset, amount, net, method, address, memo, rejectReason},
    });
    return row;
  }

  async function open(tx, row) {
    await ledger.hold(tx, holdOf(row));
    return announce(tx, row);
  }

  const confirm = async (tx, {id}) =>
    announce(
      tx,
      await updateWithdrawal(
        tx,
        id,
        `status = 'processing', code_digest = NULL, confirmed_at = $2`,
        [now()],
      ),
    );

  /** Spends the hold. If only `amount` of it left, the rest goes back to the balance. */
  async function send(tx, held, {txHash, amount = held.amount}) {
    const row = await updateWithdrawal(
      tx,
      held.id,
      `status = 'sent', tx_hash = $2, amount = $3, decided_at = $4,
       confirmed_at = coalesce(confirmed_at, $4), is_paying_out = false`,
      [txHash, amount, now()],
    );
    const {id, userId, asset, fee, net} = withdrawalOf(row);
    const worth = part => worthNow(market, {asset, amount: part});
    const unsent = Decimal(held.amount).minus(amount).toFixed();
    await ledger.post(tx, {
      userId,
      type: 'withdrawal',
      reference: id,
      legs: [
        {
          account: 'locked',
          asset,
          amount: negate(held.amount),
          value: worth(held.amount),
        },
        {account: isFiat(asset) ? 'provider' : 'chain', asset, amount: net},
        {account: 'fees', asset, amount: fee},
        {account: 'available', asset, amount: unsent, value: worth(unsent)},
      ],
    });
    return announce(tx, row);
  }

  /** Returns the money, except for any part that has already gone back to a card. */
  async function reject(tx, held, {reason, isCancelled = false}) {
    const sent = await dropUnsent(tx, held.id);
    if (sent.gt(0))
      return send(tx, held, {txHash: null, amount: sent.toFixed()});
    const row = await updateWithdrawal(
      tx,
      held.id,
      `status = 'rejected', reject_reason = $2, is_cancelled = $3, decided_at = $4,
       code_digest = NULL, is_paying_out = false`,
      [reason, isCancelled, now()],
    );
    await ledger.release(tx, holdOf(row));
    return announce(tx, row);
  }

  /** Lists cash that was taken for a chargeback, which has a posting and an event of its own. */
  async function listRecovery(tx, {id, userId, asset, amount}) {
    const row = await tx.one(
      `INSERT INTO withdrawals (user_id, id, asset, amount, fee, method, address, status, created_at, decided_at)
       VALUES ($1, $2, $3, $4, 0, 'chargeback', '', 'sent', $5, $5) RETURNING ${COLUMNS}`,
      [userId, id, asset, amount, now()],
    );
    tellUser(tx, userId, {type: 'withdrawal', withdrawal: withdrawalOf(row)});
  }

  return {open, confirm, send, reject, listRecovery};
}
