import {
  PRICES,
  REQUIRED,
  isTimeHeading,
  namedColumns,
  numberedColumns,
  readMapping,
} from './candleColumns.js';
import {DELIMITERS, MOST_ROWS_ABOVE_HEADER, csvRows} from './csvRows.js';
import {readTime} from './readTime.js';

const TIME_OF_DAY = /^\d\d?(:\d\d|[ -]?[AP]M)/i;
const NUMBER = /^[€£$]? ?\d[\d.,' e+-]*$/i;

export const MAPPING_ADVICE =
  'To say which column is which, pass headings or numbers: --columns time=Datum,open=2,high=3,low=4,close=5,volume=6';

const isTime = text =>
  ['dmy', 'mdy'].some(dateOrder => readTime(text, {dateOrder}).value);
const lacking = columns => REQUIRED.filter(name => !columns[name]);
const isTickerRow = ({cells}) =>
  /^ticker$/i.test(cells[0]) && new Set(cells).size < cells.length;

/**
 * The layout if `top[at]` is a header. pandas writes three header rows: the
 * prices' names, their ticker, and last the name of the time column alone.
 */
function headedLayout(top, at, mapping) {
  const last = top
    .slice(at, at + 3)
    .findLast(
      ({cells}) => isTimeHeading(cells[0]) && !cells.slice(1).some(Boolean),
    );
  const cells = last ? top[at].cells.with(0, last.cells[0]) : top[at].cells;
  if (cells.some(isTime)) return undefined;
  const columns = namedColumns(cells, mapping);
  const firstLine = (last ?? top[at]).line + 1;
  const tickers = top.find(row => row.line < firstLine && isTickerRow(row));
  const isNamed = PRICES.every(name =>
    /\p{L}/u.test(columns[name]?.text ?? ''),
  );
  return {
    columns,
    firstLine,
    width: cells.length,
    isNamed,
    ticker: tickers?.cells[columns.close?.index],
    fits: isNamed && Boolean(columns.time),
  };
}

/** The layout if `top[at]` is the first candle, with nothing above it but titles. */
function bareLayout(top, at, mapping) {
  const {line, cells} = top[at];
  const columns = numberedColumns(cells.length, mapping);
  const fits =
    lacking(columns).length === 0 &&
    isTime(cells[columns.time.index]) &&
    PRICES.every(name => NUMBER.test(cells[columns[name].index])) &&
    top
      .slice(0, at)
      .every(row => row.cells.filter(Boolean).length < PRICES.length);
  return {columns, firstLine: line, width: cells.length, fits};
}

/** Tries each early row, split one way or another, as the header and then as the first candle. */
function findLayout(text, mapping) {
  const tops = DELIMITERS.map(delimiter => ({
    delimiter,
    top: csvRows(text, {
      delimiter,
      to: MOST_ROWS_ABOVE_HEADER,
      skip_records_with_error: true,
    }),
  }));
  const layoutsBy = layoutOf =>
    tops.flatMap(({delimiter, top}) =>
      top.map((_, at) => ({delimiter, ...layoutOf(top, at, mapping)})),
    );
  const headed = layoutsBy(headedLayout).filter(({columns}) => columns);
  const layout = [...headed, ...layoutsBy(bareLayout)].find(({fits}) => fits);
  if (layout) return layout;
  const [fewest = REQUIRED] = headed
    .map(({columns}) => lacking(columns))
    .sort((a, b) => a.length - b.length);
  throw new Error(
    `No header row names the columns ${fewest.join(', ')}. ${MAPPING_ADVICE}`,
  );
}

function assertUsable({columns, ticker}, mapping, given) {
  for (const [name, source] of Object.entries(mapping)) {
    if (!columns[name]) throw new Error(`The file has no column "${source}"`);
  }
  const doubled = [...REQUIRED, 'volume']
    .map(name => columns[name])
    .find(column => column?.twin);
  if (doubled) {
    throw new Error(
      `Columns ${doubled.index + 1} and ${doubled.twin.index + 1} are both "${doubled.text}". ${MAPPING_ADVICE}`,
    );
  }
  for (const [name, standIn] of [
    ['pair', ticker ?? given.pair],
    ['interval', given.interval],
  ]) {
    if (!columns[name] && !standIn)
      throw new Error(`The file has no ${name} column, so pass --${name}`);
  }
}

function fieldsOf(cells, columns, standIns) {
  const {timeOfDay = '', ...fields} = {
    ...standIns,
    ...Object.fromEntries(
      Object.entries(columns)
        .filter(([, column]) => column)
        .map(([name, {index}]) => [name, cells[index] ?? '']),
    ),
  };
  if (TIME_OF_DAY.test(timeOfDay) && !fields.time.includes(':'))
    fields.time += ` ${timeOfDay}`;
  return fields;
}

/**
 * Finds the table in a candle file. Each row has its `fields` as text, with the `given` pair and
 * interval for missing columns. `units` are those that the headings name.
 */
export function readCandleTable(text, given) {
  const mapping = readMapping(given.columns);
  const layout = findLayout(text, mapping);
  assertUsable(layout, mapping, given);
  const {delimiter, firstLine, columns, width, isNamed, ticker} = layout;
  const standIns = {pair: ticker ?? given.pair, interval: given.interval};
  return {
    width,
    isNamed,
    units: Object.fromEntries(
      Object.entries(columns).map(([name, column]) => [name, column?.unit]),
    ),
    rows: csvRows(text, {delimiter})
      .filter(({line}) => line >= firstLine)
      .map(({line, cells}) => ({
        line,
        cellCount: cells.findLastIndex(Boolean) + 1,
        fields: fieldsOf(cells, columns, standIns),
      })),
  };
}
