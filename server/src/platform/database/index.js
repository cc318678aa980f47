import {migrate} from './migrate.js';
import {createTurns} from './turns.js';

const camelNames = new Map();

function camelCase(name) {
  if (!camelNames.has(name)) {
    camelNames.set(
      name,
      name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
    );
  }
  return camelNames.get(name);
}

function camelRow(row) {
  const renamed = {};
  for (const name in row) renamed[camelCase(name)] = row[name];
  return renamed;
}

function queriesOn(connection) {
  const query = async (sql, values = []) =>
    (await connection.query(sql, values)).map(camelRow);
  return {
    query,
    one: async (sql, values) => (await query(sql, values))[0],
    script: connection.script,
  };
}

const UNHURRIED = 'SET LOCAL statement_timeout = 0; SET LOCAL lock_timeout = 0';

function databaseOver(pool) {
  const withTurns = createTurns();

  async function transaction(work) {
    let committed;
    const result = await withTurns(takeTurn =>
      pool.reserve(async connection => {
        committed = [];
        await connection.script('BEGIN');
        try {
          const outcome = await work({
            ...queriesOn(connection),
            afterCommit: action => void committed.push(action),
            takeTurn,
          });
          await connection.script('COMMIT');
          return outcome;
        } catch (error) {
          await connection.script('ROLLBACK');
          throw error;
        }
      }),
    );
    for (const action of committed) action();
    return result;
  }

  return {
    ...queriesOn(pool),
    afterCommit: action => void action(),
    takeTurn() {},
    transaction,
    /** A transaction with no time limits, for work that grows with the data. */
    unhurried: work =>
      transaction(async tx => {
        await tx.script(UNHURRIED);
        return work(tx);
      }),
  };
}

/**
 * One interface over PostgreSQL and the embedded database, migrated. The result and its
 * transactions both offer `query`, `one`, `script`, `afterCommit` and `takeTurn`. Work
 * that no customer waits for uses `background`, which has a few connections of its own.
 */
export async function openDatabase({settings, log}) {
  const {openEngine} = await (settings.databaseUrl
    ? import('./postgres.js')
    : import('./embedded.js'));
  const engine = await openEngine({settings, log});
  const background = databaseOver(engine.background);
  background.background = background;
  const db = {
    ...databaseOver(engine.foreground),
    background,
    isShared: Boolean(settings.databaseUrl),
    listen: engine.listen,
    close: engine.close,
  };
  await migrate(db).catch(async error => {
    await db.close();
    throw error;
  });
  return db;
}
