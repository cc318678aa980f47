import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {GAIN_RANGES} from '@exchange/core/gain';
import fc from 'fast-check';
import {
  askForBitcoin,
  depositBitcoin,
  depositCash,
  holdPrices,
  holdRate,
  pay,
  performanceOf,
  release,
  server,
  trade,
} from './support.js';

async function figuresOf(account, range) {
  const {gain, paidIn, paidOut, fees} = await performanceOf(account, range);
  return {gain, paidIn, paidOut, fees};
}

const showIn = ({api}, displayCurrency) => api.patch('/me', {displayCurrency});

export const describeGain = () =>
  describe('a user’s own gain', () => {
    test('owes nothing to a rise before they bought', async () => {
      await holdPrices({'BTC-EUR': '54545'});
      await holdPrices({'BTC-EUR': '60000'});
      const account = await server.createUser({balances: {EUR: '1000'}});
      await trade(account, {side: 'buy', fiatAmount: '1000'});
      for (const range of GAIN_RANGES) {
        const {gain, gainPct, paidIn, fees} = await performanceOf(
          account,
          range,
        );
        assert.deepEqual(
          [gain, gainPct, paidIn, fees],
          ['-4.98', -0.5, '1000.00', '4.98'],
          range,
        );
      }
    });

    test('is zero for an account that never held anything', async () => {
      const account = await server.createUser();
      const {gain, gainPct} = await performanceOf(account);
      assert.deepEqual([gain, gainPct], ['0.00', 0]);
    });

    test('counts a card buy as paid in, and its recovery after a chargeback as paid out', async () => {
      const account = await server.createUser({balances: {EUR: '100'}});
      const {id} = await trade(account, {
        side: 'buy',
        fiatAmount: '50',
        payMethod: 'card',
      });
      await pay({id});
      const bought = {
        gain: '-1.46',
        paidIn: '150.00',
        paidOut: '0.00',
        fees: '1.46',
      };
      assert.deepEqual(await figuresOf(account), bought);

      await server.api.post('/sandbox/payments', {
        reference: id,
        outcome: 'chargeback',
      });
      const [chargeback] = (await server.ops.get('/ops/chargebacks')).items;
      await server.ops.post(`/ops/chargebacks/${chargeback.id}/recover`, {});
      assert.deepEqual(await figuresOf(account), {...bought, paidOut: '50.00'});
    });

    test('counts a remainder that is given up as paid out, and a conversion as neither', async () => {
      const account = await server.createUser({
        balances: {EUR: '3.07', BTC: '0.1'},
      });
      await account.api.post('/remainders', {assets: ['EUR']});
      const {token} = await account.api.post('/quotes', {
        from: 'BTC',
        to: 'ETH',
        amount: '0.1',
      });
      await account.api.post('/orders', {quoteToken: token});
      assert.deepEqual(await figuresOf(account), {
        gain: '-30.00',
        paidIn: '6003.07',
        paidOut: '3.07',
        fees: '30.00',
      });
    });

    test('keeps cash at the rate of the moment that it came', async () => {
      const account = await server.createUser();
      await showIn(account, 'GBP');
      await depositCash(account, '1000');
      await holdRate('0.90');
      const {gain, paidIn} = await figuresOf(account, '1D');
      assert.deepEqual([gain, paidIn], ['50.00', '850.00']);
    });

    test('gains nothing from coins that came before they had a price', async t => {
      const {market} = server.parts;
      const unpriced = t.mock.method(market, 'lastPrice', () => undefined);
      const account = await server.createUser({balances: {LTC: '2'}});
      assert.equal((await performanceOf(account)).incomplete, true);
      unpriced.mock.restore();

      const {items} = await server.api.get('/candles?pair=LTC-EUR&interval=1d');
      await holdPrices({'LTC-EUR': items.at(-1).open});
      const {gain, paidIn, incomplete} = await performanceOf(account);
      assert.deepEqual([gain, incomplete], ['0.00', false]);
      assert.equal(paidIn, (await account.api.get('/portfolio')).total);
    });

    test('is changed by no deposit or withdrawal, in either currency', async () => {
      const cash = fc
        .integer({min: 1000, max: 99_999})
        .map(n => String(n / 100));
      const coins = fc
        .integer({min: 100_000, max: 9_999_999})
        .map(n => (n / 1e8).toFixed(8));
      const moves = fc.array(
        fc.oneof(
          fc.tuple(fc.constantFrom('EUR', 'GBP'), cash),
          fc.tuple(fc.constantFrom('in', 'out'), coins),
        ),
        {minLength: 4, maxLength: 6},
      );
      const holds = async (currency, price, run) => {
        await holdRate('0.85');
        await holdPrices({'BTC-EUR': '60000'});
        const account = await server.createUser({
          balances: {BTC: '1.23456789', EUR: '10.04', GBP: '100'},
        });
        await showIn(account, currency);
        await holdRate('0.87321');
        await holdPrices({'BTC-EUR': String(price / 100)});
        const {gain} = await performanceOf(account);
        assert.notEqual(gain, '0.00');
        for (const [move, amount] of run) {
          if (move === 'in') await depositBitcoin(account, amount);
          else if (move === 'out')
            await release(await askForBitcoin(account, amount));
          else await depositCash(account, amount, move);
          assert.equal((await performanceOf(account)).gain, gain);
        }
      };
      const prices = fc.integer({min: 4_000_000, max: 8_000_000});
      await fc.assert(
        fc.asyncProperty(fc.constantFrom('EUR', 'GBP'), prices, moves, holds),
        {seed: 20270110, numRuns: 4},
      );
    });

    test('comes with every movement of a holding, a page at a time', async () => {
      const account = await server.createUser({balances: {EUR: '1000'}});
      await trade(account, {side: 'buy', amount: '0.01'});
      const {id} = await depositBitcoin(account, '0.5');
      await account.api.patch(`/deposits/${id}`, {
        cost: '99',
        currency: 'GBP',
        acquiredAt: '2015-01-01',
      });
      await release(await askForBitcoin(account, '0.1'));
      await askForBitcoin(account, '0.2');

      const path = '/portfolio/movements/BTC?limit=2';
      const first = await account.api.get(path);
      const last = await account.api.get(`${path}&cursor=${first.nextCursor}`);
      assert.equal(last.nextCursor, null);
      assert.deepEqual(
        [...first.items, ...last.items].map(
          ({kind, amount, balance, value, cost}) => [
            kind,
            amount,
            balance,
            value,
            cost,
          ],
        ),
        [
          ['withdrawal', '0.1', '0.41', '6000.00', undefined],
          ['deposit', '0.5', '0.51', '30000.00', '99.00'],
          ['buy', '0.01', '0.01', '603.00', undefined],
        ],
      );
    });
  });
