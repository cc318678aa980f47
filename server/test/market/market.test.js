import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {PAIRS} from '@exchange/core/assets';
import {CHART_RANGES, openTimeOf} from '@exchange/core/candles';
import {DAY_MS} from '@exchange/core/durations';
import {startMarket} from './support.js';

let market, visitor, ops;
before(async () => {
  market = await startMarket();
  ({visitor, ops} = market);
});
after(() => market.stop());

const candlesOf = (...wanted) => market.candles(...wanted);
const quote = (trader, pair) =>
  trader.api.post('/quotes', {pair, side: 'buy', fiatAmount: '20.00'});

describe('the sandbox market', () => {
  test('starts with fresh prices and a full chart for every range', async () => {
    await market.set({mode: 'held'});
    const {items} = await visitor.get('/tickers');
    assert.deepEqual(
      items.map(({pair}) => pair),
      PAIRS,
    );
    assert.ok(items.every(({stale}) => !stale));
    const {last} = await market.ticker('ECA-GBP');
    for (const {interval, count} of Object.values(CHART_RANGES)) {
      const candles = await candlesOf('ECA-GBP', interval, count);
      assert.equal(candles.length, count);
      assert.equal(candles.at(-1).close, last);
    }
    assert.equal(
      (await visitor.get('/sparklines?currency=GBP')).items.length,
      13,
    );
    const week = await visitor.get('/sparklines?currency=GBP&range=1W');
    const {prices} = week.items.find(({pair}) => pair === 'ECA-GBP');
    assert.deepEqual([prices.length, prices.at(-1)], [42, last]);
  });

  test('tells other features its past closes and rates', async () => {
    const [yesterday, today] = await candlesOf('BTC-EUR', '1d', 2);
    const times = ['2001-01-01', today.openTime, market.now() + 1];
    const {closesAt, ratesAt} = market.parts.market;
    assert.deepEqual(
      await closesAt({pairs: ['BTC-EUR'], interval: '1d', times}),
      {'BTC-EUR': [null, yesterday.close, today.close]},
    );
    assert.deepEqual(await ratesAt(times), ['0.86', '0.86', '0.86']);
  });

  test('takes a given price at once, however far it jumps, and a given rate', async () => {
    await market.set({
      mode: 'held',
      prices: {'ETH-EUR': '0.000000000000000001'},
    });
    assert.equal((await market.ticker('ETH-EUR')).last, '0.000000000000000001');
    await visitor.post('/sandbox/rates', {GBP: '0.85'});
    assert.deepEqual((await visitor.get('/rates')).rates, {GBP: '0.85'});
    await assert.rejects(market.set({prices: {'ETH-EUR': '0'}}), {status: 400});
  });
});

