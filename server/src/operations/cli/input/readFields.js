// The fields that ticks and candles share, as other programs write them. Each
// reader gives `{value}` or `{error}`.
import {CURRENCIES, PAIRS, pairOf} from '@exchange/core/assets';
import {Decimal, PRICE_DECIMALS} from '@exchange/core/money';
import {parseDecimal} from '@exchange/core/parseAmount';

const PAIR = new RegExp(`^([A-Z]+?)[-/_ ]*(${CURRENCIES.join('|')})$`);
const EXPONENT_FORM = /^\d+([.,]\d+)?e[+-]?\d\d?$/i;

/** Whether a cell says, in some program's way, that there is no value. */
export const isBlank = text => /^(|null|none|nan|#?n\/?a|[-–—]+)$/i.test(text);

/** "btc/eur", "BTCEUR" and "XBTEUR" are BTC-EUR. */
export function readPair(text) {
  const [, asset, currency] = PAIR.exec(text.toUpperCase()) ?? [];
  const pair = pairOf(asset === 'XBT' ? 'BTC' : asset, currency);
  return PAIRS.includes(pair)
    ? {value: pair}
    : {error: `"${text}" is not one of our pairs, such as BTC-EUR`};
}

export function readNumber(
  text,
  {unit, decimalMark, allowZero, ambiguityHint},
) {
  // Spreadsheets and JSON both write a sub-cent price as 1.2e-7.
  const isExponent = EXPONENT_FORM.test(text);
  const {value, error} = parseDecimal(
    isExponent ? Decimal(text.replace(',', '.')).toFixed() : text,
    {
      unit,
      allowZero,
      decimals: PRICE_DECIMALS,
      decimalMark: isExponent ? '.' : decimalMark,
    },
  );
  if (!error) return {value};
  const isAmbiguous =
    !decimalMark &&
    !readNumber(text, {unit, allowZero, decimalMark: '.'}).error;
  if (isAmbiguous)
    return {error: `"${text}" has two readings: ${ambiguityHint}`};
  const kind = allowZero ? 'of zero or more' : 'above zero';
  return {
    error: `"${text}" is not a number ${kind} with at most ${PRICE_DECIMALS} decimals`,
  };
}

/** Joins named readings into `{value}`, or gives the first error with its name. */
export function allOf(readings) {
  const entries = Object.entries(readings);
  const [name, {error} = {}] = entries.find(([, read]) => read.error) ?? [];
  if (error) return {error: `${name}: ${error}`};
  return {
    value: Object.fromEntries(entries.map(([key, {value}]) => [key, value])),
  };
}
