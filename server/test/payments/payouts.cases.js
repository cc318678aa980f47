import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';

export const describePayouts = (current, {deposit, settle}) =>
  describe('a payout', () => {
    const payFrom = async (method, payerEmail) =>
      settle(await deposit(current().account, '100', method), 'paid', {
        payerEmail,
      });

    async function start(method) {
      const {server, account} = current();
      const {
        db,
        payments: {payouts},
      } = server.parts;
      const id = randomUUID();
      await payouts.start(db, {
        id,
        userId: account.user.id,
        method,
        amount: '30.00',
        currency: 'EUR',
      });
      return {
        drive: () => payouts.drive(id),
        hasStarted: () => payouts.hasStarted(db, id),
        recipients: async () =>
          (
            await db.query(
              'select report from sandbox_skrill_transactions where reference = $1',
              [id],
            )
          ).map(({report}) => new URLSearchParams(report).get('pay_to_email')),
      };
    }

    /** Breaks the first transfer call, before or after Skrill acts on it. Returns a count of them. */
    function breakFirstTransfer(t, {isExecuted}) {
      const realFetch = globalThis.fetch;
      let transfers = 0;
      t.mock.method(globalThis, 'fetch', async (url, request) => {
        const isTransfer = String(request?.body).includes('action=transfer');
        if (!isTransfer || ++transfers > 1) return realFetch(url, request);
        if (isExecuted) await realFetch(url, request);
        throw new TypeError('fetch failed');
      });
      return () => transfers;
    }

    test('goes once to the first wallet of its kind, however many servers drive it', async () => {
      await payFrom('card', 'card@example.com');
      await payFrom('neteller', 'first@example.com');
      await payFrom('neteller', 'second@example.com');
      const {server, account} = current();
      const wallets = await server.parts.payments.payouts.walletsOf(
        server.parts.db,
        account.user.id,
      );
      assert.deepEqual(
        wallets.map(({email}) => email),
        ['first@example.com'],
      );

      const payout = await start('neteller');
      await Promise.all([1, 2, 3, 4, 5].map(payout.drive));
      assert.equal((await payout.drive()).status, 'sent');
      assert.deepEqual(await payout.recipients(), ['first@example.com']);
    });

    for (const [lost, isExecuted, expected] of [
      ['reply', true, 1],
      ['request', false, 2],
    ]) {
      test(`whose ${lost} is lost stays locked, then is sent with ${expected} transfer call(s)`, async t => {
        await payFrom('skrill', 'payer@example.com');
        const payout = await start('skrill');
        const transfers = breakFirstTransfer(t, {isExecuted});
        assert.equal((await payout.drive()).status, 'pending');
        assert.equal(await payout.hasStarted(), true);
        assert.equal((await payout.drive()).status, 'sent');
        assert.equal(transfers(), expected);
      });
    }

    test('that Skrill refuses has not started', async () => {
      await payFrom('skrill', 'closed@example.com');
      const payout = await start('skrill');
      const {status, reason} = await payout.drive();
      assert.deepEqual([status, reason], ['refused', 'DISALLOWED_RECIPIENT']);
      assert.equal(await payout.hasStarted(), false);
      assert.deepEqual(await payout.recipients(), []);
    });
  });
