import assert from 'node:assert/strict';
import {after, afterEach, before, beforeEach} from 'node:test';
import {STATUS_CODES, signatureOf} from '../../src/payments/skrill/protocol.js';
import {startServer} from '../support/server.js';

export const MINUTE_MS = 60_000;
/** What €50 by card buys at the held price, and what it is if it buys nothing. */
export const COINS = {BTC: '0.00080906'};
export const CASH = {EUR: '50.00'};

export let server;
export let account;

export async function newAccount(options) {
  account = await server.createUser(options);
}

/** One server for all the cases. Each gets a new account, and must leave the books balanced. */
export function shareServer() {
  before(async () => {
    server = await startServer();
  });
  after(() => server.stop());
  beforeEach(async () => {
    await holdPrice('60000');
    await newAccount();
  });
  afterEach(async () =>
    assert.deepEqual((await server.ops.get('/ops/audit')).problems, []),
  );
}

export const holdPrice = price =>
  server.api.post('/sandbox/market', {
    mode: 'held',
    prices: {'BTC-EUR': price},
  });

export const quote = (fiatAmount, payMethod = 'card') =>
  account.api.post('/quotes', {
    pair: 'BTC-EUR',
    side: 'buy',
    fiatAmount,
    payMethod,
  });
export const confirm = ({token}) =>
  account.api.post('/orders', {quoteToken: token});
export const buy = async (...terms) => confirm(await quote(...terms));
export const cancel = ({id}) => account.api.post(`/orders/${id}/cancel`);
export const orderOf = ({id}) => account.api.get(`/orders/${id}`);
export const deposit = (amount, method = 'skrill', asset = 'EUR') =>
  account.api.post('/deposits', {asset, amount, method});
export const cardLeft = async () =>
  (await account.api.get('/card-allowance')).remaining;

export const settle = ({id}, outcome = 'paid', more = {}) =>
  server.api.post('/sandbox/payments', {reference: id, outcome, ...more});

/** The account's rows in one of operations' lists. */
export const mine = async path =>
  (await server.ops.get(path)).items.filter(
    ({userId}) => userId === account.user.id,
  );

export const heldFor = async () =>
  (await mine('/ops/suspense')).map(({reason}) => reason);

export async function balances({api} = account) {
  const portfolio = await api.get('/portfolio');
  return Object.fromEntries(
    portfolio.balances
      .filter(({available}) => Number(available) !== 0)
      .map(({asset, available}) => [asset, available]),
  );
}

export async function assertOutcome(order, status, held) {
  assert.equal((await orderOf(order)).status, status);
  assert.deepEqual(await balances(), held);
}

/** Posts a report as only someone with the secret word could; resolves with the status. */
export async function postReport({id}, {secretWord, ...changes} = {}) {
  const {url, parts} = server;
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

/** Moves the server's clock, keeps prices fresh, and runs what has come due. */
export async function passTime(ms) {
  const {clock, queue} = server.parts;
  clock.advance(ms);
  await holdPrice('60000');
  await queue.runDue();
}

/** Makes the account's payments older. Moving the clock this far would end its sign-in. */
export const agePayments = interval =>
  server.parts.db.query(
    `WITH aged AS (
       UPDATE payments SET created_at = created_at - $2::interval, paid_at = paid_at - $2::interval
       WHERE user_id = $1 RETURNING id::text)
     UPDATE tasks SET due_at = due_at - $2::interval WHERE key IN (TABLE aged)`,
    [account.user.id, interval],
  );

/** Has `handle(pass, url)` answer the calls whose form matches `pattern`, until the test ends. */
export function interceptSkrill(t, pattern, handle) {
  const realFetch = globalThis.fetch;
  t.mock.method(globalThis, 'fetch', (url, request) => {
    const pass = () => realFetch(url, request);
    const isMeant = new RegExp(pattern).test(String(request?.body));
    return isMeant ? handle(pass, String(url)) : pass();
  });
}

/** The sums that the stand-in has sent back of an order's or a deposit's payment. */
export async function refundsAtSkrill({id}, {db} = server.parts) {
  const refunds = await db.query(
    `SELECT amount FROM sandbox_skrill_refunds
     WHERE payment_id = (SELECT id FROM sandbox_skrill_transactions WHERE reference = $1)`,
    [id],
  );
  return refunds.map(({amount}) => amount);
}

export const times = (count, call) => Array.from({length: count}, call);

export const refusedWith = (call, code) =>
  assert.rejects(call, new RegExp(code));
