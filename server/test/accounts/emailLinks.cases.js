import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  MINUTE_MS,
  NEW_PASSWORD,
  PASSWORD,
  call,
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
  trader,
} from './support.js';

const checkLink = token => call('POST /auth/check-reset-link', {body: {token}});
const correct = (as, email, password = PASSWORD) =>
  call('POST /me/email', {as, body: {email, password}});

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
      assert.equal((await confirm(await signUp(), token)).status, 409);
      assert.equal(await reset(token), 400);
      assert.equal((await confirm(account, token)).emailConfirmed, true);
    });

    test('a confirmation link names the mismatch to another account, even a confirmed one', async () => {
      const [owner, {account: other}] = [await signUp(), await forgetful()];
      const token = await latestToken(owner);
      for (let time = 0; time < 2; time++) {
        const {error} = await confirm(other, token);
        assert.equal(error.code, 'wrong_account');
        assert.ok(error.message.includes(other.user.email));
        assert.equal((await confirm(owner, token)).emailConfirmed, true);
      }
    });

    test('a mistyped address can be corrected, until it is confirmed or funds have been held', async () => {
      const as = await signUp();
      const oldToken = await latestToken(as);
      const email = newEmail();
      assert.equal((await correct(as, email, 'not the password')).status, 403);
      assert.equal(
        (await correct(as, (await signUp()).user.email)).error.code,
        'email_taken',
      );
      assert.equal((await correct(as, email)).email, email);
      assert.equal((await correct(as, email)).email, email);
      assert.equal((await mailTo({user: {email}})).length, 1);
      assert.equal((await confirm(as, oldToken)).status, 400);
      await confirm(as, await latestToken({user: {email}}));
      assert.equal((await correct(as, newEmail())).email, email);

      const funded = await trader({EUR: '1'});
      await server.ops.post(`/ops/users/${funded.user.id}/email`, {
        email: newEmail(),
      });
      assert.match(
        (await correct(funded, newEmail())).error.message,
        /has held funds/,
      );
    });

    test('a confirmed address changes once the old one has allowed it and the new one has answered', async () => {
      const {account, token: resetToken} = await forgetful();
      const moved = {user: {email: newEmail()}};
      const allow = (as, token) =>
        call('POST /auth/change-email', {as, body: {token}});
      await correct(account, moved.user.email);
      const token = await latestToken(account);
      assert.deepEqual(await mailTo(moved), []);
      assert.equal((await confirm(account, token)).status, 400);
      assert.equal((await allow(await signUp(), token)).status, 409);

      for (let time = 0; time < 2; time++)
        assert.equal((await allow(account, token)).newEmail, moved.user.email);
      assert.equal((await mailTo(moved)).length, 1);
      assert.equal(
        (await call('GET /me', {as: account})).email,
        account.user.email,
      );

      for (let time = 0; time < 2; time++) {
        const user = await confirm(account, await latestToken(moved));
        assert.deepEqual(
          [user.email, user.emailConfirmed],
          [moved.user.email, true],
        );
      }
      assert.match((await mailTo(account))[0].subject, /address was changed/);
      assert.equal(await reset(resetToken), 400);
      assert.equal((await signIn(moved.user.email)).status, 200);
    });

    test('a new password ends a change of address that the old one began', async () => {
      const {account, token: resetToken} = await forgetful();
      await correct(account, newEmail());
      const token = await latestToken(account);
      await reset(resetToken);
      const as = await signIn(account.user.email, NEW_PASSWORD);
      assert.equal(
        await statusOf('POST /auth/change-email', {as, body: {token}}),
        400,
      );
    });

    test('a reset works once and signs out every device', async () => {
      const {account, token} = await forgetful();
      const passwords = [NEW_PASSWORD, `not ${NEW_PASSWORD}`];
      const statuses = await Promise.all(
        passwords.map(each => reset(token, each)),
      );
      assert.deepEqual(statuses.toSorted(), [204, 400]);
      assert.match((await checkLink(token)).error.message, /already been used/);
      assert.equal(await statusOf('GET /me', {as: account}), 401);
      assert.equal((await signIn(account.user.email)).status, 401);
      assert.equal(
        (await signIn(account.user.email, passwords[statuses.indexOf(204)]))
          .status,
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

    test('the database gives no link away', async () => {
      const {token} = await forgetful();
      const rows = await server.parts.db.query(
        'SELECT text FROM mail UNION ALL SELECT token_hash FROM email_links',
      );
      assert.ok(!JSON.stringify(rows).includes(token));
    });

    test('a reset link lasts an hour', async () => {
      const {token} = await forgetful();
      assert.equal((await checkLink(token)).status, 204);
      server.parts.clock.advance(61 * MINUTE_MS);
      assert.match((await checkLink(token)).error.message, /has expired/);
      assert.equal(await reset(token), 400);
    });
  });
