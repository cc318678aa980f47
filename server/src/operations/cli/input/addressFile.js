import {parseAddress} from '@exchange/core/addresses';
import {DELIMITERS, csvRows} from './csvRows.js';
import {refuseFile} from './problems.js';

const ADDRESS_HEADING = /^(deposit[ _])?address(es)?$/i;
const ADVICE =
  'Give one address a line, or a table with a column headed "address".';

/**
 * Reads a list with one address a line, or a table with a column headed
 * "address". One bad address refuses the whole file.
 */
export function readAddressFile(bytes, asset) {
  // No address holds any of the delimiters, so there is no need to choose one.
  const rows = csvRows(bytes, {
    delimiter: DELIMITERS,
    comment: '#',
    comment_no_infix: true,
    trim: true,
  });
  const isHeading = cell => ADDRESS_HEADING.test(cell);
  const headerRow = rows.findIndex(({cells}) => cells.some(isHeading));
  const column = rows[headerRow]?.cells.findIndex(isHeading) ?? 0;
  const readings = rows.slice(headerRow + 1).map(({line, cells}) => {
    const text = cells[column] ?? '';
    const {address, error} = parseAddress(text, asset);
    return {
      line,
      address,
      reason: error && `${JSON.stringify(text)}: ${error}`,
    };
  });

  const problems = readings.filter(({reason}) => reason);
  if (problems.length > 0) throw refuseFile(problems, ADVICE);
  if (readings.length === 0) throw new Error('The file holds no addresses.');
  return readings.map(({address}) => address);
}
