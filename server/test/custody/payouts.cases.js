import assert from 'node:assert/strict';
import {test} from 'node:test';
import {balanceOf, postWithdrawal, refuses} from './support.js';

export function payoutCases(server) {
  const release = id => server.ops.post(`/ops/withdrawals/${id}/release`, {});
  const reject = id =>
    server.ops.post(`/ops/withdrawals/${id}/reject`, {reason: 'No'});

  /** Deposits €100 from a Skrill wallet, and asks for €40 of it back. */
  async function withdrawTo(payerEmail) {
    const account = await server.createUser();
    const cash = {asset: 'EUR', amount: '100.00', method: 'skrill'};
    const {id: reference} = await account.api.post('/deposits', cash);
    await server.api.post('/sandbox/payments', {
      reference,
      outcome: 'paid',
      payerEmail,
    });
    const {withdrawal} = await postWithdrawal(server, account, {
      ...cash,
      amount: '40',
    });
    return {account, ...withdrawal};
  }

  const assertCash = async (account, available) =>
    assert.deepEqual(await balanceOf(account, 'EUR'), {
      available,
      locked: '0.00',
    });

  test('cash goes back to the wallet that paid, with no fee, once', async () => {
    const {account, id, address, fee} = await withdrawTo('mine@example.com');
    assert.deepEqual([address, fee], ['mine@example.com', '0.00']);
    await Promise.all([release(id), release(id)]);
    assert.equal((await release(id)).status, 'sent');
    await assertCash(account, '60.00');
  });

  test('a payout whose reply is lost cannot be rejected, and finishes by itself', async context => {
    const {account, id} = await withdrawTo('mine@example.com');
    const realFetch = fetch;
    let transfers = 0;
    context.mock.method(globalThis, 'fetch', async (url, options) => {
      const reply = await realFetch(url, options);
      if (!String(options?.body).includes('action=transfer')) return reply;
      transfers += 1;
      throw new DOMException('No reply', 'TimeoutError');
    });
    assert.equal((await release(id)).status, 'processing');
    await refuses(reject(id), 409, 'payout_started');

    server.parts.clock.advance(20_000);
    await server.parts.queue.runDue();
    assert.equal((await account.api.get(`/withdrawals/${id}`)).status, 'sent');
    assert.equal(transfers, 1);
    await assertCash(account, '60.00');
  });

  test('a payout that Skrill refuses is explained to staff, who can then reject it', async () => {
    const {account, id} = await withdrawTo('closed@example.com');
    const {status, payoutRefusal} = await release(id);
    assert.deepEqual(
      [status, payoutRefusal],
      ['processing', 'DISALLOWED_RECIPIENT'],
    );
    await reject(id);
    await assertCash(account, '100.00');
    assert.deepEqual((await server.ops.get('/ops/audit')).problems, []);
  });
}
