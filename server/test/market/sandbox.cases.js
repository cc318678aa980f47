import assert from 'node:assert/strict';
import {beforeEach, describe, test} from 'node:test';
import {PAIRS, splitPair} from '@exchange/core/assets';
import {DEFAULT_LIMITS} from '@exchange/core/assetLimits';
import {DAY_MS, HOUR_MS} from '@exchange/core/durations';
import {doubtsAbout} from '@exchange/core/pairRules';
import {judgeTick} from '@exchange/core/tickRules';
import {
  STEP_MS,
  movedPrices,
  startingPrices,
  strayPounds,
} from '../../src/sandbox/marketWalk.js';

function walk(steps) {
  let seed = 13;
  const random = () => (seed = (seed * 16_807) % 2_147_483_647) / 2_147_483_647;
  const path = [startingPrices(0.86)];
  while (path.length < steps) path.push(movedPrices(path.at(-1), 0.86, random));
  return path;
}

export const describeSandbox = current =>
  describe('the sandbox', () => {
    let market;
    beforeEach(() => (market = current()));
    const doubts = async () =>
      (await market.ops.get('/ops/prices/doubts')).items;
    const lastOf = async pair => (await market.ticker(pair)).last;

    test('moves so that under 1 in 100 quotes is 0.5% away after 10 s', () => {
      const path = walk(10_000);
      const later = path.slice(Math.ceil(10_000 / STEP_MS));
      for (const pair of PAIRS) {
        const moves = later.map((prices, n) =>
          Math.abs(prices[pair] / path[n][pair] - 1),
        );
        assert.ok(
          moves.filter(move => move > 0.005).length < moves.length / 100,
          pair,
        );
        assert.ok(
          moves.filter(move => move > 0).length > moves.length / 10,
          pair,
        );
      }
    });

    test('never trips the guards as it moves', () => {
      const standings = new Map();
      walk(500).forEach((prices, step) => {
        const nowMs = step * STEP_MS;
        for (const pair of PAIRS) {
          const {bandPct} = DEFAULT_LIMITS[splitPair(pair).asset];
          const tick = {price: prices[pair], timeMs: nowMs};
          standings.set(
            pair,
            judgeTick(standings.get(pair) ?? {}, tick, {nowMs, bandPct})
              .standing,
          );
        }
        assert.deepEqual(
          [doubtsAbout(standings, nowMs).size, strayPounds(prices, 0.86)],
          [0, []],
        );
      });
    });

    test('keeps both pairs working when only one is given, in every mode', async () => {
      await market.set({mode: 'moving', prices: {'LTC-GBP': '43'}});
      await market.jump(STEP_MS);
      assert.deepEqual(await doubts(), []);
      assert.ok(Math.abs((await lastOf('LTC-EUR')) - 50) < 1);

      await market.set({mode: 'held'});
      const pounds = await lastOf('LTC-GBP');
      await market.set({prices: {'LTC-EUR': '200'}});
      await market.jump(STEP_MS);
      assert.deepEqual([await doubts(), await lastOf('LTC-GBP')], [[], pounds]);

      await market.set({mode: 'silent', prices: {'ADA-EUR': '2'}});
      await market.tick('LTC-EUR', '208');
      await market.tick('ADA-EUR', '2.05');
      assert.deepEqual(
        [await doubts(), await lastOf('LTC-GBP'), await lastOf('ADA-GBP')],
        [[], '178.88', '1.763'],
      );
    });

    test('moves on from a new rate without a doubt', async () => {
      await market.set({mode: 'moving'});
      await market.visitor.post('/sandbox/rates', {GBP: '0.7'});
      for (let step = 0; step < 2; step++) {
        await market.jump(STEP_MS);
        assert.deepEqual(await doubts(), []);
      }
    });

    test('jumps with a held market flat, its rate kept, and tokens expired', async () => {
      await market.set({mode: 'held', prices: {'ETH-EUR': '1234.56789'}});
      const {api} = await market.createUser();
      const to = new Date(market.now() + 400 * DAY_MS).toISOString();
      const {now} = await market.visitor.post('/sandbox/clock', {to});
      assert.ok(now >= to && Date.parse(now) < Date.parse(to) + HOUR_MS);
      assert.deepEqual(await doubts(), []);
      const days = await market.candles('ETH-EUR', '1d', 365);
      assert.deepEqual(
        [...new Set(days.flatMap(({high, low}) => [high, low]))],
        ['1234.56789'],
      );
      assert.deepEqual(await market.visitor.get('/rates'), {
        date: now.slice(0, 10),
        rates: {GBP: '0.7'},
      });
      await assert.rejects(api.get('/me'), {status: 401});
    });

    test('moves its clock only forward, by up to ten years', async () => {
      const startMs = market.now();
      for (const body of [
        {},
        {advanceMs: -1},
        {advanceMs: '5'},
        {advanceMs: 3654 * DAY_MS},
        {to: new Date(startMs - 1).toISOString()},
        {advanceMs: 1, to: new Date(startMs + DAY_MS).toISOString()},
      ]) {
        await assert.rejects(market.visitor.post('/sandbox/clock', body), {
          status: 400,
        });
      }
      assert.ok(market.now() - startMs < HOUR_MS);
    });
  });
