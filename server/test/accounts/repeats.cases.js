import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import {
  PASSWORD,
  call,
  forgetful,
  newEmail,
  remove,
  reset,
  server,
  signIn,
  signUp,
  statusOf,
} from './support.js';

/** Sends a request whose work is done, but whose reply never comes. */
async function loseReply(route, send) {
  await server.api.post('/sandbox/faults', {fault: 'lose_reply', route});
  await assert.rejects(send(), /fetch failed/);
}

export const describeRepeats = () =>
  describe('a lost reply or a second device', () => {
    test('a repeated sign-up signs in, but only with its key and its password', async () => {
      const email = newEmail();
      const options = {headers: {'idempotency-key': randomUUID()}};
      await loseReply('POST /auth/signup', () => signUp({email}, options));
      const again = await signUp({email}, options);
      assert.deepEqual([again.status, again.user.email], [200, email]);
      assert.equal(await statusOf('GET /me', {as: again}), 200);
      assert.equal((await signUp({email})).error.code, 'email_taken');
      const guess = await signUp({email, password: `not ${PASSWORD}`}, options);
      assert.equal(guess.error.code, 'email_taken');
    });

    test('a repeated reset succeeds, and signs nobody out again', async () => {
      const {account, token} = await forgetful();
      await loseReply('POST /auth/reset-password', () =>
        reset(token, 'my newest password'),
      );
      const as = await signIn(account.user.email, 'my newest password');
      assert.equal(await reset(token, 'my newest password'), 204);
      assert.equal(await statusOf('GET /me', {as}), 200);
    });

    test('a repeated deletion succeeds', async () => {
      const as = await signUp();
      await loseReply('DELETE /me', () => remove(as));
      assert.equal((await remove(as)).status, 204);
      assert.equal(await statusOf('GET /me', {as}), 401);
    });

    test('changes made together on two devices all hold', async () => {
      const phone = await signUp();
      const tablet = await signIn(phone.user.email);
      const [first, second] = Object.keys(phone.user.notifications);
      const mute = (as, type) =>
        call('PATCH /me', {as, body: {notifications: {[type]: false}}});
      await call('PUT /me/favourites/ADA', {as: phone});
      await Promise.all([
        call('PUT /me/favourites/BTC', {as: phone}),
        call('PUT /me/favourites/BTC', {as: tablet}),
        call('PUT /me/favourites/ETH', {as: tablet}),
        call('DELETE /me/favourites/ADA', {as: tablet}),
        mute(phone, first),
        mute(tablet, second),
      ]);
      const {favourites, notifications} = await call('GET /me', {as: phone});
      assert.deepEqual(favourites.toSorted(), ['BTC', 'ETH']);
      assert.deepEqual(
        [notifications[first], notifications[second]],
        [false, false],
      );
    });
  });
