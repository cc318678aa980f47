// The fields are spelt out because every order passes through here, and objects that
// are built key by key are several times slower to copy and to serialise.
import {v7 as newId} from 'uuid';

/** An order under its columns' names, for `jsonb_populate_record`. */
export const rowOf = order => ({
  id: order.id,
  user_id: order.userId,
  type: order.type,
  quote_id: order.quoteId,
  sweep_id: order.sweepId,
  plan_id: order.planId,
  pair: order.pair,
  side: order.side,
  amount: order.amount,
  fiat_amount: order.fiatAmount,
  below: order.below,
  above: order.above,
  avg_price: order.avgPrice,
  fee: order.fee,
  total: order.total,
  fee_eur: order.feeEur,
  total_eur: order.totalEur,
  fee_gbp: order.feeGbp,
  total_gbp: order.totalGbp,
  pay_method: order.payMethod,
  status: order.status,
  fail_reason: order.failReason,
  created_at: order.createdAt,
  expires_at: order.expiresAt,
  held_up_at: order.heldUpAt,
  filled_at: order.filledAt,
});

export const ORDER_COLUMNS = Object.keys(rowOf({})).join(', ');

/** The figures of an order, from those of a priced trade. */
export const figuresOf = ({amount, price, fee, total}) => ({
  amount,
  avgPrice: price,
  fee,
  total,
});

/** An order that is not stored yet: a priced `trade`, with the `terms` that its type adds. */
export const newOrder = (trade, nowMs, terms) => ({
  id: newId(),
  userId: trade.userId,
  type: 'market',
  quoteId: null,
  sweepId: null,
  planId: null,
  pair: trade.pair,
  side: trade.side,
  amount: trade.amount,
  fiatAmount: trade.fiatAmount ?? null,
  below: null,
  above: null,
  avgPrice: trade.price,
  fee: trade.fee,
  total: trade.total,
  feeEur: trade.feeEur,
  totalEur: trade.totalEur,
  feeGbp: null,
  totalGbp: null,
  payMethod: trade.payMethod ?? 'balance',
  status: null,
  failReason: null,
  createdAt: new Date(nowMs).toISOString(),
  expiresAt: null,
  heldUpAt: null,
  filledAt: null,
  ...terms,
});

/** That something has happened to an order, with what its words are made from. */
export const eventOf = (order, happening = order.status) => ({
  kind: `order.${happening}`,
  subjectId: order.id,
  facts: {
    type: order.type,
    pair: order.pair,
    side: order.side,
    amount: order.amount,
    fiatAmount: order.fiatAmount ?? undefined,
    avgPrice: order.avgPrice,
    total: order.total,
    sweepId: order.sweepId ?? undefined,
    failReason: order.failReason ?? undefined,
  },
});
