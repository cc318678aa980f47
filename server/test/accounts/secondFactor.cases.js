import assert from 'node:assert/strict';
import {generateKeyPairSync} from 'node:crypto';
import {describe, test} from 'node:test';
import {codeOf} from '../../../testing/authenticator.js';
import {stepOf} from '../../src/accounts/secondFactor/codes.js';
import {BITCOIN} from '../custody/support.js';
import {
  MINUTE_MS,
  NEW_PASSWORD,
  PASSWORD,
  call,
  guarded,
  mailTo,
  newEmail,
  server,
  signUp,
  trader,
} from './support.js';

const enter = ({user}, code, options) =>
  call('POST /auth/login', {
    body: {email: user.email, password: PASSWORD, code},
    ...options,
  });
const outcomeOf = ({status, error}) => error?.code ?? status;
const begin = (as, password = PASSWORD) =>
  call('POST /me/second-factor', {as, body: {password}});
const confirm = (as, code) =>
  call('POST /me/second-factor/confirm', {as, body: {code}});

export const describeSecondFactor = () =>
  describe('the second factor', () => {
    test('takes the codes of RFC 6238, appendix B, in their last six digits', () => {
      const secret = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
      for (const [seconds, step, code] of [
        [59, 0x1, '94287082'],
        [1111111109, 0x23523ec, '07081804'],
        [1111111111, 0x23523ed, '14050471'],
        [1234567890, 0x273ef07, '89005924'],
        [2000000000, 0x3f940aa, '69279037'],
        [20000000000, 0x27bc86aa, '65353130'],
      ]) {
        const stepAt = late =>
          stepOf(secret, code.slice(2), (seconds + late) * 1000);
        assert.deepEqual([-30, 0, 30, 60].map(stepAt), [
          step,
          step,
          step,
          undefined,
        ]);
      }
    });

    test('is turned on with the password, a confirmed address and a first code', async () => {
      assert.equal(outcomeOf(await begin(await signUp())), 'email_unconfirmed');
      const as = await trader();
      assert.equal(outcomeOf(await begin(as, 'wrong')), 'confirmation_failed');
      assert.equal(outcomeOf(await confirm(as, '123456')), 'not_begun');
      const {secret, uri} = await begin(as);
      assert.match(uri, new RegExp(`^otpauth://totp/.*secret=${secret}`));
      const code = codeOf(uri, server.parts.clock.now());
      const other = await enter(as);
      assert.equal(outcomeOf(await confirm(other, code)), 'not_begun');
      assert.equal(
        outcomeOf(await confirm(as, codeOf(uri, 0))),
        'code_required',
      );

      const {recoveryCodes} = await confirm(as, code);
      assert.equal(new Set(recoveryCodes).size, 10);
      assert.equal((await as.api.get('/me')).hasSecondFactor, true);
      assert.equal(outcomeOf(await begin(as)), 'already_on');
      assert.equal(outcomeOf(await enter(as, code)), 'code_required');
      const {sealed} = await server.parts.db.one(
        'SELECT sealed FROM second_factors WHERE user_id = $1',
        [as.user.id],
      );
      assert.ok(!Buffer.from(sealed).includes(secret));
    });

    test('gives the recovery codes again after a lost reply, to that sign-in and for a while', async () => {
      const as = await guarded();
      const code = as.nextCode();
      for (let time = 0; time < 2; time++)
        assert.deepEqual(
          (await confirm(as, code)).recoveryCodes,
          as.recoveryCodes,
        );
      const other = await enter(as, as.nextCode());
      assert.equal(
        outcomeOf(await confirm(other, as.nextCode())),
        'already_on',
      );
    });

    test('signs in once with each code, however it is typed', async () => {
      const as = await guarded();
      assert.equal(outcomeOf(await enter(as)), 'code_required');
      const code = as.nextCode();
      const [recovery] = as.recoveryCodes;
      for (const [typed, clean] of [
        [` ${code.slice(0, 3)}\u00a0${code.slice(3)}\u200b`, code],
        [
          recovery.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o'),
          recovery,
        ],
      ]) {
        assert.equal(outcomeOf(await enter(as, typed)), 200);
        assert.match((await enter(as, clean)).error.message, /has been used/);
      }
      assert.ok((await mailTo(as)).some(({text}) => text.includes('leaves 9')));
    });

    test('lets a sign-in whose reply was lost be repeated, but not for long', async () => {
      const as = await guarded();
      const repeat = async () =>
        outcomeOf(
          await enter(as, as.recoveryCodes[0], {
            headers: {'idempotency-key': 'one'},
          }),
        );
      assert.deepEqual([await repeat(), await repeat()], [200, 200]);
      server.parts.clock.advance(16 * MINUTE_MS);
      assert.equal(await repeat(), 'code_required');
    });

    test('allows 10 guesses at once and 30 a day, and leaves the owner the recovery codes', async () => {
      const as = await guarded();
      for (let round = 0; round < 3; round++) {
        for (let guess = 0; guess < 10; guess++)
          assert.equal((await enter(as, codeOf(as.uri, 0))).status, 403);
        assert.equal((await enter(as, as.nextCode())).status, 429);
        server.parts.clock.advance(15 * MINUTE_MS);
      }
      assert.match((await enter(as, as.nextCode())).error.message, /24 hours/);
      assert.equal((await enter(as, as.recoveryCodes[0])).status, 200);
    });

    test('guards every withdrawal and security change, and the owner hears of each', async () => {
      const as = await guarded({BTC: '25'});
      const empty = await guarded();
      const publicKey = generateKeyPairSync('rsa', {modulusLength: 2048})
        .publicKey.export({format: 'der', type: 'spki'})
        .toString('base64');
      for (const [who, route, fields, subject] of [
        [
          as,
          'POST /withdrawals',
          {asset: 'BTC', amount: '25', address: BITCOIN},
          /withdrawal/i,
        ],
        [as, 'PUT /biometric-key', {publicKey}, /phone can now approve/],
        [as, 'POST /me/email', {email: newEmail()}, /change of your e-mail/],
        [as, 'POST /me/recovery-codes', {}, /new recovery codes/],
        [
          as,
          'POST /me/password',
          {newPassword: NEW_PASSWORD},
          /password was changed/,
        ],
        [
          as,
          'DELETE /me/second-factor',
          {password: NEW_PASSWORD},
          /verification is off/,
        ],
        [empty, 'DELETE /me', {}, /was deleted/],
      ]) {
        const send = code =>
          call(route, {as: who, body: {password: PASSWORD, ...fields, code}});
        for (const code of [undefined, codeOf(who.uri, 0)])
          assert.equal(outcomeOf(await send(code)), 'code_required', route);
        const reply = await send(who.nextCode());
        assert.ok(reply.status < 300, `${route}: ${reply.text}`);
        assert.match((await mailTo(who))[0].subject, subject);
      }
    });

    test('uses up no code on a withdrawal that is refused', async () => {
      const as = await guarded({BTC: '1'});
      const code = as.nextCode();
      const withdraw = async amount =>
        outcomeOf(
          await call('POST /withdrawals', {
            as,
            body: {
              asset: 'BTC',
              amount,
              address: BITCOIN,
              password: PASSWORD,
              code,
            },
          }),
        );
      assert.equal(await withdraw('2'), 'insufficient_balance');
      assert.equal(await withdraw('0.5'), 201);
      assert.equal(await withdraw('0.5'), 'code_required');
    });

    test('new recovery codes end the old ones', async () => {
      const as = await guarded();
      const [used, unused] = as.recoveryCodes;
      const {recoveryCodes} = await as.api.post('/me/recovery-codes', {
        password: PASSWORD,
        code: used,
      });
      assert.equal((await enter(as, unused)).status, 403);
      assert.equal((await enter(as, recoveryCodes[0])).status, 200);
      assert.deepEqual(await as.api.get('/me/second-factor'), {
        isOn: true,
        recoveryCodesLeft: 9,
      });
    });
  });
