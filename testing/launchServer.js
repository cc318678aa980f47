import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {cp, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {apiClient} from './apiClient.js';
import {whenOrphaned} from './whenOrphaned.js';

const SERVER_COMMAND = [
  process.execPath,
  path.resolve(import.meta.dirname, '../server/src/cli.js'),
];
const OPS_TOKEN = 'operations-token-for-tests-0123456789abcdef';
export const PASSWORD = 'correct horse battery';

export const TEST_SETTINGS = {
  EXCHANGE_MODE: 'sandbox',
  HOST: '127.0.0.1',
  PORT: '0',
  DATABASE_URL: undefined,
  LOG_LEVEL: 'error',
  RATE_LIMIT_PER_MINUTE: '1000000',
  OPS_TOKEN,
};

function addressOf(child) {
  return new Promise((resolve, reject) => {
    let output = '';
    child.stdout.on('data', function findAddress(chunk) {
      output += chunk;
      const [address] = output.match(/http:\/\/127\.0\.0\.1:\d+(?=\D)/) ?? [];
      if (!address) return;
      child.stdout.off('data', findAddress).pipe(process.stderr, {end: false});
      resolve(address);
    });
    child.once('error', reject);
    child.once('exit', code =>
      reject(
        new Error(
          `The server exited with ${code} before it was ready.\n${output}`,
        ),
      ),
    );
  });
}

/** Clients for a visitor and for staff, and a way to open a funded account. */
export function clientsOf(url, opsToken) {
  const api = apiClient(url);
  return {
    api,
    ops: apiClient(url, opsToken),
    async createUser(options) {
      const request = {password: PASSWORD, ...options};
      const account = await api.post('/sandbox/users', request);
      return {
        ...account,
        password: request.password,
        api: apiClient(url, account.accessToken),
      };
    },
  };
}

/**
 * Starts the sandbox as a process of its own, on a free port. `settings` are environment variables.
 * Unless they name a database it gets an embedded one, which is removed when it stops.
 */
export async function launchServer(
  settings = {},
  [program, ...args] = SERVER_COMMAND,
) {
  const folder = await mkdtemp(path.join(tmpdir(), 'exchange-data-'));
  const env = {...process.env, ...TEST_SETTINGS, DATA_DIR: folder, ...settings};
  if (env.TEST_DATA_TEMPLATE)
    await cp(env.TEST_DATA_TEMPLATE, folder, {recursive: true});

  const child = spawn(program, args, {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const callOff = whenOrphaned('kill -9 "$1"; rm -rf "$2"', [
    child.pid,
    folder,
  ]);
  const exited = once(child, 'exit').finally(() => {
    callOff();
    return rm(folder, {recursive: true, force: true});
  });
  /** Resolves with the exit code. */
  const endWith = signal => async () => {
    child.kill(signal);
    return (await exited)[0];
  };

  const url = await addressOf(child);
  return {
    url,
    pid: child.pid,
    ...clientsOf(url, env.OPS_TOKEN),
    stop: endWith('SIGTERM'),
    kill: endWith('SIGKILL'),
  };
}
