import {splitPair} from '@exchange/core/assets';
import {CANDLE_INTERVALS, candleProblem} from '@exchange/core/candles';
import {PRICES, readCandleTable} from './candleTable.js';
import {allOf, readNumber, readPair} from './readFields.js';
import {dateOrderOf, readTime} from './readTime.js';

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

function readCandle(fields, units, {decimalMark, dateOrder}) {
  const pair = readPair(fields.pair);
  const {asset, currency} = splitPair(pair.value ?? '');
  const style = {decimalMark, ambiguityHint: 'pass --decimal-mark . or ,'};
  const number = (name, unit, options) =>
    units[name] && units[name] !== unit
      ? {
          error: `the column is in ${units[name]}, not ${unit}. Convert or remove it`,
        }
      : readNumber(fields[name], {...style, unit, ...options});
  return allOf({
    pair,
    interval: readInterval(fields.interval),
    openTime: readTime(fields.time, {dateOrder}),
    ...Object.fromEntries(PRICES.map(name => [name, number(name, currency)])),
    volume: fields.volume
      ? number('volume', asset, {allowZero: true})
      : {value: '0'},
  });
}

/**
 * Reads a CSV file of past candles into `{candles, problems: [{line, reason}]}`.
 * `given` holds the command's options: `pair` and `interval` stand in for
 * missing columns, and `decimalMark` and `dateOrder` settle what the file cannot.
 */
export function readCandleCsv(bytes, given, nowMs) {
  const {units, width, rows} = readCandleTable(bytes, given);
  const cellsOf = names =>
    rows.flatMap(({fields}) => names.map(name => fields[name]));
  const style = {
    decimalMark: given.decimalMark ?? consensus(cellsOf(PRICES), decimalMarkOf),
    dateOrder: given.dateOrder ?? consensus(cellsOf(['time']), dateOrderOf),
  };
  const lineOfCandle = new Map();

  function readRow({cellCount, fields, line}) {
    if (cellCount > width)
      return {error: `It has ${cellCount} cells, but the header has ${width}`};
    const {value: candle, error} = readCandle(fields, units, style);
    if (error) return {error};
    const key = `${candle.pair} ${candle.interval} ${candle.openTime}`;
    if (lineOfCandle.has(key)) {
      return {error: `It repeats the candle on line ${lineOfCandle.get(key)}`};
    }
    lineOfCandle.set(key, line);
    return {value: candle, error: candleProblem(candle, nowMs)};
  }

  const candles = [];
  const problems = [];
  for (const row of rows) {
    const {value, error} = readRow(row);
    if (error) problems.push({line: row.line, reason: error});
    else candles.push(value);
  }
  return {candles, problems};
}
