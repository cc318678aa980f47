import assert from 'node:assert/strict';
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {after, before, describe, test} from 'node:test';
import {apiClient} from '../../../testing/apiClient.js';
import {eventually} from '../../../testing/eventually.js';
import {createDatabase, startServer} from '../support/server.js';

const CLI = path.join(import.meta.dirname, '../../src/cli.js');
const skip = process.env.TEST_DATABASE_URL && 'PostgreSQL looks after itself';

describe('the embedded database', {skip}, () => {
  let database;
  before(async () => {
    database = await createDatabase();
  });
  after(() => database.remove());

  test('reuses its log, so that its disk use stays flat', async t => {
    const {parts, stop} = await startServer(database.settings);
    t.after(stop);
    const log = path.join(database.settings.DATA_DIR, 'database/pg_wal');
    const filesAfter = [];
    for (let round = 0; round < 5; round++) {
      await parts.db.query('SELECT pg_switch_wal()');
      await parts.jobs.runAll();
      filesAfter.push((await readdir(log)).length);
    }
    assert.equal(filesAfter.at(-1), filesAfter[1]);
  });

  test(
    'ends the server with the reason when it can write no more, and loses nothing',
    {skip: process.platform !== 'linux' && 'It needs prlimit'},
    async t => {
      const full = spawn(process.execPath, [CLI], {
        env: {...database.settings, PORT: '0'},
      });
      t.after(() => full.kill('SIGKILL'));
      const closed = once(full, 'close');
      let output = '';
      full.stdout.on('data', text => (output += text));
      const [url] = await eventually(() => [
        ...output.match(/http:[^ ]+(?=\/app)/),
      ]);
      const {accessToken} = await apiClient(url).post('/sandbox/users', {
        balances: {EUR: '12.34'},
      });

      execFileSync('prlimit', ['--pid', full.pid, '--fsize=1']);
      await assert.rejects(apiClient(url).post('/sandbox/users', {}));
      assert.deepEqual(await closed, [1, null]);
      assert.match(output, /Check that its disk has room/);

      const again = await startServer(database.settings);
      t.after(again.stop);
      assert.equal(
        (await apiClient(again.url, accessToken).get('/portfolio')).total,
        '12.34',
      );
    },
  );
});
