import assert from 'node:assert/strict';
import {after, afterEach, before, beforeEach, describe, test} from 'node:test';
import {CURRENCIES, TRADABLE_ASSETS, pairOf} from '@exchange/core/assets';
import {QUOTE_LIFETIME_MS} from '@exchange/core/limits';
import {Decimal} from '@exchange/core/money';
import {startServer} from '../support/server.js';
import {describeBatches} from './batches.cases.js';
import {describeConversions} from './conversions.cases.js';
import {describeHouse} from './house.cases.js';
import {describeLedger} from './ledger.cases.js';
import {describePlans} from './plans.cases.js';
import {
  balanceIn,
  confirm,
  holdings,
  quote,
  refused,
  times,
  trade,
} from './support.js';
import {describeTargets} from './targets.cases.js';

const CASH = {EUR: '100.00'};
const AFTER_ONE_BUY = {EUR: '39.70', BTC: '0.001'};

let server;
let account;

const holdPrices = prices =>
  server.api.post('/sandbox/market', {mode: 'held', prices});
const ordersOf = async ({api}, query = '') =>
  (await api.get(`/orders${query}`)).items;

async function assertUntouched() {
  assert.deepEqual(await holdings(account), CASH);
  assert.deepEqual(await ordersOf(account), []);
}

before(async () => {
  server = await startServer();
});
after(() => server.stop());
beforeEach(async () => {
  await holdPrices({'BTC-EUR': '60000'});
  account = await server.createUser({balances: CASH});
});
afterEach(async () =>
  assert.deepEqual((await server.ops.get('/ops/audit')).problems, []),
);

describe('an order from a balance', () => {
  test('buys and sells on all 24 pairs', async () => {
    const trader = await server.createUser({
      balances: {EUR: '1000.00', GBP: '1000.00'},
    });
    assert.equal(TRADABLE_ASSETS.length * CURRENCIES.length, 24);
    for (const currency of CURRENCIES) {
      let cash = Decimal(1000);
      for (const {symbol} of TRADABLE_ASSETS) {
        const pair = pairOf(symbol, currency);
        const bought = await trade(trader, {
          pair,
          amount: undefined,
          fiatAmount: '50',
        });
        assert.deepEqual(
          [bought.status, bought.total, bought.fiatAmount],
          ['filled', '50.00', '50.00'],
          pair,
        );
        assert.equal((await holdings(trader))[symbol], bought.amount, pair);
        const sold = await trade(trader, {
          pair,
          side: 'sell',
          amount: bought.amount,
          payMethod: 'balance',
        });
        assert.deepEqual([sold.status, sold.total], ['filled', '49.50'], pair);
        cash = cash.minus(bought.total).plus(sold.total);
      }
      assert.equal((await holdings(trader))[currency], cash.toFixed(2));
    }
    assert.deepEqual(Object.keys(await holdings(trader)).sort(), CURRENCIES);
  });

  test('fills at the quoted price, is stored as answered, and notifies once', async () => {
    const offer = await quote(account);
    await holdPrices({'BTC-EUR': '60300'});
    const order = await confirm(account, offer);
    assert.deepEqual(
      [order.quoteId, order.status, order.avgPrice, order.fee, order.total],
      [offer.id, 'filled', '60000', '0.30', '60.30'],
    );
    assert.deepEqual(await confirm(account, offer), order);
    assert.deepEqual(await ordersOf(account), [order]);
    assert.deepEqual(await ordersOf(account, `?quoteId=${offer.id}`), [order]);
    assert.deepEqual(await holdings(account), AFTER_ONE_BUY);
    const {items} = await account.api.get('/notifications');
    assert.deepEqual(
      items.map(({title, body, subjectId}) => [title, body, subjectId]),
      [['Order filled', 'You bought 0.001 BTC for €60.30.', order.id]],
    );
    await refused(
      account.api.post(`/orders/${order.id}/cancel`),
      409,
      'not_cancellable',
    );
  });

  test('sells a holding to its eighteenth decimal', async () => {
    const amount = '1.000000000000000001';
    const holder = await server.createUser({balances: {ETH: amount}});
    await trade(holder, {pair: 'ETH-EUR', side: 'sell', amount});
    assert.deepEqual(Object.keys(await holdings(holder)), ['EUR']);
  });

  test('sells all of a holding for the sum that it would bring', async () => {
    await holdPrices({'BTC-EUR': '61234.56', 'ETH-EUR': '3000'});
    const holder = await server.createUser({
      balances: {BTC: '0.00178743', ETH: '0.033167495854063018'},
    });
    for (const [pair, fiatAmount] of [
      ['BTC-EUR', '108.91'],
      ['ETH-EUR', '99.00'],
    ])
      await trade(holder, {pair, side: 'sell', amount: undefined, fiatAmount});
    assert.deepEqual(await holdings(holder), {EUR: '207.91'});
  });

  test('is made once from a quote confirmed twenty times at once', async () => {
    const offer = await quote(account);
    const orders = await times(20, () => confirm(account, offer));
    assert.ok(
      orders.every(
        ({id, status}) => id === orders[0].id && status === 'filled',
      ),
    );
    assert.deepEqual(await holdings(account), AFTER_ONE_BUY);
  });

  test('fails, with nothing locked, when a rival order took the funds', async () => {
    const offers = await times(20, () => quote(account));
    const orders = await Promise.all(
      offers.map(offer => confirm(account, offer)),
    );
    const failed = orders.filter(({status}) => status === 'failed');
    assert.deepEqual(
      failed.map(({failReason}) => failReason),
      Array(19).fill('Insufficient balance'),
    );
    assert.deepEqual(await holdings(account), AFTER_ONE_BUY);
    assert.equal((await balanceIn(account, 'EUR')).locked, '0.00');
    assert.equal((await ordersOf(account, '?status=failed')).length, 19);
  });

  test('is listed newest first, by page and by asset, to its owner only', async () => {
    const small = {amount: undefined, fiatAmount: '20'};
    const first = await trade(account, small);
    const second = await trade(account, {...small, pair: 'BCH-EUR'});
    const page = await account.api.get('/orders?limit=1');
    assert.deepEqual(page.items, [second]);
    assert.deepEqual(
      await account.api.get(`/orders?limit=1&cursor=${page.nextCursor}`),
      {items: [first], nextCursor: null},
    );
    assert.deepEqual(await ordersOf(account, '?asset=BTC'), [first]);
    const stranger = await server.createUser();
    assert.deepEqual(await ordersOf(stranger), []);
    await refused(stranger.api.get(`/orders/${first.id}`), 404, 'not_found');
  });
});

