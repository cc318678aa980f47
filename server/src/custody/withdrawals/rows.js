import {Decimal, roundAmount} from '@exchange/core/money';
import {CODE_LIFETIME_MS} from '@exchange/core/withdrawals';
import {lockUser} from '../../accounts/users.js';
import {notFound} from '../../platform/errors.js';

export const COLUMNS = `user_id, id, asset, amount, fee, method, address, memo, status, tx_hash,
  reject_reason, is_cancelled, is_paying_out, payout_refusal, code_digest, wrong_codes,
  created_at, decided_at`;

export function withdrawalOf(row) {
  const {id, userId, asset, method, address, memo, status, txHash} = row;
  const {rejectReason, isCancelled, createdAt, decidedAt} = row;
  return {
    id,
    userId,
    asset,
    amount: roundAmount(row.amount, asset),
    fee: roundAmount(row.fee, asset),
    net: roundAmount(Decimal(row.amount).minus(row.fee), asset),
    method,
    address,
    memo,
    status,
    txHash,
    rejectReason,
    isCancelled,
    confirmBy:
      status === 'requested'
        ? new Date(createdAt.getTime() + CODE_LIFETIME_MS)
        : null,
    createdAt,
    decidedAt,
  };
}

export const staffViewOf = row => ({
  ...withdrawalOf(row),
  isPayingOut: row.isPayingOut,
  payoutRefusal: row.payoutRefusal,
});

/** With a `userId`, anyone else's is not found. */
export async function findWithdrawal(source, {id, userId = null}) {
  const row = await source.one(
    `SELECT ${COLUMNS} FROM withdrawals WHERE id = $1 AND user_id = coalesce($2, user_id)`,
    [id, userId],
  );
  if (!row) throw notFound('withdrawal');
  return row;
}

/** `assignments` number their values from $2. */
export const updateWithdrawal = (tx, id, assignments, values = []) =>
  tx.one(
    `UPDATE withdrawals SET ${assignments} WHERE id = $1 RETURNING ${COLUMNS}`,
    [id, ...values],
  );

/** Runs `change(tx, row, user)` under the owner's lock, so that changes cannot cross. */
export const changing = (db, which, change) =>
  db.transaction(async tx => {
    const {userId} = await findWithdrawal(tx, which);
    const user = await lockUser(tx, userId);
    return change(tx, await findWithdrawal(tx, which), user);
  });
