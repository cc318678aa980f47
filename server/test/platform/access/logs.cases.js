import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {symbols} from 'pino';
import {eventually} from '../../../../testing/eventually.js';
import {confirmed} from '../../../../testing/withdrawalCode.js';
import {sendingThrough} from '../../accounts/smtp.js';
import {
  NEW_PASSWORD,
  PASSWORD,
  call,
  forgetful,
  refresh,
  remove,
  reset,
  server,
  signIn,
  signUp,
} from '../../accounts/support.js';
import {BITCOIN, newTxHash} from '../../custody/support.js';
import {DETAILS, blankPhoto, formOf} from '../../identity/forms.js';
import {connect} from '../../market/support.js';
import {DEPOSIT, customerWithEverything} from './belongings.js';

const PROJECT_PATH = new URL('../../../..', import.meta.url).pathname;
const CLIENT_ADDRESS = '198.51.100.77';
const PRIVATE_WORDS = 'something private';
/** An e-mail address, an access token, a password's hash, and a signature or secret in hex. */
const TELLTALES = /\w@\w|eyJ|\$argon2|[\da-f]{32}/i;

/** Turns the log up, by default as far as it goes, and gives a function that reads it. */
function recordLog(t, wanted = 'trace') {
  const {log} = server.parts;
  const {level} = log;
  const write = t.mock.method(log[symbols.streamSym], 'write', () => true);
  log.level = wanted;
  t.after(() => (log.level = level));
  return () => write.mock.calls.map(({arguments: [line]}) => line).join('');
}

function assertClean(log, secrets = []) {
  const {opsToken, skrill} = server.parts.settings;
  // Stack traces hold the checkout's path, which may look like anything.
  const lines = log.replaceAll(PROJECT_PATH, '').split('\n');
  const everSecret = [
    opsToken,
    skrill.secretWord,
    skrill.apiPassword,
    PASSWORD,
    CLIENT_ADDRESS,
    PRIVATE_WORDS,
  ];
  for (const secret of [...everSecret, ...secrets])
    assert.equal(
      lines.find(line => line.includes(secret)),
      undefined,
    );
  assert.equal(
    lines.find(line => TELLTALES.test(line)),
    undefined,
  );
}

/** Makes the database refuse a column's every value, quoting it in the error. */
async function breakColumn(t, table, column) {
  const {db} = server.parts;
  await db.script(
    `ALTER TABLE ${table} ADD CONSTRAINT broken CHECK (${column}::integer > 0) NOT VALID`,
  );
  t.after(() => db.script(`ALTER TABLE ${table} DROP CONSTRAINT broken`));
}

export const describeLogs = () =>
  describe('the log holds no secret, token or personal data', () => {
    test('after a customer’s whole journey', async t => {
      const readLog = recordLog(t);
      const {account, token} = await forgetful();
      await call(`GET /app/reset-password?token=${token}`);
      await reset(token);
      await signIn(account.user.email, PASSWORD, {from: CLIENT_ADDRESS});
      const as = await refresh(await signIn(account.user.email, NEW_PASSWORD));
      await connect(server.url, as.accessToken);
      const photo = await blankPhoto(64, 64);
      const {id} = await call('POST /kyc', {
        as,
        body: formOf({document: photo, selfie: photo}),
      });
      await server.ops.get(`/ops/kyc/${id}/photos/selfie`);
      await server.ops.post(`/ops/kyc/${id}/decision`, {
        status: 'rejected',
        reason: PRIVATE_WORDS,
      });
      await remove(as, NEW_PASSWORD);

      const customer = await customerWithEverything();
      const {ids, keys, api} = customer;
      const {id: walletDeposit} = await api.post('/deposits', {
        ...DEPOSIT,
        method: 'skrill',
      });
      for (const reference of [ids.order, walletDeposit])
        await server.api.post('/sandbox/payments', {
          reference,
          outcome: 'paid',
        });
      const payout = await api.post('/withdrawals', {
        ...DEPOSIT,
        method: 'skrill',
        password: PASSWORD,
      });
      await confirmed(customer, payout);
      const {address} = await api.get('/deposit-addresses/BTC');
      await server.ops.post('/ops/transfers', {
        asset: 'BTC',
        amount: '1',
        address,
        txHash: newTxHash(),
        status: 'confirmed',
      });
      await server.ops.post(`/ops/withdrawals/${payout.id}/release`, {});

      await eventually(() =>
        assert.match(readLog(), /"route":"\/ops\/withdrawals/),
      );
      assertClean(readLog(), [
        token,
        NEW_PASSWORD,
        as.refreshToken,
        keys.quote,
        keys.device,
        keys.emailLink,
        keys.approval.challenge,
        BITCOIN,
        DETAILS.legalName,
        DETAILS.dob,
        DETAILS.addressLine,
      ]);
    });

    test('but says, at its default level, which photo staff viewed', async t => {
      const readLog = recordLog(t, 'warn');
      const photo = await blankPhoto(64, 64);
      const {id} = await call('POST /kyc', {
        as: await signUp(),
        body: formOf({document: photo, selfie: photo}),
      });
      await server.ops.get(`/ops/kyc/${id}/photos/selfie`);
      await eventually(() =>
        assert.match(readLog(), new RegExp(`"id":"${id}","name":"selfie"`)),
      );
      assertClean(readLog());
    });

    test('after bad requests, and failures of the database, the mail server and Skrill', async t => {
      const readLog = recordLog(t);
      const as = await customerWithEverything();
      const from = CLIENT_ADDRESS;
      await call(`GET /nowhere/${as.user.email}?token=${as.accessToken}`, {
        from,
      });
      await call(`GET /orders/${as.user.email}%zz`, {as, from});
      await fetch(`${server.url}/auth/login`, {
        method: 'POST',
        headers: {'content-type': 'application/json'},
        body: `{"password": ${PASSWORD}`,
      });

      const post = await sendingThrough(t, {
        onRcptTo: ({address}, session, done) =>
          done(new Error(`<${address}> is unknown`)),
      });
      await post(as.user.email);
      await server.parts.queue.runDue();

      const realFetch = fetch;
      t.mock.method(globalThis, 'fetch', (url, options) =>
        String(url).endsWith('query.pl')
          ? Promise.reject(new TypeError(`Could not send ${options.body}`))
          : realFetch(url, options),
      );
      await server.api.post('/sandbox/payments', {
        reference: as.ids.deposit,
        outcome: 'paid',
      });

      await breakColumn(t, 'users', 'email');
      await breakColumn(t, 'tickets', 'subject');
      const failures = [
        await signUp({}, {from}),
        await call('POST /tickets', {
          as,
          from,
          body: {subject: PRIVATE_WORDS, body: PRIVATE_WORDS},
        }),
      ];
      for (const {status, error} of failures)
        assert.deepEqual([status, error.code], [500, 'server_error']);

      for (const failure of [
        /"code":"22P02"/,
        /Mail was not sent/,
        /could not be confirmed/,
      ])
        assert.match(readLog(), failure);
      assertClean(readLog());
    });
  });
