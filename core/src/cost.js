// Cost and profit: one fold over a holding's movements, at the moving average.
import {CURRENCIES} from './assets.js';
import {Decimal, roundPrice} from './money.js';

const inEachCurrency = figuresIn =>
  Object.fromEntries(CURRENCIES.map(each => [each, figuresIn(each)]));

/** Plain data, so it can be stored. `averageCost` is null while it is unknown. */
export const NOTHING_HELD = {
  held: '0',
  ...inEachCurrency(() => ({averageCost: null, realised: '0', fees: '0'})),
};

/** Coins of unknown value leave the average as it was. */
function averageAfterGaining({averageCost}, held, amount, value) {
  if (value == null) return averageCost;
  if (held.isZero()) return roundPrice(Decimal(value).div(amount));
  if (averageCost === null) return null;
  return roundPrice(held.times(averageCost).plus(value).div(held.plus(amount)));
}

function realisedAfterSelling({averageCost, realised}, amount, value) {
  if (averageCost === null) return realised;
  const profit = Decimal(value).minus(Decimal(amount).times(averageCost));
  return Decimal(realised).plus(roundPrice(profit)).toFixed();
}

/**
 * The holding after `{kind, amount, value, fee}`. `kind` is buy, sell, deposit or withdrawal,
 * and `amount` is above zero. `value`, fees included, and `fee` are `{EUR, GBP}`.
 */
export function applyMovement(holding, {kind, amount, value, fee}) {
  const before = Decimal(holding.held);
  const isGain = kind === 'buy' || kind === 'deposit';
  const held = isGain ? before.plus(amount) : before.minus(amount);

  function figuresIn(currency) {
    const figures = {...holding[currency]};
    const worth = value?.[currency];
    if (isGain)
      figures.averageCost = averageAfterGaining(figures, before, amount, worth);
    if (kind === 'sell')
      figures.realised = realisedAfterSelling(figures, amount, worth);
    if (held.isZero()) figures.averageCost = null;
    if (fee?.[currency])
      figures.fees = Decimal(figures.fees).plus(fee[currency]).toFixed();
    return figures;
  }

  return {held: held.toFixed(), ...inEachCurrency(figuresIn)};
}
