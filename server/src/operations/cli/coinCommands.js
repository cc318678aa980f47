import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {Option} from 'commander';
import {
  amountOf,
  assetArgument,
  check,
  list,
  path,
  print,
  send,
  statusOption,
} from './actions.js';
import {callOps} from './client.js';
import {readAddressFile} from './input/addressFile.js';
import {readText} from './input/readText.js';

const ADDRESSES_PER_REQUEST = 100;

export function addCoinCommands(ops) {
  addAddressCommands(ops.command('addresses').description('the deposit pool'));
  addTransferCommand(ops);
  addWithdrawalCommands(
    ops.command('withdrawals').description('release or reject withdrawals'),
  );
  addReserveCommands(
    ops.command('reserves').description('what is held against what is owed'),
  );
}

function addAddressCommands(addresses) {
  addresses
    .command('list')
    .description('count the used and unused addresses of each asset')
    .action(() => list('/ops/addresses'));
  addresses
    .command('load')
    .description('add addresses that were made offline')
    .addArgument(assetArgument(CRYPTO_SYMBOLS))
    .argument('<file>', 'a list or a table of addresses, as text or JSON')
    .option('--column <column>', 'the heading or number of the one to load')
    .action(async (asset, file, options) => {
      const waiting = readAddressFile(await readText(file), asset, options);
      const total = {added: 0, alreadyKnown: 0};
      while (waiting.length > 0) {
        const {added, alreadyKnown} = await callOps('POST', '/ops/addresses', {
          asset,
          addresses: waiting.splice(0, ADDRESSES_PER_REQUEST),
        });
        total.added += added;
        total.alreadyKnown += alreadyKnown;
      }
      print(total);
    });
}

function addTransferCommand(ops) {
  ops
    .command('transfer')
    .description('report coins sent to a deposit address; safe to repeat')
    .addArgument(assetArgument(CRYPTO_SYMBOLS))
    .argument('<amount>')
    .requiredOption('--address <address>', 'the deposit address')
    .option('--memo <memo>', 'its memo or tag, for XRP and EOS')
    .requiredOption('--tx-hash <hash>', 'the transaction’s whole hash')
    .option('--output <index>', 'its place in the transaction', Number, 0)
    .option(
      '--another-output',
      'the transaction really pays this amount here more than once',
    )
    .option(
      '--correction',
      'replace the amount or memo of an unconfirmed transfer',
    )
    .addOption(
      new Option('--status <status>', 'only "confirmed" credits it')
        .choices(['pending', 'confirmed', 'dropped'])
        .default('pending'),
    )
    .action((asset, amount, options) =>
      send('POST', '/ops/transfers', {
        asset,
        amount: amountOf(amount, asset),
        ...options,
      }),
    );
}

function addWithdrawalCommands(withdrawals) {
  withdrawals
    .command('list')
    .description(
      'list withdrawals with their warnings; the recipient is owed `net`',
    )
    .addOption(statusOption(['processing', 'requested', 'sent', 'rejected']))
    .action(filters => list('/ops/withdrawals', filters));
  withdrawals
    .command('release <id>')
    .description(
      'record coins as sent, or pay cash out to the e-wallet or card',
    )
    .option('--tx-hash <hash>', 'the transaction that sends the coins')
    .action((id, body) =>
      send('POST', path`/ops/withdrawals/${id}/release`, body),
    );
  withdrawals
    .command('reject <id> <reason>')
    .description('return the whole amount; the customer sees the reason')
    .action((id, reason) =>
      send('POST', path`/ops/withdrawals/${id}/reject`, {reason}),
    );
}

function addReserveCommands(reserves) {
  reserves
    .command('report')
    .description('fails on a shortfall, or with less than 95% held offline')
    .action(() => check('/ops/reserves'));
  reserves
    .command('record')
    .description('record a count of the coins held')
    .addArgument(assetArgument(CRYPTO_SYMBOLS))
    .requiredOption('--cold <amount>', 'held offline')
    .requiredOption('--hot <amount>', 'held online')
    .action((asset, {cold, hot}) =>
      send('POST', '/ops/reserves', {
        asset,
        cold: amountOf(cold, asset, {allowZero: true}),
        hot: amountOf(hot, asset, {allowZero: true}),
      }),
    );
}
