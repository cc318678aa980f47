import assert from 'node:assert/strict';
import {test} from 'node:test';
import {confirmed} from '../../../testing/withdrawalCode.js';
import {balanceOf, postWithdrawal, refuses} from './support.js';

const CASH = {asset: 'EUR', amount: '100.00', method: 'skrill'};

export function payoutCases(server) {
  const release = id => server.ops.post(`/ops/withdrawals/${id}/release`, {});
  const reject = id =>
    server.ops.post(`/ops/withdrawals/${id}/reject`, {reason: 'No'});

  async function payIn(account, payerEmail, cash = CASH) {
    const {id: reference} = await account.api.post('/deposits', cash);
    await server.api.post('/sandbox/payments', {
      reference,
      outcome: 'paid',
      payerEmail,
    });
  }

  const withdraw = async (account, body) =>
    confirmed(
      account,
      (await postWithdrawal(server, account, body)).withdrawal,
    );

  /** Deposits €100 from a Skrill wallet, and asks for €40 of it back. */
  async function withdrawTo(payerEmail) {
    const account = await server.createUser();
    await payIn(account, payerEmail);
    return {account, ...(await withdraw(account, {...CASH, amount: '40'}))};
  }

  async function paidAtSkrill({id}) {
    const {report} = await server.parts.db.one(
      'SELECT report FROM sandbox_skrill_transactions WHERE reference = $1',
      [id],
    );
    const fields = new URLSearchParams(report);
    return ['pay_to_email', 'amount', 'currency'].map(name => fields.get(name));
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

  test('pounds go back to Neteller, and to whichever wallet is named', async () => {
    const account = await server.createUser();
    const pounds = {asset: 'GBP', amount: '25.50', method: 'neteller'};
    await payIn(account, 'closed@example.com', pounds);
    await payIn(account, 'new@example.com', pounds);
    const stranger = {...pounds, wallet: 'thief@example.com'};
    assert.equal(
      (await postWithdrawal(server, account, stranger)).code,
      'no_payout_wallet',
    );

    const made = await withdraw(account, {
      ...pounds,
      wallet: 'New@example.com',
    });
    assert.equal((await release(made.id)).status, 'sent');
    assert.deepEqual(await paidAtSkrill(made), [
      'new@example.com',
      '25.5',
      'GBP',
    ]);
    assert.equal((await balanceOf(account, 'GBP')).available, '25.50');
  });

  test('one withdrawal is no more than Skrill sends at once', async () => {
    const account = await server.createUser({balances: {EUR: '20000'}});
    await payIn(account, 'mine@example.com');
    const over = await postWithdrawal(server, account, {
      ...CASH,
      amount: '10000.01',
    });
    assert.equal(over.code, 'above_maximum');
    const {id} = await withdraw(account, {...CASH, amount: '10000'});
    assert.equal((await release(id)).status, 'sent');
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
