import assert from 'node:assert/strict';
import {beforeEach, describe, test} from 'node:test';
import {DAY_MS} from '@exchange/core/durations';

export const describeGuards = current =>
  describe('the guards on prices', () => {
    let market, ann;
    beforeEach(async () => {
      market = current();
      await market.visitor.post('/sandbox/rates', {GBP: '0.86'});
      await market.set({mode: 'moving'});
      await market.set({
        mode: 'silent',
        prices: {'BTC-EUR': '60000', 'BTC-GBP': '51600'},
      });
      ann = await market.createUser({
        balances: {EUR: '100000.00', GBP: '1000.00', BTC: '1'},
      });
    });

    const quote = (pair, side = 'buy') =>
      ann.api.post('/quotes', {pair, side, fiatAmount: '1000.00'});
    const priceOf = async pair => (await quote(pair)).price;
    const isRefused = (pair, side) =>
      assert.rejects(quote(pair, side), {status: 503});
    const lastOf = async pair => (await market.ticker(pair)).last;
    const lowOf = async pair => (await market.candles(pair, '1m', 1))[0].low;
    const accept = pair => market.ops.post('/ops/prices/accept', {pair});

    for (const [name, wrongPrices] of [
      ['two ticks of 600 a millisecond apart', ['600', '600']],
      ['one tick of −14%', ['51600']],
    ]) {
      test(`${name} cost the house nothing`, async () => {
        const {id} = await ann.api.post('/alerts', {
          pair: 'BTC-EUR',
          direction: 'below',
          price: '55000',
        });
        for (const price of wrongPrices) {
          assert.equal((await market.tick('BTC-EUR', price)).held, 1);
          await isRefused('BTC-EUR', 'buy');
        }
        assert.equal(await lastOf('BTC-EUR'), '60000');
        assert.ok(Number(await lowOf('BTC-EUR')) > 55000);
        assert.match(
          await market.ops.get('/ops/metrics'),
          /price_suspect{pair="BTC-EUR"} 1/,
        );

        await market.tick('BTC-EUR', '60010');
        assert.equal(await priceOf('BTC-EUR'), '60010');
        assert.equal((await ann.api.get(`/alerts/${id}`)).active, true);
      });
    }

    test('a new level must last 10 s by the server’s clock, not the feed’s', async () => {
      market.advance(20_000);
      const dated = offsetMs => ({
        ts: new Date(market.now() + offsetMs).toISOString(),
      });
      await market.tick('BTC-EUR', '54000', dated(-15_000));
      assert.equal((await market.tick('BTC-EUR', '54000')).held, 1);
      market.advance(10_000);
      assert.equal((await market.tick('BTC-EUR', '54100')).accepted, 1);
      assert.equal(await lastOf('BTC-EUR'), '54100');
    });

    test('a level over 50% away waits for staff', async () => {
      await assert.rejects(accept('BTC-EUR'), /not_suspect/);
      await market.tick('BTC-EUR', '20000');
      market.advance(31_000);
      await market.tick('BTC-EUR', '20010');
      const {items} = await market.ops.get('/ops/prices/doubts');
      const {doubt, last, suspectPrice, needsStaff} = items[0];
      assert.deepEqual(
        [doubt, last, suspectPrice, needsStaff],
        ['suspect', '60000', '20010', true],
      );
      assert.deepEqual(await accept('BTC-EUR'), {
        pair: 'BTC-EUR',
        price: '20010',
      });
      await market.tick('BTC-EUR', '20000');
      assert.deepEqual(
        [await priceOf('BTC-EUR'), await priceOf('BTC-GBP')],
        ['20000', '17200'],
      );
    });

    test('a silent pair follows its twin, either way, and is good only while that is', async () => {
      const alert = await ann.api.post('/alerts', {
        pair: 'BTC-EUR',
        direction: 'above',
        price: '61000',
      });
      market.advance(20_000);
      await market.tick('BTC-EUR', '60100');
      assert.equal(await priceOf('BTC-GBP'), '51600');
      await market.jump(11_000);
      assert.equal(await priceOf('BTC-GBP'), '51686');
      await market.tick('BTC-EUR', '6010');
      await isRefused('BTC-GBP');

      market.advance(29_000);
      await market.tick('BTC-GBP', '51686');
      await isRefused('BTC-EUR');
      market.advance(2_000);
      await market.tick('BTC-GBP', '52460');
      assert.equal(await priceOf('BTC-EUR'), '61000');
      assert.equal(
        (await market.candles('BTC-EUR', '1m', 1))[0].close,
        '61000',
      );
      assert.equal(
        (await ann.api.get(`/alerts/${alert.id}`)).triggeredPrice,
        '61000',
      );
    });

    test('an asset is not traded while one pair is frozen and the other moves', async () => {
      await market.tick('BTC-EUR', '59100');
      await isRefused('BTC-EUR', 'buy');
      await isRefused('BTC-GBP', 'sell');
      await quote('ETH-GBP');
      assert.match(
        await market.ops.get('/ops/metrics'),
        /price_disagrees{pair="BTC-GBP"} 1/,
      );
      await market.tick('BTC-GBP', '50830');
      assert.equal(await priceOf('BTC-EUR'), '59100');
    });

    test('after a gap of days the feed resumes by itself, and the gap stays a gap', async () => {
      await market.jump(4 * DAY_MS);
      ann = await market.createUser({
        balances: {EUR: '1000.00', GBP: '1000.00'},
      });
      await market.tick('BTC-EUR', '70000');
      await isRefused('BTC-EUR');
      market.advance(10_000);
      await market.tick('BTC-EUR', '70100');
      assert.deepEqual(
        [await priceOf('BTC-EUR'), await priceOf('BTC-GBP')],
        ['70100', '60286'],
      );
      const {change24hPct, low24h} = await market.ticker('BTC-EUR');
      assert.deepEqual([change24hPct, low24h], [0, '70100']);
      const [before, after] = await market.candles('BTC-EUR', '1d', 2);
      assert.ok(
        Date.parse(after.openTime) - Date.parse(before.openTime) >= 4 * DAY_MS,
      );
    });
  });
