import {ALL_SYMBOLS, CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {DELIMITERS, csvRows} from './csvRows.js';

export const PRICES = ['open', 'high', 'low', 'close'];

const REQUIRED = ['time', ...PRICES];
const MOST_ROWS_ABOVE_HEADER = 20;
const TIME_OF_DAY = /^\d\d?:\d\d/;
// Most exports are in dollars, which must not pass for euros.
const UNITS = [...ALL_SYMBOLS, 'USD', 'USDT', 'USDC'];

/** The headings that we recognise for each column, the most telling first. */
const HEADINGS = {
  pair: ['pair', 'symbol', 'market'],
  interval: ['interval', 'timeframe'],
  time: ['opentime', 'timestamp', 'datetime', 'date', 'time', 'unix', 'ts'],
  timeOfDay: ['time'],
  open: ['open'],
  high: ['high'],
  low: ['low'],
  close: ['close'],
  volume: ['volume', 'vol'],
};

/** "Volume (BTC)" and "volume_btc" are both the volume, in BTC. */
function readHeading(cell, index) {
  const unit = cell
    .toUpperCase()
    .split(/[^A-Z]+/)
    .find(word => UNITS.includes(word));
  const name = cell
    .toUpperCase()
    .replace(/\(.*\)/, '')
    .split(/[^A-Z]+/)
    .filter(word => word !== unit)
    .join('')
    .toLowerCase();
  return {index, name, unit};
}

function columnsOf(cells) {
  const isInCoins = ({unit}) => CRYPTO_SYMBOLS.includes(unit);
  // An export may give the volume twice, in coins and in cash.
  const headings = cells
    .map(readHeading)
    .sort((a, b) => isInCoins(b) - isInCoins(a));
  const find = names =>
    names
      .map(wanted => headings.find(({name}) => name === wanted))
      .find(Boolean);
  return Object.fromEntries(
    Object.entries(HEADINGS).map(([name, names]) => [name, find(names)]),
  );
}

/** The header is whichever early row, split one way or another, names the columns. */
function findHeader(bytes) {
  for (const delimiter of DELIMITERS) {
    const top = csvRows(bytes, {
      delimiter,
      to: MOST_ROWS_ABOVE_HEADER,
      skip_records_with_error: true,
    });
    for (const {line, cells} of top) {
      const columns = columnsOf(cells);
      if (REQUIRED.every(name => columns[name]))
        return {delimiter, line, columns, width: cells.length};
    }
  }
  throw new Error(`No header row names the columns ${REQUIRED.join(', ')}`);
}

function fieldsOf(cells, columns, given) {
  const {timeOfDay, ...fields} = Object.fromEntries(
    Object.entries(columns).map(([name, column]) => [
      name,
      cells[column?.index] ?? given[name] ?? '',
    ]),
  );
  if (TIME_OF_DAY.test(timeOfDay) && !fields.time.includes(':'))
    fields.time += ` ${timeOfDay}`;
  return fields;
}

/**
 * Finds the table in a candle file. Each row has its `fields` as text, with the `given` pair and
 * interval for missing columns. `units` are those that the headings name.
 */
export function readCandleTable(bytes, given) {
  const {delimiter, line: headerLine, columns, width} = findHeader(bytes);
  for (const name of ['pair', 'interval']) {
    if (!columns[name] && !given[name])
      throw new Error(`The file has no ${name} column, so pass --${name}`);
  }
  return {
    width,
    units: Object.fromEntries(
      Object.entries(columns).map(([name, column]) => [name, column?.unit]),
    ),
    rows: csvRows(bytes, {delimiter})
      .filter(({line}) => line > headerLine)
      .map(({line, cells}) => ({
        line,
        cellCount: cells.findLastIndex(Boolean) + 1,
        fields: fieldsOf(cells, columns, given),
      })),
  };
}
