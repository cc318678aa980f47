import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import {account, deposit, server, settle} from './support.js';

export const describePayouts = () =>
  describe('a payout', () => {
    const payFrom = async (method, payerEmail) =>
      settle(await deposit('100', method), 'paid', {
        payerEmail,
      });

    async function start(method) {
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
        lapse: () =>
          db.query(
            `UPDATE payouts SET session_at = session_at - interval '20 minutes' WHERE id = $1`,
            [id],
          ),
        forget: () =>
          db.query(
            `UPDATE payouts SET status = 'pending', session_id = NULL, provider_ref = NULL WHERE id = $1`,
            [id],
          ),
        recipients: async () =>
          (
            await db.query(
              'SELECT report FROM sandbox_skrill_transactions WHERE reference = $1',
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

    /** A payout whose first transfer got no answer. */
    async function unanswered(t, {isExecuted}) {
      await payFrom('skrill', 'payer@example.com');
      const payout = await start('skrill');
      const transfers = breakFirstTransfer(t, {isExecuted});
      assert.equal((await payout.drive()).status, 'pending');
      assert.equal(await payout.hasStarted(), true);
      return {...payout, transfers};
    }

    test('whose reply is lost is found by asking Skrill', async t => {
      const payout = await unanswered(t, {isExecuted: true});
      assert.equal((await payout.drive()).status, 'sent');
      assert.equal(payout.transfers(), 1);
    });

    test('whose request is lost is tried again only once its session has lapsed', async t => {
      const payout = await unanswered(t, {isExecuted: false});
      assert.equal((await payout.drive()).status, 'pending');
      assert.equal(payout.transfers(), 1);
      await payout.lapse();
      assert.equal((await payout.drive()).status, 'sent');
      assert.equal(payout.transfers(), 2);
    });

    test('stays locked when a second attempt is refused, since the first may have paid', async t => {
      const payout = await unanswered(t, {isExecuted: false});
      await server.parts.db.query(
        `UPDATE payout_wallets SET email = 'closed@example.com' WHERE user_id = $1`,
        [account.user.id],
      );
      await payout.lapse();
      assert.equal((await payout.drive()).status, 'pending');
      assert.equal(await payout.hasStarted(), true);
    });

    test('that a restored database has forgotten is recognised, not paid again', async () => {
      await payFrom('skrill', 'payer@example.com');
      const payout = await start('skrill');
      const sent = await payout.drive();
      await payout.forget();
      assert.deepEqual(await payout.drive(), sent);
    });

    /** A payout whose first step Skrill answers with this error. */
    async function failingToPrepare(t, code) {
      await payFrom('skrill', 'payer@example.com');
      const realFetch = globalThis.fetch;
      t.mock.method(globalThis, 'fetch', async (url, request) =>
        String(request?.body).includes('action=prepare')
          ? new Response(
              `<response><error><error_msg>${code}</error_msg></error></response>`,
            )
          : realFetch(url, request),
      );
      return start('skrill');
    }

    test('that cannot be prepared, for a reason not on Skrill’s list, goes back to staff', async t => {
      const payout = await failingToPrepare(t, 'LIMIT_EXCEEDED');
      assert.match((await payout.drive()).reason, /LIMIT_EXCEEDED/);
      assert.equal(await payout.hasStarted(), false);
    });

    test('that Skrill calls a repeat stays locked, even if no query finds it', async t => {
      const payout = await failingToPrepare(t, 'ALREADY_EXECUTED');
      assert.equal((await payout.drive()).status, 'pending');
    });

    const setFrozen = frozen =>
      server.ops.post(`/ops/users/${account.user.id}/freeze`, {frozen});

    test('goes back to staff if the account is frozen before its first attempt', async () => {
      await payFrom('skrill', 'payer@example.com');
      const payout = await start('skrill');
      await setFrozen(true);
      assert.equal((await payout.drive()).reason, 'ACCOUNT_FROZEN');
      assert.deepEqual(await payout.recipients(), []);
    });

    test('is not tried again while the account is frozen', async t => {
      const payout = await unanswered(t, {isExecuted: false});
      await setFrozen(true);
      await payout.lapse();
      assert.equal((await payout.drive()).status, 'pending');
      assert.equal(payout.transfers(), 1);
      await setFrozen(false);
      assert.equal((await payout.drive()).status, 'sent');
    });

    test('that Skrill refuses has not started', async () => {
      await payFrom('skrill', 'closed@example.com');
      const payout = await start('skrill');
      const {status, reason} = await payout.drive();
      assert.deepEqual([status, reason], ['refused', 'DISALLOWED_RECIPIENT']);
      assert.equal(await payout.hasStarted(), false);
      assert.deepEqual(await payout.recipients(), []);
    });
  });
