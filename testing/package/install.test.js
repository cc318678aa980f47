import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdir, mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, describe, test} from 'node:test';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {launchServer} from '../launchServer.js';

const ROOT = path.resolve(import.meta.dirname, '../..');
const TOOLCHAIN = /^(@?react|@babel|metro|hermes|vite|jest|eslint|@playwright)/;

// The package has to bring its own web app, and npm must not inherit this checkout as its project.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(WEB_DIR|npm_config_local_prefix|NODE_TEST_CONTEXT)$/.test(name),
  ),
);
const run = (cwd, program, ...args) =>
  promisify(execFile)(program, args, {cwd, env, maxBuffer: Infinity});

const scratch = await mkdtemp(path.join(tmpdir(), 'exchange-package-'));
after(() => rm(scratch, {recursive: true}));

async function newFolder(name) {
  await mkdir(path.join(scratch, name));
  return path.join(scratch, name);
}

async function tarball() {
  const folder = await newFolder('packed');
  await run(ROOT, 'npm', 'pack', '--pack-destination', folder);
  return path.join(folder, (await readdir(folder))[0]);
}

// A repository made from the working tree, so that uncommitted changes are tested too.
async function gitAddress() {
  const folder = await newFolder('repository');
  await run(folder, 'git', 'init');
  const git = (...args) =>
    run(
      ROOT,
      'git',
      `--git-dir=${folder}/.git`,
      `--work-tree=${ROOT}`,
      '-c',
      'user.name=Test',
      '-c',
      'user.email=test@example.com',
      '-c',
      'commit.gpgsign=false',
      ...args,
    );
  await git('add', '--all');
  await git('commit', '--no-verify', '--message=Working tree');
  return `git+${pathToFileURL(folder)}`;
}

async function assertServesWebApp(server) {
  const page = await (await fetch(server.url)).text();
  const [, script] = page.match(/<script[^>]* src="([^"]+)"/);
  const reply = await fetch(server.url + script, {
    headers: {'accept-encoding': 'br'},
  });
  assert.equal(reply.headers.get('content-encoding'), 'br');
  assert.match(reply.headers.get('content-type'), /javascript/);
  await reply.text();
}

async function assertFillsOrder(server) {
  await server.api.post('/sandbox/market', {
    mode: 'held',
    prices: {'BTC-EUR': '60000'},
  });
  const {api} = await server.createUser({balances: {EUR: '100.00'}});
  const quote = await api.post('/quotes', {
    pair: 'BTC-EUR',
    side: 'buy',
    fiatAmount: '100.00',
  });
  const {status, amount} = await api.post('/orders', {quoteToken: quote.token});
  assert.deepEqual({status, amount}, {status: 'filled', amount: '0.00165837'});
}

describe('Installed outside the checkout', {concurrency: true}, () => {
  for (const [name, source] of Object.entries({
    tarball,
    'git address': gitAddress,
  })) {
    test(`from a ${name}, it serves the web app and fills an order`, async t => {
      const folder = await newFolder(source.name);
      await run(
        folder,
        'npm',
        'install',
        '--prefer-offline',
        '--no-audit',
        '--prefix',
        folder,
        await source(),
      );

      const installed = await readdir(path.join(folder, 'node_modules'));
      assert.deepEqual(
        installed.filter(entry => TOOLCHAIN.test(entry)),
        [],
      );

      const server = await launchServer({WEB_DIR: undefined}, [
        path.join(folder, 'node_modules/.bin/crypto-exchange'),
      ]);
      t.after(server.stop);
      await assertServesWebApp(server);
      await assertFillsOrder(server);
    });
  }
});
