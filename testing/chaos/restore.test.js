import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {it} from 'node:test';
import {apiClient} from '../apiClient.js';
import {launchServer} from '../launchServer.js';
import {findPostgres, startPostgres} from '../postgres.js';

const skip = !findPostgres() && 'PostgreSQL is not installed';

it('serves the same books from a restored backup', {skip}, async t => {
  const postgres = await startPostgres({fsync: 'off'});
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map(server => server.stop()));
    await postgres.stop();
  });
  const launch = async DATABASE_URL => {
    servers.push(await launchServer({DATABASE_URL}));
    return servers.at(-1);
  };
  const run = (program, args, input) =>
    execFileSync(path.join(postgres.programs, program), args, {
      input,
      maxBuffer: Infinity,
    });

  const original = await launch(postgres.url);
  const {api, accessToken} = await original.createUser({
    balances: {EUR: '500.00'},
  });
  const buy = async client => {
    const quote = await client.post('/quotes', {
      pair: 'BTC-EUR',
      side: 'buy',
      fiatAmount: '100',
    });
    return client.post('/orders', {quoteToken: quote.token});
  };
  await buy(api);

  const backup = run('pg_dump', ['--format=custom', postgres.url]);
  const restoredUrl = new URL('/restored', postgres.url).href;
  run('createdb', ['--maintenance-db', postgres.url, 'restored']);
  run(
    'pg_restore',
    ['--single-transaction', '--no-owner', '--dbname', restoredUrl],
    backup,
  );

  const restored = await launch(restoredUrl);
  const restoredApi = apiClient(restored.url, accessToken);
  for (const route of ['/orders', '/statement.csv'])
    assert.deepEqual(await restoredApi.get(route), await api.get(route));
  assert.equal((await buy(restoredApi)).status, 'filled');
  assert.deepEqual(await restored.ops.get('/ops/audit'), {
    ok: true,
    problems: [],
  });
});
