import {v7 as newId} from 'uuid';

const FIELDS =
  `id userId type quoteId sweepId planId pair side amount fiatAmount below above
  avgPrice fee total feeEur totalEur feeGbp totalGbp payMethod status failReason
  createdAt expiresAt heldUpAt filledAt`.split(/\s+/);

const COLUMNS = FIELDS.map(field =>
  field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
);

export const ORDER_COLUMNS = COLUMNS.join(', ');

/** An order under its columns' names, for `jsonb_populate_record`. */
export function rowOf(order) {
  const row = {};
  FIELDS.forEach((field, index) => {
    if (order[field] !== null) row[COLUMNS[index]] = order[field];
  });
  return row;
}

/** The figures of an order, from those of a priced trade. */
export const figuresOf = ({amount, price, fee, total}) => ({
  amount,
  avgPrice: price,
  fee,
  total,
});

/** An order that is not stored yet: a priced `trade`, with the `terms` that its type adds. */
export function newOrder(trade, nowMs, terms) {
  const order = {};
  for (const field of FIELDS) order[field] = trade[field] ?? null;
  return Object.assign(
    order,
    figuresOf(trade),
    {
      id: newId(),
      type: 'market',
      payMethod: trade.payMethod ?? 'balance',
      createdAt: new Date(nowMs),
      expiresAt: null,
    },
    terms,
  );
}

const FACTS =
  `type pair side amount fiatAmount avgPrice total below above sweepId failReason`.split(
    ' ',
  );

/** That something has happened to an order, with what its words are made from. */
export function eventOf(order, happening = order.status) {
  const facts = {};
  for (const name of FACTS) facts[name] = order[name] ?? undefined;
  return {kind: `order.${happening}`, subjectId: order.id, facts};
}
