import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {test} from 'node:test';
import {SMTPServer} from 'smtp-server';
import {apiClient} from '../../../testing/apiClient.js';
import {passport, selfie, submit} from '../identity/forms.js';
import {eventually} from '../../../testing/eventually.js';
import {startServer} from '../support/server.js';

const skip = !process.env.TEST_DATABASE_URL && 'Live mode needs PostgreSQL';
const LOGIN = {email: 'anna@example.com', password: 'a long enough password'};

async function addressOf(t, listener) {
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  t.after(() => listener.close());
  return `127.0.0.1:${(listener.server ?? listener).address().port}`;
}

function ecbStandIn() {
  const today = new Date().toISOString().slice(0, 10);
  return createServer((request, reply) =>
    reply.end(
      `<Envelope><Cube><Cube time="${today}"><Cube currency="GBP" rate="0.86665"/></Cube></Cube></Envelope>`,
    ),
  );
}

const smtpStandIn = received =>
  new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, done) {
      received.push(await text(stream));
      done();
    },
  });

test(
  'live mode takes a user from sign-up through a card buy to a released withdrawal',
  {skip},
  async t => {
    const mail = [];
    // A sandbox lends its Skrill stand-in, and is told to report to the live server.
    const sandbox = await startServer();
    t.after(sandbox.stop);
    const {skrill} = sandbox.parts.settings;
    const live = await startServer({
      EXCHANGE_MODE: 'live',
      PUBLIC_URL: 'https://127.0.0.1',
      EXCHANGE_SECRET: randomBytes(32).toString('hex'),
      ECB_URL: `http://${await addressOf(t, ecbStandIn())}`,
      SMTP_URL: `smtp://${await addressOf(t, smtpStandIn(mail))}`,
      MAIL_FROM: 'exchange@example.com',
      SUPPORT_EMAIL: 'support@example.com',
      SKRILL_CHECKOUT_URL: skrill.checkoutUrl,
      SKRILL_API_URL: skrill.apiUrl,
      SKRILL_MERCHANT_ID: skrill.merchantId,
      SKRILL_EMAIL: skrill.email,
      SKRILL_SECRET_WORD: skrill.secretWord,
      SKRILL_API_PASSWORD: skrill.apiPassword,
    });
    t.after(live.stop);
    skrill.apiUrl = live.url;
    sandbox.parts.settings.publicUrl = live.parts.settings.publicUrl;
    await eventually(async () =>
      assert.equal((await live.api.get('/rates')).rates.GBP, '0.86665'),
    );

    const account = await live.api.post('/auth/signup', {
      ...LOGIN,
      country: 'AT',
    });
    const api = apiClient(live.url, account.accessToken);
    const photos = {
      document: await passport(sandbox),
      selfie: await selfie(sandbox, 'match'),
    };
    const submission = await submit(live, account, photos);
    await eventually(
      async () => assert.equal((await api.get('/kyc')).status, 'rejected'),
      2400,
    );
    await live.ops.post(`/ops/kyc/${submission.body.id}/decision`, {
      status: 'verified',
    });

    await live.ops.post('/ops/prices', {
      ticks: [{pair: 'BTC-EUR', price: '60000', ts: new Date().toISOString()}],
    });
    const quote = await api.post('/quotes', {
      pair: 'BTC-EUR',
      side: 'buy',
      fiatAmount: '50',
      payMethod: 'card',
    });
    const order = await api.post('/orders', {quoteToken: quote.token});
    await sandbox.api.post('/sandbox/payments', {
      reference: order.id,
      outcome: 'paid',
    });
    assert.equal((await api.get(`/orders/${order.id}`)).status, 'filled');

    const {id} = await api.post('/withdrawals', {
      asset: 'BTC',
      amount: '0.00080906',
      address: 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4',
      password: LOGIN.password,
    });
    await live.ops.post(`/ops/withdrawals/${id}/release`, {
      txHash: 'ab'.repeat(32),
    });
    assert.equal((await api.get(`/withdrawals/${id}`)).status, 'sent');
    assert.deepEqual(await live.ops.get('/ops/audit'), {
      ok: true,
      problems: [],
    });
    // The confirmation link, and the withdrawal's two notices.
    await eventually(() => assert.equal(mail.length, 3), 1200);
  },
);
