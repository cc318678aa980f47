import {moveProblem} from '@exchange/core/alerts';
import {Decimal} from '@exchange/core/money';
import {invalid} from '../platform/errors.js';

const TERMS = ['pair', 'direction', 'price', 'movePct', 'within'];
const ARMED = {phase: 'watching', triggeredAt: null, triggeredPrice: null};

export const BLANK_ALERT = {
  price: null,
  movePct: null,
  within: null,
  repeat: false,
  email: true,
};

/** A price replaces a move, and a move a price. */
function mergedTerms(saved, {price, movePct, within}) {
  if (price && (movePct !== undefined || within))
    throw invalid('Give either price, or movePct and within.', 'price');
  if (price)
    return {price: Decimal(price).toFixed(), movePct: null, within: null};
  return {
    price: movePct === undefined ? saved.price : null,
    movePct: movePct === undefined ? saved.movePct : Number(movePct),
    within: within ?? saved.within,
  };
}

function assertTerms({direction, price, movePct, within}) {
  if (movePct === null) {
    if (!price || within)
      throw invalid(
        'Give either price, or movePct and within.',
        within ? 'movePct' : 'price',
      );
    if (direction === 'either')
      throw invalid('An alert on a price is above or below.', 'direction');
    return;
  }
  if (!within) throw invalid('Say within how long: 1h or 24h.', 'within');
  const problem = moveProblem(movePct);
  if (problem) throw invalid(`${problem}.`, 'movePct');
}

/** The alert with a request's changes. New terms re-arm it, unless `active` says otherwise. */
export function withChanges(saved, changes) {
  const hasNewTerms = TERMS.some(term => term in changes);
  const given = field => changes[field] ?? saved[field];
  const alert = {
    ...saved,
    ...mergedTerms(saved, changes),
    pair: given('pair'),
    direction: given('direction'),
    repeat: given('repeat'),
    email: given('email'),
    active: changes.active ?? (hasNewTerms || saved.active),
    ...((hasNewTerms || changes.active) && ARMED),
  };
  assertTerms(alert);
  return alert;
}
