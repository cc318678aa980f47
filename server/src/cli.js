#!/usr/bin/env node
import {createRequire} from 'node:module';
import {Command} from 'commander';
import {opsCommand} from './operations/cli/commands.js';
import {readSettings} from './settings.js';

const {version} = createRequire(import.meta.url)('../../package.json');

const LONGEST_DRAIN_MS = 25_000;

/** What is cut off at the deadline is as safe as after a crash, and other servers carry it on. */
async function drain(stop) {
  setTimeout(() => {
    console.error('Stopped with work still under way.');
    process.exit(1);
  }, LONGEST_DRAIN_MS);
  await stop();
  process.exit();
}

async function serve() {
  const settings = readSettings(process.env);
  // Loaded here so that the staff commands start quickly.
  const {startExchange} = await import('./main.js');
  const {url, stop} = await startExchange(settings);
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= drain(stop)));
  const token = process.env.OPS_TOKEN
    ? ''
    : `\nOperations token: ${settings.opsToken}`;
  console.log(
    `The exchange is ready in ${settings.mode} mode at ${url}/app/${token}`,
  );
}

try {
  await new Command('crypto-exchange')
    .description('Serve the exchange. Its settings are environment variables.')
    .version(version)
    .action(serve)
    .addCommand(opsCommand())
    .parseAsync();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
