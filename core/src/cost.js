// Cost and profit: one fold over a holding's movements, at the moving average.
import {CURRENCIES} from './assets.js';
import {HOUR_MS} from './durations.js';
import {Decimal, roundFiat, roundPrice} from './money.js';

const FIRST_COINS_MS = Date.UTC(2009, 0, 1);
// The day of arrival is given as its noon in UTC, and began up to this long before in Europe.
const SAME_DAY_MS = 16 * HOUR_MS;

export const inEachCurrency = figuresIn =>
  Object.fromEntries(CURRENCIES.map(each => [each, figuresIn(each)]));

/**
 * Plain data, so it can be stored. `averageCost` is null while it is unknown, and
 * `isEstimate` while it rests on deposited coins whose cost was not entered.
 */
export const NOTHING_HELD = {
  held: '0',
  isEstimate: false,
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
 * and `amount` is above zero. `value`, fees included, and `fee` are `{EUR, GBP}`, and so is
 * the `cost` that a deposit may have been given.
 */
export function applyMovement(holding, {kind, amount, value, fee, cost}) {
  const before = Decimal(holding.held);
  const isGain = kind === 'buy' || kind === 'deposit';
  const held = isGain ? before.plus(amount) : before.minus(amount);

  function figuresIn(currency) {
    const figures = {...holding[currency]};
    const worth = (cost ?? value)?.[currency];
    if (isGain)
      figures.averageCost = averageAfterGaining(figures, before, amount, worth);
    if (kind === 'sell')
      figures.realised = realisedAfterSelling(figures, amount, worth);
    if (held.isZero()) figures.averageCost = null;
    if (fee?.[currency])
      figures.fees = Decimal(figures.fees).plus(fee[currency]).toFixed();
    return figures;
  }

  const isEstimate =
    !held.isZero() && (holding.isEstimate || (kind === 'deposit' && !cost));
  return {held: held.toFixed(), isEstimate, ...inEachCurrency(figuresIn)};
}

/** The fields that a balance takes from its holding. */
export const costFields = holding => ({
  costs: inEachCurrency(currency => {
    const {averageCost, realised, fees} = holding[currency];
    return {averageCost, realised: roundFiat(realised), fees: roundFiat(fees)};
  }),
  costIsEstimate: holding.isEstimate,
});

/** Why coins cannot have been bought then; undefined if they can. */
export function acquiredProblem(acquiredAt, arrivedAt) {
  const acquiredMs = new Date(acquiredAt).getTime();
  if (acquiredMs < FIRST_COINS_MS) return 'Give a date in 2009 or later.';
  if (acquiredMs > new Date(arrivedAt).getTime() + SAME_DAY_MS)
    return 'The coins must have been bought before they arrived here.';
}
