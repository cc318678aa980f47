import BigNumber from 'bignumber.js';
import {decimalsOf, isFiat} from './assets.js';

/**
 * Division cuts off far beyond any asset's decimals instead of rounding, so a
 * quotient can afterwards be rounded once, as if from the exact value.
 */
export const Decimal = BigNumber.clone({
  DECIMAL_PLACES: 40,
  ROUNDING_MODE: BigNumber.ROUND_DOWN,
  EXPONENTIAL_AT: 1e9,
});

export const PRICE_DECIMALS = 18;
export const MAX_WHOLE_DIGITS = 20;

/** The only form in which an amount or a price enters the API. */
export const DECIMAL_PATTERN = `^(0|[1-9][0-9]{0,${MAX_WHOLE_DIGITS - 1}})(\\.[0-9]{1,${PRICE_DECIMALS}})?$`;

export const roundFiat = value =>
  Decimal(value).decimalPlaces(2, Decimal.ROUND_HALF_UP).toFixed(2);

export const roundDown = (value, asset) =>
  Decimal(value).decimalPlaces(decimalsOf(asset), Decimal.ROUND_DOWN).toFixed();

/** Fiat rounds half up and keeps 2 places; crypto rounds down and drops trailing zeros. */
export const roundAmount = (value, asset) =>
  isFiat(asset) ? roundFiat(value) : roundDown(value, asset);

/** A price is not an amount: it keeps its significant digits. */
export const roundPrice = value =>
  Decimal(value).decimalPlaces(PRICE_DECIMALS, Decimal.ROUND_HALF_UP).toFixed();

export const fitsDecimals = (amount, asset) =>
  Decimal(amount).decimalPlaces() <= decimalsOf(asset);

export const sum = values =>
  values.reduce((total, value) => total.plus(value), Decimal(0));

export const negate = value => Decimal(value).negated().toFixed();

/** `gbpRate` is the ECB's: pounds for one euro. Neither conversion rounds. */
export const toEur = (value, currency, gbpRate) =>
  currency === 'EUR' ? Decimal(value) : Decimal(value).div(gbpRate);

export const fromEur = (value, currency, gbpRate) =>
  currency === 'EUR' ? Decimal(value) : Decimal(value).times(gbpRate);
