import {splitPair} from '@exchange/core/assets';
import {roundAmount, roundFiat, roundPrice} from '@exchange/core/money';

/** A row of `orders` as the API gives it. */
export const orderOf = row => ({
  id: row.id,
  userId: row.userId,
  quoteId: row.id,
  pair: row.pair,
  side: row.side,
  amount: roundAmount(row.amount, splitPair(row.pair).asset),
  avgPrice: roundPrice(row.avgPrice),
  fee: roundFiat(row.fee),
  total: roundFiat(row.total),
  feeEur: roundFiat(row.feeEur),
  totalEur: roundFiat(row.totalEur),
  payMethod: row.payMethod,
  status: row.status,
  failReason: row.failReason,
  createdAt: row.createdAt,
  filledAt: row.filledAt,
});
