import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, afterEach, before, beforeEach, describe, test} from 'node:test';
import {startServer} from '../support/server.js';
import {describeDeposits} from './deposits.cases.js';
import {describePayouts} from './payouts.cases.js';
import {MINUTE_MS, eventually, paymentHelpers, refusedWith} from './support.js';

const COINS = {BTC: '0.00080906'};
const CASH = {EUR: '50.00'};

let server;
let account;
const helpers = paymentHelpers(() => server);
const {
  balances,
  buy,
  confirm,
  deposit,
  holdPrice,
  passTime,
  postReport,
  quote,
  settle,
} = helpers;

const orderOf = ({id}) => account.api.get(`/orders/${id}`);
const cancel = ({id}) => account.api.post(`/orders/${id}/cancel`);
const cardLeft = async () =>
  (await account.api.get('/card-allowance')).remaining;
const times = (count, call) => Array.from({length: count}, call);
const mine = async path =>
  (await server.ops.get(path)).items.filter(
    ({userId}) => userId === account.user.id,
  );

async function assertOutcome(order, status, held) {
  assert.equal((await orderOf(order)).status, status);
  assert.deepEqual(await balances(account), held);
}

before(async () => {
  server = await startServer();
});
after(() => server.stop());
beforeEach(async () => {
  await holdPrice('60000');
  account = await server.createUser();
});
afterEach(helpers.assertBooksBalance);

describe('an order by card', () => {
  test('fills once, however often and in whatever order it is reported', async () => {
    const order = await buy(account, '50');
    await assertOutcome(order, 'awaiting_payment', {});
    await Promise.all(
      times(4, () => settle(order, 'paid', {delivery: 'repeated'})),
    );
    await settle(order, 'declined');
    await assertOutcome(order, 'filled', COINS);
    const {items} = await account.api.get('/notifications');
    assert.equal(items.filter(({title}) => title === 'Order filled').length, 1);
    assert.deepEqual(await mine('/ops/suspense'), []);
    assert.match(
      await (await fetch(order.payment.url)).text(),
      /already been paid/,
    );
  });

  test('is made once, with one checkout, from a quote confirmed ten times at once', async () => {
    const offer = await quote(account, '50');
    const orders = await Promise.all(times(10, () => confirm(account, offer)));
    assert.equal(
      new Set(orders.map(({id, payment}) => id + payment.url)).size,
      1,
    );
    assert.equal((await cardLeft()).EUR, '4950.00');
  });

  test('fails with the reason when declined, and a later payment becomes cash', async () => {
    const order = await buy(account, '50');
    await settle(order, 'declined', {declineCode: '05'});
    assert.match((await orderOf(order)).failReason, /not enough money/);
    await assertOutcome(order, 'failed', {});
    await settle(order, 'paid', {delivery: 'repeated'});
    await assertOutcome(order, 'failed', CASH);
  });

  test('ends in coins or cash, never both or neither, when cancel races payment', async () => {
    for (let lookups = 0; lookups < 10; lookups++) {
      account = await server.createUser();
      const order = await buy(account, '50');
      // Each round the cancel sets off a little later.
      const lateCancel = async () => {
        for (let done = 0; done < lookups; done++) await orderOf(order);
        return cancel(order).then(
          () => true,
          () => false,
        );
      };
      const [isCancelled] = await Promise.all([lateCancel(), settle(order)]);
      await (isCancelled
        ? assertOutcome(order, 'cancelled', CASH)
        : assertOutcome(order, 'filled', COINS));
    }
  });

  test('can be cancelled only by its owner, and only before it is paid', async () => {
    const order = await buy(account, '50');
    const stranger = await server.createUser();
    await refusedWith(stranger.api.post(`/orders/${order.id}/cancel`), '404');
    await settle(order);
    await refusedWith(cancel(order), 'not_cancellable');
  });

  for (const [price, status, held] of [
    ['61800', 'filled', COINS],
    ['61800.01', 'failed', CASH],
  ]) {
    test(`is ${status} if the price has gone from 60000 to ${price}`, async () => {
      const order = await buy(account, '50');
      await holdPrice(price);
      await settle(order);
      await assertOutcome(order, status, held);
    });
  }

  test('becomes cash if the account was frozen meanwhile', async () => {
    const order = await buy(account, '50');
    await server.ops.post(`/ops/users/${account.user.id}/freeze`, {
      frozen: true,
    });
    await settle(order);
    await assertOutcome(order, 'failed', CASH);
  });

  test('fills although its report is lost', async () => {
    const order = await buy(account, '50');
    await settle(order, 'paid', {delivery: 'dropped'});
    await assertOutcome(order, 'awaiting_payment', {});
    await passTime(16_000);
    await eventually(() => assertOutcome(order, 'filled', COINS));
  });

  test('fails after five minutes, and late money whose report is lost becomes cash', async () => {
    const order = await buy(account, '50');
    await passTime(5 * MINUTE_MS);
    await eventually(() => assertOutcome(order, 'failed', {}));
    await settle(order, 'paid', {delivery: 'dropped'});
    await passTime(4 * MINUTE_MS);
    await eventually(() => assertOutcome(order, 'failed', CASH));
  });
});

