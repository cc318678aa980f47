import {Readable} from 'node:stream';
import {stringify} from 'csv-stringify/sync';

export const CSV = 'text/csv';
export const PDF = 'application/pdf';
export const XLSX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** A stream that asks for the next piece only as its reader catches up. */
export const streamOf = pieces => Readable.from(pieces, {objectMode: false});

/** `linesOf` gives the lines of one item. */
async function* csvPieces({columns, batches, linesOf, options}) {
  yield stringify([columns]);
  for await (const batch of batches)
    yield stringify(batch.flatMap(linesOf), options);
}

export const csvOf = table => streamOf(csvPieces(table));

export const sendFile = (reply, {name, type}, stream) =>
  reply
    .type(type === CSV ? `${CSV}; charset=utf-8` : type)
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(stream);
