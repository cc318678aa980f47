import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {Decimal, sum} from '@exchange/core/money';
import {valuePortfolio} from '@exchange/core/portfolio';
import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {postWithKey} from '../support/postWithKey.js';
import {describeCosts} from './costs.cases.js';
import {describeGain} from './gain.cases.js';
import {describeGainOverTime} from './overTime.cases.js';
import {
  askForBitcoin,
  depositBitcoin,
  depositCash,
  holdPrices,
  holdRate,
  release,
  server,
  shareServer,
  trade,
} from './support.js';

const statementOf = async ({api}, query = '') =>
  parse(await api.get(`/statement.csv${query}`), {columns: true});

shareServer();
beforeEach(async () => {
  await holdPrices({'BTC-EUR': '60000', 'ETH-EUR': '3000', 'EOS-EUR': '0.5'});
  await holdRate('0.85');
});

test("the total in pounds is the euro total at the day's rate", async () => {
  const {api} = await server.createUser({
    balances: {EUR: '400.00', ETH: '0.2'},
  });
  await api.patch('/me', {displayCurrency: 'GBP'});
  const {currency, total, totalEur} = await api.get('/portfolio');
  assert.deepEqual([currency, total, totalEur], ['GBP', '850.00', '1000.00']);
});

test('small balances convert once for a key, and larger ones are refused', async () => {
  const user = await server.createUser({balances: {EOS: '4', ETH: '1'}});
  const {items, total} = await user.api.get('/sweeps/preview?currency=EUR');
  assert.deepEqual([items.map(({asset}) => asset), total], [['EOS'], '1.99']);
  const sweep = async (key, assets) => {
    const body = {assets, currency: 'EUR'};
    const reply = await postWithKey(`${server.url}/sweeps`, user, key, body);
    return reply.status;
  };
  assert.equal(await sweep('first', ['EOS', 'ETH']), 422);
  assert.equal(await sweep('second', ['EOS']), 201);
  assert.equal(await sweep('second', ['EOS']), 200);
  assert.equal(await sweep('second', ['ETH']), 409);
  const {balances} = await user.api.get('/portfolio');
  assert.deepEqual(
    balances.map(({asset, available}) => `${available} ${asset}`),
    ['0 EOS', '1 ETH', '1.99 EUR'],
  );
  const {items: orders} = await user.api.get('/orders?asset=EOS');
  assert.deepEqual(
    orders.map(({status, total, sweepId}) => [status, total, Boolean(sweepId)]),
    [['filled', '1.99', true]],
  );
});

test('a paused coin is left out of the small balances on offer', async t => {
  const user = await server.createUser({balances: {EOS: '4', ETH: '0.001'}});
  t.after(() => server.ops.post('/ops/assets/ETH', {enabled: true}));
  await server.ops.post('/ops/assets/ETH', {enabled: false});
  const {items} = await user.api.get('/sweeps/preview?currency=EUR');
  assert.deepEqual(
    items.map(({asset}) => asset),
    ['EOS'],
  );
});

test('a remainder under 10.00 can be given up, once', async () => {
  const user = await server.createUser({balances: {EUR: '3.07', GBP: '10'}});
  const giveUp = async (key, assets) =>
    (await postWithKey(`${server.url}/remainders`, user, key, {assets})).status;
  assert.equal(await giveUp('both', ['EUR', 'GBP']), 422);
  assert.equal(await giveUp('euros', ['EUR']), 201);
  assert.equal(await giveUp('euros', ['EUR']), 200);
  const {type, amount, balance} = (await statementOf(user)).at(-1);
  assert.deepEqual([type, amount, balance], ['remainder', '-3.07', '0.00']);
});

test('a withdrawal is on the statement once it is sent, with its fee', async () => {
  const user = await server.createUser({balances: {BTC: '1'}});
  const {id} = await askForBitcoin(user, '0.01');
  assert.equal((await statementOf(user)).length, 1);
  await release({id});
  const [, {amount, balance, fee, reference}] = await statementOf(user);
  assert.deepEqual(
    [amount, balance, fee, reference],
    ['-0.01', '0.99', '0.0002', id],
  );
  assert.deepEqual(await statementOf(user, '?to=2020-01-01T00:00:00Z'), []);
});

test('a statement’s times are checked before any of it is sent', async () => {
  const user = await server.createUser({balances: {BTC: '1'}});
  const since = from => statementOf(user, `?${new URLSearchParams({from})}`);
  for (const from of [
    '0000-01-01T00:00:00Z',
    '2020-01-01T00:00:00+16:00',
    '2020-02-30T00:00:00Z',
    '2016-12-31T23:59:60.5Z',
  ])
    await assert.rejects(since(from), {status: 400, message: /"field":"from"/});
  assert.equal((await since('2020-01-01T00:00:00.123456+14:00')).length, 1);
});

