import assert from 'node:assert/strict';
import {beforeEach, describe, test} from 'node:test';
import {HOUR_MS} from '@exchange/core/durations';
import fc from 'fast-check';
import {lockUser} from '../../src/accounts/users.js';
import {postWithKey} from '../support/postWithKey.js';
import {
  balanceIn,
  holdings,
  jump,
  newsOf,
  refused,
  subjectsMailedTo,
  times,
} from './support.js';

const FUNDS = {EUR: '1000.00', BTC: '0.1'};
const DIP = {pair: 'BTC-EUR', side: 'buy', fiatAmount: '500', below: '59500'};
const BOTH_ENDS = {
  pair: 'BTC-EUR',
  side: 'sell',
  amount: '0.1',
  below: '59500',
  above: '60500',
};

export const describeTargets = current =>
  describe('an order at a price', () => {
    let account;
    const place = terms => account.api.post('/target-orders', terms);
    const cancel = ({id}) => account.api.post(`/orders/${id}/cancel`);
    const read = ({id}) => account.api.get(`/orders/${id}`);
    const statusOf = async order => (await read(order)).status;
    const followUp = () => current().parts.queue.runDue();

    /** Feeds these prices in one request, and leaves the follow-up under way. */
    function feed(...prices) {
      const {clock} = current().parts;
      const ticks = prices.map(price => {
        clock.advance(1);
        return {
          pair: 'BTC-EUR',
          price,
          ts: new Date(clock.now()).toISOString(),
        };
      });
      return current().ops.post('/ops/prices', {ticks});
    }
    const tick = (...prices) => feed(...prices).then(followUp);

    async function start(balances = FUNDS) {
      await current().api.post('/sandbox/market', {
        mode: 'silent',
        prices: {'BTC-EUR': '60000'},
      });
      account = await current().createUser({balances});
    }
    beforeEach(() => start());

    test('holds its cash, buys a dip that is gone at once, and says so', async () => {
      const order = await place(DIP);
      assert.deepEqual([order.type, order.status], ['target', 'open']);
      const {holds} = await account.api.get('/portfolio');
      assert.deepEqual(
        holds.map(({reason, reference, amount}) => [reason, reference, amount]),
        [['order', order.id, '500.00']],
      );
      await tick('59500.01', '59400', '59300', '60000');
      const {status, avgPrice, amount, total} = await read(order);
      assert.deepEqual(
        [status, avgPrice, amount, total],
        ['filled', '59400', '0.00837563', '500.00'],
      );
      assert.deepEqual(await holdings(account), {
        EUR: '500.00',
        BTC: '0.10837563',
      });
      assert.deepEqual(await newsOf(account), [
        [
          'Order filled',
          'Your order bought 0.00837563 BTC for €500.00, at €59,400.00.',
        ],
      ]);
      assert.deepEqual(await subjectsMailedTo(account), [
        'Order filled: Bitcoin',
      ]);
    });

    test('with a stop and a take-profit sells once, at the first', async () => {
      const order = await place(BOTH_ENDS);
      await tick('60600', '59450');
      await tick('59400');
      assert.equal((await read(order)).total, '6029.70');
      assert.deepEqual(await holdings(account), {EUR: '7029.70'});
    });

    test('is cancelled once, but not after it is met', async () => {
      const [first, second] = await times(2, () => place(DIP));
      for (const {status} of await times(3, () => cancel(first)))
        assert.equal(status, 'cancelled');
      await feed('59500');
      await refused(cancel(second), 409, 'not_cancellable');
      assert.equal(await statusOf(second), 'filled');
      assert.equal((await balanceIn(account, 'EUR')).locked, '0.00');
    });

    test('is changed in one step, or left as it was', async () => {
      const old = await place({...DIP, fiatAmount: '1000'});
      const change = terms => place({...DIP, replaces: old.id, ...terms});
      await refused(
        change({fiatAmount: '1000.01'}),
        422,
        'insufficient_balance',
      );
      assert.equal(await statusOf(old), 'open');
      const changed = await change({fiatAmount: '900', below: '59000'});
      await refused(change(), 409, 'not_cancellable');
      await tick('59500');
      assert.deepEqual(
        [await statusOf(old), await statusOf(changed)],
        ['cancelled', 'open'],
      );
      assert.equal((await balanceIn(account, 'EUR')).locked, '900.00');
    });

    test('is placed once for a key, and can be found by it', async () => {
      const url = `${current().url}/target-orders`;
      const sent = await times(5, () => postWithKey(url, account, 'k', DIP));
      assert.equal(sent.filter(({status}) => status === 201).length, 1);
      for (const query of ['key=k', 'status=open']) {
        const {items} = await account.api.get(`/orders?${query}`);
        assert.deepEqual(items, [sent[0].body]);
      }
    });

    test('is refused for bad input, and nothing changes', async () => {
      for (const [terms, status, code] of [
        [{below: undefined}, 400, 'invalid_request'],
        [{below: '0'}, 400, 'invalid_request'],
        [{amount: '0.01'}, 400, 'invalid_request'],
        [{fiatAmount: '50.001'}, 400, 'invalid_request'],
        [{expiresAt: '2020-01-01T00:00:00Z'}, 400, 'invalid_request'],
        [{expiresAt: '9999-12-31T23:59:59-01:00'}, 400, 'invalid_request'],
        [{below: '60000'}, 422, 'already_met'],
        [{above: '59999'}, 422, 'already_met'],
        [{fiatAmount: '9'}, 422, 'below_minimum'],
        [{fiatAmount: '1000.01'}, 422, 'insufficient_balance'],
        [{pair: 'EOS-EUR', below: '0.0001'}, 422, 'not_tradable'],
      ])
        await refused(place({...DIP, ...terms}), status, code);
      assert.deepEqual(await holdings(account), FUNDS);

      const small = {...DIP, fiatAmount: '10', below: '1000'};
      await times(50, () => place(small));
      await refused(place(small), 422, 'order_limit');
      assert.equal((await balanceIn(account, 'EUR')).locked, '500.00');
    });

    test('is not filled by a suspect tick', async () => {
      const order = await place(DIP);
      await tick('600', '600', '60000');
      assert.equal(await statusOf(order), 'open');
    });

    for (const [obstacle, path, stop, go] of [
      ['a pause', '/ops/trading', {paused: true}, {paused: false}],
      [
        'the house’s limit',
        '/ops/assets/BTC',
        {maxPosition: '1'},
        {maxPosition: '5000000'},
      ],
    ]) {
      test(`waits through ${obstacle}, and its owner is told once`, async t => {
        const {ops} = current();
        t.after(() => ops.post(path, go));
        const {items} = await ops.get('/ops/position');
        const isShort = items[0].position.startsWith('-');
        const order = await place(isShort ? DIP : BOTH_ENDS);
        await ops.post(path, stop);
        await tick('59400');
        await tick('59300');
        assert.equal(await statusOf(order), 'open');
        await ops.post(path, go);
        await tick('59450');
        assert.equal((await read(order)).avgPrice, '59450');
        assert.deepEqual(
          (await newsOf(account)).map(([title]) => title),
          ['Order waiting', 'Order filled'],
        );
      });
    }

    test('is filled by the first tick after a pause, however late the follow-up', async t => {
      const {db} = current().parts;
      const setPaused = paused => current().ops.post('/ops/trading', {paused});
      t.after(() => setPaused(false));
      const order = await place(DIP);
      await setPaused(true);
      // The embedded database has one connection, so nothing can be held back on it.
      const withOwnerBusy = work =>
        db.isShared
          ? db.transaction(tx => lockUser(tx, account.user.id).then(work))
          : work();
      await withOwnerBusy(async () => {
        await feed('59400');
        await setPaused(false);
        await feed('59450', '60000');
      });
      await followUp();
      const {status, avgPrice} = await read(order);
      assert.deepEqual([status, avgPrice], ['filled', '59450']);
    });

    test('reads as filled as soon as its tick is answered', async () => {
      const first = await place(DIP);
      const second = await place({...DIP, below: '59300'});
      await feed('59500');
      assert.equal(await statusOf(first), 'filled');
      await feed('59300');
      const {items} = await account.api.get('/orders?status=filled');
      assert.deepEqual(
        items.map(({id}) => id),
        [second.id, first.id],
      );
    });

    test('stands in the way of deleting the account, and ends with a freeze', async () => {
      const order = await place(DIP);
      const {password, user} = account;
      await assert.rejects(
        account.api.delete('/me', {password}),
        /open orders/,
      );
      await current().ops.post(`/ops/users/${user.id}/freeze`, {frozen: true});
      await tick('59000');
      assert.equal(await statusOf(order), 'cancelled');
      assert.deepEqual(await holdings(account), FUNDS);
    });

    test('fills as a plain model says, for any ticks', async () => {
      // Any two of these are within the band, so no tick is suspect.
      const anyPrice = fc.integer({min: 594, max: 605}).map(n => `${n}00`);
      const anyTargets = fc
        .record({
          side: fc.constantFrom('buy', 'sell'),
          below: fc.option(anyPrice.filter(price => price < '60000')),
          above: fc.option(anyPrice.filter(price => price > '60000')),
        })
        .filter(({below, above}) => below || above);
      const anyTicks = fc.array(anyPrice, {minLength: 1, maxLength: 3});

      async function agrees(wishes, requests) {
        await start();
        const orders = [];
        for (const {side, ...targets} of wishes) {
          const size = side === 'buy' ? {fiatAmount: '50'} : {amount: '0.001'};
          orders.push(
            await place({pair: 'BTC-EUR', side, ...size, ...targets}),
          );
        }
        for (const prices of requests) await feed(...prices);
        await followUp();
        for (const [nth, {below, above}] of wishes.entries()) {
          const first = requests
            .flat()
            .find(
              price => (below && price <= below) || (above && price >= above),
            );
          const {status, avgPrice} = await read(orders[nth]);
          assert.equal(
            status === 'filled' ? avgPrice : status,
            first ?? 'open',
          );
        }
      }
      await fc.assert(
        fc.asyncProperty(
          fc.array(anyTargets, {minLength: 2, maxLength: 5}),
          fc.array(anyTicks, {minLength: 1, maxLength: 3}),
          agrees,
        ),
        {seed: 15, numRuns: 10},
      );
    });

    test('expires at its end, even if the next tick meets it', async () => {
      const {clock} = current().parts;
      const expiresAt = new Date(clock.now() + HOUR_MS).toISOString();
      const [idle, late] = [
        await place({...BOTH_ENDS, below: null, expiresAt}),
        await place({...DIP, expiresAt}),
      ];
      clock.advance(HOUR_MS);
      await feed('59400');
      await jump(current(), account, {advanceMs: 0});
      assert.deepEqual(
        [await statusOf(idle), await statusOf(late)],
        ['expired', 'expired'],
      );
      assert.deepEqual(await holdings(account), FUNDS);
      assert.deepEqual(
        await subjectsMailedTo(account),
        Array(2).fill('Order expired: Bitcoin'),
      );
    });
  });
