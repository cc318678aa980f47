import {DEFAULT_LIMITS} from '@exchange/core/assetLimits';
import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {assetArgument, list, print, send} from './actions.js';
import {callOps} from './client.js';
import {addCandleImport} from './importCandles.js';
import {describeProblem} from './input/problems.js';
import {pipeTicks} from './pipeTicks.js';

export function addPriceCommands(ops) {
  ops
    .command('prices')
    .description('send ticks from standard input, one JSON object a line')
    .action(sendPrices);
  addCandleImport(ops);
  ops
    .command('price-doubts')
    .description('list the pairs that have no good price, and why')
    .action(() => list('/ops/prices/doubts'));
  ops
    .command('accept-price <pair>')
    .description('accept a pair’s suspect level as its price')
    .action(pair =>
      send('POST', '/ops/prices/accept', {pair: pair.toUpperCase()}),
    );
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
