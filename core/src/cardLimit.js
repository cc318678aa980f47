import {formatWait} from './durations.js';
import {formatFiat} from './format.js';
import {Decimal} from './money.js';

/** The first thing that holds a share of the cap, and when it lets go. */
function explanation({heldBy: [holder], asOf}) {
  if (!holder) return 'Lower the amount, or pay another way.';
  const {kind, amount, currency, isPaid, freesAt} = holder;
  const sum = formatFiat(amount, currency);
  const wait = formatWait(Date.parse(freesAt) - Date.parse(asOf));
  if (isPaid) return `Your card payment of ${sum} counts for another ${wait}.`;
  const subject = kind === 'orders' ? 'order' : 'deposit';
  return `An unpaid ${subject} holds ${sum}: cancel it in History, or wait ${wait}.`;
}

/**
 * Why a card payment does not fit the `allowance`, as `GET /card-allowance` gives it;
 * undefined if it does, or if the allowance in that currency is not known.
 */
export function cardLimitProblem(amount, allowance, currency) {
  const remaining = allowance?.remaining[currency];
  if (!remaining || Decimal(amount).lte(remaining)) return undefined;
  return {
    code: 'card_limit',
    message: `Only ${formatFiat(remaining, currency)} is left of your daily card limit. ${explanation(allowance)}`,
  };
}
