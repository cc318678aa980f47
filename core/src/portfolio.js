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

/**
 * Each balance is valued in euros and rounded; the total is their sum,
 * converted once. A balance without a price is left out, and `incomplete`
 * says so.
 */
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
  const totalEur = roundFiat(sum(valued.map(({valueEur}) => valueEur ?? 0)));
  const total = inCurrency(totalEur, currency, gbpRate);
  return {
    total,
    totalEur,
    incomplete: total === null || valued.some(each => each.valueEur === null),
    balances: valued,
  };
}
