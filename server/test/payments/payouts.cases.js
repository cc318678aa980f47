import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import {account, deposit, interceptSkrill, server, settle} from './support.js';

export const describePayouts = () =>
  describe('a payout', () => {
    const payFrom = async (method, payerEmail) =>
      settle(await deposit('100', method), 'paid', {
        payerEmail,
      });

    async function start(
      method,
      address = 'payer@example.com',
      amount = '30.00',
    ) {
      const {
        db,
        payments: {payouts},
      } = server.parts;
      const id = randomUUID();
      await payouts.start(db, {
        id,
        userId: account.user.id,
        method,
        address,
        amount,
        asset: 'EUR',
      });
      return {
        drive: () => payouts.drive(id),
        hasStarted: () => payouts.hasStarted(db, id),
        redirect: wallet =>
          db.query('UPDATE payouts SET wallet = $2 WHERE id = $1', [
            id,
            wallet,
          ]),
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
      let transfers = 0;
      interceptSkrill(t, 'action=transfer', async pass => {
        if (++transfers > 1) return pass();
        if (isExecuted) await pass();
        throw new TypeError('fetch failed');
      });
      return () => transfers;
    }

    test('goes once to any wallet that has paid in, however many servers drive it', async () => {
      await payFrom('card', 'card@example.com');
      for (const name of ['first', 'second', 'First'])
        await payFrom('neteller', `${name}@example.com`);
      assert.deepEqual((await account.api.get('/payout-wallets')).items, [
        {method: 'neteller', email: 'first@example.com'},
        {method: 'neteller', email: 'second@example.com'},
      ]);

      const payout = await start('neteller', 'second@example.com');
      await Promise.all([1, 2, 3, 4, 5].map(payout.drive));
      assert.equal((await payout.drive()).status, 'sent');
      assert.deepEqual(await payout.recipients(), ['second@example.com']);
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
      await payFrom('skrill', 'closed@example.com');
      await payout.redirect('closed@example.com');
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
      const reply = `<response><error><error_msg>${code}</error_msg></error></response>`;
      interceptSkrill(t, 'action=prepare', async () => new Response(reply));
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

    test('over Skrill’s largest transfer goes back to staff', async () => {
      await payFrom('skrill', 'payer@example.com');
      const payout = await start('skrill', 'payer@example.com', '10000.01');
      assert.equal((await payout.drive()).reason, 'SINGLE_TRN_LIMIT_VIOLATED');
    });

    test('that Skrill refuses has not started', async () => {
      await payFrom('skrill', 'closed@example.com');
      const payout = await start('skrill', 'closed@example.com');
      const {status, reason} = await payout.drive();
      assert.deepEqual([status, reason], ['refused', 'DISALLOWED_RECIPIENT']);
      assert.equal(await payout.hasStarted(), false);
      assert.deepEqual(await payout.recipients(), []);
    });
  });
