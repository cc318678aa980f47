import path from 'node:path';
import Postgrator from 'postgrator';

const FOLDER = path.resolve(import.meta.dirname, '../../../migrations');

/** Applies new migrations together or not at all. Servers that start at once take turns. */
export const migrate = db =>
  db.unhurried(async tx => {
    await tx.script(`SELECT pg_advisory_xact_lock(hashtext('migrations'))`);
    await new Postgrator({
      driver: 'pg',
      migrationPattern: `${FOLDER.replaceAll(path.sep, '/')}/*.sql`,
      newline: 'LF',
      execQuery: tx.script,
    }).migrate();
  });
