import {Decimal, roundAmount} from '@exchange/core/money';

export function withdrawalOf(row) {
  const {id, userId, asset, method, address, memo, status, txHash} = row;
  const {rejectReason, createdAt, decidedAt} = row;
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
    createdAt,
    decidedAt,
  };
}

export const staffViewOf = row => ({
  ...withdrawalOf(row),
  isPayingOut: row.isPayingOut,
  payoutRefusal: row.payoutRefusal,
});
