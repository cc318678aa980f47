import {roundAmount} from '@exchange/core/money';

/** A row of `deposits`, of cash or of coins, as the API gives it. */
export const depositOf = row => ({
  id: row.id,
  userId: row.userId,
  asset: row.asset,
  amount: roundAmount(row.amount, row.asset),
  method: row.method,
  providerRef: row.providerRef,
  status: row.status,
  failReason: row.failReason,
  note: row.note,
  createdAt: row.createdAt,
  completedAt: row.completedAt,
});
