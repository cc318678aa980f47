import {v7 as newId} from 'uuid';

const FIELDS =
  `id userId type quoteId sweepId pair side amount fiatAmount avgPrice fee total
  feeEur totalEur feeGbp totalGbp payMethod status failReason createdAt filledAt`.split(
    /\s+/,
  );

const COLUMNS = FIELDS.map(field =>
  field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
);

export const ORDER_COLUMNS = COLUMNS.join(', ');

/** An order under its columns' names, for `jsonb_populate_record`. */
export function rowOf(order) {
  const row = {};
  FIELDS.forEach((field, index) => (row[COLUMNS[index]] = order[field]));
  return row;
}

/** An order that is not stored yet. `trade` is what `priceTrade` gave, with its terms. */
export const newOrder = (trade, nowMs) => ({
  id: newId(),
  userId: trade.userId,
  type: trade.type ?? 'market',
  quoteId: trade.quoteId ?? null,
  sweepId: trade.sweepId ?? null,
  pair: trade.pair,
  side: trade.side,
  amount: trade.amount,
  fiatAmount: trade.fiatAmount ?? null,
  avgPrice: trade.price,
  fee: trade.fee,
  total: trade.total,
  payMethod: trade.payMethod ?? 'balance',
  failReason: null,
  createdAt: new Date(nowMs),
  filledAt: null,
});

/** That an order has reached its status, with what its words are made from. */
export function eventOf(order) {
  const {id, status, type, pair, side, amount, total} = order;
  const {sweepId, failReason} = order;
  return {
    kind: `order.${status}`,
    subjectId: id,
    facts: {type, pair, side, amount, total, sweepId, failReason},
  };
}
