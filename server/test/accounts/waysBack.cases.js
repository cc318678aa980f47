import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {DAY_MS, HOUR_MS} from '@exchange/core/durations';
import {confirmed} from '../../../testing/withdrawalCode.js';
import {BITCOIN, newTxHash, refuses} from '../custody/support.js';
import {
  NEW_PASSWORD,
  PASSWORD,
  call,
  forget,
  guarded,
  latestToken,
  newEmail,
  reset,
  server,
  signIn,
  statusOf,
  trader,
} from './support.js';

const withdraw = (as, password = PASSWORD) =>
  call('POST /withdrawals', {
    as,
    body: {asset: 'BTC', amount: '1', address: BITCOIN, password},
  });

export const describeWaysBack = () =>
  describe('the ways back into an account', () => {
    test('a password alone takes nothing out, by any of them', async () => {
      const owner = await server.createUser({
        password: PASSWORD,
        balances: {BTC: '25'},
        emailConfirmed: false,
      });
      const move = as =>
        call('POST /me/email', {
          as,
          body: {email: newEmail(), password: PASSWORD},
        });
      const thief = await signIn(owner.user.email);
      assert.equal((await withdraw(thief)).error.code, 'email_unconfirmed');
      assert.equal((await move(thief)).error.code, 'email_locked');

      await server.ops.post(`/ops/users/${owner.user.id}/email`, {
        email: owner.user.email,
        confirmed: true,
      });
      assert.equal((await move(thief)).email, owner.user.email);
      const {id} = await withdraw(thief);
      await refuses(
        server.ops.post(`/ops/withdrawals/${id}/release`, {
          txHash: newTxHash(),
        }),
        409,
        'not_confirmed',
      );
    });

    test('a password reset leaves the second factor on', async () => {
      const account = await guarded();
      await forget(account);
      assert.equal(await reset(await latestToken(account)), 204);
      const {error} = await signIn(account.user.email, NEW_PASSWORD);
      assert.equal(error.code, 'code_required');
    });

    test('the mailbox undoes a thief’s second factor for 7 days, and withdrawals then wait', async () => {
      const [thief, late] = [await guarded({BTC: '1'}), await guarded()];
      const token = await latestToken(thief);
      assert.equal(await reset(token), 204);
      assert.equal(await statusOf('GET /me', {as: thief}), 401);
      assert.equal((await signIn(thief.user.email)).status, 401);
      const owner = await signIn(thief.user.email, NEW_PASSWORD);
      assert.equal(owner.user.hasSecondFactor, false);
      assert.match(
        (await withdraw(owner, NEW_PASSWORD)).error.message,
        /another 72 hours/,
      );

      const lateToken = await latestToken(late);
      server.parts.clock.advance(7 * DAY_MS);
      assert.equal(await reset(lateToken), 400);
    });

    test('for a lost authenticator, staff can only write to the mailbox', async () => {
      const account = await guarded();
      const sendLink = () =>
        server.ops.post(`/ops/users/${account.user.id}/second-factor-link`);
      const firstToken = await latestToken(account);
      await sendLink();
      assert.equal(
        (await signIn(account.user.email)).error.code,
        'code_required',
      );
      const token = await latestToken(account);
      assert.notEqual(token, firstToken);
      await reset(token);
      assert.equal(
        (await signIn(account.user.email, NEW_PASSWORD)).status,
        200,
      );
      await refuses(sendLink(), 409, 'not_on');
    });

    test('for a lost mailbox, staff change the address, which holds withdrawals for 72 hours', async () => {
      const account = await trader({BTC: '2'});
      const {id} = await confirmed(
        account,
        await account.api.get(`/withdrawals/${(await withdraw(account)).id}`),
      );
      const release = () =>
        server.ops.post(`/ops/withdrawals/${id}/release`, {
          txHash: newTxHash(),
        });
      const {email} = await server.ops.post(
        `/ops/users/${account.user.id}/email`,
        {
          email: newEmail(),
          confirmed: true,
        },
      );
      const {items} = await server.ops.get('/ops/withdrawals?limit=100');
      const {warnings} = items.find(item => item.id === id);
      assert.match(
        warnings.join('\n'),
        /Staff changed the e-mail address at .*\n.*Do not send/,
      );

      server.parts.clock.advance(71 * HOUR_MS);
      assert.equal(
        (await withdraw(await signIn(email))).error.code,
        'funds_on_hold',
      );
      await refuses(release(), 422, 'funds_on_hold');
      server.parts.clock.advance(HOUR_MS);
      assert.equal((await withdraw(await signIn(email))).error, undefined);
      assert.equal((await release()).status, 'sent');
    });
  });
