import {migrate} from './migrate.js';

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

function databaseOver(pool) {
  async function transaction(work) {
    const committed = [];
    const result = await pool.reserve(async connection => {
      await connection.script('BEGIN');
      try {
        const outcome = await work({
          ...queriesOn(connection),
          afterCommit: action => void committed.push(action),
        });
        await connection.script('COMMIT');
        return outcome;
      } catch (error) {
        await connection.script('ROLLBACK');
        throw error;
      }
    });
    for (const action of committed) action();
    return result;
  }

  return {
    ...queriesOn(pool),
    afterCommit: action => void action(),
    transaction,
  };
}

/**
 * One interface over PostgreSQL and the embedded database, migrated. The result and
 * its transactions both offer `query`, `one`, `script` and `afterCommit`. Work that no
 * customer waits for uses `background`, which has a few connections of its own.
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
