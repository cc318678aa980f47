import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, before, describe, test} from 'node:test';
import {WebSocket} from 'ws';
import {createDatabase, startServer} from '../support/server.js';

const skip = !process.env.TEST_DATABASE_URL && 'Only PostgreSQL can be shared';

describe('two servers on one database', {skip, timeout: 120_000}, () => {
  let database;
  let first;
  let second;
  before(async () => {
    database = await createDatabase();
    [first, second] = await Promise.all([
      startServer(database.settings),
      startServer(database.settings),
    ]);
  });
  after(async () => {
    await Promise.all([first.stop(), second.stop()]);
    await database.remove();
  });

  test('an event too large for one notification arrives whole', async () => {
    const message = {text: 'ä😀 '.repeat(5000)};
    const received = new Promise(resolve =>
      second.parts.bus.subscribe('large', resolve),
    );
    first.parts.bus.publish('large', message);
    assert.deepEqual(await received, message);
  });

  test('a change on one reaches a socket on the other', async () => {
    const {api, accessToken} = await first.createUser();
    const socket = new WebSocket(`${second.url.replace('http', 'ws')}/live`);
    const frameOf = type =>
      new Promise(resolve =>
        socket.on(
          'message',
          data => JSON.parse(data).type === type && resolve(JSON.parse(data)),
        ),
      );
    await once(socket, 'open');
    socket.send(JSON.stringify({type: 'auth', token: accessToken}));
    await frameOf('authenticated');
    const changed = frameOf('user');
    await api.patch('/me', {displayCurrency: 'GBP'});
    assert.equal((await changed).user.displayCurrency, 'GBP');
    socket.close();
  });

  test('a lost listening connection heals, and says so', async () => {
    const healed = [first, second].map(
      ({parts}) => new Promise(resolve => parts.bus.onReconnect(resolve)),
    );
    await first.parts.db.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and query like 'listen %'`,
    );
    await Promise.all(healed);
    const received = new Promise(resolve =>
      second.parts.bus.subscribe('later', resolve),
    );
    first.parts.bus.publish('later', 'heard');
    assert.equal(await received, 'heard');
  });
});
