// The server restarts when its source changes; the web app updates in place.
import {spawn} from 'node:child_process';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {ROOT} from './support/run.js';
import {ensureWebApp, VITE_CONFIG} from './support/webApp.js';

ensureWebApp();
const {createServer} = await import('vite');

const target = `http://127.0.0.1:${process.env.PORT ?? 8080}`;
const web = await createServer({
  configFile: path.join(ROOT, VITE_CONFIG),
  clearScreen: false,
  server: {host: '127.0.0.1', proxy: {'^/(?!app/)': {target, ws: true}}},
});
await web.listen();
const {origin} = new URL(web.resolvedUrls.local[0]);

const server = spawn(
  process.execPath,
  ['--watch', '--watch-preserve-output', 'server/src/cli.js'],
  {
    cwd: ROOT,
    stdio: ['inherit', 'pipe', 'inherit'],
    // Links in e-mails and returns from a payment lead back to the page that reloads.
    env: {...process.env, PUBLIC_URL: origin},
  },
);
// The server announces its own address, where the page would not update.
createInterface({input: server.stdout}).on('line', line =>
  console.log(line.replace(target, origin)),
);
process.once('exit', () => server.kill());
server.once('exit', () => web.close());
