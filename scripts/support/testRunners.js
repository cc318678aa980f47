// Each runner takes a step's {name, workers}, shows its tool's own output under that name
// and resolves with {isOk, passed, failed, skipped}.
import {existsSync} from 'node:fs';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {filesIn, runLabelled, toolPath} from './run.js';

/** The result of something that counts as one test. */
export const asOneTest = isOk => ({
  isOk,
  passed: Number(isOk),
  failed: Number(!isOk),
  skipped: 0,
});

export const check = async ({name}, tool, args, env) =>
  asOneTest(await runLabelled(name, toolPath(tool), args, env));

async function withReport(start, count) {
  const folder = await mkdtemp(path.join(tmpdir(), 'exchange-report-'));
  const file = path.join(folder, 'report');
  const isOk = await start(file);
  const counts = existsSync(file)
    ? count(await readFile(file, 'utf8'))
    : asOneTest(false);
  await rm(folder, {recursive: true});
  // A tool can fail outside any test, as when a file does not load.
  return {...counts, isOk, failed: Math.max(counts.failed, Number(!isOk))};
}

export const nodeTests = ({name, workers}, folder, env) =>
  withReport(
    file =>
      runLabelled(
        name,
        process.execPath,
        [
          '--test',
          `--test-concurrency=${workers}`,
          '--test-reporter=spec',
          '--test-reporter-destination=stdout',
          '--test-reporter=tap',
          `--test-reporter-destination=${file}`,
          ...filesIn(folder, '.test.js'),
        ],
        env,
      ),
    tap => {
      const total = kind =>
        Number(tap.match(new RegExp(`^# ${kind} (\\d+)$`, 'm'))?.[1] ?? 0);
      return {
        passed: total('pass'),
        failed: total('fail') + total('cancelled'),
        skipped: total('skipped'),
      };
    },
  );

export const jestTests = ({name, workers}, env) =>
  withReport(
    file =>
      runLabelled(
        name,
        toolPath('jest'),
        [
          '--config=app/jest.config.js',
          `--maxWorkers=${workers}`,
          '--json',
          `--outputFile=${file}`,
        ],
        {...env, NODE_ENV: 'test'},
      ),
    json => {
      const {numPassedTests, numFailedTests, numPendingTests} =
        JSON.parse(json);
      return {
        passed: numPassedTests,
        failed: numFailedTests,
        skipped: numPendingTests,
      };
    },
  );

export const playwrightTests = ({name, workers}, env) =>
  withReport(
    file =>
      runLabelled(
        name,
        toolPath('playwright'),
        ['test', `--workers=${workers}`, '--reporter=list,json'],
        {...env, PLAYWRIGHT_JSON_OUTPUT_FILE: file},
      ),
    json => {
      const {expected, unexpected, skipped} = JSON.parse(json).stats;
      return {passed: expected, failed: unexpected, skipped};
    },
  );
