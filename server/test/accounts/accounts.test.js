import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {after, before, describe, test} from 'node:test';
import {SMTPServer} from 'smtp-server';
import {createMail} from '../../src/platform/mail.js';
import {startServer} from '../support/server.js';

const PASSWORD = 'a long enough password';
const NEW_PASSWORD = 'quite another password';
const MINUTE_MS = 60_000;

let server;
before(async () => {
  server = await startServer();
});
after(() => server.stop());

async function call(route, {as, body, headers} = {}) {
  const [method, path] = route.split(' ');
  const reply = await fetch(server.url + path, {
    method,
    body: JSON.stringify(body),
    headers: {
      ...(body && {'content-type': 'application/json'}),
      ...(as && {authorization: `Bearer ${as.accessToken}`}),
      ...headers,
    },
  });
  const json = await reply.text();
  return {
    status: reply.status,
    cookie: reply.headers.get('set-cookie'),
    ...(json && JSON.parse(json)),
  };
}

const statusOf = async (route, options) => (await call(route, options)).status;
const newEmail = () => `${randomUUID()}@example.com`;
const signUp = (fields, headers) =>
  call('POST /auth/signup', {
    body: {email: newEmail(), password: PASSWORD, country: 'IE', ...fields},
    headers,
  });
const signIn = (email, password = PASSWORD) =>
  call('POST /auth/login', {body: {email, password}});
const refresh = ({refreshToken}) =>
  call('POST /auth/refresh', {body: {refreshToken}});
const trader = balances =>
  call('POST /sandbox/users', {body: {password: PASSWORD, balances}});
const freeze = ({user}, frozen) =>
  server.ops.post(`/ops/users/${user.id}/freeze`, {frozen});
const mailTo = async ({user}) =>
  (await call(`GET /sandbox/mail?to=${user.email}`)).items;
const latestToken = async account =>
  /token=(\S+)/.exec((await mailTo(account))[0].text)[1];

describe('signing up and in', () => {
  test('an address is the same in any case, and has one account', async () => {
    const {user} = await signUp({email: ' Ada@Example.com ', country: 'gb'});
    assert.deepEqual(
      [user.email, user.country, user.displayCurrency, user.kycStatus],
      ['ada@example.com', 'GB', 'GBP', 'none'],
    );
    assert.deepEqual((await signIn('ADA@example.com')).user, user);
    assert.doesNotMatch(JSON.stringify(user), /password|argon/i);
    assert.equal((await signUp({email: 'ada@example.com'})).status, 409);
  });

  test('a bad field is named', async () => {
    for (const [field, value] of [
      ['email', 'a@b.com, c@d.com'],
      ['password', 'too short'],
      ['country', 'US'],
    ]) {
      const {status, error} = await signUp({[field]: value});
      assert.deepEqual([status, error.field], [400, field]);
    }
  });

  test('guesses are throttled alike with and without an account', async () => {
    const {user} = await signUp();
    async function guessAt(email) {
      const replies = await Promise.all(
        Array.from({length: 12}, () => signIn(email, 'not the password')),
      );
      return replies
        .map(({status, error}) => `${status} ${error.message}`)
        .sort();
    }
    const answers = await guessAt(user.email);
    assert.deepEqual(await guessAt(newEmail()), answers);
    assert.equal(answers.filter(answer => answer.startsWith('401')).length, 10);
    assert.equal((await signIn(user.email)).status, 429);
    server.parts.clock.advance(16 * MINUTE_MS);
    assert.equal((await signIn(user.email)).status, 200);
  });

  test('a burst of right passwords is not throttled', async () => {
    const {user} = await signUp();
    const checks = Array.from({length: 15}, () =>
      server.parts.accounts.checkPassword(user.id, PASSWORD),
    );
    assert.ok((await Promise.all(checks)).every(Boolean));
  });
});

