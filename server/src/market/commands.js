import {readFile} from 'node:fs/promises';
import {openTimeOf} from '@exchange/core/candles';
import {Option} from 'commander';
import {readCandleCsv} from './candleCsv.js';
import {MAX_IMPORTED_CANDLES} from './limits.js';
import {pipeTicks} from './pipeTicks.js';

const MOST_PROBLEMS_SHOWN = 20;

const describeProblem = ({line, reason}) => `Line ${line}: ${reason}`;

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

async function importCandles(
  callOps,
  file,
  {replace = false, check, ...given},
) {
  const bytes = await readFile(file);
  const {candles, problems} = readCandleCsv(bytes, given, Date.now());
  if (problems.length > 0) {
    const shown = problems.slice(0, MOST_PROBLEMS_SHOWN).map(describeProblem);
    const summary = `Nothing was imported. Rows to correct: ${problems.length}.`;
    throw new Error([...shown, summary].join('\n'));
  }
  if (candles.length === 0) throw new Error('The file has no candles.');
  if (check) {
    candles.forEach(candle => console.log(Object.values(candle).join(',')));
    return;
  }
  let stored = 0;
  for (const batch of batchesOf(candles)) {
    const body = {candles: batch, replace};
    stored += (await callOps('POST', '/ops/candles', body)).stored;
  }
  console.log(
    `Read ${candles.length} candles. Stored ${stored}, counting the longer ones built from them.`,
  );
}

async function sendPrices(callOps) {
  const counts = await pipeTicks(process.stdin, {
    send: ticks => callOps('POST', '/ops/prices', {ticks}),
    warn: problem => console.error(describeProblem(problem)),
  });
  const summary = Object.entries(counts).map(([name, n]) => `${n} ${name}`);
  console.log(`Ticks: ${summary.join(', ')}.`);
  if (counts.refused + counts.undelivered > 0) process.exitCode = 1;
}

/** The market's part of `crypto-exchange ops`. */
export function addPriceCommands(program, callOps) {
  const switchTo = async (path, body) => {
    const {paused, disabledAssets} = await callOps('POST', path, body);
    console.log(`Trading is ${paused ? 'paused' : 'open'}.`);
    console.log(`Disabled assets: ${disabledAssets.join(', ') || 'none'}.`);
  };
  const assetPath = symbol =>
    `/ops/assets/${encodeURIComponent(symbol.toUpperCase())}`;

  program
    .command('prices')
    .description('send ticks from standard input, one JSON object a line')
    .action(() => sendPrices(callOps));
  program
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
    .action((file, options) => importCandles(callOps, file, options));
  program
    .command('pause')
    .description('stop all trading')
    .action(() => switchTo('/ops/trading', {paused: true}));
  program
    .command('resume')
    .description('let trading go on')
    .action(() => switchTo('/ops/trading', {paused: false}));
  program
    .command('disable-asset <symbol>')
    .description('stop trading in one asset')
    .action(symbol => switchTo(assetPath(symbol), {enabled: false}));
  program
    .command('enable-asset <symbol>')
    .description('let trading in one asset go on')
    .action(symbol => switchTo(assetPath(symbol), {enabled: true}));
}
