import {splitPair} from '@exchange/core/assets';
import {Decimal, roundDown} from '@exchange/core/money';
import {isBlank, readNumber} from './readFields.js';

const POWERS = {K: 3, M: 6, B: 9};

// No candle trades every coin that exists, or a trillion in cash.
const SUPPLY = {BTC: 21e6, BCH: 21e6, LTC: 84e6, ETH: 125e6};
const MOST_CASH = 1e12;

const CHOICE = 'Pass --volume cash to divide it by the price, or --volume none';

/** "1.25K" is 1250. No site groups the digits of a number that it has shortened. */
function readSize(text, options) {
  if (isBlank(text)) return {value: '0'};
  const [, digits, suffix] = /^(\d+(?:[.,]\d+)?) ?([KMB])$/i.exec(text) ?? [];
  return suffix
    ? {
        value: Decimal(digits.replace(',', '.'))
          .shiftedBy(POWERS[suffix.toUpperCase()])
          .toFixed(),
      }
    : readNumber(text, {...options, allowZero: true});
}

/** Whether `cash` is about what `coins` cost during the candle. */
const isWorth = (coins, cash, {low, high}) =>
  Decimal(cash).gt(Decimal(coins).times(low).times('0.95')) &&
  Decimal(cash).lt(Decimal(coins).times(high).times('1.05'));

const isImpossible = (coins, asset, {low}) =>
  Decimal(coins).gt(SUPPLY[asset] ?? Infinity) ||
  Decimal(coins).times(low).gt(MOST_CASH);

function fromCash(text, unit, candle, style) {
  const {asset, currency} = splitPair(candle.pair);
  if (unit && ![asset, currency].includes(unit)) {
    return {
      error: `the column is in ${unit}, not ${currency}. Pass --volume none`,
    };
  }
  const {value, error} = readSize(text, {...style, unit: currency});
  if (error) return {error};
  const typicalPrice = Decimal.sum(candle.high, candle.low, candle.close).div(
    3,
  );
  return {value: roundDown(Decimal(value).div(typicalPrice), asset)};
}

/**
 * A candle's volume in coins, as `{value, remark?}` or `{error}`. `kind` is the
 * `--volume` option; without it, only the file can show what its volume counts.
 */
export function readVolume(fields, candle, {units, style, kind}) {
  const {asset, currency} = splitPair(candle.pair);
  const name = fields.volume === undefined ? 'cashVolume' : 'volume';
  if (kind === 'none' || fields[name] === undefined) return {value: '0'};
  if (kind === 'cash') {
    const source = fields.cashVolume === undefined ? name : 'cashVolume';
    return fromCash(fields[source], units[source], candle, style);
  }
  const unit = units[name] ?? (name === 'volume' ? asset : currency);
  if (unit !== asset) {
    return {error: `the column is in ${unit}, not ${asset}. ${CHOICE}`};
  }
  const {value: coins, error} = readSize(fields.volume, {...style, unit});
  if (error || Decimal(coins).isZero()) return {value: coins, error};

  const {value: cash = '0'} = readSize(fields.cashVolume ?? '', style);
  if (isWorth(coins, cash, candle)) {
    return (units.cashVolume ?? currency) === currency
      ? {value: coins}
      : {
          error: `it shows that the prices are in ${units.cashVolume}, not ${currency}`,
        };
  }
  if (isWorth(cash, coins, candle)) return {value: cash, remark: 'swapped'};
  if (kind === 'coins') return {value: coins};
  if (isImpossible(coins, asset, candle)) {
    return {
      error: `${coins} is too many ${asset}, so it may be cash. ${CHOICE}`,
    };
  }
  return {value: coins, remark: units.volume ? undefined : 'assumedCoins'};
}
