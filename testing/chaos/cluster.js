import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';
import {launchServer} from '../launchServer.js';
import {startPostgres} from '../postgres.js';

const SERVER_COUNT = 3;
const OUTAGE_MS = 500;

/** Three server processes on a throwaway PostgreSQL, and the ways to hurt them. */
export async function startCluster() {
  const postgres = await startPostgres();
  // Every fault makes the servers log errors, as they should.
  const launch = () =>
    launchServer({
      DATABASE_URL: postgres.url,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'fatal',
    });
  const servers = [];
  const addServer = async () => void servers.push(await launch());

  async function stop() {
    await Promise.all(servers.map(server => server.kill()));
    await postgres.stop();
  }

  const starts = await Promise.allSettled(
    Array.from({length: SERVER_COUNT}, addServer),
  );
  const failure = starts.find(({status}) => status === 'rejected');
  if (failure) {
    await stop();
    throw failure.reason;
  }

  async function query(sql, values) {
    const client = new pg.Client(postgres.url);
    await client.connect();
    return (await client.query(sql, values).finally(() => client.end())).rows;
  }

  return {
    servers,
    stop,
    query,
    cutConnections: () =>
      query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE backend_type = 'client backend' AND pid <> pg_backend_pid()`,
      ),
    async killServer(server) {
      servers.splice(servers.indexOf(server), 1);
      await server.kill();
      await addServer();
    },
    async crashDatabase() {
      await postgres.crash();
      await sleep(OUTAGE_MS);
      await postgres.restart();
    },
  };
}
