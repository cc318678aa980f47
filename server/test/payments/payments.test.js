import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {eventually} from '../../../testing/eventually.js';
import {describeCardMoney} from './cardMoney.cases.js';
import {describeChargebacks} from './chargebacks.cases.js';
import {describeDeposits} from './deposits.cases.js';
import {describeLimits} from './limits.cases.js';
import {describePayouts} from './payouts.cases.js';
import {describeRefunds} from './refunds.cases.js';
import {describeSuspense} from './suspense.cases.js';
import {
  CASH,
  COINS,
  MINUTE_MS,
  account,
  assertOutcome,
  buy,
  cancel,
  cardLeft,
  confirm,
  holdPrice,
  mine,
  newAccount,
  orderOf,
  passTime,
  quote,
  refusedWith,
  server,
  settle,
  shareServer,
  times,
} from './support.js';

shareServer();

describe('an order by card', () => {
  test('fills once, however often and in whatever order it is reported', async () => {
    const order = await buy('50');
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
    const offer = await quote('50');
    const orders = await Promise.all(times(10, () => confirm(offer)));
    assert.equal(
      new Set(orders.map(({id, payment}) => id + payment.url)).size,
      1,
    );
    assert.equal((await cardLeft()).EUR, '4950.00');
  });

  test('fails with the reason when declined, and a later payment becomes cash', async () => {
    const order = await buy('50');
    await settle(order, 'declined', {declineCode: '05'});
    assert.match((await orderOf(order)).failReason, /not enough money/);
    await assertOutcome(order, 'failed', {});
    const declined = await orderOf(order);
    assert.deepEqual(
      [declined.paymentStatus, declined.depositId],
      ['unpaid', undefined],
    );

    await settle(order, 'paid', {delivery: 'repeated'});
    await assertOutcome(order, 'failed', CASH);
    const {paymentStatus, depositId} = await orderOf(order);
    const cash = await account.api.get(`/deposits/${depositId}`);
    assert.deepEqual([paymentStatus, cash.amount], ['paid', '50.00']);
  });

  test('ends in coins or cash, never both or neither, when cancel races payment', async () => {
    for (let lookups = 0; lookups < 10; lookups++) {
      await newAccount();
      const order = await buy('50');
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
    const order = await buy('50');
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
      const order = await buy('50');
      await holdPrice(price);
      await settle(order);
      await assertOutcome(order, status, held);
    });
  }

  test('becomes cash if the account was frozen meanwhile', async () => {
    const order = await buy('50');
    await server.ops.post(`/ops/users/${account.user.id}/freeze`, {
      frozen: true,
    });
    await settle(order);
    await assertOutcome(order, 'failed', CASH);
  });

  test('becomes cash if trading was paused meanwhile', async t => {
    const order = await buy('50');
    await server.ops.post('/ops/trading', {paused: true});
    t.after(() => server.ops.post('/ops/trading', {paused: false}));
    await settle(order);
    await assertOutcome(order, 'failed', CASH);
  });

  test('fills although its report is lost', async () => {
    const order = await buy('50');
    await settle(order, 'paid', {delivery: 'dropped'});
    await assertOutcome(order, 'awaiting_payment', {});
    await passTime(16_000);
    await eventually(() => assertOutcome(order, 'filled', COINS));
  });

  test('fails after five minutes, and late money whose report is lost becomes cash', async () => {
    const order = await buy('50');
    await passTime(5 * MINUTE_MS);
    await eventually(() => assertOutcome(order, 'failed', {}));
    await settle(order, 'paid', {delivery: 'dropped'});
    await passTime(4 * MINUTE_MS);
    await eventually(() => assertOutcome(order, 'failed', CASH));
  });
});

describeLimits();
describeRefunds();
describeSuspense();
describeChargebacks();
describeDeposits();
describePayouts();
describeCardMoney();
