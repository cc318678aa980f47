// Intl is avoided throughout: Hermes turns decimal strings into floats.
// The examples are in the plain style: see numberStyle.js.
import {FIAT, isFiat} from './assets.js';
import {Decimal, roundAmount, roundFiat} from './money.js';
import {numberStyle} from './numberStyle.js';

const MINUS = '−';
const MOST_PRICE_DIGITS = 6;

const digitsOf = (number, places, {group, point} = numberStyle()) =>
  number.abs().toFormat(places, Decimal.ROUND_HALF_UP, {
    decimalSeparator: point,
    groupSeparator: group,
    groupSize: 3,
  });

/** Puts "€" or "£" on the side of the digits where the style has it. */
export const withSign = (digits, sign, {isSignLast, gap} = numberStyle()) =>
  isSignLast ? digits + gap + sign : sign + gap + digits;

const cashOf = (number, places, currency, style) =>
  withSign(digitsOf(number, places, style), FIAT[currency].sign, style);

function signOf(number, signed) {
  if (number.isZero()) return '';
  if (number.isNegative()) return MINUS;
  return signed ? '+' : '';
}

/** A decimal string as the user would type it, without grouping. */
export const fieldText = value => value.replace('.', numberStyle().point);

/** A count or a bare figure: "1,234.5", or to so many `places`. */
export function formatNumber(value, places = Decimal(value).decimalPlaces()) {
  const rounded = Decimal(value).decimalPlaces(places, Decimal.ROUND_HALF_UP);
  return signOf(rounded) + digitsOf(rounded, places);
}

/** A round sum or an axis's label: "€250", "€0.86", or to so many `places`. */
export function formatRounded(value, currency, places) {
  const sum = Decimal(value);
  const digits = formatNumber(sum.abs(), places);
  return signOf(sum) + withSign(digits, FIAT[currency].sign);
}

/** "€1,234.50". With `signed`, a gain starts with a plus. */
export function formatFiat(value, currency, {signed = false, style} = {}) {
  const rounded = Decimal(roundFiat(value));
  return signOf(rounded, signed) + cashOf(rounded, 2, currency, style);
}

/** "1,234.5 ADA" with every digit held, or "€12.00" for a currency. */
export function formatAmount(value, asset, {signed = false} = {}) {
  if (isFiat(asset)) return formatFiat(value, asset, {signed});
  const rounded = Decimal(roundAmount(value, asset));
  const digits = digitsOf(rounded, rounded.decimalPlaces());
  return `${signOf(rounded, signed)}${digits} ${asset}`;
}

function shownPrice(value, exact) {
  const price = Decimal(value);
  const isLarge = price.abs().gte(10);
  let shown = price;
  if (!exact) {
    shown = isLarge
      ? Decimal(roundFiat(price))
      : price.precision(MOST_PRICE_DIGITS, Decimal.ROUND_HALF_UP);
  }
  // The exponent term pads a sub-cent price to three significant digits.
  const fewestPlaces = isLarge ? 2 : Math.max(4, 2 - shown.e);
  return {shown, places: Math.max(fewestPlaces, shown.decimalPlaces())};
}

/**
 * "€61,240.50", "€0.5312", "€0.00001234": two decimals from 10 up, and below
 * that at least four, with up to six significant digits. `exact` keeps them all.
 */
export function formatPrice(value, currency, {exact = false} = {}) {
  const {shown, places} = shownPrice(value, exact);
  return cashOf(shown, places, currency);
}

/** A price's move, to as many decimals as the price shows: "+£3.01", "−€0.0120". */
export function formatPriceChange(from, to, currency) {
  const {places} = shownPrice(to);
  const change = Decimal(to)
    .minus(from)
    .decimalPlaces(places, Decimal.ROUND_HALF_UP);
  return signOf(change, true) + cashOf(change, places, currency);
}

/** A change in percent: "+2.34%", "−1.12%", "0.00%". */
export function formatPercent(percent) {
  const rounded = Decimal(percent).decimalPlaces(2, Decimal.ROUND_HALF_UP);
  return `${signOf(rounded, true)}${digitsOf(rounded, 2)}%`;
}

/** A fee rate as people say it: "0.005" is "0.5%". */
export const formatRate = rate => `${formatNumber(Decimal(rate).times(100))}%`;

/** The end of an id, short enough to read out to support: "7F3K-2291". */
export const formatReference = id =>
  `${id.slice(-8, -4)}-${id.slice(-4)}`.toUpperCase();

const VOLUME_UNITS = [
  [9, 'B'],
  [6, 'M'],
  [0, ''],
];
const CASH_VOLUME_UNITS = [
  [9, 'B'],
  [6, 'M'],
  [3, 'K'],
  [0, ''],
];

/** A day's volume at a glance: "1,284.60 BTC", "61.25M DOGE", "€78.6M". */
export function formatVolume(value, asset) {
  const volume = Decimal(value);
  const units = isFiat(asset) ? CASH_VOLUME_UNITS : VOLUME_UNITS;
  const [power, unit] = units.find(([e]) => Math.max(volume.e, 0) >= e);
  const scaled = volume.shiftedBy(-power);
  if (isFiat(asset))
    return withSign(digitsOf(scaled, unit ? 1 : 0) + unit, FIAT[asset].sign);
  return `${digitsOf(scaled, 2)}${unit} ${asset}`;
}
