import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {startServer} from './server.js';

export const ECB_RATE = '0.86665';
const OPERATORS_TEXT = `${import.meta.dirname}/operatorsText.txt`;

async function listen(listener) {
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(listener.server ?? listener).address().port}`;
}

/** Skrill, the ECB and a mail server on this machine, with the live `settings` that point at them. */
export async function startStandIns() {
  const today = new Date().toISOString().slice(0, 10);
  const ecb = createServer((request, reply) =>
    reply.end(
      `<Envelope><Cube><Cube time="${today}"><Cube currency="GBP" rate="${ECB_RATE}"/></Cube></Cube></Envelope>`,
    ),
  );
  const mail = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, {envelope}, done) {
      mail.push({to: envelope.rcptTo[0].address, source: await text(stream)});
      done();
    },
  });
  // A sandbox on a database of its own plays Skrill.
  const sandbox = await startServer();
  const {skrill} = sandbox.parts.settings;

  return {
    sandbox,
    mailTo: address => mail.filter(({to}) => to === address),
    settings: {
      EXCHANGE_MODE: 'live',
      EXCHANGE_SECRET: randomBytes(32).toString('hex'),
      PUBLIC_URL: 'https://127.0.0.1',
      TRUST_PROXY: 'none',
      ECB_URL: `http://${await listen(ecb)}`,
      SMTP_URL: `smtp://${await listen(smtp)}`,
      MAIL_FROM: 'exchange@example.com',
      SUPPORT_EMAIL: 'support@example.com',
      COMPANY_NAME: 'Stand-in <b>Markets</b> GmbH',
      COMPANY_ADDRESS: 'Ring 1, 1010 Wien',
      COMPANY_REGISTRATION: 'FN 000000a',
      TERMS_FILE: OPERATORS_TEXT,
      PRIVACY_FILE: OPERATORS_TEXT,
      SKRILL_CHECKOUT_URL: skrill.checkoutUrl,
      SKRILL_API_URL: skrill.apiUrl,
      SKRILL_MERCHANT_ID: skrill.merchantId,
      SKRILL_EMAIL: skrill.email,
      SKRILL_SECRET_WORD: skrill.secretWord,
      SKRILL_API_PASSWORD: skrill.apiPassword,
    },
    /** Has Skrill's reports go to `live`, as the proxy at the public address would. */
    reportTo(live) {
      skrill.apiUrl = live.url;
      sandbox.parts.settings.publicUrl = live.parts.settings.publicUrl;
    },
    async stop() {
      await sandbox.stop();
      ecb.close();
      smtp.close();
    },
  };
}
