import assert from 'node:assert/strict';
import {readFile, readdir} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import pg from 'pg';
import {createDatabase} from '../../../testing/database.js';

const MIGRATIONS = path.join(import.meta.dirname, '../../migrations');
const RELEASED_MIGRATIONS = 18;
const skip = !process.env.TEST_DATABASE_URL && 'Live mode needs PostgreSQL';

// An unsent letter, a check that has been tried twice, and a deleted account's records.
const LEFT_BY_A_LIVE_SERVER = `
  INSERT INTO installation (mode) VALUES ('live');
  INSERT INTO mail VALUES (gen_random_uuid(), 'ada@example.com', 'Hello', 'Hello', now(), now());
  INSERT INTO users (id, email, country, display_currency, created_at, deleted_at) VALUES
    (gen_random_uuid(), 'ada@example.com', 'IE', 'EUR', now(), NULL),
    (gen_random_uuid(), NULL, 'IE', 'EUR', now(), now());
  INSERT INTO kyc_submissions (user_id, id, legal_name, dob, address_line, city, postcode,
    status, submitted_at, check_due_at, check_attempts)
  SELECT id, gen_random_uuid(), 'Ada', '2000-01-01', 'Street', 'Cork', 'T12', 'pending', now(),
    CASE WHEN deleted_at IS NULL THEN now() END, 2
  FROM users`;

test(
  'the upgrade puts unsent mail, waiting checks and erasures on the queue',
  {skip},
  async t => {
    const database = await createDatabase();
    const client = new pg.Client(database.settings.DATABASE_URL);
    await client.connect();
    t.after(() => client.end().then(database.remove));

    for (const [index, name] of (await readdir(MIGRATIONS)).sort().entries()) {
      if (index === RELEASED_MIGRATIONS)
        await client.query(LEFT_BY_A_LIVE_SERVER);
      await client.query(await readFile(path.join(MIGRATIONS, name), 'utf8'));
    }

    const {rows} = await client.query(
      `SELECT kind, attempts FROM tasks WHERE due_at <= now() AND key IN (
       SELECT id::text FROM mail
       UNION SELECT id::text FROM kyc_submissions WHERE awaits_check AND user_id::text = payload->>'userId'
       UNION SELECT id::text FROM users WHERE deleted_at IS NOT NULL)
     ORDER BY kind`,
    );
    assert.deepEqual(rows, [
      {kind: 'check identity', attempts: 2},
      {kind: 'erase identity records', attempts: 0},
      {kind: 'send mail', attempts: 0},
    ]);
  },
);
