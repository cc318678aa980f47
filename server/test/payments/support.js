import assert from 'node:assert/strict';
import {setTimeout as sleep} from 'node:timers/promises';
import {STATUS_CODES, signatureOf} from '../../src/payments/skrill/protocol.js';

export const MINUTE_MS = 60_000;

/** What the payment tests do again and again, on the server that `current()` gives. */
export function paymentHelpers(current) {
  const quote = (account, fiatAmount, payMethod = 'card', pair = 'BTC-EUR') =>
    account.api.post('/quotes', {pair, side: 'buy', fiatAmount, payMethod});

  const confirm = (account, {token}) =>
    account.api.post('/orders', {quoteToken: token});

  async function balances(account) {
    const portfolio = await account.api.get('/portfolio');
    return Object.fromEntries(
      portfolio.balances
        .filter(({available}) => Number(available) !== 0)
        .map(({asset, available}) => [asset, available]),
    );
  }

  /** Posts a report as only someone with the secret word could; resolves with the status. */
  async function postReport({id}, {secretWord, ...changes} = {}) {
    const {url, parts} = current();
    const fields = {
      merchant_id: parts.settings.skrill.merchantId,
      transaction_id: id,
      mb_transaction_id: '1',
      mb_amount: '50',
      mb_currency: 'EUR',
      status: STATUS_CODES.paid,
      ...changes,
    };
    const md5sig = signatureOf(
      fields,
      secretWord ?? parts.settings.skrill.secretWord,
    );
    const reply = await fetch(`${url}/payments/skrill/reports`, {
      method: 'POST',
      body: new URLSearchParams({...fields, md5sig}),
    });
    return reply.status;
  }

  const holdPrice = price =>
    current().api.post('/sandbox/market', {
      mode: 'held',
      prices: {'BTC-EUR': price},
    });

  return {
    quote,
    confirm,
    balances,
    postReport,
    buy: async (account, ...terms) =>
      confirm(account, await quote(account, ...terms)),
    deposit: (account, amount, method = 'skrill', asset = 'EUR') =>
      account.api.post('/deposits', {asset, amount, method}),
    settle: ({id}, outcome = 'paid', more = {}) =>
      current().api.post('/sandbox/payments', {
        reference: id,
        outcome,
        ...more,
      }),
    holdPrice,
    /** Moves the server's clock, keeps prices fresh, and runs what has come due. */
    async passTime(ms) {
      const {clock, payments} = current().parts;
      clock.advance(ms);
      await holdPrice('60000');
      await payments.recoverLostReports();
      await payments.expireOverdue();
    },
    assertBooksBalance: async () =>
      assert.deepEqual((await current().ops.get('/ops/audit')).problems, []),
  };
}

export const refusedWith = (call, code) =>
  assert.rejects(call, new RegExp(code));

/** Waits for an assertion to hold: a job may have claimed the work, and still be doing it. */
export async function eventually(assertion, triesLeft = 300) {
  try {
    await assertion();
  } catch (error) {
    if (triesLeft === 0) throw error;
    await sleep(50);
    await eventually(assertion, triesLeft - 1);
  }
}
