import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import {splitPair} from '@exchange/core/assets';
import {Decimal, negate} from '@exchange/core/money';
import fc from 'fast-check';
import {audit} from '../../src/ledger/audit.js';
import {
  balanceIn,
  balancesOf,
  confirm,
  holdings,
  quote,
  trade,
} from './support.js';

const START = {
  EUR: '500.00',
  GBP: '500.00',
  BTC: '0.01',
  ETH: '0.2',
  ADA: '1000',
};

const anyTrade = fc.record({
  pair: fc.constantFrom('BTC-EUR', 'BTC-GBP', 'ETH-EUR', 'ADA-GBP'),
  side: fc.constantFrom('buy', 'sell'),
  fiatAmount: fc
    .integer({min: 1_100, max: 40_000})
    .map(cents => Decimal(cents).shiftedBy(-2).toFixed()),
  amount: fc.constant(undefined),
});

export const describeLedger = (current, holdPrices) =>
  describe('the ledger', () => {
    const post = ({user}, asset, amounts) => {
      const {db, ledger} = current().parts;
      const legs = Object.entries(amounts).map(([account, amount]) => ({
        account,
        asset,
        amount,
      }));
      return db.transaction(tx =>
        ledger.post(tx, {
          userId: user.id,
          type: 'withdrawal',
          reference: randomUUID(),
          priceEur: '90000',
          legs,
        }),
      );
    };

    test('refuses a posting that is unbalanced, overdrawn or too precise', async () => {
      const account = await current().createUser({balances: {EUR: '10.00'}});
      for (const [amounts, reason] of [
        [{available: '5', house: '-4.99'}, /sum to zero/],
        [{available: '-10.01', locked: '10.01'}, /Insufficient balance/],
        [{locked: '-1', available: '1'}, /Insufficient balance/],
        [{available: '0.001', house: '-0.001'}, /cannot hold/],
      ]) {
        await assert.rejects(post(account, 'EUR', amounts), reason);
      }
      assert.deepEqual(await holdings(account), {EUR: '10.00'});
    });

    test('never changes or removes an entry', async () => {
      for (const sql of [
        'UPDATE entries SET amount = 1',
        'DELETE FROM entries',
        'TRUNCATE entries',
      ]) {
        await assert.rejects(current().parts.db.query(sql), /never changed/);
      }
    });

    test('has an audit that notices a stray entry and an edited balance', async () => {
      const {user} = await current().createUser({balances: {EUR: '10.00'}});
      let report;
      const spoil = current().parts.db.transaction(async tx => {
        await tx.query(
          'UPDATE balances SET available = 11 WHERE user_id = $1',
          [user.id],
        );
        await tx.query(
          `INSERT INTO entries (user_id, type, reference, account, asset, amount, created_at)
           VALUES ($1, 'buy', $1, 'house', 'BTC', 1, now())`,
          [user.id],
        );
        report = await audit(tx);
        throw new Error('Roll back');
      });
      await assert.rejects(spoil, /Roll back/);
      assert.equal(report.ok, false);
      assert.equal(report.problems.length, 2);
    });

    test('keeps a moving average cost, which selling leaves and zero resets', async () => {
      const account = await current().createUser({balances: {EUR: '1000.00'}});
      const costs = async () => {
        const {averageCost, realisedProfit, feesPaid} = await balanceIn(
          account,
          'BTC',
        );
        return [averageCost, realisedProfit, feesPaid];
      };
      await trade(account);
      await holdPrices({'BTC-EUR': '80000'});
      await trade(account);
      assert.deepEqual(await costs(), ['70350', '0.00', '0.70']);
      await trade(account, {side: 'sell'});
      assert.deepEqual(await costs(), ['70350', '9.25', '1.10']);
      await post(account, 'BTC', {available: '-0.001', locked: '0.001'});
      assert.deepEqual(await costs(), ['70350', '9.25', '1.10']);
      await post(account, 'BTC', {locked: '-0.001', chain: '0.001'});
      assert.deepEqual(await costs(), [null, '9.25', '1.10']);
    });

    test('counts an order in pounds at the day’s rate', async () => {
      await current().api.post('/sandbox/rates', {GBP: '0.8'});
      await holdPrices({'BTC-GBP': '48000'});
      const account = await current().createUser({balances: {GBP: '100.00'}});
      const {total, totalEur} = await trade(account, {pair: 'BTC-GBP'});
      assert.deepEqual([total, totalEur], ['48.24', '60.30']);
      assert.equal((await balanceIn(account, 'BTC')).averageCost, '60300');
    });

    test('moves exactly what filled orders say, and never below zero, whatever is traded at once', async () => {
      await holdPrices({
        'ETH-EUR': '2999.99',
        'BTC-GBP': '51234.56',
        'ADA-GBP': '0.453219',
      });
      await fc.assert(
        fc.asyncProperty(
          fc.array(anyTrade, {minLength: 4, maxLength: 12}),
          async trades => {
            const account = await current().createUser({balances: START});
            const offers = await Promise.all(
              trades.map(terms => quote(account, terms)),
            );
            const orders = await Promise.all(
              offers.map(offer => confirm(account, offer)),
            );

            const expected = {...START};
            const add = (asset, amount) => {
              expected[asset] = Decimal(expected[asset]).plus(amount);
            };
            for (const {status, pair, side, amount, total} of orders) {
              if (status !== 'filled') continue;
              const {asset, currency} = splitPair(pair);
              add(asset, side === 'buy' ? amount : negate(amount));
              add(currency, side === 'buy' ? negate(total) : total);
            }
            const balances = await balancesOf(account);
            for (const [symbol, amount] of Object.entries(expected)) {
              const {available} = balances.find(({asset}) => asset === symbol);
              assert.ok(
                Decimal(available).eq(amount),
                `${symbol} is ${available}`,
              );
              assert.ok(Decimal(available).gte(0));
            }
            assert.deepEqual(await current().ops.get('/ops/audit'), {
              ok: true,
              problems: [],
            });
          },
        ),
        {seed: 2027, numRuns: 12},
      );
    });
  });
