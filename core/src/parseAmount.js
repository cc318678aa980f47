import {ALL_SYMBOLS, FIAT, decimalsOf} from './assets.js';
import {fieldText, formatAmount, formatPrice} from './format.js';
import {Decimal, MAX_WHOLE_DIGITS, PRICE_DECIMALS} from './money.js';
import {numberStyle} from './numberStyle.js';
import {visibleText} from './text.js';

const LONGEST_TEXT = 80;

const UNIT = `[€£]|${ALL_SYMBOLS.join('|')}`;
const UNIT_AT_EITHER_END = new RegExp(`^(?:${UNIT})|(?:${UNIT})$`, 'gi');

// Wallets space long fractions in threes, in fours, or as satoshis: 0.01 234 567.
const FRACTION =
  '\\d*|(?:\\d{3} )+\\d{1,3}|(?:\\d{4} )+\\d{1,4}|\\d\\d \\d{3} \\d{3}';
// Price tags write no cents as "50,-" or "50.–".
const NO_CENTS = /(\d[.,])[-–—]{1,2}$/;

/** Each way that Europe writes a number: a grouping mark with a decimal mark. */
const NOTATIONS = [
  [',', '.'],
  ['.', ','],
  [' ', '.,'],
  ["'", '.,'],
].map(
  ([group, point]) =>
    new RegExp(
      `^([1-9]\\d{0,2}(?:[${group}]\\d{3})+|\\d*)(?:[${point}](${FRACTION}))?$`,
    ),
);

/**
 * Reads a number as people type or paste it, into `{value}` (a plain decimal
 * string) or `{error}`. `unit` is the symbol that may stand beside it.
 * `decimalMark` settles "1.234" where the source is known, as on our own keypad.
 * So does `print`, if the text is just what it gives for one of the two readings.
 */
export function parseDecimal(
  text,
  {unit, decimals, decimalMark, print, allowZero},
) {
  if (text.length > LONGEST_TEXT) return {error: 'That number is too long'};
  const tidy = tidied(text);
  const otherUnit = tidy
    .match(UNIT_AT_EITHER_END)
    ?.find(
      mark => unit && ![unit, FIAT[unit]?.sign].includes(mark.toUpperCase()),
    );
  if (otherUnit) return {error: `Enter this in ${unit}, not ${otherUnit}`};

  const bare = tidy
    .replace(UNIT_AT_EITHER_END, '')
    .trim()
    .replace(NO_CENTS, '$1');
  if (bare === '') return {error: 'Enter an amount'};
  const readings = readingsOf(bare);
  if (readings.length === 0)
    return {error: `Enter a number, such as ${fieldText('12.50')}`};
  if (readings.length === 1) return checked(readings[0], decimals, allowZero);

  const [fractional, whole] = readings.sort((a, b) => a.comparedTo(b));
  const asPrinted = print && readings.find(one => tidied(print(one)) === tidy);
  if (asPrinted) return checked(asPrinted, decimals, allowZero);
  if (!decimalMark) {
    return {
      error: `${bare} could mean ${whole} or ${fieldText(fractional.toFixed())}. ${howToSay(bare, whole, fractional, decimals)}`,
    };
  }
  return checked(
    bare.includes(decimalMark) ? fractional : whole,
    decimals,
    allowZero,
  );
}

/**
 * An amount of `asset`. In a coin, where three decimals are ordinary, the style's
 * own decimal mark reads as one. In cash "1.234" is ambiguous.
 */
export function parseAmount(text, asset, {decimalMark} = {}) {
  const {point} = numberStyle();
  const printedByUs = !FIAT[asset] && text.includes(point) ? point : undefined;
  return parseDecimal(text, {
    unit: asset,
    decimals: decimalsOf(asset),
    decimalMark: decimalMark ?? printedByUs,
    print: value => formatAmount(value, asset),
  });
}

/** A price in `currency`. */
export const parsePrice = (text, currency) =>
  parseDecimal(text, {
    unit: currency,
    decimals: PRICE_DECIMALS,
    print: value => formatPrice(value, currency, {exact: true}),
  });

/** A price, spelled so that a field reads it back: "1.942" as "1.9420". */
export const unambiguous = value =>
  fieldText(readingsOf(value).length > 1 ? `${value}0` : value);

const tidied = text =>
  visibleText(text).replace(/\s+/g, ' ').replace(/’/g, "'");

const digitsOf = text => text.replace(/\D/g, '');

function readingsOf(bare) {
  if (!/\d/.test(bare)) return [];
  const readings = NOTATIONS.map(notation => notation.exec(bare))
    .filter(Boolean)
    .map(([, whole, fraction = '']) =>
      Decimal(`0${digitsOf(whole)}.${digitsOf(fraction)}0`).toFixed(),
    );
  return [...new Set(readings)].map(reading => Decimal(reading));
}

function howToSay(bare, whole, fractional, decimals) {
  if (fractional.decimalPlaces() > decimals) {
    return `Type ${whole}, or use at most ${decimals} decimals.`;
  }
  const spelling = bare.endsWith('0')
    ? fieldText(fractional.toFixed(2))
    : unambiguous(fractional.toFixed());
  return `Type ${whole} or ${spelling}.`;
}

function checked(number, decimals, allowZero) {
  if (number.isZero() && !allowZero) return {error: 'Enter more than zero'};
  if (number.e >= MAX_WHOLE_DIGITS) return {error: 'That number is too large'};
  if (number.decimalPlaces() > decimals) {
    return {error: `Use at most ${decimals} decimals`};
  }
  return {value: number.toFixed()};
}
