import {execFile, execFileSync} from 'node:child_process';
import {existsSync, readdirSync, realpathSync} from 'node:fs';
import {appendFile, chown, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {freePort} from './freePort.js';
import {findProgram} from './programs.js';
import {whenOrphaned} from './whenOrphaned.js';

// Debian keeps the server's programs off PATH, in a folder for each version.
const DEBIAN_HOME = '/usr/lib/postgresql';

/** The folder that holds initdb, pg_ctl, pgbench and the rest, if PostgreSQL is installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  const folders = versions
    .sort((a, b) => b - a)
    .map(version => path.join(DEBIAN_HOME, version, 'bin'));
  const initdb = findProgram(['initdb'], folders);
  return initdb && path.dirname(realpathSync(initdb));
}

// PostgreSQL refuses to run as root.
function clusterOwner() {
  if (process.getuid?.() !== 0) return {};
  const id = flag => Number(execFileSync('id', [flag, 'nobody']));
  return {uid: id('-u'), gid: id('-g')};
}

/**
 * Starts a throwaway cluster on a free loopback port. `settings` are lines of postgresql.conf;
 * without them it is as durable as a production server.
 */
export async function startPostgres(settings = {}) {
  const programs = findPostgres();
  if (!programs)
    throw new Error('PostgreSQL is not installed: initdb is not on PATH.');

  const owner = clusterOwner();
  const folder = await mkdtemp(path.join(tmpdir(), 'exchange-postgres-'));
  if (owner.uid) await chown(folder, owner.uid, owner.gid);
  const run = (program, ...args) =>
    promisify(execFile)(
      path.join(programs, program),
      ['--pgdata', folder, ...args],
      {...owner, cwd: folder},
    );

  const callOff = whenOrphaned(
    '"$1" stop --pgdata "$2" --wait --mode=immediate; rm -rf "$2"',
    [path.join(programs, 'pg_ctl'), folder],
    {...owner, cwd: folder},
  );

  const port = await freePort();
  const configuration = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 400,
    ...settings,
  };
  await run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await appendFile(
    path.join(folder, 'postgresql.conf'),
    Object.entries(configuration)
      .map(([name, value]) => `${name} = '${value}'\n`)
      .join(''),
  );

  const cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    programs,
    /** Starts it again, on the same port, after `crash`. */
    restart: () =>
      run(
        'pg_ctl',
        'start',
        '--wait',
        '--log',
        path.join(folder, 'server.log'),
      ),
    /** Stops it with no checkpoint, so that the next start has to recover from the log. */
    crash: () => run('pg_ctl', 'stop', '--wait', '--mode=immediate'),
    /** Stops it for good and removes its files. */
    async stop() {
      if (existsSync(path.join(folder, 'postmaster.pid')))
        await cluster.crash();
      await rm(folder, {recursive: true});
      callOff();
    },
  };
  await cluster.restart();
  return cluster;
}
