import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  MINUTE_MS,
  PASSWORD,
  confirm,
  forget,
  latestToken,
  newEmail,
  server,
  signIn,
  signUp,
} from './support.js';

export const describeThrottling = () =>
  describe('throttling', () => {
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
      assert.equal(
        answers.filter(answer => answer.startsWith('401')).length,
        10,
      );
      assert.equal((await signIn(user.email)).status, 429);
      server.parts.clock.advance(16 * MINUTE_MS);
      assert.equal((await signIn(user.email)).status, 200);
    });

    test('guesses spread over accounts stop a network, but not a device that has signed in before', async () => {
      const known = {headers: {'x-device-id': 'phone'}};
      const {user} = await signUp({}, known);
      for (let tens = 0; tens < 20; tens++)
        await Promise.all(Array.from({length: 10}, () => signIn(newEmail())));
      assert.equal((await signIn(user.email)).status, 429);
      assert.equal((await signIn(user.email, PASSWORD, known)).status, 200);
      server.parts.clock.advance(16 * MINUTE_MS);

      for (let guess = 0; guess < 11; guess++)
        await signIn(user.email, 'wrong');
      assert.equal((await signIn(user.email, PASSWORD, known)).status, 200);
    });

    test('a burst of right passwords is not throttled', async () => {
      const {user} = await signUp();
      const checks = Array.from({length: 15}, () =>
        server.parts.accounts.checkPassword(user.id, PASSWORD),
      );
      assert.ok((await Promise.all(checks)).every(Boolean));
    });

    test('a forwarded address is not believed unless its proxy is trusted', async () => {
      const email = newEmail();
      const guessFrom = host =>
        signIn(email, 'not the password', {from: `203.0.113.${host}`});
      for (let host = 1; host <= 10; host++) await guessFrom(host);
      assert.equal((await guessFrom(11)).status, 429);
    });

    test('reset links are throttled alike with and without an account', async () => {
      const account = await signUp();
      await confirm(account, await latestToken(account));
      for (const asker of [account, {user: {email: newEmail()}}]) {
        const statuses = [];
        while (statuses.length < 6) statuses.push(await forget(asker));
        assert.deepEqual(statuses, [204, 204, 204, 204, 204, 429]);
      }
    });

    test('sign-up tells a network of twenty taken addresses, then refuses taken and free alike', async () => {
      server.parts.clock.advance(16 * MINUTE_MS);
      const taken = [];
      while (taken.length < 23) taken.push((await signUp()).user.email);
      // Asking again about one address reveals nothing more.
      for (let repeat = 0; repeat < 3; repeat++)
        assert.equal((await signUp({email: taken[0]})).status, 409);

      const replies = await Promise.all(
        taken.slice(1).map(email => signUp({email})),
      );
      assert.equal(replies.filter(({status}) => status === 409).length, 19);
      for (const email of [taken[0], newEmail()])
        assert.equal((await signUp({email})).status, 429);
      server.parts.clock.advance(16 * MINUTE_MS);
      assert.equal((await signUp()).status, 201);
    });
  });
