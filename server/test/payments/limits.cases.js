import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {cardLimitProblem} from '@exchange/core/cardLimit';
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

    test('declines and cancellations cost nothing, and late money that fits counts', async () => {
      const declined = await buy('4000');
      await settle(declined, 'declined');
      await settle(await buy('4000'), 'declined');
      await cancel(await buy('5000'));
      assert.equal((await cardLeft()).EUR, '5000.00');
      await settle(await buy('1000'));
      await settle(declined);
      assert.equal((await balances()).EUR, '4000.00');
      assert.equal((await cardLeft()).EUR, '0.00');
    });

    test('a refusal names what holds the allowance, and when it frees', async () => {
      await settle(await deposit('1000', 'card'));
      const order = await buy('4000');
      const allowance = await account.api.get('/card-allowance');
      assert.deepEqual(
        allowance.heldBy.map(({kind, isPaid}) => [kind, isPaid]),
        [
          ['orders', false],
          ['deposits', true],
        ],
      );
      assert.equal(allowance.heldBy[0].freesAt, order.payment.expiresAt);
      const {message} = cardLimitProblem('10', allowance, 'EUR');
      assert.match(message, /unpaid order holds €4,000.00.*wait 5 minutes/);
      await refusedWith(quote('10'), message);

      await cancel(order);
      await agePayments('90 minutes');
      await refusedWith(
        deposit('4000.01', 'card'),
        'Only €4,000.00 is left.*€1,000.00 counts for another 23 hours',
      );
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
        `INSERT INTO payments (user_id, id, purpose, method, amount, currency, session_id, created_at, expires_at)
         SELECT $1, gen_random_uuid(), 'deposit', 'skrill', 1, 'EUR', '', now(), now() FROM generate_series(1, 198)`,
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