describe('tokens', () => {
  test('an access token expires, and a refresh replaces it', async () => {
    const account = await signUp();
    server.parts.clock.advance(16 * MINUTE_MS);
    assert.equal(await statusOf('GET /me', {as: account}), 401);
    assert.equal(await statusOf('GET /me', {as: await refresh(account)}), 200);
  });

  test('refreshes that overlap agree, but later reuse ends the sign-in', async () => {
    const account = await signUp();
    const [first, second] = await Promise.all([
      refresh(account),
      refresh(account),
    ]);
    assert.notEqual(first.refreshToken, account.refreshToken);
    assert.equal(second.refreshToken, first.refreshToken);
    server.parts.clock.advance(2 * MINUTE_MS);
    assert.equal((await refresh(account)).status, 401);
    assert.equal((await refresh(first)).status, 401);
    assert.equal(await statusOf('GET /me', {as: first}), 401);
  });

  test('an altered token is refused and ends nothing', async () => {
    const account = await signUp();
    for (const refreshToken of [
      account.refreshToken.replace('.0.', '.1.'),
      account.accessToken,
      '',
    ]) {
      assert.equal((await refresh({refreshToken})).status, 401);
    }
    const as = {accessToken: account.accessToken.replace(/[^.]+$/, '')};
    assert.equal(await statusOf('GET /me', {as}), 401);
    assert.equal((await refresh(account)).status, 200);
  });

  test('signing out ends that sign-in only', async () => {
    const phone = await signUp();
    const tablet = await signIn(phone.user.email);
    await call('POST /auth/logout', {body: {refreshToken: phone.refreshToken}});
    assert.equal(await statusOf('GET /me', {as: phone}), 401);
    assert.equal(await statusOf('GET /me', {as: tablet}), 200);
  });

  test('a browser holds its refresh token in a cookie that only our origin can use', async () => {
    const mode = {'x-session-transport': 'cookie'};
    const {cookie, refreshToken} = await signUp({}, mode);
    assert.equal(refreshToken, undefined);
    assert.match(cookie, /HttpOnly.*SameSite=Strict/);
    const from = origin => ({
      headers: {...mode, origin, cookie: cookie.split(';')[0]},
    });
    assert.equal(
      await statusOf('POST /auth/refresh', from('https://other.example')),
      403,
    );
    assert.equal(await statusOf('POST /auth/refresh', from(server.url)), 200);
    assert.match(
      (await call('POST /auth/logout', from(server.url))).cookie,
      /^refresh_token=;/,
    );
    assert.equal(await statusOf('POST /auth/refresh', from(server.url)), 401);
  });

  test('each kind of route admits only its own callers', async () => {
    const as = await signUp();
    const tryDeposit = async () =>
      (await call('POST /deposits', {as, body: {}})).error.code;
    assert.equal(await statusOf('GET /notifications'), 401);
    assert.equal(await statusOf('GET /ops/tickets', {as}), 401);
    assert.equal(await tryDeposit(), 'not_verified');
    await freeze(as, true);
    assert.equal(await tryDeposit(), 'account_frozen');
    assert.equal((await call('GET /me', {as})).frozen, true);
  });
});

describe('e-mail links', () => {
  const confirm = (as, token) =>
    call('POST /auth/confirm-email', {as, body: {token}});
  const forget = ({user}) =>
    statusOf('POST /auth/forgot-password', {body: {email: user.email}});
  const reset = token =>
    statusOf('POST /auth/reset-password', {
      body: {token, password: NEW_PASSWORD},
    });

  async function forgetful() {
    const account = await signUp();
    await confirm(account, await latestToken(account));
    await forget(account);
    return {account, token: await latestToken(account)};
  }

  test('an unconfirmed address gives its reader nothing', async () => {
    const account = await signUp();
    const token = await latestToken(account);
    assert.equal(
      await forget(account),
      await forget({user: {email: newEmail()}}),
    );
    assert.equal((await mailTo(account)).length, 1);
    assert.equal((await confirm(await signUp(), token)).status, 400);
    assert.equal(await reset(token), 400);
    assert.equal((await confirm(account, token)).emailConfirmed, true);
  });

  test('a reset works once and signs out every device', async () => {
    const {account, token} = await forgetful();
    assert.deepEqual(
      (await Promise.all([reset(token), reset(token)])).sort(),
      [204, 400],
    );
    assert.equal(await statusOf('GET /me', {as: account}), 401);
    assert.equal((await signIn(account.user.email)).status, 401);
    assert.equal((await signIn(account.user.email, NEW_PASSWORD)).status, 200);
  });

  test('a reset link lasts an hour', async () => {
    const {token} = await forgetful();
    server.parts.clock.advance(61 * MINUTE_MS);
    assert.equal(await reset(token), 400);
  });
});

