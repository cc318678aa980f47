import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  MINUTE_MS,
  NEW_PASSWORD,
  confirm,
  forget,
  forgetful,
  latestToken,
  mailTo,
  newEmail,
  reset,
  server,
  signIn,
  signUp,
  statusOf,
} from './support.js';

export const describeEmailLinks = () =>
  describe('e-mail links', () => {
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
      assert.equal(
        (await signIn(account.user.email, NEW_PASSWORD)).status,
        200,
      );
    });

    test('an address set by staff gets a link; the old one is told, and its links die', async () => {
      const {account, token} = await forgetful();
      const user = await server.ops.post(
        `/ops/users/${account.user.id}/email`,
        {email: newEmail()},
      );
      assert.equal(user.emailConfirmed, false);
      assert.equal(await reset(token), 400);
      assert.match((await mailTo(account))[0].subject, /address was changed/);
      const moved = await signIn(user.email);
      const {emailConfirmed} = await confirm(moved, await latestToken(moved));
      assert.equal(emailConfirmed, true);
    });

    test('a reset link lasts an hour', async () => {
      const {token} = await forgetful();
      server.parts.clock.advance(61 * MINUTE_MS);
      assert.equal(await reset(token), 400);
    });
  });
