import {splitPair} from '@exchange/core/assets';
import {CANDLE_INTERVALS, candleProblem} from '@exchange/core/candles';
import {parse} from 'csv-parse/sync';
import {allOf, readNumber, readPair} from './readFields.js';
import {dateOrderOf, readTime} from './readTime.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_ROWS_ABOVE_HEADER = 20;
const PRICES = ['open', 'high', 'low', 'close'];
const REQUIRED = ['time', ...PRICES];

/** The headings that we recognise for each column, the most telling first. */
const HEADINGS = {
  pair: ['pair', 'symbol', 'market'],
  interval: ['interval', 'timeframe'],
  time: ['opentime', 'timestamp', 'datetime', 'date', 'time', 'unix', 'ts'],
  open: ['open'],
  high: ['high'],
  low: ['low'],
  close: ['close'],
  volume: ['volume', 'vol'],
};

const plainHeading = cell => cell.toLowerCase().replace(/\(.*\)|[^a-z]/g, '');

function columnsOf(cells) {
  const headings = cells.map(plainHeading);
  const indexOf = names =>
    names.map(name => headings.indexOf(name)).find(index => index >= 0);
  return Object.fromEntries(
    Object.entries(HEADINGS).map(([name, names]) => [name, indexOf(names)]),
  );
}

const rowsOf = (bytes, options) =>
  parse(bytes, {
    bom: true,
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    ...options,
  }).map(({record, info}) => ({
    line: info.lines,
    cells: record.map(cell => cell.trim()),
  }));

/** The header is whichever early row, split one way or another, names the columns. */
function findTable(bytes) {
  for (const delimiter of DELIMITERS) {
    const top = rowsOf(bytes, {
      delimiter,
      to: MOST_ROWS_ABOVE_HEADER,
      skip_records_with_error: true,
    });
    for (const header of top) {
      const columns = columnsOf(header.cells);
      if (REQUIRED.some(name => columns[name] === undefined)) continue;
      const rows = rowsOf(bytes, {delimiter}).filter(
        ({line}) => line > header.line,
      );
      return {columns, width: header.cells.length, rows};
    }
  }
  throw new Error(`No header row names the columns ${REQUIRED.join(', ')}`);
}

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

function readCandle(cell, {decimalMark, dateOrder}) {
  const pair = readPair(cell('pair'));
  const {asset, currency} = splitPair(pair.value ?? '');
  const style = {decimalMark, ambiguityHint: 'pass --decimal-mark . or ,'};
  const price = name => readNumber(cell(name), {...style, unit: currency});
  return allOf({
    pair,
    interval: readInterval(cell('interval')),
    openTime: readTime(cell('time'), {dateOrder}),
    ...Object.fromEntries(PRICES.map(name => [name, price(name)])),
    volume: readNumber(cell('volume') || '0', {
      ...style,
      unit: asset,
      allowZero: true,
    }),
  });
}

/**
 * Reads a CSV file of past candles into `{candles, problems: [{line, reason}]}`.
 * `given` holds the command's options: `pair` and `interval` stand in for
 * missing columns, and `decimalMark` and `dateOrder` settle what the file cannot.
 */
export function readCandleCsv(bytes, given, nowMs) {
  const {columns, width, rows} = findTable(bytes);
  for (const name of ['pair', 'interval']) {
    if (columns[name] === undefined && !given[name]) {
      throw new Error(`The file has no ${name} column, so pass --${name}`);
    }
  }
  const cellsOf = names =>
    rows.flatMap(({cells}) => names.map(name => cells[columns[name]] ?? ''));
  const style = {
    decimalMark: given.decimalMark ?? consensus(cellsOf(PRICES), decimalMarkOf),
    dateOrder: given.dateOrder ?? consensus(cellsOf(['time']), dateOrderOf),
  };
  const lineOfCandle = new Map();

  function readRow({line, cells}) {
    if (cells.slice(width).some(Boolean)) {
      return {
        error: `It has ${cells.length} cells, but the header has ${width}`,
      };
    }
    const cell = name => cells[columns[name]] ?? given[name] ?? '';
    const {value: candle, error} = readCandle(cell, style);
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
