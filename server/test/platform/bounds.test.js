import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect} from 'node:net';
import {describe, test} from 'node:test';
import {eventually} from '../../../testing/eventually.js';
import {lockUser} from '../../src/accounts/users.js';
import {
  call,
  server,
  shareServer,
  statusOf,
  trader,
} from '../accounts/support.js';

shareServer({LOG_LEVEL: 'silent'});

describe(
  'on PostgreSQL',
  {
    skip:
      !process.env.TEST_DATABASE_URL &&
      'The embedded database has one connection',
  },
  () => {
    /** Runs `work` while someone outside this server holds the user's row. */
    const holding = ({user}, work) =>
      server.parts.db.background.transaction(async tx => {
        await tx.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [user.id]);
        return work();
      });

    const waitingForLocks = async () =>
      (
        await server.parts.db.query(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        )
      ).length;

    test('a user whose row is held waits alone, on one connection', async () => {
      const [held, other] = [
        await trader({EUR: '1000'}),
        await trader({EUR: '1000'}),
      ];
      await server.api.post('/sandbox/market', {mode: 'held'});
      const quote = async ({api}) =>
        (
          await api.post('/quotes', {
            pair: 'BTC-EUR',
            side: 'buy',
            fiatAmount: '20',
          })
        ).token;
      const order = (as, quoteToken) =>
        statusOf('POST /orders', {as, body: {quoteToken}});
      const tokens = await Promise.all(
        Array.from({length: 25}, () => quote(held)),
      );
      let orders;
      await holding(held, async () => {
        orders = tokens.map(token => order(held, token));
        await eventually(async () => assert.equal(await waitingForLocks(), 1));
        assert.equal(await order(other, await quote(other)), 201);
        assert.equal(await waitingForLocks(), 1);
      });
      assert.deepEqual(new Set(await Promise.all(orders)), new Set([201]));
    });

    test('locks and statements time out with a 503, except in unhurried work', async t => {
      const {db} = server.parts;
      const limitsOf = source =>
        source.one(
          `SELECT current_setting('lock_timeout') AS lock, current_setting('statement_timeout') AS statement`,
        );
      assert.deepEqual(await limitsOf(db), {lock: '5s', statement: '15s'});
      assert.deepEqual(await db.unhurried(limitsOf), {
        lock: '0',
        statement: '0',
      });

      const as = await trader();
      const {transaction} = db;
      t.mock.method(db, 'transaction', () =>
        transaction(async tx => {
          await tx.script('SET LOCAL lock_timeout = 1');
          await lockUser(tx, as.user.id);
        }),
      );
      const {status, error, headers} = await holding(as, () =>
        call('PUT /me/favourites/BTC', {as}),
      );
      assert.deepEqual(
        [status, error.code, headers.get('retry-after')],
        [503, 'unavailable', '2'],
      );
    });
  },
);

test('a server is ready only while its database answers and their clocks agree', async t => {
  assert.equal(await statusOf('GET /ready'), 200);
  const {db} = server.parts;
  const answer = t.mock.method(db, 'one', async () => ({
    time: new Date(Date.now() + 60_000),
  }));
  assert.match((await call('GET /ready')).error.message, /clock is 60 s/);
  answer.mock.mockImplementation(() => Promise.reject(new Error('Gone')));
  assert.match((await call('GET /ready')).error.message, /does not answer/);
  assert.equal(await statusOf('GET /health'), 200);
});

test('a connection that is reset during a socket’s upgrade is no fault', async t => {
  const logged = t.mock.method(server.parts.log, 'child', function () {
    return this;
  });
  const errors = t.mock.method(server.parts.log, 'error');
  for (let count = 0; count < 20; count++) {
    const socket = connect(new URL(server.url).port, '127.0.0.1');
    await once(socket, 'connect');
    socket.write(
      'GET /live HTTP/1.1\r\nHost: 127.0.0.1\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n' +
        'Sec-WebSocket-Version: 13\r\nSec-WebSocket-Key: dGhlIHNhbXBsZSBub25jZQ==\r\n\r\n',
    );
    socket.resetAndDestroy();
  }
  await call('GET /health');
  assert.ok(logged.mock.callCount() > 1);
  assert.deepEqual(
    errors.mock.calls.map(({arguments: [{err}]}) => err),
    [],
  );
});

test('a schema’s refusals are in plain words', async () => {
  const as = await trader();
  for (const [route, body, message] of [
    [
      'POST /auth/login',
      {email: 'a@example.com', password: 'x'.repeat(1001)},
      'The password can have at most 1000 characters.',
    ],
    ['POST /auth/login', {email: 7, password: ''}, 'The email must be text.'],
    ['POST /auth/login', [], 'The request’s body must be a JSON object.'],
    [
      'PATCH /me',
      {displayCurrency: 'USD'},
      'The display currency must be one of EUR, GBP.',
    ],
    ['GET /tickets?limit=101', undefined, 'The limit can be at most 100.'],
  ])
    assert.equal((await call(route, {as, body})).error.message, message);
});
