import {parseAddress} from '@exchange/core/addresses';
import {parse} from 'csv-parse/sync';

const ADDRESS_HEADING = /^(deposit[ _])?address(es)?$/i;
const MOST_PROBLEMS_SHOWN = 10;

/**
 * Reads a list with one address a line, or a table with a column headed
 * "address". One bad address refuses the whole file.
 */
export function readAddressFile(bytes, asset) {
  const rows = parse(bytes, {
    bom: true,
    comment: '#',
    comment_no_infix: true,
    // No address holds any of these.
    delimiter: [',', ';', '\t', '|'],
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  const isHeading = cell => ADDRESS_HEADING.test(cell.trim());
  const headerRow = rows.findIndex(({record}) => record.some(isHeading));
  const column = rows[headerRow]?.record.findIndex(isHeading) ?? 0;
  const readings = rows.slice(headerRow + 1).map(({record, info}) => {
    const text = record[column] ?? '';
    return {line: info.lines, text, ...parseAddress(text, asset)};
  });

  const problems = readings.filter(({error}) => error);
  if (problems.length > 0) throw new Error(describe(problems));
  if (readings.length === 0) throw new Error('The file holds no addresses.');
  return readings.map(({address}) => address);
}

const describe = problems =>
  [
    `Nothing was loaded: ${problems.length} of the lines cannot be used.`,
    ...problems
      .slice(0, MOST_PROBLEMS_SHOWN)
      .map(
        ({line, text, error}) =>
          `Line ${line}, ${JSON.stringify(text)}: ${error}`,
      ),
    'Give one address a line, or a table with a column headed "address".',
  ].join('\n');
