import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {DAY_MS} from '@exchange/core/durations';
import {describeDeletion} from './deletion.cases.js';
import {describeEmailLinks} from './emailLinks.cases.js';
import {describeInbox} from './inbox.cases.js';
import {describeMail} from './mail.cases.js';
import {describeRepeats} from './repeats.cases.js';
import {describeThrottling} from './throttling.cases.js';
import {
  MINUTE_MS,
  call,
  freeze,
  refresh,
  server,
  shareServer,
  signIn,
  signOut,
  signUp,
  statusOf,
} from './support.js';

shareServer();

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

  test('an address that only looks the same is the same', async () => {
    const {user} = await signUp({email: 'zo\u200bë@example.com'});
    assert.equal(user.email, 'zoë@example.com');
    for (const email of [
      'zoe\u0308@example.com',
      '\u202azoë@exam\u00adple.com \u2060',
      'ｚoë＠example.com',
    ])
      assert.equal((await signUp({email})).status, 409);
  });

  test('an address has one account however its domain or a keyboard spells it', async () => {
    const {user} = await signUp({email: 'jo.o’neill@xn--bcher-kva.example'});
    assert.equal(user.email, "jo.o'neill@bücher.example");
    for (const email of [
      "Jo.O'Neill@Bücher.example",
      'jo.o’neill@xn—bcher-kva.example',
    ]) {
      assert.equal((await signUp({email})).status, 409);
      assert.equal((await signIn(email)).user.id, user.id);
    }
  });

  test('older accounts keep their spellings, even two of one mailbox', async () => {
    async function storedAs(email) {
      const {user} = await signUp();
      await server.parts.db.query('UPDATE users SET email = $2 WHERE id = $1', [
        user.id,
        email,
      ]);
      return user.id;
    }
    const idOf = async email => (await signIn(email)).user.id;

    const encoded = await storedAs('al@xn--bcher-kva.example');
    assert.equal(await idOf('al@bücher.example'), encoded);
    assert.equal((await signUp({email: 'al@bücher.example'})).status, 409);
    const readable = await storedAs('al@bücher.example');
    assert.equal(await idOf('Al@Bücher.example'), readable);
    assert.equal(await idOf('Al@xn--bcher-kva.example'), encoded);

    const curly = await storedAs('o’hara@example.com');
    assert.equal(await idOf("o'hara@example.com"), curly);
    const found = await server.ops.get("/ops/customer?who=o'hara@example.com");
    assert.equal(found.id, curly);
  });

  test('a bad field is named', async () => {
    for (const [field, value] of [
      ['email', 'a@b.com, c@d.com'],
      ['password', 'too short'],
      ['password', 'x'.repeat(1001)],
      ['country', 'US'],
    ]) {
      const {status, error} = await signUp({[field]: value});
      assert.deepEqual([status, error.field], [400, field]);
    }
  });
});

describe('tokens', () => {
  test('an access token expires, and a refresh replaces it', async () => {
    const account = await signUp();
    server.parts.clock.advance(16 * MINUTE_MS);
    assert.equal(await statusOf('GET /me', {as: account}), 401);
    assert.equal(await statusOf('GET /me', {as: await refresh(account)}), 200);
  });

  test('a sign-in lasts while it is used, and ends after 30 days without', async () => {
    const [used, idle] = [await signUp(), await signUp()];
    server.parts.clock.advance(29 * DAY_MS);
    const renewed = await refresh(used);
    server.parts.clock.advance(2 * DAY_MS);
    assert.equal((await refresh(renewed)).status, 200);
    assert.match((await refresh(idle)).error.message, /sign-in has ended/);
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
    await signOut(phone);
    assert.equal(await statusOf('GET /me', {as: phone}), 401);
    assert.equal(await statusOf('GET /me', {as: tablet}), 200);
  });

  test('a browser holds its refresh token in a cookie that only our origin can use', async () => {
    const mode = {'x-session-transport': 'cookie'};
    const {headers, refreshToken} = await signUp({}, {headers: mode});
    const cookie = headers.get('set-cookie');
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
      (await call('POST /auth/logout', from(server.url))).headers.get(
        'set-cookie',
      ),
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

describeThrottling();
describeEmailLinks();
describeRepeats();
describeInbox();
describeDeletion();
describeMail();
