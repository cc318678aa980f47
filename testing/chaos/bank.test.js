import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {findPostgres} from '../postgres.js';
import {runBankTest} from './bankTest.js';

const skip = !findPostgres() && 'PostgreSQL is not installed';

describe('The bank test', {skip}, () => {
  it('loses and doubles nothing while servers and the database crash', async () => {
    const problems = await runBankTest({seed: 1, faults: 3, operations: 1000});
    assert.deepEqual(problems, []);
  });

  it('fails when a repeated order is posted twice', async () => {
    const problems = await runBankTest({
      seed: 1,
      faults: 0,
      operations: 200,
      isGuardBroken: true,
    });
    assert.match(problems.join('\n'), /but should have/);
  });
});
