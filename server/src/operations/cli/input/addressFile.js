import {parseAddress} from '@exchange/core/addresses';
import {DELIMITERS, MOST_ROWS_ABOVE_HEADER, csvRows} from './csvRows.js';
import {refuseFile} from './problems.js';

// No word of a label is this long, so it is an address, if perhaps a mistyped one.
const ADDRESS_LIKE = /[a-z\d]{25}/i;
const ADVICE =
  'Give a list of addresses, or a table and the heading or number of its --column.';

/** "Address", "Payment Address" and "receiveAddress", but not "Address type". */
const isAddressHeading = cell =>
  /(^|[ _-])address(es)?( ?\(.*\))?:?$/i.test(cell.replace(/Address/, ' $&'));

const wordsOf = (cell = '') => cell.split(/[\s,;"'[\]{}]+/).filter(Boolean);

/** A JSON list of addresses, or of objects, as the rows of a table. */
function jsonRows(text) {
  let parsed;
  try {
    parsed = JSON.parse(text);
  } catch (error) {
    throw new Error(`The file is not valid JSON: ${error.message}`, {
      cause: error,
    });
  }
  // Some wallets wrap the list, as in {"addresses": […]}.
  const items = Object.values(parsed).flat();
  const isObject = item => typeof item === 'object' && item !== null;
  const keys = [...new Set(items.filter(isObject).flatMap(Object.keys))];
  const textOf = value =>
    isObject(value) ? JSON.stringify(value) : `${value ?? ''}`;
  return [
    {cells: keys},
    ...items.map((item, index) => ({
      item: index + 1,
      cells: (isObject(item) ? keys.map(key => item[key]) : [item]).map(textOf),
    })),
  ].filter(({cells}) => cells.length > 0);
}

/** A header shows the delimiter. Without one any will do, since no address holds them. */
function textRows(text) {
  const options = {comment: '#', comment_no_infix: true};
  const delimiter = DELIMITERS.find(one =>
    csvRows(text, {
      ...options,
      delimiter: one,
      to: MOST_ROWS_ABOVE_HEADER,
    }).some(({cells}) => cells.length > 1 && cells.some(isAddressHeading)),
  );
  return csvRows(text, {...options, delimiter: delimiter ?? DELIMITERS});
}

/** Where the addresses start, and their `column` if the rows are a table. */
function findTable(rows, isAddress, wanted) {
  const isNumbered = /^[1-9]\d*$/.test(wanted);
  const isHeading = cell =>
    wanted && !isNumbered
      ? cell.toLowerCase() === wanted.toLowerCase()
      : isAddressHeading(cell);
  const firstListed = rows.findIndex(({cells}) => cells.some(isAddress));
  // A title may end in "addresses" too, so the header is the last such row.
  const header = rows
    .slice(0, firstListed < 0 ? rows.length : firstListed)
    .findLastIndex(({cells}) => cells.some(isHeading));
  const start = header + 1;
  if (isNumbered) {
    const first = rows.findIndex(({cells}) =>
      ADDRESS_LIKE.test(cells[wanted - 1] ?? ''),
    );
    return {start: Math.max(start, first), column: wanted - 1};
  }
  if (header < 0) {
    if (wanted) throw new Error(`No column is headed "${wanted}".`);
    return {start};
  }
  const columns = rows[header].cells.flatMap((cell, index) =>
    isHeading(cell) ? [index] : [],
  );
  const filled = columns.find(index =>
    isAddress(rows[firstListed]?.cells[index]),
  );
  return {start, column: filled ?? columns[0]};
}

/**
 * Reads a list of addresses or a table of them, as text or JSON. Every address
 * is loaded or the file is refused, unless `column` says which are wanted.
 */
export function readAddressFile(text, asset, {column: wanted} = {}) {
  const rows = /^\s*[[{]/.test(text) ? jsonRows(text) : textRows(text);
  const isValid = word => !parseAddress(word, asset).error;
  // Most short words would pass for an EOS account, so none stands out as one.
  const holdsAddress = cell =>
    wordsOf(cell).some(word => ADDRESS_LIKE.test(word) && isValid(word));
  const {start, column} = findTable(rows, holdsAddress, wanted);

  function readRow({cells}) {
    const words =
      column === undefined ? cells.flatMap(wordsOf) : wordsOf(cells[column]);
    const listed = words.filter(word => ADDRESS_LIKE.test(word));
    if (listed.length === 0 && words.length !== 1) {
      return {reason: `${JSON.stringify(words.join(' '))} is not one address`};
    }
    const stray = cells.find(
      (cell, index) => index !== column && holdsAddress(cell),
    );
    if (stray && column !== undefined && !wanted) {
      return {reason: `${stray} is outside the address column`};
    }
    const readings = (listed.length > 0 ? listed : words).map(word =>
      readWord(word, asset),
    );
    return (
      readings.find(({reason}) => reason) ?? {
        addresses: readings.map(({address}) => address),
      }
    );
  }

  const readings = rows.slice(start).map(row => ({...row, ...readRow(row)}));
  const problems = readings.filter(({reason}) => reason);
  if (problems.length > 0) throw refuseFile(problems, ADVICE);
  if (readings.length === 0) throw new Error('The file holds no addresses.');
  return readings.flatMap(({addresses}) => addresses);
}

function readWord(word, asset) {
  const {address, memo, error} = parseAddress(word, asset);
  const problem =
    error ??
    (memo && 'Each customer gets a tag of their own, so leave this one out');
  return {address, reason: problem && `${JSON.stringify(word)}: ${problem}`};
}
