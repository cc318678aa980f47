import {CRYPTO_SYMBOLS, splitPair} from '@exchange/core/assets';
import {
  CANDLE_INTERVALS,
  candleProblem,
  openTimeOf,
} from '@exchange/core/candles';
import {Decimal} from '@exchange/core/money';
import {PRICES} from './candleColumns.js';
import {readCandleTable} from './candleTable.js';
import {readVolume} from './candleVolume.js';
import {allOf, isBlank, readNumber, readPair} from './readFields.js';
import {dateOrderOf, readTime} from './readTime.js';

// Sites round or sample each price apart, so a close can fall just outside the range.
const HAIR = '0.001';

/** '.' or ',' if this number can be read with only one of them as its decimal mark. */
function decimalMarkOf(text) {
  const [, whole, mark, fraction] = /^(.*)([.,])(\d+)\D*$/.exec(text) ?? [];
  const couldGroup = fraction?.length === 3 && !/^\D*0?$/.test(whole);
  return couldGroup ? undefined : mark;
}

/** What the cells that leave no doubt all agree on. */
function consensus(cells, evidenceOf) {
  const seen = new Set(cells.map(evidenceOf).filter(Boolean));
  return seen.size === 1 ? [...seen][0] : undefined;
}

function readInterval(text) {
  const interval = text.toLowerCase();
  return Object.hasOwn(CANDLE_INTERVALS, interval)
    ? {value: interval}
    : {
        error: `"${text}" is not one of ${Object.keys(CANDLE_INTERVALS).join(', ')}`,
      };
}

/** A symbol with no currency, such as "BTC", takes that of `--pair`. */
function readRowPair(text, givenPair = '') {
  const symbol = text.toUpperCase();
  if (!CRYPTO_SYMBOLS.includes(symbol)) return readPair(text);
  const pair = readPair(givenPair);
  return pair.value && splitPair(pair.value).asset === symbol
    ? pair
    : {
        error: `"${text}" names no currency: pass --pair ${symbol}-EUR or --pair ${symbol}-GBP`,
      };
}

/** Some sites date a candle by its last second, as in 23:59:59. */
function fromItsStart({interval, openTime}) {
  const timeMs = Date.parse(openTime);
  const startMs = openTimeOf(timeMs, interval);
  return openTimeOf(timeMs + 1000, interval) > startMs
    ? new Date(startMs).toISOString()
    : openTime;
}

/** The high and low that take in the open and close, if those are only a hair outside. */
function widenedRange({open, high, low, close}) {
  const range = {
    high: Decimal.max(open, high, close),
    low: Decimal.min(open, low, close),
  };
  const excess = Decimal.max(
    range.high.minus(high),
    range.low.negated().plus(low),
  );
  if (
    excess.gt(0) &&
    excess.lte(range.low.times(HAIR)) &&
    Decimal(low).lte(high)
  ) {
    return {high: range.high.toFixed(), low: range.low.toFixed()};
  }
}

function readCandle(fields, {units, isNamed}, {given, style}) {
  const pair = readRowPair(fields.pair, given.pair);
  const {currency} = splitPair(pair.value ?? '');
  const price = name =>
    units[name] && units[name] !== currency
      ? {
          error: `the column is in ${units[name]}, not ${currency}. Convert or remove it`,
        }
      : readNumber(fields[name], {...style, unit: currency});
  const {value: candle, error} = allOf({
    pair,
    interval: readInterval(fields.interval),
    openTime: readTime(fields.time, style),
    ...Object.fromEntries(PRICES.map(name => [name, price(name)])),
  });
  if (error) return {error};
  const volume = readVolume(fields, candle, {units, style, kind: given.volume});
  if (volume.error) return {error: `volume: ${volume.error}`};
  // Without a header, prices out of range are the only sign of columns in another order.
  const range = isNamed ? widenedRange(candle) : undefined;
  return {
    value: {
      ...candle,
      ...range,
      openTime: fromItsStart(candle),
      volume: volume.value,
    },
    remarks: [range && 'widened', volume.remark].filter(Boolean),
  };
}

/**
 * Reads a table of past candles into `{candles, problems: [{line, reason}], remarks}`,
 * where `remarks` lists the lines that were `skipped`, `widened`, `swapped` or
 * `assumedCoins`. `given` holds the options of `ops import-candles`.
 */
export function readCandleCsv(text, given, nowMs) {
  const {rows, ...table} = readCandleTable(text, given);
  const cellsOf = names =>
    rows.flatMap(({fields}) => names.map(name => fields[name]));
  const style = {
    decimalMark: given.decimalMark ?? consensus(cellsOf(PRICES), decimalMarkOf),
    dateOrder: given.dateOrder ?? consensus(cellsOf(['time']), dateOrderOf),
    ambiguityHint: 'pass --decimal-mark . or ,',
  };
  const lineOfCandle = new Map();

  function readRow({cellCount, fields, line}) {
    if (cellCount > table.width)
      return {
        error: `It has ${cellCount} cells, but the first row has ${table.width}`,
      };
    if (PRICES.every(name => isBlank(fields[name])))
      return {remarks: ['skipped']};
    const reading = readCandle(fields, table, {given, style});
    if (reading.error) return reading;
    const {pair, interval, openTime} = reading.value;
    const key = `${pair} ${interval} ${openTime}`;
    if (lineOfCandle.has(key)) {
      return {error: `It repeats the candle on line ${lineOfCandle.get(key)}`};
    }
    lineOfCandle.set(key, line);
    return {...reading, error: candleProblem(reading.value, nowMs)};
  }

  const read = {candles: [], problems: [], remarks: {}};
  for (const row of rows) {
    const {value, error, remarks = []} = readRow(row);
    if (error) read.problems.push({line: row.line, reason: error});
    else if (value) read.candles.push(value);
    for (const remark of remarks) (read.remarks[remark] ??= []).push(row.line);
  }
  return read;
}
