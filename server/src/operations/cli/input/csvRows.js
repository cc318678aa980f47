import {visibleText} from '@exchange/core/text';
import {parse} from 'csv-parse/sync';

export const DELIMITERS = [',', ';', '\t', '|'];
export const MOST_ROWS_ABOVE_HEADER = 20;

/** The rows of a table that are not empty, as `{line, cells}`. `options` are csv-parse's. */
export const csvRows = (text, options) =>
  parse(text, {
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    ...options,
  }).map(({record, info}) => ({
    line: info.lines,
    cells: record.map(visibleText),
  }));
