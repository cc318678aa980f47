import assert from 'node:assert/strict';
import {randomInt} from 'node:crypto';
import {describe, test} from 'node:test';
import {eventually} from '../../../testing/eventually.js';
import {STATUS_CODES} from '../../src/payments/skrill/protocol.js';
import {
  COINS,
  account,
  agePayments,
  assertOutcome,
  balances,
  buy,
  deposit,
  heldFor,
  holdPrice,
  mine,
  newAccount,
  orderOf,
  postReport,
  refusedWith,
  server,
  settle,
} from './support.js';

export const describeChargebacks = () =>
  describe('a chargeback', () => {
    const losses = async () =>
      (await mine('/ops/chargebacks')).map(({isLoss}) => isLoss);

    test('is a loss, listed once, and freezes the user', async () => {
      const order = await buy('50');
      await settle(order);
      await settle(order, 'chargeback', {delivery: 'repeated'});
      assert.deepEqual(await losses(), [true]);
      await assertOutcome(order, 'filled', COINS);
      assert.equal((await orderOf(order)).paymentStatus, 'charged_back');
      await refusedWith(deposit('10'), 'account_frozen');
    });

    const recover = async () => {
      const [{id}] = await mine('/ops/chargebacks');
      return server.ops.post(`/ops/chargebacks/${id}/recover`, {});
    };

    test('is recovered from cash, then coins, once, and no further than the loss', async () => {
      await server.api.post('/sandbox/rates', {GBP: '0.8'});
      await newAccount({balances: {EUR: '100', GBP: '80'}});
      const order = await buy('5000');
      await settle(order);
      await settle(order, 'chargeback');
      await holdPrice('66000');
      for (const {recovered} of await Promise.all([recover(), recover()]))
        assert.equal(recovered, '5000.00');
      // €4,800.01 of the 0.08090614 BTC was sold, at 66,000 less 0.5%.
      assert.deepEqual(await balances(), {BTC: '0.00781326', EUR: '0.01'});
    });

    test('is recovered in part from an account that holds less, and the rest later', async () => {
      const [order, late] = [await buy('50'), await deposit('20')];
      await settle(order);
      await settle(order, 'chargeback');
      assert.equal((await recover()).recovered, '48.30');
      await settle(late);
      assert.equal((await recover()).recovered, '50.00');
      assert.deepEqual(await balances(), {EUR: '18.30'});
      const taken = await mine('/ops/withdrawals?status=sent');
      assert.deepEqual(
        taken.map(({method, amount}) => `${method} ${amount}`),
        ['chargeback 1.70', 'chargeback 48.30'],
      );
    });

    test('whose report is lost is found by asking Skrill, months later', async () => {
      const order = await buy('50');
      await settle(order);
      const askAfter = async interval => {
        await agePayments(interval);
        await server.parts.queue.runDue();
      };
      await askAfter('150 days');
      await settle(order, 'chargeback', {delivery: 'dropped'});
      await askAfter('7 days');
      await eventually(async () => assert.deepEqual(await losses(), [true]));
      assert.equal((await account.api.get('/me')).frozen, true);
    });

    test('is no longer asked about after 180 days', async () => {
      const order = await buy('50');
      await settle(order);
      await agePayments('180 days');
      await server.parts.queue.runDue();
      assert.deepEqual(
        await server.parts.db.query('SELECT kind FROM tasks WHERE key = $1', [
          order.id,
        ]),
        [],
      );
    });

    test('that overtakes its payment leaves nothing to credit', async () => {
      const order = await buy('50');
      await settle(order, 'chargeback');
      await settle(order);
      assert.deepEqual(await losses(), [false]);
      await assertOutcome(order, 'failed', {});
    });

    /** Gives a paid checkout a second transaction at Skrill, and resolves with a way to report on it. */
    async function payAgain(order) {
      const id = String(randomInt(1e12));
      await server.parts.db.query(
        `INSERT INTO sandbox_skrill_transactions
         SELECT $2, $2, progress, report FROM sandbox_skrill_transactions WHERE reference = $1`,
        [order.id, id],
      );
      return async outcome =>
        assert.equal(
          await postReport(order, {
            mb_transaction_id: id,
            status: STATUS_CODES[outcome],
          }),
          200,
        );
    }

    for (const outcomes of [
      ['paid', 'chargeback'],
      ['chargeback', 'paid'],
    ]) {
      test(`of a second payment (${outcomes.join(', then ')}) is no loss, and hides none of the first`, async () => {
        const order = await buy('50');
        await settle(order);
        const reportSecond = await payAgain(order);
        for (const outcome of [...outcomes, ...outcomes])
          await reportSecond(outcome);
        assert.deepEqual(await losses(), [false]);
        assert.deepEqual(await heldFor(), []);

        await settle(order, 'chargeback');
        assert.deepEqual(await losses(), [true, false]);
      });
    }

    test('of the first payment does not swallow a second', async () => {
      const order = await buy('50');
      await settle(order);
      const reportSecond = await payAgain(order);
      await settle(order, 'chargeback');
      await reportSecond('paid');
      assert.deepEqual(await heldFor(), ['paid_twice']);
    });

    test('of held money takes it out of suspense', async () => {
      const order = await buy('50');
      await settle(order, 'paid', {amount: '40'});
      await settle(order, 'chargeback', {amount: '40'});
      assert.deepEqual(await losses(), [false]);
      assert.deepEqual(await mine('/ops/suspense'), []);
    });
  });
