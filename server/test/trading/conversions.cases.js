import assert from 'node:assert/strict';
import {beforeEach, describe, test} from 'node:test';
import {
  balanceIn,
  confirm,
  holdings,
  newsOf,
  refused,
  trade,
} from './support.js';

export const describeConversions = (current, holdPrices) =>
  describe('a conversion', () => {
    const ETH = '1.250000000000000001';
    let account;
    const offer = terms =>
      account.api.post('/quotes', {
        from: 'ETH',
        to: 'BTC',
        amount: ETH,
        ...terms,
      });

    beforeEach(async () => {
      await holdPrices({'BTC-EUR': '60000', 'ETH-EUR': '2000'});
      account = await current().createUser({balances: {ETH}});
      await holdPrices({'ETH-EUR': '3000'});
    });

    test('is listed among the trades of both coins, and of nobody else', async () => {
      const {id, filledAt} = await confirm(account, await offer());
      const sale = await trade(account, {side: 'sell', amount: '0.01'});
      await account.api.post('/target-orders', {
        pair: 'BTC-EUR',
        side: 'sell',
        amount: '0.01',
        above: '70000',
      });
      const tradesOf = async ({api}, asset) =>
        (await api.get(`/trades?asset=${asset}`)).items;
      const both = {id, currency: 'EUR', filledAt};

      assert.deepEqual(await tradesOf(account, 'ETH'), [
        {...both, side: 'sell', amount: ETH, price: '2985'},
      ]);
      assert.deepEqual(await tradesOf(account, 'BTC'), [
        {...both, side: 'buy', amount: '0.0621875', price: '60000'},
        {
          id: sale.id,
          side: 'sell',
          amount: '0.01',
          price: '60000',
          currency: 'EUR',
          filledAt: sale.filledAt,
        },
      ]);
      assert.deepEqual(await tradesOf(await current().createUser(), 'BTC'), []);
    });

    test('turns all of one coin into another, as a sale and a purchase', async () => {
      const order = await confirm(account, await offer());
      const {type, pair, side, total, fee, avgPrice, totalEur} = order;
      assert.deepEqual(
        [type, pair, side, total, fee, avgPrice, totalEur],
        [
          'convert',
          'ETH-BTC',
          'sell',
          '0.0621875',
          '0.0003125',
          '0.05',
          '3731.25',
        ],
      );
      assert.deepEqual(await holdings(account), {BTC: '0.0621875'});
      const [sold, bought] = [
        await balanceIn(account, 'ETH'),
        await balanceIn(account, 'BTC'),
      ];
      assert.deepEqual(
        [
          sold.realisedProfit,
          sold.feesPaid,
          bought.averageCost,
          bought.feesPaid,
        ],
        ['1231.25', '18.75', '60000', '0.00'],
      );
      for (const asset of ['ETH', 'BTC']) {
        const {items} = await account.api.get(`/orders?asset=${asset}`);
        assert.deepEqual(items, [order]);
      }
      assert.deepEqual(await newsOf(account), [
        ['Order filled', `You converted ${ETH} ETH to 0.0621875 BTC.`],
      ]);
      assert.match(
        await account.api.get('/statement.csv'),
        /,convert,BTC,0.0621875,0.0621875,0.0003125,BTC,3731.25,/,
      );
    });

    test('is honoured by the ratio of its prices', async () => {
      const [first, second] = [await offer(), await offer()];
      await holdPrices({'BTC-EUR': '60200', 'ETH-EUR': '2990'});
      await refused(confirm(account, first), 409, 'quote_expired');
      await holdPrices({'BTC-EUR': '66000', 'ETH-EUR': '3300'});
      assert.equal((await confirm(account, second)).status, 'filled');
    });

    test('is refused for bad input, and while either coin is paused', async t => {
      for (const [terms, status, code] of [
        [{to: 'ETH'}, 400, 'invalid_request'],
        [{to: 'EUR'}, 400, 'invalid_request'],
        [{to: undefined}, 400, 'invalid_request'],
        [{pair: 'ETH-EUR'}, 400, 'invalid_request'],
        [{amount: undefined, fiatAmount: '50'}, 400, 'invalid_request'],
        [{payMethod: 'card'}, 400, 'invalid_request'],
        [{to: 'EOS'}, 422, 'not_tradable'],
        [{amount: '0.001'}, 422, 'below_minimum'],
        [{amount: '4', to: 'ECA'}, 422, 'above_maximum'],
        [{amount: '2'}, 422, 'insufficient_balance'],
      ])
        await refused(offer(terms), status, code);
      const quoted = await offer();
      t.after(() => current().ops.post('/ops/assets/BTC', {enabled: true}));
      await current().ops.post('/ops/assets/BTC', {enabled: false});
      await refused(confirm(account, quoted), 422, 'not_tradable');
      assert.deepEqual(await holdings(account), {ETH});
    });
  });
