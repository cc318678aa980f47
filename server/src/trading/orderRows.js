import {roundPrice} from '@exchange/core/money';

/** A row of `orders` as the API gives it. `numeric` keeps the sums as the quote wrote them. */
export const orderOf = row => ({
  id: row.id,
  userId: row.userId,
  quoteId: row.id,
  pair: row.pair,
  side: row.side,
  amount: row.amount,
  avgPrice: roundPrice(row.avgPrice),
  fee: row.fee,
  total: row.total,
  feeEur: row.feeEur,
  totalEur: row.totalEur,
  payMethod: row.payMethod,
  status: row.status,
  failReason: row.failReason,
  createdAt: row.createdAt,
  filledAt: row.filledAt,
});
