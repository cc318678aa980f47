// Each runner shows its tool's own output and returns {isOk, passed, failed, skipped}.
import {existsSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {availableParallelism, tmpdir} from 'node:os';
import path from 'node:path';
import {runNode, runTool} from './run.js';

// Each worker runs a server with its database, so memory runs out before a large machine's cores do.
const WORKERS = Math.min(availableParallelism(), 4);

/** The result of something that counts as one test. */
export const asOneTest = isOk => ({
  isOk,
  passed: Number(isOk),
  failed: Number(!isOk),
  skipped: 0,
});

function withReport(start, count) {
  const folder = mkdtempSync(path.join(tmpdir(), 'exchange-report-'));
  const file = path.join(folder, 'report');
  const isOk = start(file);
  const counts = existsSync(file)
    ? count(readFileSync(file, 'utf8'))
    : asOneTest(false);
  rmSync(folder, {recursive: true});
  // A tool can fail outside any test, as when a file does not load.
  return {isOk, ...counts, failed: Math.max(counts.failed, Number(!isOk))};
}

export const nodeTests = (files, env) =>
  withReport(
    file =>
      runNode(
        [
          '--test',
          `--test-concurrency=${WORKERS}`,
          '--test-reporter=spec',
          '--test-reporter-destination=stdout',
          '--test-reporter=tap',
          `--test-reporter-destination=${file}`,
          ...files,
        ],
        env,
      ),
    tap => {
      const total = name =>
        Number(tap.match(new RegExp(`^# ${name} (\\d+)$`, 'm'))?.[1] ?? 0);
      return {
        passed: total('pass'),
        failed: total('fail') + total('cancelled'),
        skipped: total('skipped'),
      };
    },
  );

export const jestTests = () =>
  withReport(
    file =>
      runTool(
        'jest',
        [
          '--config=app/jest.config.js',
          `--maxWorkers=${WORKERS}`,
          '--json',
          `--outputFile=${file}`,
        ],
        {NODE_ENV: 'test'},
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

export const playwrightTests = () =>
  withReport(
    file =>
      runTool(
        'playwright',
        ['test', `--workers=${WORKERS}`, '--reporter=list,json'],
        {PLAYWRIGHT_JSON_OUTPUT_FILE: file},
      ),
    json => {
      const {expected, unexpected, skipped} = JSON.parse(json).stats;
      return {passed: expected, failed: unexpected, skipped};
    },
  );
