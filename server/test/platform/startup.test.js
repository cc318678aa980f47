import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {apiClient} from '../../../testing/apiClient.js';
import {eventually} from '../../../testing/eventually.js';
import {freePort} from '../../../testing/freePort.js';
import {createDatabase, startServer} from '../support/server.js';

let database;
let server;
before(async () => {
  database = await createDatabase();
  server = await startServer(database.settings);
});
after(async () => {
  await server.stop();
  await database.remove();
});

test('a busy port is explained in one line', () =>
  assert.rejects(startServer({PORT: new URL(server.url).port}), {
    message: /^Port \d+ is already in use\..*$/,
  }));

test('a database that does not answer is explained in one line', async () =>
  assert.rejects(
    startServer({
      DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/none`,
    }),
    {
      message:
        /^The database at DATABASE_URL cannot be used: .*ECONNREFUSED.*$/,
    },
  ));

test(
  'a second server on the same embedded data is refused',
  {skip: process.env.TEST_DATABASE_URL && 'PostgreSQL is shared'},
  () =>
    assert.rejects(startServer(database.settings), {
      message: /^Another server is using the data in .*$/,
    }),
);

test('faults make a route fail, refuse, or do its work and lose the reply', async () => {
  const {api} = await server.createUser();
  const plan = (fault, route) =>
    server.api.post('/sandbox/faults', {fault, route});
  await plan('fail', 'GET /portfolio');
  await assert.rejects(api.get('/portfolio'), {status: 500});
  await plan('refuse', 'GET /portfolio');
  await assert.rejects(api.get('/portfolio'), {status: 403});
  await plan('lose_reply', 'PATCH /me');
  await assert.rejects(
    api.patch('/me', {displayCurrency: 'GBP'}),
    /fetch failed/,
  );
  assert.equal((await api.get('/portfolio')).currency, 'GBP');
});

test('a stopping server refuses requests while its jobs finish', async t => {
  const {jobs} = server.parts;
  const stopJobs = jobs.stop;
  const refusal = eventually(() => assert.rejects(server.api.get('/health')));
  t.mock.method(jobs, 'stop', () => refusal.finally(stopJobs));
  await server.stop();
  await assert.doesNotReject(refusal);
  server = await startServer(database.settings);
});

describe('after a restart', () => {
  const CANDLES = '/candles?pair=BTC-EUR&interval=5m';
  const tick = price =>
    server.ops.post('/ops/prices', {
      ticks: [{pair: 'BTC-EUR', price, ts: new Date().toISOString()}],
    });
  let api, candles;

  before(async () => {
    await server.api.post('/sandbox/market', {
      mode: 'silent',
      prices: {'BTC-EUR': '60000'},
    });
    const account = await server.createUser({balances: {EUR: '12.34'}});
    for (const price of ['60500', '61000'])
      await account.api.post('/alerts', {
        pair: 'BTC-EUR',
        direction: 'above',
        price,
      });

    // The server dies between firing the first alert and telling its owner.
    const {db, jobs} = server.parts;
    await jobs.stop();
    await tick('60500');
    candles = await server.api.get(CANDLES);
    await db.query(
      `INSERT INTO candles SELECT 'ETH-EUR', name, '2020-01-01Z', 1, 1, 1, 1, 0
       FROM unnest(ARRAY['5m', '1h', '4h']) AS name`,
    );
    await server.stop();
    server = await startServer(database.settings);
    api = apiClient(server.url, account.accessToken);
  });

  test('sign-ins, balances, prices and candles are as they were', async () => {
    assert.equal((await api.get('/portfolio')).total, '12.34');
    assert.equal(server.parts.market.lastPrice('BTC-EUR'), '60500');
    assert.deepEqual(await api.get(CANDLES), candles);
  });

  test('candles past their keeping are removed', () =>
    eventually(async () =>
      assert.deepEqual(
        await server.parts.db.query(
          `SELECT interval FROM candles WHERE open_time = '2020-01-01Z'`,
        ),
        [],
      ),
    ));

  test('a fired alert is still sent, and a waiting one still fires', async () => {
    const titles = async () =>
      (await api.get('/notifications')).items.map(({title}) => title);
    const [first, second] = ['BTC above €60,500.00', 'BTC above €61,000.00'];
    await eventually(async () => assert.deepEqual(await titles(), [first]));
    await tick('61000');
    await eventually(async () =>
      assert.deepEqual(await titles(), [second, first]),
    );
  });
});
