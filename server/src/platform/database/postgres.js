import {setTimeout as sleep} from 'node:timers/promises';
import {MINUTE_MS} from '@exchange/core/durations';
import pg from 'pg';
import {COLUMN_PARSERS} from './columnParsers.js';
import {SESSION_SETTINGS} from './sessionSettings.js';

const POOL_SIZE = 20;
const BACKGROUND_POOL_SIZE = 5;
const CONNECT_TIMEOUT_MS = 10_000;
// The listening connection only reads, so nothing else would notice that its far end has vanished.
const PROBE_AFTER_IDLE_MS = 10_000;
// A rush then finds its connections open and their statements prepared.
const IDLE_KEPT_MS = 10 * MINUTE_MS;
// A stalled server must lose its locks before the prices waiting behind them go stale.
const STALLED_TRANSACTION_MS = 20_000;
const LOCK_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 15_000;
const BACKGROUND_STATEMENT_TIMEOUT_MS = MINUTE_MS;
const RECONNECT_AFTER_MS = 500;

const types = {
  getTypeParser: (id, format) =>
    COLUMN_PARSERS[id] ?? pg.types.getTypeParser(id, format),
};

// A named statement is prepared once for each connection.
const statementNames = new Map();
function nameOf(sql) {
  if (!statementNames.has(sql))
    statementNames.set(sql, `s${statementNames.size}`);
  return statementNames.get(sql);
}

const connectionOver = client => ({
  query: async (text, values) =>
    (await client.query({name: nameOf(text), text, values})).rows,
  script: async sql => [await client.query(sql)].flat().at(-1),
});

function openPool(options, noteLoss) {
  const pool = new pg.Pool({...options, idleTimeoutMillis: IDLE_KEPT_MS});
  pool.on('error', noteLoss);
  pool.on('connect', client => client.on('error', noteLoss));

  async function reserve(work) {
    const client = await pool.connect().catch(error => {
      throw Object.assign(error, {isUnreachable: true});
    });
    try {
      const result = await work(connectionOver(client));
      client.release();
      return result;
    } catch (error) {
      // After a fatal error the connection is about to close, and must not be handed on.
      client.release(error.severity === 'FATAL');
      throw error;
    }
  }

  return {
    query: (sql, values) =>
      reserve(connection => connection.query(sql, values)),
    script: sql => reserve(connection => connection.script(sql)),
    reserve,
    end: () => pool.end(),
  };
}

export function openEngine({settings, log}) {
  const options = {
    connectionString: settings.databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
    idle_in_transaction_session_timeout: STALLED_TRANSACTION_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_AFTER_IDLE_MS,
    types,
  };
  const noteLoss = err => log.warn({err}, 'A database connection was lost');
  const foreground = openPool({...options, max: POOL_SIZE}, noteLoss);
  const background = openPool(
    {
      ...options,
      max: BACKGROUND_POOL_SIZE,
      statement_timeout: BACKGROUND_STATEMENT_TIMEOUT_MS,
    },
    noteLoss,
  );
  let listener;
  let isClosed = false;

  async function listen(channel, onPayload, onReconnect) {
    const connect = async () => {
      listener = new pg.Client(options);
      listener.on('error', noteLoss);
      listener.on('notification', ({payload}) => onPayload(payload));
      await listener.connect();
      await listener.query(`LISTEN ${channel}`);
      listener.once('end', reconnect);
    };
    async function reconnect() {
      if (!isClosed) await sleep(RECONNECT_AFTER_MS);
      if (!isClosed) await connect().then(onReconnect, reconnect);
    }
    await connect();
  }

  async function close() {
    isClosed = true;
    await Promise.all([listener?.end(), foreground.end(), background.end()]);
  }

  return {foreground, background, listen, close};
}
