import {readFile} from 'node:fs/promises';
import {DEFAULT_LIMITS} from '@exchange/core/assetLimits';
import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {openTimeOf} from '@exchange/core/candles';
import {Option} from 'commander';
import {MAX_IMPORTED_CANDLES} from '../../market/limits.js';
import {assetArgument, print, send} from './actions.js';
import {callOps} from './client.js';
import {readCandleCsv} from './input/candleCsv.js';
import {describeProblem, refuseFile} from './input/problems.js';
import {pipeTicks} from './pipeTicks.js';

export function addPriceCommands(ops) {
  ops
    .command('prices')
    .description('send ticks from standard input, one JSON object a line')
    .action(sendPrices);
  ops
    .command('import-candles <file>')
    .description('import past candles from a CSV file')
    .option('--pair <pair>', 'for a file with no pair column')
    .option('--interval <interval>', 'for a file with no interval column')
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
  ops
    .command('set-limits')
    .description('change an asset’s limits; sums are in euros')
    .addArgument(assetArgument(Object.keys(DEFAULT_LIMITS)))
    .option('--band-pct <percent>', 'the largest move in 10 s that is believed')
    .option('--max-order <sum>', 'the largest order')
    .option('--max-position <sum>', 'the largest open position')
    .action((asset, limits) => send('POST', `/ops/assets/${asset}`, limits));
  addSwitchCommands(ops);
}

function addSwitchCommands(ops) {
  for (const [name, paused, description] of [
    ['pause', true, 'stop all trading'],
    ['resume', false, 'let trading go on'],
  ]) {
    ops
      .command(name)
      .description(description)
      .action(() => send('POST', '/ops/trading', {paused}));
  }
  for (const [name, enabled, description] of [
    ['disable-asset', false, 'stop trading in one asset'],
    ['enable-asset', true, 'let trading in one asset go on'],
  ]) {
    ops
      .command(name)
      .description(description)
      .addArgument(assetArgument(CRYPTO_SYMBOLS))
      .action(asset => send('POST', `/ops/assets/${asset}`, {enabled}));
  }
}

async function sendPrices() {
  const counts = await pipeTicks(process.stdin, {
    send: ticks => callOps('POST', '/ops/prices', {ticks}),
    warn: problem => console.error(describeProblem(problem)),
  });
  print(counts);
  if (counts.refused + counts.undelivered > 0) process.exitCode = 1;
}

async function importCandles(file, {replace = false, check, ...given}) {
  const bytes = await readFile(file);
  const {candles, problems} = readCandleCsv(bytes, given, Date.now());
  if (problems.length > 0) throw refuseFile(problems);
  if (candles.length === 0) throw new Error('The file has no candles.');
  if (check) return print(candles);
  let stored = 0;
  for (const batch of batchesOf(candles)) {
    const body = {candles: batch, replace};
    stored += (await callOps('POST', '/ops/candles', body)).stored;
  }
  print({read: candles.length, stored});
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