test('the inbox keeps everything, and a toggle stops only the banner', async () => {
  const as = await signUp();
  const {db, notifications} = server.parts;
  await call('PATCH /me', {as, body: {notifications: {alert: false}}});
  const user = await call('PATCH /me', {
    as,
    body: {favourites: ['BTC'], kycStatus: 'verified'},
  });
  assert.deepEqual([user.favourites, user.kycStatus], [['BTC'], 'none']);
  for (const type of ['order', 'alert']) {
    await db.transaction(tx =>
      notifications.notify(tx, user.id, {type, title: type, body: type}),
    );
  }
  const {items} = await call('GET /notifications', {as});
  assert.deepEqual(
    items.map(({type, push}) => [type, push]),
    [
      ['alert', false],
      ['order', true],
    ],
  );
  await call('POST /notifications/read', {
    as: await signUp(),
    body: {ids: [items[1].id]},
  });
  const read = async body =>
    (await call('POST /notifications/read', {as, body})).unreadCount;
  assert.equal(await read({ids: [items[0].id]}), 1);
  assert.equal(await read({}), 0);
});

describe('Acceptance 12: Account deletion', () => {
  const remove = (as, password = PASSWORD) =>
    call('DELETE /me', {as, body: {password}});

  test('is refused with funds, a pending deposit, a freeze or a wrong password', async () => {
    assert.equal(
      (await remove(await trader({BTC: '0.00000001'}))).error.code,
      'balance_not_zero',
    );
    const as = await trader();
    assert.equal(
      (await remove(as, 'not the password')).error.code,
      'confirmation_failed',
    );
    await call('POST /deposits', {
      as,
      body: {asset: 'EUR', amount: '20.00', method: 'card'},
      headers: {'idempotency-key': randomUUID()},
    });
    assert.match((await remove(as)).error.message, /under way/);
    await freeze(as, true);
    assert.equal((await remove(as)).error.code, 'account_frozen');
  });

  test('ends every sign-in and frees the address', async () => {
    const as = await signUp();
    await call('POST /device-tokens', {
      as,
      body: {token: 'abc', platform: 'ios'},
    });
    assert.equal((await remove(as)).status, 204);
    assert.equal((await refresh(as)).status, 401);
    assert.equal((await signIn(as.user.email)).status, 401);
    assert.equal((await signUp({email: as.user.email})).status, 201);
  });
});

test('mail that the SMTP server refuses is sent later, once', async t => {
  const received = [];
  let refusal = new Error('Try later');
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (address, session, done) => done(refusal),
    async onData(stream, session, done) {
      received.push(await text(stream));
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());

  const {db, clock, log} = server.parts;
  const jobs = new Map();
  const mail = createMail({
    db,
    clock,
    log,
    jobs: {every: (name, ms, run) => jobs.set(name, run)},
    settings: {
      smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}`,
      mailFrom: 'exchange@example.com',
    },
  });
  const send = jobs.get('send mail');
  await db.query('DELETE FROM mail');
  await mail.queue(db, {
    to: 'ada@example.com',
    subject: 'Hello',
    text: 'Hello',
  });
  await send();
  assert.equal(received.length, 0);
  refusal = undefined;
  clock.advance(6 * MINUTE_MS);
  await Promise.all([send(), send()]);
  clock.advance(6 * MINUTE_MS);
  await send();
  assert.equal(received.length, 1);
  assert.match(received[0], /^To: ada@example.com/m);
});
