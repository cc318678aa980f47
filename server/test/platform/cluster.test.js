import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {after, before, describe, test} from 'node:test';
import {Decimal} from '@exchange/core/money';
import {apiClient} from '../../../testing/apiClient.js';
import {codeOf, turnOnSecondFactor} from '../../../testing/authenticator.js';
import {eventually} from '../../../testing/eventually.js';
import {launchServer} from '../../../testing/launchServer.js';
import {lockUser} from '../../src/accounts/users.js';
import {connect} from '../market/support.js';
import {createDatabase, startServer} from '../support/server.js';

const skip = !process.env.TEST_DATABASE_URL && 'Only PostgreSQL can be shared';
const MIGRATIONS = new URL('../../migrations', import.meta.url);
const BUY = {pair: 'BTC-EUR', side: 'buy', fiatAmount: '50'};

describe('two servers on one database', {skip}, () => {
  let database, first, second, db;
  before(async () => {
    database = await createDatabase();
    [first, second] = await Promise.all([
      startServer(database.settings),
      startServer(database.settings),
    ]);
    ({db} = first.parts);
  });
  after(async () => {
    await Promise.all([first.stop(), second.stop()]);
    await database.remove();
  });

  const onBoth = work => Promise.all([first, second].map(work));
  const setMarket = mode =>
    first.api.post('/sandbox/market', {mode, prices: {'BTC-EUR': '60000'}});
  const tickAt = price => ({
    ticks: [
      {pair: 'BTC-EUR', price, volume: '7', ts: new Date().toISOString()},
    ],
  });
  const inboxOf = async ({api}, wanted) =>
    (await api.get('/notifications')).items.filter(({type}) => type === wanted);

  test('started together, they apply each migration once', async () => {
    const applied = await db.query(
      'SELECT FROM schemaversion WHERE version > 0',
    );
    assert.equal(applied.length, readdirSync(MIGRATIONS).length);
  });

  test('a code works once, and its guesses are counted once, whichever server is asked', async () => {
    const account = await first.createUser();
    const {uri, recoveryCodes} = await turnOnSecondFactor(account);
    const {email} = account.user;
    const signInOnBoth = async code =>
      (
        await onBoth(({api}) =>
          api
            .post('/auth/login', {email, password: account.password, code})
            .then(
              () => 200,
              ({status}) => status,
            ),
        )
      ).sort();
    for (const code of [codeOf(uri, Date.now() + 30_000), recoveryCodes[0]])
      assert.deepEqual(await signInOnBoth(code), [200, 403]);

    const stale = codeOf(uri, 0);
    for (let pair = 0; pair < 5; pair++) await signInOnBoth(stale);
    assert.deepEqual(await signInOnBoth(stale), [429, 429]);
  });

  test('an event too large for one notification arrives whole', async () => {
    const message = {text: 'ä😀 '.repeat(5000)};
    const received = new Promise(resolve =>
      second.parts.bus.subscribe('large', resolve),
    );
    first.parts.bus.publish('large', message);
    assert.deepEqual(await received, message);
  });

  test('a change, a pause and a sign-out on one reach a socket on the other', async () => {
    const {api, accessToken, refreshToken} = await first.createUser();
    const socket = await connect(second.url, accessToken);
    await api.patch('/me', {displayCurrency: 'GBP'});
    assert.equal((await socket.next('user')).user.displayCurrency, 'GBP');
    for (const paused of [true, false]) {
      await first.ops.post('/ops/trading', {paused});
      await socket.next('market', frame => frame.paused === paused);
    }
    await first.api.post('/auth/logout', {refreshToken});
    await socket.next('unauthenticated');
  });

  test('a tick that both receive enters the candles once', async () => {
    await setMarket('silent');
    const volumeIn = async interval =>
      (
        await db.one(
          `SELECT sum(volume) FROM candles WHERE pair = 'BTC-EUR' AND interval = $1`,
          [interval],
        )
      ).sum;
    const volumes = () => Promise.all(['5m', '1h', '4h', '1d'].map(volumeIn));
    const earlier = await volumes();
    const tick = tickAt('60100');
    await onBoth(({ops}) => ops.post('/ops/prices', tick));
    assert.deepEqual(
      (await volumes()).map((now, n) =>
        Decimal(now).minus(earlier[n]).toFixed(),
      ),
      ['7', '7', '7', '7'],
    );
  });

  test('an alert that both meet fires once', async () => {
    await setMarket('silent');
    const ann = await first.createUser();
    await ann.api.post('/alerts', {
      pair: 'BTC-EUR',
      direction: 'above',
      price: '61000',
    });
    const socket = await connect(second.url, ann.accessToken);
    await onBoth(({ops}, n) => ops.post('/ops/prices', tickAt(`6100${n}`)));
    await onBoth(({parts}) => parts.queue.runDue());
    await socket.next('notification');
    assert.equal((await inboxOf(ann, 'alert')).length, 1);
  });

  test('an unpaid order that both expire fails once', async () => {
    await setMarket('held');
    const ann = await first.createUser();
    const {token} = await ann.api.post('/quotes', {...BUY, payMethod: 'card'});
    const {id} = await ann.api.post('/orders', {quoteToken: token});
    await db.query(`UPDATE tasks SET due_at = 'epoch' WHERE key = $1`, [id]);
    await onBoth(({parts}) => parts.queue.runDue());
    assert.equal((await ann.api.get(`/orders/${id}`)).status, 'failed');
    assert.equal((await inboxOf(ann, 'order')).length, 1);
  });

  test('wrong passwords add up across them', async () => {
    const {user, password} = await first.createUser();
    const signIn = ({api}, typed) =>
      api.post('/auth/login', {email: user.email, password: typed});
    for (let round = 0; round < 5; round++)
      await onBoth(server =>
        assert.rejects(signIn(server, 'not this one'), {status: 401}),
      );
    await onBoth(server =>
      assert.rejects(signIn(server, password), {status: 429}),
    );
  });

  test('one that stalls in a transaction loses its locks, and then recovers', async () => {
    const TIMEOUT = 'idle_in_transaction_session_timeout';
    const {limit} = await db.one('SELECT current_setting($1) AS limit', [
      TIMEOUT,
    ]);
    assert.equal(limit, '20s');

    await setMarket('silent');
    let report;
    await assert.rejects(
      db.transaction(async tx => {
        await tx.script(
          `UPDATE market SET version = version; SET LOCAL ${TIMEOUT} = 100`,
        );
        report = await second.ops.post('/ops/prices', tickAt('60200'));
      }),
    );
    assert.equal(report.accepted, 1);
    assert.equal((await first.ops.get('/ops/audit')).ok, true);
  });

  test('SIGTERM refuses new work, finishes an order under way, and exits cleanly', async t => {
    await setMarket('held');
    const third = await launchServer(database.settings);
    t.after(third.kill);
    const {user, accessToken} = await first.createUser({
      balances: {EUR: '50.00'},
    });
    const api = apiClient(third.url, accessToken);
    const leaving = await connect(third.url, accessToken);
    const staying = await connect(second.url, accessToken);
    const {token} = await api.post('/quotes', BUY);

    // Holding the user's lock keeps the order under way for as long as we need.
    const {placing, exiting} = await db.transaction(async tx => {
      await lockUser(tx, user.id);
      const order = api.post('/orders', {quoteToken: token});
      await eventually(async () =>
        assert.ok(
          await db.one(
            `SELECT FROM pg_stat_activity WHERE datname = current_database()
             AND wait_event_type = 'Lock'`,
          ),
        ),
      );
      const exit = third.stop();
      await leaving.closed;
      await assert.rejects(third.api.get('/health'));
      return {placing: order, exiting: exit};
    });

    assert.equal((await placing).status, 'filled');
    assert.equal((await staying.next('order')).order.status, 'filled');
    assert.equal(await exiting, 0);
  });

  test('they share the sandbox’s clock, as does one that starts later', async t => {
    await setMarket('silent');
    const {now} = await first.api.post('/sandbox/clock', {advanceMs: 600_000});
    const hasJumped = ({parts}) =>
      assert.ok(parts.clock.now() >= Date.parse(now));
    await eventually(async () => hasJumped(second));
    const third = await startServer(database.settings);
    t.after(third.stop);
    hasJumped(third);
  });

  test('after losing every connection they heal, and tell clients to refetch', async () => {
    const {api, accessToken} = await first.createUser();
    const sockets = await onBoth(({url}) => connect(url, accessToken));
    await db.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND pid <> pg_backend_pid()`,
    );
    for (const socket of sockets) await socket.next('refetch');
    await api.patch('/me', {displayCurrency: 'GBP'});
    for (const socket of sockets) await socket.next('user');
  });
});
