import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {after, before, test} from 'node:test';
import {HOUR_MS} from '@exchange/core/durations';
import {eventually} from '../../../testing/eventually.js';
import {prune} from '../../src/platform/database/prune.js';
import {startServer} from '../support/server.js';

let server, db, clock, queue;
before(async () => {
  server = await startServer({LOG_LEVEL: 'silent'});
  ({db, clock, queue} = server.parts);
});
after(() => server.stop());

function record(kind, handler = () => {}, options = {}) {
  const seen = [];
  const recording = task => {
    seen.push(task);
    return handler(task);
  };
  queue.handle(kind, recording, options);
  return seen;
}

const countOf = async kind =>
  (await queue.counts()).find(count => count.kind === kind);

async function pass(ms) {
  clock.advance(ms);
  await queue.runDue();
}

/** A handler that announces each start, and finishes when it is told to. */
function gate() {
  const events = new EventEmitter();
  return {
    async handler() {
      const opened = once(events, 'open');
      events.emit('start');
      await opened;
    },
    started: () => once(events, 'start'),
    open: () => events.emit('open'),
  };
}

test('a task runs once if its transaction commits, and never if it is undone or cancelled', async () => {
  const seen = record('plain');
  await db.transaction(tx =>
    queue.add(tx, 'plain', {key: 'a', payload: {n: 1}}),
  );
  await assert.rejects(
    db.transaction(async tx => {
      await queue.add(tx, 'plain', {key: 'b'});
      throw new Error('Undone');
    }),
  );
  await queue.add(db, 'plain', {key: 'c', dueAtMs: clock.now() + HOUR_MS});
  await queue.cancel(db, 'plain', 'c');
  await pass(HOUR_MS);
  assert.deepEqual(seen, [
    {key: 'a', payload: {n: 1}, attempt: 1, failures: 0},
  ]);
  assert.equal(await countOf('plain'), undefined);
});

test('a task that throws backs off, and one that asks for a time gets it', async () => {
  const seen = record('again', ({attempt}) => {
    if (attempt === 1) throw new Error('Not yet');
    if (attempt === 2) return {againAtMs: clock.now() + 2 * HOUR_MS};
  });
  await queue.add(db, 'again', {key: 'a'});
  await pass(0);
  await pass(HOUR_MS);
  await pass(HOUR_MS);
  assert.deepEqual(
    seen.map(({failures}) => failures),
    [0, 1],
  );
  await pass(HOUR_MS);
  assert.equal(seen.length, 3);
  assert.equal(await countOf('again'), undefined);
});

test('batches come from one statement, and a task that fails holds back no other', async () => {
  const done = [];
  const handler = tasks => {
    if (tasks.some(({key}) => key === '7')) throw new Error('Bad task');
    done.push(...tasks.map(({key}) => key));
  };
  queue.handle('many', handler, {batchSize: 100, concurrency: 3});
  const added = await queue.addFrom(
    db,
    'many',
    'SELECT key, NULL AS payload, $1::timestamptz AS due_at FROM generate_series(1, 1000) AS key',
    [new Date(clock.now())],
  );
  await queue.runDue();
  assert.deepEqual([added, done.length, new Set(done).size], [1000, 999, 999]);
  assert.equal((await countOf('many')).failing, 1);
  await queue.cancel(db, 'many', ['7']);
});

test('a slow kind holds up no other, and a task added again while it runs is run again', async () => {
  const [slow, quick] = [gate(), gate()];
  const seen = record('slow', ({payload}) => payload === 1 && slow.handler());
  record('quick', quick.handler);
  await Promise.all([
    slow.started(),
    queue.add(db, 'slow', {key: 'a', payload: 1}),
  ]);
  await Promise.all([quick.started(), queue.add(db, 'quick', {key: 'a'})]);
  await queue.add(db, 'slow', {key: 'a', payload: 2});
  quick.open();
  slow.open();
  await queue.runDue();
  assert.deepEqual(
    seen.map(({payload}) => payload),
    [1, 2],
  );
});

test('another server’s claim is respected and waited for, however the clock moves, until it lapses', async () => {
  const free = gate();
  const seen = record('claimed', ({key}) => key === 'b' && free.handler());
  await db.query(
    `INSERT INTO tasks (kind, key, due_at, attempts, claim, claimed_until)
     VALUES ('claimed', 'a', 'epoch', 1, gen_random_uuid(), now() + interval '10 minutes')`,
  );
  const passing = pass(HOUR_MS);
  await Promise.all([free.started(), queue.add(db, 'claimed', {key: 'b'})]);
  free.open();
  await eventually(async () =>
    assert.equal((await countOf('claimed')).waiting, 1),
  );
  await db.query(
    `UPDATE tasks SET claimed_until = now() - interval '1 second' WHERE kind = 'claimed'`,
  );
  await passing;
  assert.deepEqual(
    seen.map(({key, attempt}) => [key, attempt]),
    [
      ['b', 1],
      ['a', 2],
    ],
  );
});

test('ending a batch does not deadlock with a transaction that adds its tasks again', async t => {
  if (!db.isShared) return t.skip('The embedded database has one connection');
  const batch = gate();
  const later = {againAtMs: clock.now() + HOUR_MS};
  queue.handle(
    'crossed',
    tasks => batch.handler().then(() => tasks.map(() => later)),
    {batchSize: 2},
  );
  const longestDueLast = [
    {key: 'a', dueAtMs: 2},
    {key: 'b', dueAtMs: 1},
  ];
  await Promise.all([
    batch.started(),
    queue.add(db, 'crossed', longestDueLast),
  ]);
  await db.transaction(async tx => {
    await queue.add(tx, 'crossed', {key: 'a', dueAtMs: later.againAtMs});
    batch.open();
    await eventually(async () =>
      assert.ok(
        await db.one(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        ),
      ),
    );
    await tx.query(
      `SELECT FROM tasks WHERE kind = 'crossed' AND key = 'b' FOR UPDATE NOWAIT`,
    );
    await queue.cancel(tx, 'crossed', ['a', 'b']);
  });
});

test('pruning removes every matching row, past one batch', async () => {
  await db.script(
    'CREATE TABLE numbers AS SELECT generate_series(1, 5000) AS n',
  );
  await prune(db, 'numbers', 'n > $1', [10]);
  assert.deepEqual(await db.one('SELECT count(*) FROM numbers'), {count: 10});
});
