import assert from 'node:assert/strict';
import {test} from 'node:test';
import {describeAlert, isMet, priceAfterMove} from '../src/alerts.js';
import {formatVolume} from '../src/format.js';
import {applyRow, fullRow, moveRow, percentChange} from '../src/tickers.js';

const ticker = {
  pair: 'ECA-EUR',
  last: '0.00001234',
  change24hPct: 2.83,
  open24h: '0.000012',
  high24h: '0.0000125',
  low24h: '0.0000119',
  volume24h: '300000000',
  ts: '2027-01-06T09:00:00.000Z',
  stale: false,
};

test('a full row carries a whole ticker', () => {
  assert.deepEqual(applyRow(undefined, fullRow(ticker)), ticker);
});

test('a move stretches the day’s range and takes the frame’s time', () => {
  const moved = {...ticker, last: '0.000013', change24hPct: 8.33};
  const ts = '2027-01-06T09:00:01.000Z';
  assert.deepEqual(applyRow(ticker, moveRow(moved), ts), {
    ...moved,
    high24h: '0.000013',
    ts,
  });
});

test('a change is never NaN, infinite or minus zero', () => {
  assert.equal(percentChange('60000', '61404'), 2.34);
  assert.equal(percentChange('0', '5'), 0);
  assert.equal(percentChange('60000', '59999.99'), 0);
});

test('a volume is shortened from a million up', () => {
  assert.equal(formatVolume('0', 'BTC'), '0.00 BTC');
  assert.equal(formatVolume('1284.6', 'BTC'), '1,284.60 BTC');
  assert.equal(formatVolume('61250000', 'DOGE'), '61.25M DOGE');
});

test('an alert is met at its price and beyond', () => {
  const met = direction =>
    ['99.99', '100.0', '100.01'].map(last =>
      isMet({direction, price: '100'}, last),
    );
  assert.deepEqual(met('above'), [false, true, true]);
  assert.deepEqual(met('below'), [true, true, false]);
});

test('an alert on a sub-cent price keeps its digits', () => {
  const price = priceAfterMove('0.00001234', -5);
  assert.equal(
    describeAlert({pair: 'ECA-EUR', direction: 'below', price}),
    'ECA below €0.000011723',
  );
});
