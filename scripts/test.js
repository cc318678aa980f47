// npm test [-- step ...]
import {prepareDataTemplate} from '../testing/launchServer.js';
import {findPostgres, startPostgres} from '../testing/postgres.js';
import {ensureBrowser} from './support/browser.js';
import {ensureDependencies} from './support/dependencies.js';
import {announce, chosenNames, filesIn, runTool} from './support/run.js';
import {
  asOneTest,
  jestTests,
  nodeTests,
  playwrightTests,
} from './support/testRunners.js';
import {ensureWebApp} from './support/webApp.js';

const testsIn = folder => filesIn(folder, '.test.js');

async function withPostgres(runTests) {
  if (process.env.TEST_DATABASE_URL) return runTests({});
  if (!findPostgres()) {
    console.log(
      'SKIPPED: PostgreSQL is not installed. Install it, or set TEST_DATABASE_URL.',
    );
    return {isOk: true, passed: 0, failed: 0, skipped: 1};
  }
  const cluster = await startPostgres({fsync: 'off'});
  try {
    return runTests({TEST_DATABASE_URL: cluster.url});
  } finally {
    await cluster.stop();
  }
}

async function withDataTemplate(runTests) {
  const removeTemplate = await prepareDataTemplate();
  try {
    return runTests();
  } finally {
    await removeTemplate();
  }
}

const STEPS = {
  lint: () => asOneTest(runTool('eslint', ['--max-warnings=0', '.'])),
  format: () => asOneTest(runTool('prettier', ['--check', '.'])),
  core: () => nodeTests(testsIn('core/test')),
  server: () =>
    nodeTests(testsIn('server/test'), {TEST_DATABASE_URL: undefined}),
  postgres: () => withPostgres(env => nodeTests(testsIn('server/test'), env)),
  chaos: () => nodeTests(testsIn('testing/chaos')),
  app: () => withDataTemplate(jestTests),
  phones: () => nodeTests(testsIn('testing/phones')),
  async browser() {
    ensureWebApp();
    return (await ensureBrowser())
      ? withDataTemplate(playwrightTests)
      : asOneTest(false);
  },
  package() {
    ensureWebApp();
    return nodeTests(testsIn('testing/package'));
  },
};

async function runStep(name) {
  announce(`Testing: ${name}`);
  const startedAt = Date.now();
  try {
    return {
      name,
      ...(await STEPS[name]()),
      seconds: Math.round((Date.now() - startedAt) / 1000),
    };
  } catch (error) {
    console.error(error);
    return {name, ...asOneTest(false), seconds: 0};
  }
}

const names = chosenNames(Object.keys(STEPS));
ensureDependencies();

const results = [];
for (const name of names) results.push(await runStep(name));

announce('Summary');
for (const {name, isOk, passed, failed, skipped, seconds} of results) {
  const counts = `passed ${passed}, failed ${failed}, skipped ${skipped}`;
  console.log(
    `${isOk ? 'ok  ' : 'FAIL'} ${name.padEnd(9)}${String(seconds).padStart(4)} s  ${counts}`,
  );
}
const total = kind => results.reduce((sum, result) => sum + result[kind], 0);
console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = results.every(result => result.isOk) ? 0 : 1;