async function assertStatementSums(user, balances) {
  const rows = await statementOf(user);
  for (const {asset, available} of balances) {
    const own = rows.filter(row => row.asset === asset);
    assert.ok(sum(own.map(({amount}) => amount)).eq(available));
    assert.equal(own.at(-1).balance, available);
  }
}

async function totalFromTickers(balances) {
  const {items} = await server.api.get('/tickers');
  const eurPriceOf = asset =>
    items.find(({pair}) => pair === `${asset}-EUR`).last;
  return valuePortfolio({balances, eurPriceOf, currency: 'EUR'}).total;
}

test('after any buys, sells and deposits, the statement, the profit and the total agree', async () => {
  const steps = fc.array(
    fc.record({
      price: fc.integer({min: 40_000, max: 80_000}).map(String),
      fiatAmount: fc.integer({min: 20, max: 500}).map(String),
      action: fc.constantFrom('buy', 'sell', 'deposit'),
    }),
    {minLength: 4, maxLength: 8},
  );
  const holds = async run => {
    const paidIn = ['100000.00'];
    const user = await server.createUser({balances: {EUR: paidIn[0]}});
    await trade(user, {side: 'buy', fiatAmount: '20000'});
    for (const {price, fiatAmount, action} of run) {
      await holdPrices({'BTC-EUR': price});
      if (action === 'deposit') {
        paidIn.push(fiatAmount);
        await depositCash(user, fiatAmount);
      } else {
        await trade(user, {side: action, fiatAmount});
      }
    }
    const {balances, totalEur} = await user.api.get('/portfolio');
    await assertStatementSums(user, balances);
    assert.equal(await totalFromTickers(balances), totalEur);
    const profit = sum([
      balances[0].performance.unrealised,
      balances[0].realisedProfit,
    ]);
    const gain = Decimal(totalEur).minus(sum(paidIn));
    // Cost and realised profit are each rounded to a cent.
    assert.ok(profit.minus(gain).abs().lte('0.01'));
  };
  await fc.assert(fc.asyncProperty(steps, holds), {seed: 20270106, numRuns: 6});
});

test('after any coins in and out, the statement sums and the average cost agrees with a replay', async () => {
  const steps = fc.array(
    fc.record({
      price: fc.integer({min: 40_000, max: 80_000}).map(String),
      amount: fc.constantFrom('0.001', '0.01234567', '0.05'),
      isIncoming: fc.boolean(),
    }),
    {minLength: 3, maxLength: 6},
  );
  const holds = async run => {
    await holdPrices({'BTC-EUR': '60000'});
    const user = await server.createUser({balances: {BTC: '1'}});
    let held = Decimal(1);
    let average = Decimal(60_000);
    for (const {price, amount, isIncoming} of run) {
      await holdPrices({'BTC-EUR': price});
      if (isIncoming) {
        await depositBitcoin(user, amount);
        average = average
          .times(held)
          .plus(Decimal(amount).times(price))
          .div(held.plus(amount));
        held = held.plus(amount);
      } else {
        await release(await askForBitcoin(user, amount));
        held = held.minus(amount);
      }
    }
    const {balances} = await user.api.get('/portfolio');
    const [{available, averageCost, realisedProfit}] = balances;
    await assertStatementSums(user, balances);
    assert.deepEqual([available, realisedProfit], [held.toFixed(), '0.00']);
    assert.ok(average.minus(averageCost).abs().lt('1e-15'));
  };
  await fc.assert(fc.asyncProperty(steps, holds), {seed: 20270106, numRuns: 4});
});

describeCosts();
describeGain();
// Last, since it moves the clock.
describeGainOverTime();

test('coins that arrived before any ECB rate count in pounds at the first', async t => {
  const {market} = server.parts;
  await server.api.post('/sandbox/market', {
    mode: 'silent',
    prices: {'BTC-EUR': '60000'},
  });
  const noRate = t.mock.method(market, 'rate', () => undefined);
  const {api} = await server.createUser({balances: {BTC: '1'}});
  noRate.mock.restore();
  const [firstRate] = await market.ratesAt([0]);
  const [{costs}] = (await api.get('/portfolio')).balances;
  assert.equal(
    costs.GBP.averageCost,
    Decimal(60_000).times(firstRate).toFixed(),
  );
});
