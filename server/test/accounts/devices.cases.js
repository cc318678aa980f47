import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  NEW_PASSWORD,
  PASSWORD,
  call,
  forgetful,
  mailTo,
  refresh,
  reset,
  signIn,
  signOut,
  signUp,
  statusOf,
  trader,
} from './support.js';

const FIREFOX =
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:128.0) Gecko/20100101 Firefox/128.0';

const on = ({user}, headers) => signIn(user.email, PASSWORD, {headers});
const change = (as, newPassword, password = PASSWORD) =>
  call('POST /me/password', {as, body: {password, newPassword}});

export function describeDevices() {
  describe('devices', () => {
    test('are listed in our own words, and each can be ended', async () => {
      const as = await trader();
      const laptop = await on(as, {'user-agent': FIREFOX});
      await on(as, {'user-agent': 'okhttp/4.12.0'});
      await on(as, {'user-agent': 'Exchange/1 CFNetwork/1494 Darwin/23.4.0'});
      await on(as, {'user-agent': 'Call 0800 for help/1 now'});
      const {items} = await as.api.get('/me/sessions');
      assert.deepEqual(
        items.map(({current, device}) => [current, device]),
        [
          [true, 'Unknown device'],
          [false, 'Unknown device'],
          [false, 'iPhone or iPad app'],
          [false, 'Android app'],
          [false, 'Firefox on Windows'],
        ],
      );

      await as.api.delete(`/me/sessions/${items[4].id}`);
      assert.equal(await statusOf('GET /me', {as: laptop}), 401);
      assert.equal((await refresh(laptop)).status, 401);
      assert.match((await mailTo(as))[0].text, /Firefox on Windows/);
      assert.equal((await as.api.get('/me/sessions')).items.length, 4);
      await as.api.delete('/me/sessions');
      assert.deepEqual((await as.api.get('/me/sessions')).items, [items[0]]);
    });

    test('a new one is mailed about, and again once the owner has ended it', async () => {
      const as = await trader();
      const laptop = {'user-agent': FIREFOX, 'x-device-id': 'laptop'};
      const warnings = async () =>
        (await mailTo(as)).filter(({subject}) => /new device/.test(subject))
          .length;
      await signOut(await on(as, laptop));
      await on(as, laptop);
      assert.equal(await warnings(), 1);
      await as.api.delete('/me/sessions');
      await on(as, laptop);
      await on(as, {'user-agent': FIREFOX});
      assert.equal(await warnings(), 3);
    });

    test('an unconfirmed address hears nothing of them, nor of a new password', async () => {
      const as = await signUp();
      await on(as);
      assert.equal((await change(as, NEW_PASSWORD)).status, 200);
      assert.equal((await mailTo(as)).length, 1);
    });
  });

  describe('choosing a password', () => {
    test('a change needs the old one, and ends other sign-ins and reset links', async () => {
      const {account: as, token} = await forgetful();
      const other = await on(as);
      assert.equal(
        (await change(as, NEW_PASSWORD, 'wrong')).error.field,
        'password',
      );
      assert.equal((await change(as, PASSWORD)).error.field, 'newPassword');
      assert.equal((await change(as, NEW_PASSWORD)).status, 200);
      assert.equal(await statusOf('GET /me', {as}), 200);
      assert.equal(await statusOf('GET /me', {as: other}), 401);
      assert.equal(await reset(token, `not ${NEW_PASSWORD}`), 400);
      assert.equal((await on(as)).status, 401);
      assert.equal((await signIn(as.user.email, NEW_PASSWORD)).status, 200);
    });

    test('a common one is refused everywhere', async () => {
      const {account, token} = await forgetful();
      for (const password of [
        '1234567890',
        'QwertyUiop',
        'Password123!',
        'sunshine2027',
      ]) {
        for (const {error} of [
          await signUp({password}),
          await change(account, password),
          await call('POST /auth/reset-password', {body: {token, password}}),
          await call('POST /sandbox/users', {body: {password}}),
        ])
          assert.match(error.message, /most common/, password);
      }
      for (const password of ['correct horse battery', 'play-money'])
        assert.equal((await signUp({password})).status, 201);
    });
  });
}
