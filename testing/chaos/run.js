// npm run test:chaos [-- --seed 7 --faults 50 --operations 100000 --break-guard]
import {parseArgs} from 'node:util';
import {runBankTest} from './bankTest.js';

const {values} = parseArgs({
  options: {
    seed: {type: 'string', default: '1'},
    faults: {type: 'string', default: '6'},
    operations: {type: 'string', default: '2000'},
    'break-guard': {type: 'boolean'},
  },
});

const {counts, problems} = await runBankTest({
  seed: values.seed,
  faults: Number(values.faults),
  operations: Number(values.operations),
  isGuardBroken: values['break-guard'],
});
console.table(counts);
console.log(problems.join('\n') || 'Nothing was lost or doubled.');
process.exitCode = problems.length > 0 ? 1 : 0;
