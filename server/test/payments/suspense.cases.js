import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import {
  account,
  assertOutcome,
  balances,
  buy,
  cancel,
  heldFor,
  mine,
  postReport,
  refusedWith,
  server,
  settle,
  times,
} from './support.js';

export const describeSuspense = () =>
  describe('a report credits no user', () => {
    test('when it is forged', async () => {
      const order = await buy('50');
      assert.equal(await postReport(order, {secretWord: 'guess'}), 400);
      assert.equal(await postReport(order, {merchant_id: '999'}), 400);
      await assertOutcome(order, 'awaiting_payment', {});
    });

    test('when it is well signed, but Skrill knows no such payment', async () => {
      const order = await buy('50');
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
        const order = await buy('50', method);
        await settle(order, 'paid', {...change, delivery: 'repeated'});
        await assertOutcome(order, 'failed', {});
        assert.deepEqual(await heldFor(), [reason]);
      });
    }

    test('when the account has been deleted: the money goes to suspense', async () => {
      const order = await buy('50');
      await cancel(order);
      await account.api.delete('/me', {password: account.password});
      await settle(order);
      assert.deepEqual(await heldFor(), ['account_deleted']);
    });

    test('until operations credit what was held, which they can do once', async () => {
      await settle(await buy('50'), 'paid', {amount: '40'});
      const [{id}] = await mine('/ops/suspense');
      const resolve = body =>
        server.ops.post(`/ops/suspense/${id}/resolve`, body);
      await Promise.all(
        times(3, () => resolve({outcome: 'credited', userId: account.user.id})),
      );
      await refusedWith(resolve({outcome: 'returned'}), 'already_decided');
      assert.deepEqual(await balances(), {EUR: '40.00'});
      assert.deepEqual(await mine('/ops/suspense'), []);
      const {items} = await account.api.get('/deposits');
      assert.deepEqual(
        items.map(item => [item.id, item.amount, item.method, item.status]),
        [[id, '40.00', 'card', 'completed']],
      );
    });

    test('and staff see cash with two places, or all that Skrill gave', async () => {
      const amountsIn = async path =>
        (await mine(path)).map(({amount}) => amount);
      const order = await buy('50');
      await settle(order, 'paid', {amount: '40'});
      await settle(await buy('50'), 'paid', {
        amount: '0.735741',
        currency: 'USD',
      });
      assert.deepEqual(await amountsIn('/ops/suspense'), ['0.735741', '40.00']);
      await settle(order, 'chargeback', {amount: '40'});
      assert.deepEqual(await amountsIn('/ops/chargebacks'), ['40.00']);
    });
  });
