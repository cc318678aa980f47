import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  call,
  freeze,
  refresh,
  remove,
  signIn,
  signUp,
  trader,
} from './support.js';

export const describeDeletion = () =>
  describe('Acceptance 12: Account deletion', () => {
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
