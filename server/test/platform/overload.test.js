import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {connect} from 'node:net';
import {PassThrough} from 'node:stream';
import {text} from 'node:stream/consumers';
import {it} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {pino} from 'pino';
import {createHttpServer} from '../../src/platform/http/index.js';
import {MOST_IN_FLIGHT} from '../../src/platform/http/overload.js';
import {limitWork} from '../../src/platform/workLimit.js';
import {readSettings} from '../../src/settings.js';

const createApp = () =>
  createHttpServer({settings: readSettings({}), log: pino({level: 'silent'})});

it('sheds requests beyond its limit, keeps /health and urgent routes answering, and recovers', async t => {
  const app = await createApp();
  t.after(() => app.close());
  let release;
  const released = new Promise(resolve => (release = resolve));
  app.get('/work', () => released);
  app.get('/finish', {config: {isUrgent: true}}, () => 'finished');

  const replies = Array.from({length: MOST_IN_FLIGHT + 1}, () =>
    app.inject('/work').then(reply => reply),
  );
  const refused = await Promise.race(replies);
  assert.equal(refused.statusCode, 503);
  assert.equal(refused.json().error.code, 'overloaded');
  assert.equal(refused.headers['retry-after'], '2');
  assert.equal((await app.inject('/health')).statusCode, 200);
  assert.equal((await app.inject('/finish')).body, 'finished');

  release({isDone: true});
  await Promise.all(replies);
  assert.equal((await app.inject('/work')).statusCode, 200);
});

it('counts work until it ends, although its connection has closed', async t => {
  const app = await createApp();
  t.after(() => app.close());
  const ending = new EventEmitter().setMaxListeners(MOST_IN_FLIGHT);
  app.get('/work', async (request, reply) => {
    reply.send();
    await once(ending, 'end');
  });
  const statusOfNext = async () => (await app.inject('/work')).statusCode;
  const statuses = [];
  for (let count = 0; count <= MOST_IN_FLIGHT; count++)
    statuses.push(await statusOfNext());
  assert.deepEqual([statuses[0], statuses.at(-1)], [200, 503]);
  ending.emit('end');
  await nextTurn();
  assert.equal(await statusOfNext(), 200);
});

it('bounds costly work for each user and in all, and drops it once its client has left', async () => {
  const limit = limitWork({atOnce: 1, waiting: 2, perUser: 2});
  const requestOf = id => ({user: {id}, socket: {destroyed: false}});
  const leaver = requestOf('bo');
  const started = [];
  let release;
  const released = new Promise(resolve => (release = resolve));
  const outcomes = [
    requestOf('al'),
    requestOf('al'),
    requestOf('al'),
    leaver,
    requestOf('cy'),
  ].map((request, index) =>
    limit
      .run(request, () => started.push(index) && released)
      .catch(({status}) => status),
  );
  await nextTurn();
  assert.deepEqual(started, [0]);
  leaver.socket.destroyed = true;
  release('done');
  assert.deepEqual(await Promise.all(outcomes), [
    'done',
    'done',
    429,
    503,
    503,
  ]);
  assert.deepEqual(started, [0, 1]);
  assert.equal(await limit.run(requestOf('al'), () => 'again'), 'again');
});

it('keeps a download’s place until it has been sent', async t => {
  const app = await createApp();
  t.after(() => app.close());
  const body = new PassThrough();
  const {untilSent} = limitWork({atOnce: 1, waiting: 0});
  app.get('/file', {preHandler: untilSent}, () => body);
  const url = `${await app.listen({host: '127.0.0.1', port: 0})}/file`;
  body.write('start');
  const first = await fetch(url);
  assert.equal((await fetch(url)).status, 503);
  body.end();
  assert.equal(await first.text(), 'start');
  assert.equal((await fetch(url)).status, 200);
});

it('refuses a malformed address in the usual shape', async t => {
  const app = await createApp();
  t.after(() => app.close());
  const reply = await app.inject('/app/a%zz');
  assert.equal(reply.statusCode, 400);
  assert.equal(reply.json().error.code, 'invalid_request');
});

// The limit is half of the 72 s for which an idle connection is otherwise kept.
it(
  'answers a request that is under way at shutdown, and then lets its connection go',
  {timeout: 36_000},
  async t => {
    const app = await createApp();
    app.get('/work', async () => {
      while (app.server.listening) await nextTurn();
      return 'finished';
    });
    await app.listen({host: '127.0.0.1', port: 0});
    const socket = connect(app.server.address().port, '127.0.0.1');
    t.after(() => socket.destroy());
    socket.write('GET /work HTTP/1.1\r\nHost: 127.0.0.1\r\n\r\n');
    await once(app.server, 'request');

    const [reply] = await Promise.all([text(socket), app.close()]);
    assert.match(reply, /200 OK.*finished/s);
  },
);
