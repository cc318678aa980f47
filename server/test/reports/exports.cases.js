import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {Decimal} from '@exchange/core/money';
import {asTransactions} from '../../src/reports/exports/transactions.js';
import {
  askForBitcoin,
  depositBitcoin,
  holdPrices,
  holdRate,
  pay,
  release,
  server,
  trade,
} from '../portfolio/support.js';
import {convert, rowsOf} from './support.js';

/** What a tool works out: a balance changes by what was received, less what was sent and the fee. */
function replay(rows, sides) {
  const held = {};
  for (const row of rows) {
    for (const [amount, asset, sign] of sides) {
      if (!row[asset]) continue;
      const change = Decimal(row[amount]).times(sign);
      held[row[asset]] = change.plus(held[row[asset]] ?? 0).toFixed();
    }
  }
  return held;
}

const cells = (rows, from, to) =>
  rows.map(row => Object.values(row).slice(from, to).join());

export const describeExports = () =>
  describe('exports', () => {
    let account, held, hashes;

    before(async () => {
      await holdRate('0.8');
      await holdPrices({
        'BTC-EUR': '50000',
        'BTC-GBP': '40000',
        'ETH-EUR': '2000',
        'ADA-EUR': '0.5',
      });
      account = await server.createUser({
        country: 'GB',
        balances: {GBP: '5000.00', ADA: '2'},
      });
      const deposit = await depositBitcoin(account, '0.5');
      await trade(account, {pair: 'BTC-GBP', side: 'buy', amount: '0.1'});
      await trade(account, {side: 'sell', amount: '0.02'});
      await convert(account, {from: 'BTC', to: 'ETH', amount: '0.04'});
      await release(await askForBitcoin(account, '0.1'));
      await pay(
        await trade(account, {
          side: 'buy',
          amount: '0.002',
          payMethod: 'skrill',
        }),
      );
      await account.api.post('/sweeps', {assets: ['ADA'], currency: 'EUR'});

      const {balances} = await account.api.get('/portfolio');
      held = Object.fromEntries(
        balances.map(({asset, available}) => [
          asset,
          Decimal(available).toFixed(),
        ]),
      );
      const {items} = await account.api.get('/withdrawals');
      hashes = [deposit.providerRef, items[0].txHash];
    });

    test('Koinly’s has its universal template, and replays to the balances', async () => {
      const rows = await rowsOf(account, '/export.csv?format=koinly');
      assert.equal(
        Object.keys(rows[0]).join(),
        'Date,Sent Amount,Sent Currency,Received Amount,Received Currency,Fee Amount,Fee Currency,Net Worth Amount,Net Worth Currency,Label,Description,TxHash',
      );
      assert.match(rows[0].Date, /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/);
      assert.deepEqual(cells(rows, 1, 9), [
        ',,5000.00,GBP,,,5000.00,GBP',
        ',,2.0,ADA,,,0.80,GBP',
        ',,0.5,BTC,,,20000.00,GBP',
        '4000.00,GBP,0.1,BTC,20.00,GBP,4000.00,GBP',
        '0.02,BTC,1000.00,EUR,5.00,EUR,800.00,GBP',
        '0.04,BTC,0.995,ETH,,,1592.00,GBP',
        '0.1,BTC,,,,,4000.00,GBP',
        ',,103.00,EUR,,,82.40,GBP',
        '100.00,EUR,0.002,BTC,3.00,EUR,80.00,GBP',
        '2.0,ADA,1.00,EUR,,,0.80,GBP',
      ]);
      assert.deepEqual(rows.map(row => row.TxHash).filter(Boolean), hashes);
      const sides = [
        ['Received Amount', 'Received Currency', 1],
        ['Sent Amount', 'Sent Currency', -1],
        ['Fee Amount', 'Fee Currency', -1],
      ];
      assert.deepEqual(replay(rows, sides), held);
    });

    test('BittyTax’s has its transaction records, and replays to the balances', async () => {
      const rows = await rowsOf(account, '/export.csv?format=bittytax');
      assert.equal(
        Object.keys(rows[0]).join(),
        'Type,Buy Quantity,Buy Asset,Buy Value in GBP,Sell Quantity,Sell Asset,Sell Value in GBP,Fee Quantity,Fee Asset,Fee Value in GBP,Wallet,Timestamp,Note',
      );
      assert.deepEqual(cells(rows.slice(2, 7), 0, 10), [
        'Deposit,0.5,BTC,,,,,,,',
        'Trade,0.1,BTC,4000.00,4000.00,GBP,4000.00,20.00,GBP,20.00',
        'Trade,1000.00,EUR,800.00,0.02,BTC,800.00,5.00,EUR,4.00',
        'Trade,0.995,ETH,1592.00,0.04,BTC,1592.00,,,',
        'Withdrawal,,,,0.0998,BTC,,0.0002,BTC,8.00',
      ]);
      assert.match(rows[0].Timestamp, /^[\d-]{10}T[\d:]{8}\.\d{3} UTC$/);
      assert.ok(
        rows[2].Note.endsWith(hashes[0]) && rows[6].Note.endsWith(hashes[1]),
      );
      const sides = [
        ['Buy Quantity', 'Buy Asset', 1],
        ['Sell Quantity', 'Sell Asset', -1],
        ['Fee Quantity', 'Fee Asset', -1],
      ];
      assert.deepEqual(replay(rows, sides), held);
    });

    test('take a period and a currency', async () => {
      const path = '/export.csv?format=bittytax';
      assert.deepEqual(
        await rowsOf(account, `${path}&to=2020-01-01T00:00:00Z`),
        [],
      );
      const rows = await rowsOf(account, `${path}&currency=EUR`);
      assert.equal(rows[3]['Buy Value in EUR'], '5000.00');
    });

    test('are the same wherever a batch ends', async () => {
      const {db, ledger} = server.parts;
      async function inBatchesOf(batchSize) {
        const entries = ledger.movementsOf(db, account.user.id, {batchSize});
        const all = [];
        for await (const batch of asTransactions(entries, 'GBP'))
          all.push(...batch);
        return all;
      }
      assert.deepEqual(await inBatchesOf(1), await inBatchesOf(100));
    });
  });