describe('the price intake', () => {
  const last = async pair => (await market.ticker(pair)).last;
  before(async () => {
    await ops.post('/ops/assets/LTC', {bandPct: 20});
    await market.set({
      mode: 'silent',
      prices: {'BTC-EUR': '60000', 'LTC-EUR': '100'},
    });
  });

  test('builds candles and the rolling day from ticks', async () => {
    await market.advance(3 * DAY_MS - (market.now() % 300_000));
    await market.tick('LTC-EUR', '100', {volume: '1'});
    await market.tick('LTC-EUR', '110.50', {volume: '0.25'});
    await market.tick('LTC-EUR', '95');
    const [{open, high, low, close, volume}] = await candlesOf(
      'LTC-EUR',
      '5m',
      1,
    );
    assert.deepEqual(
      [open, high, low, close, volume],
      ['100', '110.5', '95', '95', '1.25'],
    );

    const day = async () => {
      const {change24hPct, high24h, low24h, volume24h} =
        await market.ticker('LTC-EUR');
      return [change24hPct, high24h, low24h, volume24h];
    };
    await market.advance(DAY_MS / 2);
    await market.tick('LTC-EUR', '102', {volume: '2'});
    assert.deepEqual(await day(), [2, '110.5', '95', '3.25']);
    await market.advance(DAY_MS * 0.75);
    await market.tick('LTC-EUR', '107.1');
    assert.deepEqual(await day(), [5, '107.1', '102', '2']);
  });

  test('refuses a malformed or badly dated tick, and ignores one out of order', async () => {
    await market.tick('BTC-EUR', '60000');
    const at = offsetMs => ({
      ts: new Date(market.now() + offsetMs).toISOString(),
    });
    for (const [price, more] of [
      [60001],
      ['0'],
      ['-1'],
      ['6e4'],
      ['60001', {ts: 'today'}],
      ['60001', {pair: 'BTC-USD'}],
      ['60001', at(60_000)],
      ['60001', at(-31_000)],
    ]) {
      await assert.rejects(market.tick('BTC-EUR', price, more), {status: 400});
    }
    assert.equal(
      (await market.tick('BTC-EUR', '60001', at(-20_000))).ignored,
      1,
    );
    assert.equal(await last('BTC-EUR'), '60000');

    const ticks = [
      {pair: 'LTC-EUR', price: '100', ...at(-31_000)},
      {pair: 'BTC-EUR', price: '60002', ...at(0)},
    ];
    const {accepted, refused} = await ops.post('/ops/prices', {ticks});
    assert.deepEqual(
      [accepted, refused],
      [1, [{index: 0, reason: 'Dated more than 30 s ago'}]],
    );
  });

  test('ignores a suspect tick that is sent again', async () => {
    market.advance(1);
    const jump = {ts: new Date(market.now()).toISOString()};
    await market.tick('BTC-EUR', '50000', jump);
    market.advance(10_000);
    assert.equal((await market.tick('BTC-EUR', '50000', jump)).ignored, 1);
    assert.equal((await market.tick('BTC-EUR', '60000')).accepted, 1);
  });

  test('stops quoting only the pair that has been silent for 30 s', async () => {
    const trader = await market.createUser({balances: {EUR: '100.00'}});
    await market.advance(31_000);
    await market.tick('LTC-EUR', '107');
    await assert.rejects(quote(trader, 'BTC-EUR'), /Prices unavailable/);
    assert.equal((await quote(trader, 'LTC-EUR')).price, '107');
  });

  test('imports past candles once, and builds longer ones from them', async () => {
    const dayMs = openTimeOf(market.now(), '1d') - 380 * DAY_MS;
    const candle = (hours, open, close) => ({
      pair: 'XD-EUR',
      interval: '4h',
      openTime: new Date(dayMs + hours * 3_600_000).toISOString(),
      ...{open, close, high: '9', low: '1', volume: '2'},
    });
    const candles = [candle(4, '3', '4'), candle(0, '2', '3')];
    const bad = {...candle(8, '4', '5'), low: '6'};
    await assert.rejects(
      ops.post('/ops/candles', {candles: [...candles, bad]}),
      {status: 400},
    );
    assert.deepEqual(await ops.post('/ops/candles', {candles}), {stored: 3});
    assert.deepEqual(await ops.post('/ops/candles', {candles}), {stored: 0});
    const [{open, close, volume}] = await candlesOf('XD-EUR', '1d');
    assert.deepEqual([open, close, volume], ['2', '4', '4']);
  });

  test('replaces a longer candle only with an import that covers all of it', async () => {
    const dayMs = openTimeOf(market.now(), '1d') - 390 * DAY_MS;
    const flat = (price, hours, interval = '4h') => ({
      pair: 'GRN-EUR',
      interval,
      openTime: new Date(dayMs + hours * 3_600_000).toISOString(),
      ...{open: price, high: price, low: price, close: price},
    });
    const wholeDay = price =>
      [0, 4, 8, 12, 16, 20].map(hours => flat(price, hours));
    async function closesAfter(candles) {
      await ops.post('/ops/candles', {candles, replace: true});
      const rows = await market.parts.db.query(
        `SELECT interval, close FROM candles WHERE pair = 'GRN-EUR' AND open_time = $1`,
        [new Date(dayMs)],
      );
      return Object.fromEntries(rows.map(Object.values));
    }
    for (const [candles, closes] of [
      [[flat('1', 0)], {'4h': '1', '1d': '1'}],
      [wholeDay('2'), {'4h': '2', '1d': '2'}],
      [[flat('3', 0)], {'4h': '3', '1d': '2'}],
      [[flat('5', 0, '1d'), ...wholeDay('4')], {'4h': '4', '1d': '5'}],
    ]) {
      assert.deepEqual(await closesAfter(candles), closes);
    }
  });
});

test('the sandbox fills the gap after a pause', async () => {
  await market.advance(2 * DAY_MS);
  await market.set({mode: 'held'});
  const candles = await candlesOf('ADA-EUR', '5m', 288);
  const spanMs =
    Date.parse(candles.at(-1).openTime) - Date.parse(candles[0].openTime);
  assert.equal(spanMs, 287 * 300_000);
});

test('operations can disable an asset, or pause all trading', async () => {
  const trader = await market.createUser({balances: {EUR: '100.00'}});
  await ops.post('/ops/assets/ADA', {enabled: false});
  const {items} = await visitor.get('/assets');
  assert.deepEqual(
    items.filter(({enabled}) => !enabled).map(({symbol}) => symbol),
    ['ADA'],
  );
  await assert.rejects(quote(trader, 'ADA-EUR'), /not_tradable/);
  await quote(trader, 'XRP-EUR');

  await ops.post('/ops/assets/ADA', {enabled: true});
  await ops.post('/ops/trading', {paused: true});
  await assert.rejects(quote(trader, 'XRP-EUR'), /Trading is paused/);
  await ops.post('/ops/trading', {paused: false});
  await quote(trader, 'ADA-EUR');
});

test('operations can change an asset’s limits, one at a time', async () => {
  const socket = await market.connect();
  const change = (symbol, body) => ops.post(`/ops/assets/${symbol}`, body);
  await change('XD', {maxOrder: '500'});
  await socket.next('market', ({maxOrder}) => maxOrder.XD === '500.00');
  const {bandPct, maxOrder, maxPosition} = await change('XD', {bandPct: 7.5});
  assert.deepEqual(
    [bandPct, maxOrder, maxPosition],
    [7.5, '500.00', '50000.00'],
  );
  const {items} = await visitor.get('/assets');
  assert.equal(items.find(({symbol}) => symbol === 'XD').maxOrder, '500.00');
  assert.equal((await change('GBP', {maxPosition: '9'})).maxPosition, '9.00');
  for (const [symbol, body] of [
    ['XD', {}],
    ['XD', {bandPct: 0}],
    ['XD', {bandPct: '51'}],
    ['XD', {maxOrder: '10.000'}],
    ['XD', {maxPosition: 5}],
    ['GBP', {enabled: false}],
  ]) {
    await assert.rejects(change(symbol, body), {status: 400});
  }
});
