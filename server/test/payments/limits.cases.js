import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  account,
  agePayments,
  balances,
  buy,
  cancel,
  cardLeft,
  confirm,
  deposit,
  heldFor,
  quote,
  refusedWith,
  server,
  settle,
  times,
} from './support.js';

export const describeLimits = () =>
  describe('limits', () => {
    const accepted = async calls =>
      (await Promise.allSettled(calls)).filter(
        ({status}) => status === 'fulfilled',
      );

    test('the card cap holds over orders and deposits made at once', async () => {
      const offers = await Promise.all(times(5, () => quote('1500')));
      const calls = offers.flatMap(offer => [
        confirm(offer),
        deposit('1500', 'card'),
      ]);
      assert.equal((await accepted(calls)).length, 3);
      assert.equal((await cardLeft()).EUR, '500.00');
      await refusedWith(deposit('500.01', 'card'), 'card_limit');
      await deposit('6000', 'neteller');
    });

    test('the cap counts pounds at the day’s rate, and frees what was cancelled', async () => {
      await server.api.post('/sandbox/rates', {GBP: '0.8'});
      await settle(await deposit('2000', 'card', 'GBP'));
      await cancel(await buy('1000'));
      assert.deepEqual(await cardLeft(), {EUR: '2500.00', GBP: '2000.00'});
      await agePayments('24 hours');
      assert.equal((await cardLeft()).EUR, '5000.00');
    });

    test('abandoned checkouts that are paid after all pass the cap by one cap at most', async () => {
      const abandoned = [await buy('5000')];
      await cancel(abandoned[0]);
      abandoned.push(await buy('5000'));
      await settle(abandoned[1], 'declined');
      await refusedWith(quote('10'), 'started and not finished');
      await refusedWith(deposit('1', 'card'), 'started and not finished');

      for (const order of abandoned) await settle(order);
      assert.deepEqual(await balances(), {EUR: '10000.00'});
      await refusedWith(deposit('1', 'card'), 'Only €0.00 is left');
    });

    test('abandoned checkouts stop counting once they can no longer be paid', async () => {
      await cancel(await buy('5000'));
      await cancel(await buy('5000'));
      await agePayments('30 minutes');
      assert.equal((await buy('5000')).status, 'awaiting_payment');
    });

    test('a wallet payment counts as a card’s unless Skrill says that it was not', async () => {
      const payAnyhow = async amount =>
        settle(await deposit(amount), 'paid', {paymentType: 'XYZ'});
      await payAnyhow('3000');
      assert.equal((await cardLeft()).EUR, '2000.00');
      await payAnyhow('2000.01');
      assert.deepEqual(await heldFor(), ['unknown_method']);
      assert.deepEqual(await balances(), {EUR: '3000.00'});
      assert.deepEqual((await account.api.get('/payout-wallets')).items, []);
    });

    test('at most 200 deposits await payment', async () => {
      await server.parts.db.query(
        `INSERT INTO deposits (user_id, id, asset, amount, method, status, created_at)
         SELECT $1, gen_random_uuid(), 'EUR', 1, 'skrill', 'pending', now() FROM generate_series(1, 198)`,
        [account.user.id],
      );
      const made = await accepted(times(4, () => deposit('10')));
      assert.equal(made.length, 2);
      await refusedWith(deposit('10'), 'too_many_pending');
      await settle(made[0].value);
      assert.equal((await deposit('10')).status, 'pending');
    });

    test('at most five orders await payment', async () => {
      const offers = await Promise.all(times(8, () => quote('50', 'skrill')));
      assert.equal(
        (await accepted(offers.map(offer => confirm(offer)))).length,
        5,
      );
    });
  });
