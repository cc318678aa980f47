import {isFiat} from './assets.js';
import {Decimal, fromEur, roundFiat, sum, toEur} from './money.js';

/** Locked funds still belong to the user. */
export const amountHeld = ({available, locked}) =>
  Decimal(available).plus(locked);

const canConvert = (currency, gbpRate) =>
  currency === 'EUR' || Boolean(gbpRate);

/** A euro figure in the display currency; null without the figure or the rate. */
export const inCurrency = (eur, currency, gbpRate) =>
  eur !== null && canConvert(currency, gbpRate)
    ? roundFiat(fromEur(eur, currency, gbpRate))
    : null;

function worthInEur(balance, eurPriceOf, gbpRate) {
  const {asset} = balance;
  const amount = amountHeld(balance);
  if (amount.isZero()) {
    return roundFiat(0);
  }
  if (isFiat(asset)) {
    return canConvert(asset, gbpRate)
      ? roundFiat(toEur(amount, asset, gbpRate))
      : null;
  }
  const price = eurPriceOf(asset);
  return price ? roundFiat(amount.times(price)) : null;
}

/** The sum of the rounded euro values, converted once. */
function totalsOf(valuesEur, currency, gbpRate) {
  const totalEur = roundFiat(sum(valuesEur.filter(Boolean)));
  return {total: inCurrency(totalEur, currency, gbpRate), totalEur};
}

/** The `total` of `valuePortfolio` alone, for a chart that needs hundreds. */
export function totalValue({balances, eurPriceOf, gbpRate, currency}) {
  const valuesEur = balances.map(each => worthInEur(each, eurPriceOf, gbpRate));
  return totalsOf(valuesEur, currency, gbpRate).total;
}

/** Values each balance. One without a price is left out of the total, and `incomplete` says so. */
export function valuePortfolio({balances, eurPriceOf, gbpRate, currency}) {
  const valued = balances.map(balance => {
    const valueEur = worthInEur(balance, eurPriceOf, gbpRate);
    // Pounds shown in pounds must not lose a penny on the way through euros.
    const value =
      balance.asset === currency
        ? roundFiat(amountHeld(balance))
        : inCurrency(valueEur, currency, gbpRate);
    return {...balance, valueEur, value};
  });
  const valuesEur = valued.map(({valueEur}) => valueEur);
  const {total, totalEur} = totalsOf(valuesEur, currency, gbpRate);
  return {
    total,
    totalEur,
    incomplete: total === null || valuesEur.includes(null),
    balances: valued,
  };
}
