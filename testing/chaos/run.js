// npm run test:chaos [-- --seed 7 --faults 50 --operations 100000 --break-guard]
import {parseArgs} from 'node:util';
import {runBankTest} from './bankTest.js';
import {createTally} from './tally.js';

const PROGRESS_EVERY_MS = 30_000;

const {values} = parseArgs({
  options: {
    seed: {type: 'string', default: '1'},
    faults: {type: 'string', default: '6'},
    operations: {type: 'string', default: '2000'},
    'break-guard': {type: 'boolean'},
  },
});

function wholeNumber(option) {
  if (/^\d+$/.test(values[option])) return Number(values[option]);
  console.error(`--${option} must be a whole number, such as 100000`);
  process.exit(2);
}

const tally = createTally();
const printProgress = () =>
  console.log(
    `${Math.round(process.uptime())} s: ${tally.total('operations')} operations, ${tally.total('faults')} faults`,
  );
setInterval(printProgress, PROGRESS_EVERY_MS).unref();

const problems = await runBankTest({
  seed: values.seed,
  faults: wholeNumber('faults'),
  operations: wholeNumber('operations'),
  isGuardBroken: values['break-guard'],
  tally,
});
printProgress();
for (const [group, counts] of Object.entries(tally.counts).sort()) {
  console.log(`${group}: ${tally.total(group)}`);
  for (const [name, count] of Object.entries(counts).sort())
    console.log(`${String(count).padStart(9)}  ${name}`);
}
console.log(problems.join('\n') || 'Nothing was lost or doubled.');
process.exitCode = problems.length > 0 ? 1 : 0;
