import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {SIDES} from '@exchange/core/pricing';
import {Argument} from 'commander';
import {amountOf, assetArgument, send} from './actions.js';

export function addHouseCommands(ops) {
  ops
    .command('position')
    .description('what the house is long or short of, and its result')
    .action(() => send('GET', '/ops/position'));
  ops
    .command('hedge')
    .description('record a trade that you made elsewhere to cover the position')
    .addArgument(new Argument('<side>', 'what the house did').choices(SIDES))
    .addArgument(assetArgument([...CRYPTO_SYMBOLS, 'GBP']))
    .argument('<amount>', 'the coins or pounds')
    .argument('<total-eur>', 'the euros paid or received')
    .requiredOption('--reference <id>', 'the trade’s id where you made it')
    .action((side, asset, amount, totalEur, {reference}) =>
      send('POST', '/ops/hedges', {
        side,
        asset,
        amount: amountOf(amount, asset),
        totalEur: amountOf(totalEur, 'EUR'),
        reference,
      }),
    );
  ops
    .command('fills')
    .description('the next fills, oldest first, with the cursor to go on from')
    .option('--cursor <cursor>', 'from the last call', '0')
    .action(({cursor}) =>
      send('GET', `/ops/fills?${new URLSearchParams({cursor, limit: 1000})}`),
    );
}
