import assert from 'node:assert/strict';
import {beforeEach, describe, test} from 'node:test';
import {DAY_MS, HOUR_MS} from '@exchange/core/durations';
import {
  holdings,
  jump,
  newsOf,
  refused,
  subjectsMailedTo,
  times,
} from './support.js';

export const describePlans = current =>
  describe('a repeating buy', () => {
    let account;
    const nowMs = () => current().parts.clock.now();
    const utcIn = ms => new Date(nowMs() + ms).toISOString().slice(0, 16);
    const start = terms =>
      account.api.post('/plans', {
        pair: 'BTC-EUR',
        fiatAmount: '50',
        every: 'day',
        startAt: utcIn(HOUR_MS),
        timeZone: 'UTC',
        ...terms,
      });
    const read = ({id}) => account.api.get(`/plans/${id}`);
    const change = ({id}, body) => account.api.patch(`/plans/${id}`, body);
    const runsOf = async ({id}) =>
      (await account.api.get(`/orders?planId=${id}`)).items
        .map(({status}) => status)
        .reverse();
    const pass = advanceMs => jump(current(), account, {advanceMs});
    const titles = async () => (await newsOf(account)).map(([title]) => title);

    beforeEach(async () => {
      account = await current().createUser({balances: {EUR: '200.00'}});
    });

    test('keeps its day and its hour over February and a clock change', async () => {
      const year = new Date(nowMs()).getUTCFullYear() + 1;
      const plan = await start({
        every: 'month',
        startAt: `${year}-01-31T09:00`,
        timeZone: 'Europe/Berlin',
      });
      const times = [];
      for (let nth = 0; nth < 3; nth++) {
        const {nextRunAt} = await read(plan);
        times.push(nextRunAt.slice(5, 16).replace('02-29', '02-28'));
        await jump(current(), account, {to: nextRunAt});
      }
      assert.deepEqual(times, ['01-31T08:00', '02-28T08:00', '03-31T07:00']);
      const {runs, invested, amount, averagePrice} = await read(plan);
      assert.deepEqual(
        [runs, invested, amount, averagePrice.slice(0, 7)],
        [3, '150.00', '0.00248754', '60300.5'],
      );
      assert.deepEqual(await holdings(account), {EUR: '50.00', BTC: amount});
      assert.equal(
        (await subjectsMailedTo(account)).at(-1),
        'Order filled: Bitcoin',
      );
      await account.api.delete(`/plans/${plan.id}`);
      assert.deepEqual((await account.api.get('/plans')).items, []);
      assert.equal((await runsOf(plan)).length, 3);
    });

    test('makes up one run after downtime, and none after a pause', async () => {
      const plan = await start();
      await pass(5 * DAY_MS);
      assert.deepEqual(await runsOf(plan), ['filled']);
      await change(plan, {status: 'paused'});
      await pass(5 * DAY_MS);
      const {nextRunAt} = await change(plan, {status: 'active'});
      assert.equal(
        Date.parse(nextRunAt),
        Date.parse(plan.nextRunAt) + 10 * DAY_MS,
      );
      await pass(0);
      assert.deepEqual(await runsOf(plan), ['filled']);
      await change(plan, {status: 'paused'});
    });

    test('warns, skips, and pauses after three runs without the cash', async () => {
      const plan = await start({
        fiatAmount: '500',
        every: 'week',
        startAt: utcIn(2 * DAY_MS),
      });
      await pass(DAY_MS);
      await change(plan, {fiatAmount: '600'});
      await pass(HOUR_MS);
      assert.deepEqual(await subjectsMailedTo(account), [
        'Cash is short for your next buy: Bitcoin',
      ]);
      for (const days of [1, 7, 7]) await pass(days * DAY_MS);
      assert.deepEqual(await runsOf(plan), Array(3).fill('failed'));
      const {status, pauseReason, nextRunAt} = await read(plan);
      assert.deepEqual(
        [status, pauseReason, nextRunAt],
        ['paused', 'short', null],
      );
      assert.deepEqual((await titles()).slice(1), [
        ...Array(3).fill('Repeating buy skipped'),
        'Repeating buy paused',
      ]);
      assert.deepEqual((await subjectsMailedTo(account)).slice(-2), [
        'Repeating buy skipped: Bitcoin',
        'Repeating buy paused: Bitcoin',
      ]);
      assert.deepEqual(await holdings(account), {EUR: '200.00'});
    });

    test('waits for a good price, and for trading to resume', async t => {
      const {api, ops} = current();
      t.after(() => ops.post('/ops/trading', {paused: false}));
      const plan = await start();
      await api.post('/sandbox/market', {mode: 'silent'});
      await pass(2 * HOUR_MS);
      await ops.post('/ops/trading', {paused: true});
      await api.post('/sandbox/market', {mode: 'held'});
      await pass(HOUR_MS);
      assert.deepEqual(await runsOf(plan), []);
      await ops.post('/ops/trading', {paused: false});
      await pass(HOUR_MS);
      assert.deepEqual(await runsOf(plan), ['filled']);
      await change(plan, {status: 'paused'});
    });

    test('skips a run whose sum no longer buys anything', async () => {
      const plan = await start({pair: 'ADA-EUR'});
      await current().api.post('/sandbox/market', {
        prices: {'ADA-EUR': '99000000'},
      });
      await pass(2 * HOUR_MS);
      assert.deepEqual(await runsOf(plan), ['failed']);
      await change(plan, {status: 'paused'});
    });

    test('is paused by a freeze, and stands in the way of deleting the account', async () => {
      const plan = await start();
      const {password, user} = account;
      await assert.rejects(account.api.delete('/me', {password}), /repeating/);
      await current().ops.post(`/ops/users/${user.id}/freeze`, {frozen: true});
      assert.equal((await read(plan)).pauseReason, 'frozen');
      await refused(change(plan, {status: 'active'}), 403, 'account_frozen');
    });

    test('is refused for bad input, and nothing changes', async () => {
      const plan = await start({startAt: utcIn(300 * DAY_MS)});
      for (const [terms, status, code] of [
        [{startAt: utcIn(-HOUR_MS)}, 400, 'invalid_request'],
        [{startAt: '2099-02-30T09:00'}, 400, 'invalid_request'],
        [{startAt: '2099-02-01T09:00Z'}, 400, 'invalid_request'],
        [{timeZone: 'Europe/Atlantis'}, 400, 'invalid_request'],
        [{every: 'hour'}, 400, 'invalid_request'],
        [{fiatAmount: '9.99'}, 422, 'below_minimum'],
        [{fiatAmount: '1000000.01'}, 422, 'above_maximum'],
      ]) {
        await refused(start(terms), status, code);
        await refused(change(plan, terms), status, code);
      }
      await refused(start({pair: 'EOS-EUR'}), 422, 'not_tradable');
      assert.deepEqual((await account.api.get('/plans')).items, [plan]);
      await times(19, () => start({startAt: plan.startAt}));
      await refused(start(), 422, 'plan_limit');
    });
  });
