// A disposal is a `sale` and its `matches`: each a `lot` and the `rule` that chose it.
import {cashText, coinsText, shareOf, totalOf} from './units.js';

const lotsCost = matches => totalOf(matches, ({lot}) => lot.cost);

export const costOf = ({sale, matches}) => sale.fee + lotsCost(matches);

export const gainOf = disposal => disposal.sale.proceeds - costOf(disposal);

export const needsCost = ({matches}) => matches.some(({lot}) => lot.uncosted);

export const isOverAYear = ({dates}, day) => dates?.overAYearFrom <= day;

/** The part of a disposal's gain that was made on coins held for over a year. */
export function gainOverAYear({sale, matches}) {
  const old = matches.filter(match => isOverAYear(match, sale.day));
  const amount = totalOf(old, ({lot}) => lot.amount);
  return shareOf(sale.proceeds - sale.fee, amount, sale.amount) - lotsCost(old);
}

/** A match as the API shows it. Only the pool has no day, and only `fifo` tells lots apart. */
export function describeMatch(match, saleDay) {
  const {rule, lot, dates, reference} = match;
  const described = {
    rule,
    amount: coinsText(lot.amount),
    cost: cashText(lot.cost),
  };
  if (dates) described.acquiredOn = dates.acquiredOn;
  if (rule === 'oldest') {
    described.reference = reference;
    described.isOverAYear = isOverAYear(match, saleDay);
  }
  return described;
}
