import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {PAIRS} from '../src/assets.js';
import {largestTotal, orderProblem} from '../src/limits.js';
import {Decimal} from '../src/money.js';
import {PAY_METHODS, SIDES, priceTrade} from '../src/pricing.js';

const scaled = (most, places) =>
  fc
    .bigInt(1n, most)
    .map(digits => Decimal(String(digits)).shiftedBy(-places).toFixed());

const trades = fc.record({
  pair: fc.constantFrom(...PAIRS),
  side: fc.constantFrom(...SIDES),
  payMethod: fc.constantFrom(...PAY_METHODS),
  price: fc.oneof(scaled(10n ** 7n, 2), scaled(10n ** 6n, 10)),
  fiatAmount: scaled(10n ** 8n, 2),
});

const forAllTrades = check =>
  fc.assert(fc.property(trades, check), {seed: 20270106, numRuns: 1000});

const buyBitcoin = (fiatAmount, payMethod, price = '60000') =>
  priceTrade({pair: 'BTC-EUR', side: 'buy', price, payMethod, fiatAmount});

test('a typed sum buys the amount rounded down, fee included', () => {
  const {amount, fee, total} = buyBitcoin('50', 'card');
  assert.deepEqual([amount, fee, total], ['0.00080906', '1.46', '50.00']);
  assert.equal(buyBitcoin('30', 'card').amount, '0.00048543');
  assert.equal(buyBitcoin('100', 'balance').amount, '0.00165837');
});

test('a card buy shows its fee as two lines', () => {
  const {value, tradingFee, paymentFee, total} = buyBitcoin(
    '250',
    'card',
    '61240.5',
  );
  assert.deepEqual(
    [value, tradingFee, paymentFee, total],
    ['242.72', '1.21', '6.07', '250.00'],
  );
});

test('fee lines add up', () =>
  forAllTrades(trade => {
    const {value, fee, tradingFee, paymentFee, total} = priceTrade(trade);
    assert.ok(Decimal(tradingFee).plus(paymentFee).eq(fee));
    assert.ok(Decimal(paymentFee).gte(0));
    assert.ok(
      Decimal(value)[trade.side === 'buy' ? 'plus' : 'minus'](fee).eq(total),
    );
  }));

test('a buy never costs more than was typed', () =>
  forAllTrades(trade => {
    assert.ok(
      Decimal(priceTrade({...trade, side: 'buy'}).total).lte(trade.fiatAmount),
    );
  }));

test('a round trip never makes money', () =>
  forAllTrades(trade => {
    const bought = priceTrade({...trade, side: 'buy'});
    const sold = priceTrade({...trade, side: 'sell', amount: bought.amount});
    assert.ok(Decimal(sold.total).lte(bought.total));
  }));

test('an order outside the limits is refused with the reason', () => {
  const codeOf = change =>
    orderProblem({
      pair: 'BTC-EUR',
      payMethod: 'balance',
      amount: '1',
      total: '10.00',
      ...change,
    })?.code;
  assert.equal(codeOf({}), undefined);
  assert.equal(codeOf({total: '9.99'}), 'below_minimum');
  assert.equal(codeOf({amount: '0.000009'}), 'below_minimum');
  assert.equal(codeOf({total: '1000000.01'}), 'above_maximum');
  assert.equal(
    codeOf({total: '50000.01', payMethod: 'skrill'}),
    'above_maximum',
  );
  assert.equal(codeOf({pair: 'EOS-EUR'}), 'not_tradable');
});

test('the largest order is the asset’s own, in either currency', () => {
  const gbpRate = '0.857777';
  assert.equal(largestTotal({pair: 'ECA-EUR'}), '10000.00');
  assert.equal(largestTotal({pair: 'ECA-GBP'}, {gbpRate}), '8577.77');
  assert.equal(
    largestTotal({pair: 'BTC-GBP', payMethod: 'neteller'}, {gbpRate}),
    '50000.00',
  );
  const trade = {pair: 'ADA-GBP', payMethod: 'skrill', amount: '100'};
  const limits = {maxOrderEur: '100', gbpRate};
  assert.equal(orderProblem({...trade, total: '85.77'}, limits), undefined);
  assert.deepEqual(orderProblem({...trade, total: '85.78'}, limits), {
    code: 'above_maximum',
    message: 'The largest order is £85.77',
  });
});
