import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  MINUTE_MS,
  account,
  balances,
  buy,
  cancel,
  cardLeft,
  heldFor,
  interceptSkrill,
  mine,
  orderOf,
  passTime,
  refundsAtSkrill,
  refusedWith,
  server,
  settle,
} from './support.js';

export const describeRefunds = () =>
  describe('card money past the cap', () => {
    /** Cancels an order for the whole cap, pays another, and then pays the first. */
    async function payTwice(more) {
      const late = await buy('5000');
      await cancel(late);
      await settle(await buy('5000'));
      await settle(late, 'paid', {delivery: 'repeated', ...more});
      await passTime(0);
      return late;
    }

    async function assertRefundedOnce(order) {
      assert.deepEqual(await refundsAtSkrill(order), ['5000']);
      assert.deepEqual(await heldFor(), []);
      assert.deepEqual(Object.keys(await balances()), ['BTC']);
      const {paymentStatus, depositId} = await orderOf(order);
      assert.deepEqual([paymentStatus, depositId], ['refunded', undefined]);
    }

    const lose = () => Promise.reject(new TypeError('fetch failed'));

    test('goes back to the card', async () => {
      await assertRefundedOnce(await payTwice());
      assert.equal((await cardLeft()).EUR, '0.00');
      const [{title}] = (await account.api.get('/notifications')).items;
      assert.equal(title, 'Payment refunded');
    });

    test('goes back once when the request is lost, and staff cannot also credit it', async t => {
      let calls = 0;
      interceptSkrill(t, 'action=refund', pass => (calls++ ? pass() : lose()));
      const order = await payTwice();
      assert.deepEqual(await refundsAtSkrill(order), []);
      const [{id, userId}] = await mine('/ops/suspense');
      await refusedWith(
        server.ops.post(`/ops/suspense/${id}/resolve`, {
          outcome: 'credited',
          userId,
        }),
        'payout_started',
      );
      await passTime(16_000);
      await assertRefundedOnce(order);
    });

    test('goes back once when the reply and the report are lost', async t => {
      let calls = 0;
      interceptSkrill(t, 'action=refund|md5sig', (pass, url) => {
        if (url.includes('refund-reports')) return lose();
        if (!url.endsWith('refund.pl')) return pass();
        return calls++ ? pass() : pass().then(lose);
      });
      const order = await payTwice();
      await passTime(16_000);
      await assertRefundedOnce(order);
    });

    test('is settled by its report when no reply ever comes', async t => {
      interceptSkrill(t, 'action=refund', pass => pass().then(lose));
      const order = await payTwice();
      await passTime(6_000);
      await passTime(16_000);
      await assertRefundedOnce(order);
    });

    test('is not sent again once its session has lapsed unanswered: staff look it up', async t => {
      interceptSkrill(t, 'action=refund', lose);
      const order = await payTwice();
      const [{id, needsStaff}] = await mine('/ops/refunds');
      const fail = () =>
        server.ops.post(`/ops/refunds/${id}/outcome`, {status: 'failed'});
      assert.equal(needsStaff, false);
      await refusedWith(fail(), 'already_decided');

      t.mock.restoreAll();
      await server.parts.db.query(
        `UPDATE refunds SET session_at = session_at - interval '15 minutes' WHERE id = $1`,
        [id],
      );
      await passTime(MINUTE_MS);
      assert.deepEqual(await refundsAtSkrill(order), []);
      assert.equal((await mine('/ops/refunds'))[0].needsStaff, true);
      await fail();
      await fail();
      await passTime(16_000);
      assert.deepEqual(await heldFor(), ['refund_refused']);
    });

    test('waits for staff if Skrill refuses the refund', async () => {
      const order = await payTwice({payerEmail: 'closed@example.com'});
      assert.deepEqual(await heldFor(), ['refund_refused']);
      assert.equal((await orderOf(order)).paymentStatus, 'under_review');
    });

    test('is not refunded once the bank has taken it back', async t => {
      interceptSkrill(t, 'action=prepare', lose);
      const order = await payTwice();
      await settle(order, 'chargeback');
      t.mock.restoreAll();
      await passTime(16_000);
      assert.deepEqual(await refundsAtSkrill(order), []);
      assert.deepEqual(await heldFor(), []);
      assert.equal((await mine('/ops/chargebacks'))[0].isLoss, false);
    });
  });
