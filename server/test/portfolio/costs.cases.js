import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  balanceIn,
  depositBitcoin,
  holdPrices,
  holdRate,
  server,
  trade,
} from './support.js';

const BOUGHT = {cost: '10000', currency: 'EUR', acquiredAt: '2021-03-01'};

export const describeCosts = () =>
  describe('cost and profit', () => {
    test('in pounds come from the trades in pounds, whatever the rate does', async () => {
      const account = await server.createUser({balances: {GBP: '20000'}});
      await account.api.patch('/me', {displayCurrency: 'GBP'});
      await holdRate('0.80');
      await holdPrices({'BTC-EUR': '62500', 'BTC-GBP': '50000'});
      await trade(account, {pair: 'BTC-GBP', side: 'buy', amount: '0.2'});
      await holdRate('0.88');
      await holdPrices({'BTC-EUR': '60000', 'BTC-GBP': '52800'});
      await trade(account, {pair: 'BTC-GBP', side: 'sell', amount: '0.1'});

      const {performance, costs} = await balanceIn(account, 'BTC');
      assert.deepEqual(performance, {
        currency: 'GBP',
        cost: '5025.00',
        averageCost: '50250',
        unrealised: '255.00',
        realised: '228.60',
        fees: '76.40',
      });
      assert.deepEqual(costs.EUR, {
        averageCost: '62812.5',
        realised: '-311.25',
        fees: '92.50',
      });
    });

    test('of deposited coins are an estimate until their cost is entered, and follow each change of it', async () => {
      const account = await server.createUser();
      const {id} = await depositBitcoin(account, '0.5');
      for (let sales = 0; sales < 10; sales++)
        await trade(account, {side: 'sell', amount: '0.01'});
      const figures = async () => {
        const {costIsEstimate, costs} = await balanceIn(account, 'BTC');
        const {averageCost, realised} = costs.EUR;
        return [costIsEstimate, averageCost, realised];
      };
      assert.deepEqual(await figures(), [true, '60000', '-30.00']);

      const entered = await account.api.patch(`/deposits/${id}`, BOUGHT);
      assert.deepEqual(
        [entered.cost, entered.currency, entered.acquiredAt],
        ['10000.00', 'EUR', '2021-03-01T12:00:00.000Z'],
      );
      assert.deepEqual(await account.api.get(`/deposits/${id}`), entered);
      assert.deepEqual(await figures(), [false, '20000', '3970.00']);

      // Reads that began before a change must not store what it has made stale.
      for (const cost of ['1', '2', '3', '0'])
        await Promise.all([
          figures(),
          account.api.patch(`/deposits/${id}`, {...BOUGHT, cost}),
          figures(),
        ]);
      assert.deepEqual(await figures(), [false, '0', '5970.00']);
    });

    test('in the other currency use the rate of the purchase', async () => {
      const account = await server.createUser();
      const {id, completedAt} = await depositBitcoin(account, '1');
      const inPounds = {cost: '8500', currency: 'GBP', acquiredAt: completedAt};
      await account.api.patch(`/deposits/${id}`, inPounds);
      await holdRate('0.90');
      const {EUR, GBP} = (await balanceIn(account, 'BTC')).costs;
      assert.deepEqual([EUR.averageCost, GBP.averageCost], ['10000', '8500']);
    });

    test('are not entered for cash, for a day that cannot be, or to a fraction of a cent', async () => {
      const account = await server.createUser({balances: {EUR: '10'}});
      const [cash] = (await account.api.get('/deposits')).items;
      const coins = await depositBitcoin(account, '1');
      const enter = ({id}, change) =>
        account.api.patch(`/deposits/${id}`, {...BOUGHT, ...change});
      await assert.rejects(enter(cash), {status: 409});
      for (const [field, value] of [
        ['acquiredAt', '2008-12-31'],
        ['acquiredAt', '2099-01-01T00:00:00+01'],
        ['acquiredAt', '2021-02-30'],
        ['cost', '10.000'],
        ['cost', '-1'],
      ])
        await assert.rejects(enter(coins, {[field]: value}), {
          status: 400,
          message: new RegExp(`"field":"${field}"`),
        });
    });
  });