describe('limits', () => {
  const accepted = async calls =>
    (await Promise.allSettled(calls)).filter(
      ({status}) => status === 'fulfilled',
    );

  test('the card cap holds over orders and deposits made at once', async () => {
    const offers = await Promise.all(times(5, () => quote(account, '1500')));
    const calls = offers.flatMap(offer => [
      confirm(account, offer),
      deposit(account, '1500', 'card'),
    ]);
    assert.equal((await accepted(calls)).length, 3);
    assert.equal((await cardLeft()).EUR, '500.00');
    await refusedWith(deposit(account, '500.01', 'card'), 'card_limit');
    await deposit(account, '6000', 'neteller');
  });

  test('the cap counts pounds at the day’s rate, and frees what was cancelled', async () => {
    await server.api.post('/sandbox/rates', {GBP: '0.8'});
    await settle(await deposit(account, '2000', 'card', 'GBP'));
    await cancel(await buy(account, '1000'));
    assert.deepEqual(await cardLeft(), {EUR: '2500.00', GBP: '2000.00'});
    await server.parts.db.query(
      `update payments set paid_at = paid_at - interval '24 hours' where user_id = $1`,
      [account.user.id],
    );
    assert.equal((await cardLeft()).EUR, '5000.00');
  });

  test('at most five orders await payment', async () => {
    const offers = await Promise.all(
      times(8, () => quote(account, '50', 'skrill')),
    );
    assert.equal(
      (await accepted(offers.map(offer => confirm(account, offer)))).length,
      5,
    );
  });
});

describe('a report credits no user', () => {
  test('when it is forged', async () => {
    const order = await buy(account, '50');
    assert.equal(await postReport(order, {secretWord: 'guess'}), 400);
    assert.equal(await postReport(order, {merchant_id: '999'}), 400);
    await assertOutcome(order, 'awaiting_payment', {});
  });

  test('when it is well signed, but Skrill knows no such payment', async () => {
    const order = await buy(account, '50');
    assert.equal(await postReport(order), 503);
    assert.equal(await postReport({id: randomUUID()}), 503);
    await assertOutcome(order, 'awaiting_payment', {});
  });

  for (const [reason, method, change] of [
    ['wrong_amount', 'card', {amount: '49.99'}],
    ['wrong_amount', 'card', {currency: 'GBP'}],
    ['wrong_method', 'skrill', {paymentType: 'VSA'}],
  ]) {
    test(`when it says ${JSON.stringify(change)}: the money goes to suspense, once`, async () => {
      const order = await buy(account, '50', method);
      await settle(order, 'paid', {...change, delivery: 'repeated'});
      await assertOutcome(order, 'failed', {});
      assert.deepEqual(
        (await mine('/ops/suspense')).map(item => item.reason),
        [reason],
      );
    });
  }

  test('when the account has been deleted: the money goes to suspense', async () => {
    const order = await buy(account, '50');
    await cancel(order);
    await account.api.delete('/me', {password: account.password});
    await settle(order);
    assert.deepEqual(
      (await mine('/ops/suspense')).map(item => item.reason),
      ['account_deleted'],
    );
  });

  test('until operations credit what was held, which they can do once', async () => {
    await settle(await buy(account, '50'), 'paid', {amount: '40'});
    const [{id}] = await mine('/ops/suspense');
    const resolve = body =>
      server.ops.post(`/ops/suspense/${id}/resolve`, body);
    await Promise.all(
      times(3, () => resolve({outcome: 'credited', userId: account.user.id})),
    );
    await refusedWith(resolve({outcome: 'returned'}), 'already_decided');
    assert.deepEqual(await balances(account), {EUR: '40.00'});
    assert.deepEqual(await mine('/ops/suspense'), []);
  });
});

describe('a chargeback', () => {
  const losses = async () =>
    (await mine('/ops/chargebacks')).map(({isLoss}) => isLoss);

  test('is a loss, listed once, and freezes the user', async () => {
    const order = await buy(account, '50');
    await settle(order);
    await settle(order, 'chargeback', {delivery: 'repeated'});
    assert.deepEqual(await losses(), [true]);
    await assertOutcome(order, 'filled', COINS);
    await refusedWith(deposit(account, '10'), 'account_frozen');
  });

  test('that overtakes its payment leaves nothing to credit', async () => {
    const order = await buy(account, '50');
    await settle(order, 'chargeback');
    await settle(order);
    assert.deepEqual(await losses(), [false]);
    await assertOutcome(order, 'failed', {});
  });

  test('of held money takes it out of suspense', async () => {
    const order = await buy(account, '50');
    await settle(order, 'paid', {amount: '40'});
    await settle(order, 'chargeback', {amount: '40'});
    assert.deepEqual(await losses(), [false]);
    assert.deepEqual(await mine('/ops/suspense'), []);
  });
});

describeDeposits(() => ({server, account}), helpers);
describePayouts(() => ({server, account}), helpers);
