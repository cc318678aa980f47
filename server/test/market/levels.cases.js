import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {before, describe, test} from 'node:test';
import fc from 'fast-check';

const PAIR = 'XRP-EUR';

export const describeLevels = current =>
  describe('a level', () => {
    let market, db, queue, levels, tradable;
    const taken = [];
    before(() => {
      market = current();
      ({db, queue} = market.parts);
      const watch = (kind, options) => {
        const watched = market.parts.market.watchLevels(kind, {
          ...options,
          onMet: async userIds =>
            taken.push(
              ...(await db.transaction(tx => watched.takeMet(tx, userIds))),
            ),
        });
        return watched;
      };
      levels = watch('any');
      tradable = watch('tradable', {counts: tick => tick.isTradable});
    });

    const start = () => market.set({mode: 'silent', prices: {[PAIR]: '1000'}});
    async function place(where, terms) {
      const id = randomUUID();
      await where.place(db, {userId: id, id, pair: PAIR, ...terms});
      return id;
    }
    const ticksOf = prices =>
      prices.map(price => {
        market.advance(1);
        return {
          pair: PAIR,
          price: String(price),
          ts: new Date(market.now()).toISOString(),
        };
      });
    const send = (...prices) =>
      market.ops.post('/ops/prices', {ticks: ticksOf(prices)});
    async function hitOf(id) {
      await queue.runDue();
      const hits = taken.filter(hit => hit.id === id);
      assert.ok(hits.length <= 1);
      return hits[0];
    }

    test('is met by the first later tick at or beyond either end, at that tick’s price', () => {
      const price = fc.integer({min: 985, max: 1015});
      const round = fc.record({
        placed: fc.array(
          fc
            .record({above: price, below: price}, {requiredKeys: []})
            .filter(({above, below}) => above || below),
          {maxLength: 4},
        ),
        prices: fc.array(price, {minLength: 1, maxLength: 6}),
      });
      const meets =
        ({above, below}) =>
        tick =>
          tick >= above || tick <= below;
      return fc.assert(
        fc.asyncProperty(fc.array(round, {maxLength: 4}), async rounds => {
          await start();
          const expected = [];
          for (const [index, {placed, prices}] of rounds.entries()) {
            const later = rounds.slice(index).flatMap(({prices}) => prices);
            for (const terms of placed) {
              expected.push([
                await place(levels, terms),
                later.find(meets(terms))?.toString(),
              ]);
            }
            await send(...prices);
          }
          for (const [id, first] of expected) {
            assert.equal((await hitOf(id))?.price, first);
            await levels.remove(db, id);
          }
        }),
        {seed: 15, numRuns: 15},
      );
    });

    test('counts as met from its tick’s commit, unlike one placed just after', async () => {
      await start();
      const early = await place(levels, {below: '990'});
      let late;
      await db.transaction(async tx => {
        await market.parts.market.changePrices(tx, batch =>
          batch.feed(ticksOf([989, 980, 1000])),
        );
        late = randomUUID();
        await levels.place(tx, {
          userId: late,
          id: late,
          pair: PAIR,
          below: '990',
        });
        const met = await levels.takeMet(tx, [early, late]);
        assert.deepEqual(
          met.map(({id, price}) => [id, price]),
          [[early, '989']],
        );
      });
      assert.deepEqual(
        [await hitOf(early), await hitOf(late)],
        [undefined, undefined],
      );
    });

    test('may wait for a tick that can be traded at', async () => {
      await start();
      const [any, strict] = [
        await place(levels, {above: '1010'}),
        await place(tradable, {above: '1010'}),
      ];
      await market.ops.post('/ops/assets/XRP', {enabled: false});
      await send(1011);
      assert.deepEqual(
        [(await hitOf(any)).price, await hitOf(strict)],
        ['1011', undefined],
      );
      await market.ops.post('/ops/assets/XRP', {enabled: true});
      await send(1012);
      assert.equal((await hitOf(strict)).price, '1012');
    });

    test('in a crowd is taken once, and leaves nothing behind', async () => {
      await start();
      await db.query(
        `INSERT INTO price_levels (kind, user_id, id, pair, above, since_version)
         SELECT 'any', md5((n % 70)::text)::uuid, gen_random_uuid(), $1, 1001 + n % 2, 0
         FROM generate_series(1, 2500) n`,
        [PAIR],
      );
      taken.length = 0;
      await send(1001, 1003);
      await queue.runDue();
      const countAt = wanted =>
        taken.filter(({price}) => price === wanted).length;
      assert.deepEqual([countAt('1001'), countAt('1003')], [1250, 1250]);
      assert.deepEqual(await db.query('SELECT kind FROM crossings'), []);
    });
  });
