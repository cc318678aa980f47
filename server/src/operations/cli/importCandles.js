import {openTimeOf} from '@exchange/core/candles';
import {Option} from 'commander';
import {MAX_IMPORTED_CANDLES} from '../../market/limits.js';
import {print} from './actions.js';
import {callOps} from './client.js';
import {readCandleCsv} from './input/candleCsv.js';
import {MAPPING_ADVICE} from './input/candleTable.js';
import {refuseFile} from './input/problems.js';
import {readText} from './input/readText.js';

const REMARKS = {
  skipped: 'Rows with no prices were skipped',
  widened: 'The high or low was moved by a hair to take in the open and close',
  swapped: 'The two volumes were swapped, so the one in coins was taken',
  assumedCoins:
    'The volume names no unit and was taken as coins. If it is cash, as from Yahoo or CoinMarketCap, import again with --volume cash --replace',
};

export function addCandleImport(ops) {
  ops
    .command('import-candles <file>')
    .description('import past candles from a CSV file')
    .option('--pair <pair>', 'for a file with no pair column')
    .option('--interval <interval>', 'for a file with no interval column')
    .option(
      '--columns <mapping>',
      'which column is which, by heading or number: time=Datum,close=5',
    )
    .addOption(
      new Option(
        '--volume <kind>',
        'what the volume counts; cash is divided by the price',
      ).choices(['coins', 'cash', 'none']),
    )
    .addOption(
      new Option('--decimal-mark <mark>', 'how to read 1,234').choices([
        '.',
        ',',
      ]),
    )
    .addOption(
      new Option('--date-order <order>', 'how to read 01/02/2027').choices([
        'dmy',
        'mdy',
      ]),
    )
    .option('--replace', 'overwrite candles that are already stored')
    .option('--check', 'print the candles as they were read, and store nothing')
    .action(importCandles);
}

async function importCandles(file, {replace = false, check, ...given}) {
  const text = await readText(file);
  const {candles, problems, remarks} = readCandleCsv(text, given, Date.now());
  if (problems.length > 0) throw refuseFile(problems, MAPPING_ADVICE);
  if (candles.length === 0) throw new Error('The file has no candles.');
  for (const [remark, lines] of Object.entries(remarks)) {
    console.error(
      `${REMARKS[remark]}. Rows: ${lines.length}, from line ${lines[0]}.`,
    );
  }
  if (check) return print(candles);
  let stored = 0;
  for (const batch of batchesOf(candles)) {
    const body = {candles: batch, replace};
    stored += (await callOps('POST', '/ops/candles', body)).stored;
  }
  print({read: candles.length, stored, skipped: remarks.skipped?.length});
}

/** A day's candles stay together, since longer candles are built from them. */
function batchesOf(candles) {
  const days = new Map();
  for (const candle of candles) {
    const day = openTimeOf(Date.parse(candle.openTime), '1d');
    const key = `${candle.pair} ${day}`;
    if (!days.has(key)) days.set(key, []);
    days.get(key).push(candle);
  }
  const batches = [[]];
  for (const day of days.values()) {
    const isFull = batches.at(-1).length + day.length > MAX_IMPORTED_CANDLES;
    if (isFull) batches.push([]);
    batches.at(-1).push(...day);
  }
  return batches;
}
