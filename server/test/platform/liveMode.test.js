import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {apiClient} from '../../../testing/apiClient.js';
import {codeOf, turnOnSecondFactor} from '../../../testing/authenticator.js';
import {eventually} from '../../../testing/eventually.js';
import {drawPassport} from '../../src/sandbox/specimens/draw.js';
import {BITCOIN, newTxHash, refuses} from '../custody/support.js';
import {
  DETAILS,
  blankPhoto,
  passport,
  selfie,
  submit,
} from '../identity/forms.js';
import {createDatabase, startServer} from '../support/server.js';
import {ECB_RATE, startStandIns} from '../support/standIns.js';

const skip = !process.env.TEST_DATABASE_URL && 'Live mode needs PostgreSQL';
const LOGIN = {email: 'anna@example.com', password: 'a long enough password'};
const POOL_ADDRESS = 'ltc1qw508d6qejxtdg4y5r3zarvary0c5xw7kgmn4n9';
const LITECOIN = 'LVg2kJoFNg45Nbpy53h7Fe1wKyeXVRhMH9';
const CARD_BUY = {side: 'buy', fiatAmount: '50', payMethod: 'card'};

describe('two live servers, against local stand-ins', {skip}, () => {
  let standIns, sandbox, database, front, back;

  before(async () => {
    standIns = await startStandIns();
    ({sandbox} = standIns);
    database = await createDatabase();
    const start = () =>
      startServer({...standIns.settings, ...database.settings});
    [front, back] = await Promise.all([start(), start()]);
    standIns.reportTo(back);
    await eventually(async () =>
      assert.equal((await front.api.get('/rates')).rates.GBP, ECB_RATE),
    );
  });

  after(async () => {
    await Promise.all([front.stop(), back.stop()]);
    await Promise.all([standIns.stop(), database.remove()]);
  });

  const allMailIsSent = () =>
    eventually(async () =>
      assert.deepEqual(await front.parts.db.query('SELECT id FROM mail'), []),
    );

  async function lastLetter(to = LOGIN.email) {
    await allMailIsSent();
    const {source} = standIns.mailTo(to).at(-1);
    return source.replaceAll('=\r\n', '').replaceAll('=3D', '=');
  }

  test('have none of the sandbox’s routes', async () => {
    const {paths} = await sandbox.api.get('/openapi.json');
    const sandboxPaths = Object.keys(paths).filter(path =>
      path.startsWith('/sandbox/'),
    );
    assert.ok(sandboxPaths.length > 0);
    for (const path of [...sandboxPaths, '/sandbox/skrill/checkout']) {
      await assert.rejects(front.api.get(path), {status: 404});
      await assert.rejects(front.api.post(path, {}), {status: 404});
    }
  });

  test('refuse a sandbox’s database, and a sandbox refuses theirs', async () => {
    const DATABASE_URL = sandbox.parts.settings.databaseUrl;
    await assert.rejects(
      startServer({...standIns.settings, DATABASE_URL}),
      /belongs to sandbox mode/,
    );
    await assert.rejects(
      startServer(database.settings),
      /belongs to live mode/,
    );
  });

  test('are not joined by a server with another secret', () =>
    assert.rejects(
      startServer({
        ...standIns.settings,
        ...database.settings,
        EXCHANGE_SECRET: `${standIns.settings.EXCHANGE_SECRET}0`,
      }),
      /EXCHANGE_SECRET is not the one/,
    ));

  test('keep identity photos through a change of secret, and move them to the new key', async t => {
    const own = await createDatabase();
    t.after(own.remove);
    const OLD = standIns.settings.EXCHANGE_SECRET;
    const NEW = `${OLD}0`;
    async function withServer(secrets, work) {
      const server = await startServer({
        ...standIns.settings,
        ...own.settings,
        ...secrets,
      });
      return work(server).finally(server.stop);
    }
    const photo = await blankPhoto(64, 64);
    const login = {...LOGIN, email: 'rotated@example.com'};
    let path, stored, accessToken, factor;
    await withServer({}, async server => {
      await server.parts.jobs.stop();
      ({accessToken} = await server.api.post('/auth/signup', {
        ...login,
        country: 'DE',
      }));
      const {body} = await submit(
        server,
        {accessToken},
        {document: photo, selfie: photo},
      );
      await server.ops.post(`/ops/kyc/${body.id}/decision`, {
        status: 'verified',
      });
      path = `/ops/kyc/${body.id}/photos/selfie`;
      stored = await server.ops.get(path);
      const api = apiClient(server.url, accessToken);
      await server.ops.post(`/ops/users/${(await api.get('/me')).id}/email`, {
        email: login.email,
        confirmed: true,
      });
      factor = await turnOnSecondFactor({api, ...login});
    });
    await withServer(
      {EXCHANGE_SECRET: NEW, PREVIOUS_EXCHANGE_SECRET: OLD},
      async ({url, ops, parts}) => {
        await assert.rejects(apiClient(url, accessToken).get('/me'), {
          status: 401,
        });
        assert.deepEqual(await ops.get(path), stored);
        await eventually(async () =>
          assert.deepEqual(
            await parts.db.query(
              'SELECT generation FROM kyc_photos UNION SELECT generation FROM second_factors',
            ),
            [{generation: 1}],
          ),
        );
      },
    );
    await withServer({EXCHANGE_SECRET: NEW}, async ({api, ops}) => {
      assert.deepEqual(await ops.get(path), stored);
      for (const code of [
        codeOf(factor.uri, Date.now() + 30_000),
        factor.recoveryCodes[0],
      ])
        await api.post('/auth/login', {...login, code});
    });
    await assert.rejects(withServer({}), /EXCHANGE_SECRET is not the one/);
  });

  test('both stop taking a key the moment that one revokes it', async () => {
    const key = await back.ops.post('/ops/keys', {name: 'Ben', role: 'chain'});
    const count = () => apiClient(front.url, key.token).get('/ops/addresses');
    await count();
    await back.ops.delete(`/ops/keys/${key.id}`);
    await refuses(count(), 401, 'unauthenticated');
  });

  test('send each letter once between them', async () => {
    const to = 'many@example.com';
    const {db, mail} = front.parts;
    await db.transaction(async tx => {
      for (let n = 0; n < 20; n++)
        await mail.queue(tx, {to, subject: `Letter ${n}`, text: 'Hello'});
    });
    await allMailIsSent();
    const subjects = standIns
      .mailTo(to)
      .map(({source}) => source.match(/Letter \d+/)[0]);
    assert.deepEqual([subjects.length, new Set(subjects).size], [20, 20]);
  });

  // The customer talks to one server; staff, the price feed and Skrill to the other.
  test('take a user from sign-up through a card buy to a released withdrawal', async t => {
    const account = await front.api.post('/auth/signup', {
      ...LOGIN,
      country: 'AT',
    });
    const api = apiClient(front.url, account.accessToken);

    await t.test(
      'a specimen is rejected, and staff see the upload',
      async () => {
        const {body} = await submit(front, account, {
          document: await passport(sandbox),
          selfie: await selfie(sandbox, 'match'),
        });
        await eventually(async () =>
          assert.equal((await api.get('/kyc')).status, 'rejected'),
        );
        const [here, there] = await Promise.all(
          [front, back].map(({ops}) =>
            ops.get(`/ops/kyc/${body.id}/photos/selfie`),
          ),
        );
        assert.deepEqual(there, here);
        await back.ops.post(`/ops/kyc/${body.id}/decision`, {
          status: 'verified',
        });
      },
    );

    await t.test('an asset with no price or no addresses says so', async () => {
      assert.deepEqual((await api.get('/tickers')).items, []);
      assert.deepEqual((await api.get('/sparklines')).items, []);
      await refuses(
        api.post('/quotes', {pair: 'BTC-EUR', ...CARD_BUY}),
        503,
        'prices_unavailable',
      );
      for (const asset of ['BTC', 'XRP'])
        await refuses(
          api.get(`/deposit-addresses/${asset}`),
          422,
          'deposits_unavailable',
        );
      const metrics = await front.ops.get('/ops/metrics');
      assert.match(metrics, /price_age_seconds{pair="BTC-EUR"} \+Inf/);
      assert.match(metrics, /addresses_free{asset="BTC"} 0/);
    });

    await back.ops.post('/ops/prices', {
      ticks: [{pair: 'BTC-EUR', price: '60000', ts: new Date().toISOString()}],
    });
    const quote = await eventually(() =>
      api.post('/quotes', {pair: 'BTC-EUR', ...CARD_BUY}),
    );
    const order = await api.post('/orders', {quoteToken: quote.token});
    await sandbox.api.post('/sandbox/payments', {
      reference: order.id,
      outcome: 'paid',
    });
    assert.equal((await api.get(`/orders/${order.id}`)).status, 'filled');

    const withdraw = () =>
      api.post('/withdrawals', {
        asset: 'BTC',
        amount: '0.00080906',
        address: BITCOIN,
        password: LOGIN.password,
      });
    await refuses(withdraw(), 403, 'email_unconfirmed');
    const [, token] = (await lastLetter()).match(/token=(\S+)/);
    await api.post('/auth/confirm-email', {token});
    await refuses(withdraw(), 422, 'funds_on_hold');
    await back.parts.db.query(
      `UPDATE payments SET paid_at = paid_at - interval '72 hours'`,
    );
    const {id} = await withdraw();
    const [, code] = (await lastLetter()).match(/Your code is (\d+)/);
    await api.post(`/withdrawals/${id}/confirm`, {code});
    await back.ops.post(`/ops/withdrawals/${id}/release`, {
      txHash: 'ab'.repeat(32),
    });
    assert.equal((await api.get(`/withdrawals/${id}`)).status, 'sent');
    assert.deepEqual(await back.ops.get('/ops/audit'), {
      ok: true,
      problems: [],
    });

    await allMailIsSent();
    // The confirmation link, and the withdrawal's code and two notices.
    assert.equal(standIns.mailTo(LOGIN.email).length, 4);
  });

  test('show the operator’s own details and terms, not samples', async () => {
    const {company} = await front.api.get('/legal');
    assert.deepEqual(
      [company.name, company.isSample],
      [standIns.settings.COMPANY_NAME, false],
    );
    const {blocks, isSample} = await back.api.get('/legal/privacy');
    assert.deepEqual([blocks[0].text, isSample], ['Our rules', false]);
  });

  test('verify a home-made document, but release nothing to its holder', async () => {
    const email = 'forger@example.com';
    const account = await front.api.post('/auth/signup', {
      ...LOGIN,
      email,
      country: 'AT',
    });
    const api = apiClient(front.url, account.accessToken);
    const [, token] = (await lastLetter(email)).match(/token=(\S+)/);
    await api.post('/auth/confirm-email', {token});
    const {body: submission} = await submit(front, account, {
      document: await drawPassport({
        ...DETAILS,
        expiry: '2036-12-31',
        state: 'AUT',
      }),
      selfie: await selfie(sandbox, 'match'),
    });
    await eventually(async () =>
      assert.equal((await api.get('/kyc')).status, 'verified'),
    );

    const coins = {asset: 'LTC', amount: '5'};
    await back.ops.post('/ops/addresses', {
      asset: 'LTC',
      addresses: [POOL_ADDRESS],
    });
    const {address} = await api.get('/deposit-addresses/LTC');
    await back.ops.post('/ops/transfers', {
      ...coins,
      address,
      txHash: newTxHash(),
      status: 'confirmed',
    });
    const {id} = await api.post('/withdrawals', {
      ...coins,
      address: LITECOIN,
      password: LOGIN.password,
    });
    const [, code] = (await lastLetter(email)).match(/Your code is (\d+)/);
    await api.post(`/withdrawals/${id}/confirm`, {code});

    const release = () =>
      back.ops.post(`/ops/withdrawals/${id}/release`, {txHash: newTxHash()});
    await refuses(release(), 409, 'identity_unreviewed');
    const {timeline} = await back.ops.get(`/ops/customer?who=${id}`);
    assert.equal(
      timeline.find(({kind}) => kind === 'verifications').id,
      submission.id,
    );
    await back.ops.post(`/ops/kyc/${submission.id}/decision`, {
      status: 'rejected',
      reason: 'This is a drawing.',
    });
    await refuses(release(), 409, 'identity_unreviewed');
  });
});
