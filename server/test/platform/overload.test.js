import assert from 'node:assert/strict';
import {it} from 'node:test';
import {pino} from 'pino';
import {createHttpServer} from '../../src/platform/http/index.js';
import {MOST_IN_FLIGHT} from '../../src/platform/http/overload.js';
import {readSettings} from '../../src/settings.js';

it('sheds requests beyond its limit, keeps /health answering, and recovers', async t => {
  const app = await createHttpServer({
    settings: readSettings({}),
    log: pino({level: 'silent'}),
  });
  t.after(() => app.close());
  let release;
  const released = new Promise(resolve => (release = resolve));
  app.get('/work', () => released);

  const replies = Array.from({length: MOST_IN_FLIGHT + 1}, () =>
    app.inject('/work').then(reply => reply),
  );
  const refused = await Promise.race(replies);
  assert.equal(refused.statusCode, 503);
  assert.equal(refused.json().error.code, 'overloaded');
  assert.equal(refused.headers['retry-after'], '2');
  assert.equal((await app.inject('/health')).statusCode, 200);

  release({isDone: true});
  await Promise.all(replies);
  assert.equal((await app.inject('/work')).statusCode, 200);
});
