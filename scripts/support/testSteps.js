import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {launchServer} from '../../testing/launchServer.js';
import {findPostgres, startPostgres} from '../../testing/postgres.js';
import {ensureBrowser} from './browser.js';
import {
  asOneTest,
  check,
  jestTests,
  nodeTests,
  playwrightTests,
} from './testRunners.js';
import {ensureWebApp} from './webApp.js';

async function makeTemplate() {
  const folder = mkdtempSync(path.join(tmpdir(), 'exchange-template-'));
  process.once('exit', () => rmSync(folder, {recursive: true}));
  const server = await launchServer({DATA_DIR: folder});
  await server.stop();
  return {TEST_DATA_TEMPLATE: folder, TEST_DATABASE_URL: undefined};
}

let template;
/** Settings under which a test server copies its embedded database, which saves it seconds. */
const onEmbedded = () => (template ??= makeTemplate());

const hasPostgres = () => process.env.TEST_DATABASE_URL || findPostgres();

async function onPostgres(runTests) {
  if (process.env.TEST_DATABASE_URL) return runTests();
  const cluster = await startPostgres({fsync: 'off'});
  return runTests({TEST_DATABASE_URL: cluster.url}).finally(cluster.stop);
}

function skipPostgres() {
  console.log(
    'SKIPPED: PostgreSQL is not installed. Install it, or set TEST_DATABASE_URL.',
  );
  return {isOk: true, passed: 0, failed: 0, skipped: 1};
}

/** Longest first, so that no core is left waiting at the end. */
export const STEPS = {
  // Either database will do, and a server on PostgreSQL starts in half the time.
  app: async step =>
    hasPostgres()
      ? onPostgres(env => jestTests(step, env))
      : jestTests(step, await onEmbedded()),
  async browser(step) {
    ensureWebApp();
    return (await ensureBrowser())
      ? playwrightTests(step, await onEmbedded())
      : asOneTest(false);
  },
  server: async step => nodeTests(step, 'server/test', await onEmbedded()),
  phones: step => nodeTests(step, 'testing/phones'),
  postgres: step =>
    hasPostgres()
      ? onPostgres(env => nodeTests(step, 'server/test', env))
      : skipPostgres(),
  package(step) {
    ensureWebApp();
    return nodeTests(step, 'testing/package');
  },
  chaos: step => nodeTests(step, 'testing/chaos'),
  lint: step => check(step, 'eslint', ['--max-warnings=0', '.']),
  format: step => check(step, 'prettier', ['--check', '.']),
  // Raw transfer reserves gigabytes of memory, which a small machine refuses.
  unused: step => check(step, 'knip', [], {KNIP_DISABLE_RAW_TRANSFER: '1'}),
  core: step => nodeTests(step, 'core/test'),
};
