// Intl is avoided throughout: Hermes turns decimal strings into floats.
import {FIAT, isFiat} from './assets.js';
import {Decimal, roundAmount, roundFiat} from './money.js';

const GROUPED = {decimalSeparator: '.', groupSeparator: ',', groupSize: 3};
const MINUS = '−';
const MOST_PRICE_DIGITS = 6;

const digitsOf = (number, places) =>
  number.abs().toFormat(places, Decimal.ROUND_HALF_UP, GROUPED);

function signOf(number, signed) {
  if (number.isZero()) return '';
  if (number.isNegative()) return MINUS;
  return signed ? '+' : '';
}

/** "€1,234.50". With `signed`, a gain starts with a plus. */
export function formatFiat(value, currency, {signed = false} = {}) {
  const rounded = Decimal(roundFiat(value));
  return signOf(rounded, signed) + FIAT[currency].sign + digitsOf(rounded, 2);
}

/** "1,234.5 ADA" with every digit held, or "€12.00" for a currency. */
export function formatAmount(value, asset, {signed = false} = {}) {
  if (isFiat(asset)) return formatFiat(value, asset, {signed});
  const rounded = Decimal(roundAmount(value, asset));
  const digits = digitsOf(rounded, rounded.decimalPlaces());
  return `${signOf(rounded, signed)}${digits} ${asset}`;
}

/**
 * "€61,240.50", "€0.5312", "€0.00001234": two decimals from 10 up, and below
 * that at least four, with up to six significant digits. `exact` keeps them all.
 */
export function formatPrice(value, currency, {exact = false} = {}) {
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
  const places = Math.max(fewestPlaces, shown.decimalPlaces());
  return FIAT[currency].sign + digitsOf(shown, places);
}

/** Cash to exactly `places` decimals, for a chart's scale: "€61,241". */
export const formatRounded = (value, currency, places) =>
  signOf(Decimal(value)) +
  FIAT[currency].sign +
  digitsOf(Decimal(value), places);

/** A price's move, to as many decimals as the price shows: "+£3.01", "−€0.0120". */
export function formatPriceChange(from, to, currency) {
  const places = formatPrice(to, currency).split('.')[1].length;
  const change = Decimal(to)
    .minus(from)
    .decimalPlaces(places, Decimal.ROUND_HALF_UP);
  return signOf(change, true) + FIAT[currency].sign + digitsOf(change, places);
}

/** A change in percent: "+2.34%", "−1.12%", "0.00%". */
export function formatPercent(percent) {
  const rounded = Decimal(percent).decimalPlaces(2, Decimal.ROUND_HALF_UP);
  return `${signOf(rounded, true)}${digitsOf(rounded, 2)}%`;
}

/** A fee rate as people say it: "0.005" is "0.5%". */
export const formatRate = rate => `${Decimal(rate).times(100).toFixed()}%`;

/** The end of an id, short enough to read out to support: "7F3K-2291". */
export const formatReference = id =>
  `${id.slice(-8, -4)}-${id.slice(-4)}`.toUpperCase();

const VOLUME_UNITS = [
  [9, 'B'],
  [6, 'M'],
  [0, ''],
];

/** A day's volume at a glance: "1,284.60 BTC", "61.25M DOGE". */
export function formatVolume(value, asset) {
  const volume = Decimal(value);
  const [power, unit] = VOLUME_UNITS.find(([e]) => Math.max(volume.e, 0) >= e);
  return `${digitsOf(volume.shiftedBy(-power), 2)}${unit} ${asset}`;
}
