import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {apiClient} from '../../../testing/apiClient.js';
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

test('accounts and balances are kept across a restart', async () => {
  const {user, password} = await server.createUser({balances: {EUR: '12.34'}});
  await server.stop();
  server = await startServer(database.settings);
  const {accessToken} = await server.api.post('/auth/login', {
    email: user.email,
    password,
  });
  assert.equal(
    (await apiClient(server.url, accessToken).get('/portfolio')).total,
    '12.34',
  );
});
