import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {apiClient} from '../../../testing/apiClient.js';
import {eventually} from '../../../testing/eventually.js';
import {postWithKey} from '../support/postWithKey.js';
import {
  MINUTE_MS,
  account,
  balances,
  deposit,
  passTime,
  refusedWith,
  server,
  settle,
} from './support.js';

export const describeDeposits = () =>
  describe('a fiat deposit', () => {
    async function depositWithKey(key, amount) {
      const body = {asset: 'EUR', amount, method: 'skrill'};
      const reply = await postWithKey(
        `${server.url}/deposits`,
        account,
        key,
        body,
      );
      return reply.status;
    }

    const payOnPage = ({payment}, card) =>
      fetch(new URL(`pay?sid=${payment.sessionId}`, payment.url), {
        method: 'POST',
        body: new URLSearchParams({account: card}),
        redirect: 'manual',
      });

    test('is made once for one key, and the key fits no other deposit', async () => {
      const statuses = await Promise.all(
        [1, 2, 3, 4].map(() => depositWithKey('key', '100')),
      );
      assert.deepEqual(statuses.sort(), [200, 200, 200, 201]);
      assert.equal(await depositWithKey('key', '101'), 409);
      assert.equal((await account.api.get('/deposits')).items.length, 1);
    });

    test('keeps to its limits', async () => {
      await refusedWith(deposit('0.99'), 'below_minimum');
      await refusedWith(deposit('50000.01'), 'above_maximum');
      for (const amount of ['0', '10.001', '10.000', '1e3', '-5']) {
        await refusedWith(deposit(amount), 'invalid_request');
      }
    });

    test('is credited once if it is paid after being cancelled', async () => {
      const made = await deposit('12.5', 'neteller', 'GBP');
      const ended = await account.api.post(`/deposits/${made.id}/cancel`);
      assert.deepEqual(
        [ended.status, ended.paymentStatus],
        ['failed', 'cancelled'],
      );
      await settle(made, 'paid', {delivery: 'repeated'});
      assert.equal(
        (await account.api.get(`/deposits/${made.id}`)).status,
        'completed',
      );
      assert.deepEqual(await balances(), {GBP: '12.50'});
    });

    test('that is charged back stays completed, and says so', async () => {
      const made = await deposit('20', 'card');
      await settle(made);
      await settle(made, 'chargeback');
      const [{status, paymentStatus}] = (await account.api.get('/deposits'))
        .items;
      assert.deepEqual([status, paymentStatus], ['completed', 'charged_back']);
    });

    test('is forgotten by the stand-in a week after its decline, but not if it was paid', async () => {
      const {db, jobs} = server.parts;
      const [declined, paid] = [await deposit('20'), await deposit('20')];
      await settle(declined, 'declined');
      await settle(paid);
      const ids = [declined.id, paid.id];
      await db.query(
        `UPDATE sandbox_skrill_sessions SET expires_at = expires_at - interval '8 days' WHERE reference = ANY($1)`,
        [ids],
      );
      await jobs.runAll();
      for (const table of ['sessions', 'transactions'])
        assert.deepEqual(
          await db.query(
            `SELECT reference FROM sandbox_skrill_${table} WHERE reference = ANY($1)`,
            [ids],
          ),
          [{reference: paid.id}],
        );
    });

    test('fails after 30 minutes, and a later payment still credits it once', async () => {
      const made = await deposit('20');
      await passTime(30 * MINUTE_MS);
      const {accessToken} = await server.api.post('/auth/refresh', {
        refreshToken: account.refreshToken,
      });
      const api = apiClient(server.url, accessToken);
      await eventually(async () =>
        assert.equal((await api.get(`/deposits/${made.id}`)).status, 'failed'),
      );
      await settle(made, 'paid', {delivery: 'repeated'});
      assert.deepEqual(await balances({api}), {EUR: '20.00'});
    });

    test('is paid on the test page with a test card, and with no other number', async () => {
      const made = await deposit('100', 'card');
      assert.doesNotMatch(
        await (await payOnPage(made, '4111111111111111')).text(),
        /4111/,
      );
      assert.deepEqual(await balances(), {});
      const paid = await payOnPage(made, '4000-0012-3456-7890');
      assert.equal(
        paid.headers.get('location'),
        `/app/payment/deposits/${made.id}`,
      );
      assert.deepEqual(await balances(), {EUR: '100.00'});
    });

    test('is not stored while Skrill refuses checkouts', async t => {
      const {skrill} = server.parts.settings;
      const {checkoutUrl} = skrill;
      t.after(() => Object.assign(skrill, {checkoutUrl}));
      skrill.checkoutUrl = `${server.url}/sandbox/skrill/nowhere`;
      await refusedWith(deposit('100'), 'payments_unavailable');
      assert.deepEqual((await account.api.get('/deposits')).items, []);
    });
  });
