import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {DAY_MS} from '@exchange/core/durations';
import {Decimal} from '@exchange/core/money';
import {server} from '../portfolio/support.js';

const positions = async () =>
  (await server.ops.get('/ops/position')).items.map(({position}) => position);

export const describeSample = () =>
  describe('a sample portfolio', () => {
    for (const [country, currency] of [
      ['DE', 'EUR'],
      ['GB', 'GBP'],
    ]) {
      test(`in ${currency} has a year of real trades at past prices, and leaves the house as it was`, async () => {
        const before = await positions();
        const {api, user} = await server.createUser({sample: true, country});
        assert.deepEqual(await positions(), before);
        assert.deepEqual((await server.ops.get('/ops/audit')).problems, []);

        const {items: orders} = await api.get('/orders?limit=100');
        const times = orders.map(({createdAt}) => createdAt);
        assert.deepEqual(times, times.toSorted().reverse());
        const first = orders.at(-1);
        assert.ok(
          server.parts.clock.now() - Date.parse(first.filledAt) > 350 * DAY_MS,
        );
        assert.ok(user.createdAt <= first.filledAt);
        assert.equal(first.pair, `BTC-${currency}`);
        const closes = await server.parts.market.closesAt({
          pairs: [first.pair],
          interval: '1d',
          times: [first.filledAt],
        });
        assert.ok(Decimal(first.avgPrice).eq(closes[first.pair][0]));
        assert.equal(orders.filter(({status}) => status === 'open').length, 2);

        const {
          items: [plan],
        } = await api.get('/plans');
        assert.deepEqual([plan.status, plan.runs], ['active', 12]);
        assert.equal((await api.get('/notifications')).unreadCount, 0);
      });
    }

    test('opens while an asset is paused, without the open order for it', async () => {
      await server.ops.post('/ops/assets/BTC', {enabled: false});
      const {api} = await server.createUser({sample: true});
      await server.ops.post('/ops/assets/BTC', {enabled: true});
      const {items} = await api.get('/orders?status=open');
      assert.deepEqual(
        items.map(({pair}) => pair),
        ['ETH-EUR'],
      );
    });
  });
