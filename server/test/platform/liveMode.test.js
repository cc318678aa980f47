import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {after, before, describe, it} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {freePort} from '../../../testing/freePort.js';
import {readSettings} from '../../src/settings.js';
import {createDatabase, startServer} from '../support/server.js';

const ECB_FILE = `<Envelope><Cube><Cube time="${new Date().toISOString().slice(0, 10)}">
  <Cube currency="GBP" rate="0.85"/></Cube></Cube></Envelope>`;
const skip = !process.env.TEST_DATABASE_URL && 'Live mode needs PostgreSQL';

async function listen(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${server.address().port}`;
}

describe('Live settings', () => {
  it('lists all that is missing at once', () => {
    const needed =
      `DATABASE_URL SMTP_URL MAIL_FROM SUPPORT_EMAIL SKRILL_MERCHANT_ID SKRILL_EMAIL
      SKRILL_SECRET_WORD SKRILL_API_PASSWORD EXCHANGE_SECRET OPS_TOKEN PUBLIC_URL`.split(
        /\s+/,
      );
    assert.throws(
      () => readSettings({EXCHANGE_MODE: 'live'}),
      ({message}) => needed.every(name => message.includes(`- ${name} `)),
    );
  });

  it('refuses weak secrets and an address without HTTPS, and does not print them', () => {
    const weak = {
      EXCHANGE_SECRET: 'a'.repeat(40),
      OPS_TOKEN: 'hunter2',
      PUBLIC_URL: 'http://127.0.0.1',
    };
    assert.throws(
      () => readSettings({EXCHANGE_MODE: 'live', ...weak}),
      ({message}) =>
        Object.entries(weak).every(
          ([name, value]) => message.includes(name) && !message.includes(value),
        ),
    );
  });
});

describe('Live mode, against local stand-ins', {skip, timeout: 120_000}, () => {
  const ecb = createServer((request, response) => response.end(ECB_FILE));
  let provider, database, liveSettings, server;

  before(async () => {
    // A sandbox on a database of its own plays Skrill.
    provider = await startServer();
    const {skrill} = provider.parts.settings;
    database = await createDatabase();
    liveSettings = {
      EXCHANGE_MODE: 'live',
      EXCHANGE_SECRET: randomBytes(32).toString('hex'),
      PUBLIC_URL: 'https://127.0.0.1',
      ECB_URL: `http://${await listen(ecb)}`,
      // Nothing here sends mail.
      SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
      MAIL_FROM: 'exchange@example.com',
      SUPPORT_EMAIL: 'support@example.com',
      SKRILL_CHECKOUT_URL: skrill.checkoutUrl,
      SKRILL_API_URL: skrill.apiUrl,
      SKRILL_MERCHANT_ID: skrill.merchantId,
      SKRILL_EMAIL: skrill.email,
      SKRILL_SECRET_WORD: skrill.secretWord,
      SKRILL_API_PASSWORD: skrill.apiPassword,
    };
    server = await startServer({...liveSettings, ...database.settings});
  });

  after(async () => {
    await server.stop();
    await Promise.all([provider.stop(), database.remove()]);
    ecb.close();
  });

  it('has none of the sandbox’s routes', async () => {
    const {paths} = await provider.api.get('/openapi.json');
    const sandboxPaths = Object.keys(paths).filter(path =>
      path.startsWith('/sandbox/'),
    );
    assert.ok(sandboxPaths.length > 0);
    for (const path of [...sandboxPaths, '/sandbox/skrill/checkout']) {
      await assert.rejects(server.api.get(path), {status: 404});
      await assert.rejects(server.api.post(path, {}), {status: 404});
    }
  });

  it('refuses a sandbox’s database, and a sandbox refuses its database', async () => {
    const DATABASE_URL = provider.parts.settings.databaseUrl;
    await assert.rejects(
      startServer({...liveSettings, DATABASE_URL}),
      /belongs to sandbox mode/,
    );
    await assert.rejects(
      startServer(database.settings),
      /belongs to live mode/,
    );
  });

  it('takes its rate from the ECB', async ({signal}) => {
    while (!server.parts.market.rate()) await sleep(50, undefined, {signal});
    assert.equal((await server.api.get('/rates')).rates.GBP, '0.85');
  });
});
