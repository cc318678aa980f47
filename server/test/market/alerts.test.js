import assert from 'node:assert/strict';
import {after, before, beforeEach, describe, test} from 'node:test';
import {postWithKey} from '../support/postWithKey.js';
import {describeAlertKinds} from './alertKinds.cases.js';
import {startMarket} from './support.js';

let market, ann;
before(async () => {
  market = await startMarket();
});
after(() => market.stop());
beforeEach(async () => {
  await market.set({mode: 'silent', prices: {'BTC-EUR': '60000'}});
  ann = await market.createUser({balances: {EUR: '100.00'}});
});

const create = (direction, price) =>
  ann.api.post('/alerts', {pair: 'BTC-EUR', direction, price});
const alertsOf = async ({api}) => (await api.get('/alerts?limit=100')).items;
const inboxOf = async ({api}) =>
  (await api.get('/notifications')).items.filter(({type}) => type === 'alert');

describe('a price alert', () => {
  test('Acceptance 9: Price alert', async () => {
    const socket = await market.connect(ann.accessToken);
    await create('above', '59999.5');
    assert.equal((await alertsOf(ann))[0].active, true);

    await market.tick('BTC-EUR', '60000.25');
    const {notification} = await socket.next('notification');
    assert.equal(notification.title, 'BTC above €59,999.50');
    assert.equal(notification.subjectId, 'BTC-EUR');
    const [{active, triggeredPrice}] = await alertsOf(ann);
    assert.deepEqual([active, triggeredPrice], [false, '60000.25']);
    assert.equal((await inboxOf(ann)).length, 1);
  });

  test('fires once however many ticks race, and again only when re-armed', async () => {
    const socket = await market.connect(ann.accessToken);
    const {id} = await create('below', '59000');
    await Promise.all(
      ['59000', '58999', '58998', '58997'].map(price =>
        market.tick('BTC-EUR', price),
      ),
    );
    await socket.next('notification');

    const rearmed = await ann.api.patch(`/alerts/${id}`, {active: true});
    assert.deepEqual([rearmed.active, rearmed.triggeredAt], [true, null]);
    await market.tick('BTC-EUR', '58900');
    assert.match(
      (await socket.next('notification')).notification.body,
      /€58,900.00/,
    );
    assert.equal((await inboxOf(ann)).length, 2);
  });

  test('is met by a peak inside one request, but not by a held jump', async () => {
    await create('above', '61000');
    await create('above', '70000');
    const ts = new Date(market.now()).toISOString();
    const ticks = ['61000', '60000', '99000'].map(price => ({
      pair: 'BTC-EUR',
      price,
      ts,
    }));
    await market.ops.post('/ops/prices', {ticks});
    assert.deepEqual(
      (await alertsOf(ann)).map(({active}) => active),
      [true, false],
    );
  });

  test('is one of at most 50 active, even when asked for at once', async () => {
    const {id} = await create('above', '1000000');
    await ann.api.patch(`/alerts/${id}`, {active: false});
    const results = await Promise.allSettled(
      Array.from({length: 55}, () => create('above', '1000000')),
    );
    assert.equal(
      results.filter(({status}) => status === 'fulfilled').length,
      50,
    );
    await assert.rejects(
      ann.api.patch(`/alerts/${id}`, {active: true}),
      /alert_limit/,
    );
  });

  test('is made once for one key', async () => {
    const body = {pair: 'BTC-EUR', direction: 'above', price: '70000'};
    const post = terms =>
      postWithKey(`${market.url}/alerts`, ann, 'one', terms);
    const [first, second] = await Promise.all([post(body), post(body)]);
    assert.deepEqual(
      [second.body, await alertsOf(ann)],
      [first.body, [first.body]],
    );
    assert.equal((await post({...body, price: '1'})).status, 409);
  });

  test('that is active is listed and counted before newer ones that have fired', async () => {
    const ids = [];
    for (const price of ['70000', '70001', '70002', '1', '2']) {
      ids.unshift((await create('above', price)).id);
    }
    await market.tick('BTC-EUR', '60001');
    const listed = [];
    let cursor = '';
    do {
      const page = await ann.api.get(`/alerts?limit=2${cursor}`);
      assert.equal(page.activeCount, 3);
      listed.push(...page.items.map(({id}) => id));
      cursor = page.nextCursor && `&cursor=${page.nextCursor}`;
    } while (cursor);
    assert.deepEqual(listed, [...ids.slice(2), ...ids.slice(0, 2)]);
  });

  test('that has been met is told of, however soon it is deleted', async () => {
    const {id} = await create('above', '60001');
    await market.tick('BTC-EUR', '60001');
    await ann.api.delete(`/alerts/${id}`);
    assert.equal((await inboxOf(ann)).length, 1);
  });

  test('needs a positive price, and is its owner’s alone', async () => {
    await assert.rejects(create('above', '0'), {status: 400});
    await assert.rejects(create('sideways', '1'), {status: 400});
    const {id} = await create('below', '0.00001234');
    const bob = await market.createUser();
    await assert.rejects(bob.api.patch(`/alerts/${id}`, {price: '1'}), {
      status: 404,
    });
    await assert.rejects(bob.api.delete(`/alerts/${id}`), {status: 404});
    await ann.api.delete(`/alerts/${id}`);
    assert.deepEqual(await alertsOf(ann), []);
  });
});

describeAlertKinds(() => market);

describe('the socket', () => {
  const buy = async ({api}) => {
    const {token} = await api.post('/quotes', {
      pair: 'BTC-EUR',
      side: 'buy',
      fiatAmount: '20.00',
    });
    return api.post('/orders', {quoteToken: token});
  };

  test('gives a visitor every price at once, and then the pairs that move', async () => {
    const socket = await market.connect();
    assert.equal((await socket.next('tickers')).rows.length, 26);
    assert.ok((await socket.next('market')).rate.GBP);
    await market.tick('BTC-EUR', '60001.5');
    await socket.next('tickers', ({rows}) =>
      rows.some(([pair, last]) => pair === 'BTC-EUR' && last === '60001.5'),
    );
  });

  test('sends a user’s frames to that user only, until sign-out', async () => {
    const bob = await market.createUser({balances: {EUR: '100.00'}});
    const socket = await market.connect(ann.accessToken);
    await buy(bob);
    const order = await buy(ann);
    assert.equal((await socket.next('order')).order.id, order.id);

    await market.visitor.post('/auth/logout', {refreshToken: ann.refreshToken});
    await socket.next('unauthenticated');
    socket.send({type: 'auth', token: ann.accessToken});
    await socket.next('unauthenticated');
  });

  test('shrugs off nonsense, and closes on a large frame or a flood', async () => {
    const socket = await market.connect();
    [null, 7, {type: 'auth'}, {type: 'auth', token: 'nonsense'}].forEach(
      socket.send,
    );
    await socket.next('unauthenticated');
    socket.send('x'.repeat(5000));
    assert.equal(await socket.closed, 1009);

    const flood = await market.connect();
    for (let i = 0; i < 50; i++) flood.send({});
    assert.equal(await flood.closed, 1008);
  });
});
