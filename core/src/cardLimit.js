import {formatFiat} from './format.js';
import {Decimal} from './money.js';

/** Why a card payment does not fit what is `remaining` of the cap; undefined if it does. */
export function cardLimitProblem(amount, remaining, currency) {
  if (Decimal(amount).lte(remaining)) return undefined;
  return {
    code: 'card_limit',
    message: `Only ${formatFiat(remaining, currency)} is left of your daily card limit`,
  };
}
