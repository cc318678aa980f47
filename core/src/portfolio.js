import {isFiat} from './assets.js';
import {Decimal, fromEur, roundFiat, sum, toEur} from './money.js';

const PENNY = Decimal('0.01');

/** Locked funds still belong to the user. */
export const amountHeld = ({available, locked}) =>
  Decimal(available).plus(locked);

function exactEuros({asset, amount}, eurPriceOf, gbpRate) {
  if (isFiat(asset))
    return asset === 'EUR' || gbpRate ? toEur(amount, asset, gbpRate) : null;
  const price = eurPriceOf(asset);
  return price ? Decimal(amount).times(price) : null;
}

/** What an amount is worth as `{EUR, GBP}`, unrounded. Without its price or rate, a figure is undefined. */
export function worthOf(holding, eurPriceOf, gbpRate) {
  const euros = exactEuros(holding, eurPriceOf, gbpRate);
  const converted = euros && gbpRate ? euros.times(gbpRate) : null;
  const pounds = holding.asset === 'GBP' ? Decimal(holding.amount) : converted;
  return {EUR: euros?.toFixed(), GBP: pounds?.toFixed()};
}

/** A euro figure in the display currency; null without the figure or the rate. */
export const inCurrency = (eur, currency, gbpRate) =>
  eur !== null && (currency === 'EUR' || gbpRate)
    ? roundFiat(fromEur(eur, currency, gbpRate))
    : null;

function roundedEuros(holding, eurPriceOf, gbpRate) {
  if (Decimal(holding.amount).isZero()) return roundFiat(0);
  const euros = exactEuros(holding, eurPriceOf, gbpRate);
  return euros && roundFiat(euros);
}

/** The sum of the rounded euro values, converted once. */
function totalsOf(valuesEur, currency, gbpRate) {
  const totalEur = roundFiat(sum(valuesEur.filter(Boolean)));
  return {total: inCurrency(totalEur, currency, gbpRate), totalEur};
}

/** The `total` of `valuePortfolio` alone, for a chart that needs hundreds. `held` lists `{asset, amount}`. */
export function totalValue({held, eurPriceOf, gbpRate, currency}) {
  const valuesEur = held.map(each => roundedEuros(each, eurPriceOf, gbpRate));
  return totalsOf(valuesEur, currency, gbpRate).total;
}

/**
 * Values in pounds are rounded one by one and their total only once. The pennies between the
 * two go to the values that rounding moved furthest, and never to pounds that are held.
 */
function addingUpTo(total, valued, gbpRate) {
  const gap = Decimal(total).minus(sum(valued.map(({value}) => value ?? 0)));
  if (gap.isZero()) return valued;
  const penny = gap.isNegative() ? PENNY.negated() : PENNY;
  const errorOf = ({valueEur, value}) =>
    Decimal(valueEur).times(gbpRate).minus(value).div(penny);
  const adjusted = valued
    .filter(({asset, value}) => asset !== 'GBP' && Decimal(value ?? 0).gt(0))
    .sort((a, b) => errorOf(b).comparedTo(errorOf(a)))
    .slice(0, gap.div(penny).toNumber());
  return valued.map(each =>
    adjusted.includes(each)
      ? {...each, value: roundFiat(penny.plus(each.value))}
      : each,
  );
}

/** Values each balance. One without a price is left out of the total, and `incomplete` says so. */
export function valuePortfolio({balances, eurPriceOf, gbpRate, currency}) {
  const valued = balances.map(balance => {
    const {asset} = balance;
    const amount = amountHeld(balance);
    const valueEur = roundedEuros({asset, amount}, eurPriceOf, gbpRate);
    // Pounds shown in pounds must not lose a penny on the way through euros.
    const value =
      asset === currency
        ? roundFiat(amount)
        : inCurrency(valueEur, currency, gbpRate);
    return {...balance, valueEur, value};
  });
  const valuesEur = valued.map(({valueEur}) => valueEur);
  const {total, totalEur} = totalsOf(valuesEur, currency, gbpRate);
  return {
    total,
    totalEur,
    incomplete: total === null || valuesEur.includes(null),
    balances: total === null ? valued : addingUpTo(total, valued, gbpRate),
  };
}