describe('a quote', () => {
  test('is refused for bad input, and nothing changes', async () => {
    const amounts = [
      '0',
      '-1',
      '1e-3',
      '0,001',
      ' 1',
      '',
      'NaN',
      '0.001000001',
      0.001,
      null,
      undefined,
    ];
    for (const terms of [
      ...amounts.map(amount => ({amount})),
      {fiatAmount: '50'},
      {amount: undefined, fiatAmount: '50.001'},
      {pair: 'BTC-USD'},
      {side: 'hold'},
      {payMethod: 'cheque'},
      {side: 'sell', payMethod: 'card'},
    ]) {
      await refused(quote(account, terms), 400, 'invalid_request');
    }
    for (const [terms, code] of [
      [{amount: '0.0001'}, 'below_minimum'],
      [{amount: '17'}, 'above_maximum'],
      [{amount: '0.002'}, 'insufficient_balance'],
      [{side: 'sell'}, 'insufficient_balance'],
      [{amount: '0.1', payMethod: 'card'}, 'card_limit'],
      [{pair: 'EOS-EUR', amount: '50'}, 'not_tradable'],
    ]) {
      await refused(quote(account, terms), 422, code);
    }
    await assertUntouched();
  });

  test('cannot be altered, or used by someone else', async () => {
    const {token} = await quote(account);
    const [payload, signature] = token.split('.');
    const cheaper = Buffer.from(
      Buffer.from(payload, 'base64url').toString().replaceAll('60.30', '10.30'),
    ).toString('base64url');
    for (const altered of [
      `${cheaper}.${signature}`,
      payload,
      `${token}.x`,
      '',
    ]) {
      await refused(confirm(account, {token: altered}), 400, 'invalid_request');
    }
    const stranger = await server.createUser({balances: CASH});
    await refused(confirm(stranger, {token}), 404, 'not_found');
    await assertUntouched();
  });

  test('Acceptance 6: Expired quote', async () => {
    const offers = [
      await quote(account),
      await quote(account, {payMethod: 'card'}),
    ];
    server.parts.clock.advance(QUOTE_LIFETIME_MS);
    for (const offer of offers)
      await refused(confirm(account, offer), 409, 'quote_expired');
    await assertUntouched();
  });

  test('that was used returns its order after expiry, and while trading is paused', async t => {
    const [used, unused] = await times(2, () => quote(account));
    const order = await confirm(account, used);
    t.after(() => server.ops.post('/ops/trading', {paused: false}));
    await server.ops.post('/ops/trading', {paused: true});
    await refused(confirm(account, unused), 422, 'not_tradable');
    assert.deepEqual(await confirm(account, used), order);
    await server.ops.post('/ops/trading', {paused: false});
    server.parts.clock.advance(QUOTE_LIFETIME_MS);
    assert.deepEqual(await confirm(account, used), order);
  });

  test('that was used returns its order to a user frozen since', async () => {
    const offer = await quote(account);
    const order = await confirm(account, offer);
    await server.ops.post(`/ops/users/${account.user.id}/freeze`, {
      frozen: true,
    });
    assert.deepEqual(await confirm(account, offer), order);
  });

  test('is neither given nor honoured for an unverified or frozen user', async () => {
    const newcomer = await server.createUser({
      kycStatus: 'none',
      balances: CASH,
    });
    await refused(quote(newcomer), 403, 'not_verified');
    const offer = await quote(account);
    await server.ops.post(`/ops/users/${account.user.id}/freeze`, {
      frozen: true,
    });
    await refused(quote(account), 403, 'account_frozen');
    await refused(confirm(account, offer), 403, 'account_frozen');
    await assertUntouched();
  });
});

describeLedger(() => server, holdPrices);
describeBatches(() => server);
describeHouse(() => server, holdPrices);
describeConversions(() => server, holdPrices);
describeTargets(() => server);
// Last, since they move the clock by months.
describePlans(() => server);
