import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import pg from 'pg';
import Postgrator from 'postgrator';
import {createDatabase, startServer} from '../support/server.js';

const MIGRATIONS = path.join(import.meta.dirname, '../../migrations');
const skip =
  !process.env.TEST_DATABASE_URL && 'It writes to PostgreSQL directly';

// A held jump, and two fired alerts of which the owner has been told of one.
const LEFT_BY_A_CRASH = `
  INSERT INTO sandbox_market (mode, stepped_at) VALUES ('silent', now());
  INSERT INTO tickers VALUES ('BTC-EUR', 60000, now(), 1, 1, 1, 0, 600, now());
  INSERT INTO users (id, email, country, display_currency, created_at)
  VALUES (gen_random_uuid(), 'ada@example.com', 'IE', 'EUR', now());
  INSERT INTO alerts
  SELECT id, gen_random_uuid(), 'BTC-EUR', 'above', price, false, now(), 60000, now()
  FROM users, unnest(ARRAY[58000, 59000]) AS price;
  INSERT INTO fired_alerts
  SELECT user_id, id, pair, direction, price, triggered_price FROM alerts WHERE price = 59000`;

async function writeAsReleased(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await new Postgrator({
    driver: 'pg',
    migrationPattern: `${MIGRATIONS}/*.sql`,
    newline: 'LF',
    execQuery: sql => client.query(sql),
  }).migrate('018');
  await client.query(LEFT_BY_A_CRASH).finally(() => client.end());
}

test(
  'the upgrade sends an alert that had fired, and keeps a held jump suspect',
  {skip},
  async t => {
    const database = await createDatabase();
    await writeAsReleased(database.settings.DATABASE_URL);
    const {parts, ops, stop} = await startServer(database.settings);
    t.after(() => stop().then(database.remove));

    await parts.queue.runDue();
    assert.deepEqual(await parts.db.query('SELECT facts FROM notifications'), [
      {
        facts: {
          pair: 'BTC-EUR',
          direction: 'above',
          price: '59000',
          triggeredPrice: '60000',
        },
      },
    ]);
    const [{doubt, last, suspectPrice}] = (await ops.get('/ops/prices/doubts'))
      .items;
    assert.deepEqual([doubt, last, suspectPrice], ['suspect', '60000', '600']);
  },
);
