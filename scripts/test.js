// npm test [-- step ...]
import {availableParallelism} from 'node:os';
import {ensureDependencies} from './support/dependencies.js';
import {announce, chosenNames} from './support/run.js';
import {asOneTest} from './support/testRunners.js';

ensureDependencies();
const {STEPS} = await import('./support/testSteps.js');
const names = chosenNames(Object.keys(STEPS));

// Two steps with a worker each keep two cores busier than one step with two workers does: neither
// waits for the other's last file, and no code is compiled twice.
const cores = availableParallelism();
const stepsAtOnce = Math.min(cores, names.length, 2);
// Each worker runs a server with its database, so memory runs out before a large machine's cores do.
const workers = Math.floor(Math.min(cores, 4) / stepsAtOnce);

async function runStep(name) {
  announce(`Testing: ${name}`);
  const startedAt = Date.now();
  let result;
  try {
    result = await STEPS[name]({name, workers});
  } catch (error) {
    console.error(error);
    result = asOneTest(false);
  }
  return {
    name,
    ...result,
    seconds: Math.round((Date.now() - startedAt) / 1000),
  };
}

const waiting = [...names];
const results = [];
await Promise.all(
  Array.from({length: stepsAtOnce}, async () => {
    while (waiting.length > 0) results.push(await runStep(waiting.shift()));
  }),
);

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
