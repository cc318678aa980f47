import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer, get} from 'node:http';
import {createRequire} from 'node:module';
import path from 'node:path';
import {buffer, json} from 'node:stream/consumers';
import {test} from 'node:test';
import {APP_FOLDER} from './bundle.js';

const fromApp = createRequire(path.join(APP_FOLDER, 'package.json'));

/** Starts Metro, and returns a way to ask it for a path exactly as it is spelled. */
async function startMetro(t) {
  const {createConnectMiddleware, loadConfig} = fromApp('metro');
  const config = await loadConfig({cwd: APP_FOLDER, maxWorkers: 1});
  const metro = await createConnectMiddleware(
    {...config, reporter: {update() {}}},
    {watch: false},
  );
  const server = createServer((request, reply) =>
    metro.middleware(request, reply, () => reply.writeHead(404).end()),
  ).listen(0, '127.0.0.1');
  t.after(() => {
    server.close();
    return metro.end();
  });
  await once(server, 'listening');
  const {address: host, port} = server.address();
  return async spelled =>
    (await once(get({host, port, path: spelled}), 'response'))[0];
}

test('Metro serves a debug build the coins of the hoisted package', async t => {
  const ask = await startMetro(t);
  const [{httpServerLocation, name, type, hash, files}] = await json(
    await ask('/src/components/coinStencils.assets?platform=ios'),
  );
  const written = `${httpServerLocation}/${name}.${type}?platform=ios&hash=${hash}`;
  // Android's HTTP client resolves the dots before it asks.
  for (const spelled of [written, path.posix.normalize(written)]) {
    assert.deepEqual(
      await buffer(await ask(spelled)),
      await readFile(files[0]),
    );
  }
});
