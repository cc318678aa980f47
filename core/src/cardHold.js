// A card payment can be taken back, so for a while the account must keep as much as it paid.
import {isFiat} from './assets.js';
import {HOUR_MS} from './durations.js';
import {Decimal, roundAmount, roundDown, sum} from './money.js';

const HOURS = 72;
export const CARD_HOLD_MS = HOURS * HOUR_MS;

export const CARD_HOLD_NOTE = `What you pay by card can be traded at once, and withdrawn after ${HOURS} hours.`;

/**
 * Sets what the account has `kept` against what is `held`, both as lists of `{asset, amount}`.
 * `free` is how much of `asset` can leave without going below it.
 */
export function weighHold({asset, kept, held, eurPriceOf, gbpRate}) {
  // In pounds, since the ECB's rate multiplies into them exactly.
  const euro = Decimal(gbpRate ?? 1);
  const unitOf = symbol => {
    if (symbol === 'GBP') return Decimal(gbpRate ? 1 : 0);
    return isFiat(symbol) ? euro : euro.times(eurPriceOf(symbol) ?? 0);
  };
  const worthOf = sums =>
    sum(sums.map(each => unitOf(each.asset).times(each.amount)));

  const surplus = worthOf(kept).minus(worthOf(held));
  const isCovered = surplus.gte(0);
  const owned = kept.find(each => each.asset === asset)?.amount ?? 0;
  const unit = unitOf(asset);
  const most = unit.isZero() ? owned : Decimal.min(owned, surplus.div(unit));
  return {
    isCovered,
    free: roundAmount(roundDown(isCovered ? most : 0, asset), asset),
    heldEur: roundAmount(worthOf(held).div(euro), 'EUR'),
  };
}
