import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {ALL_SYMBOLS, decimalsOf} from '../src/assets.js';
import {
  formatAmount,
  formatFiat,
  formatPrice,
  formatPriceChange,
} from '../src/format.js';
import {DECIMAL_PATTERN, Decimal, fitsDecimals} from '../src/money.js';
import {parseAmount, parsePrice, unambiguous} from '../src/parseAmount.js';

const SEEDED = {seed: 20270106, numRuns: 2000};

test('amounts are read as people write them', () => {
  for (const text of [
    '1.234,56',
    '1,234.56',
    '1 234,56',
    "1'234.56",
    ' € 1234,56 ',
    '1234.56 eur',
  ]) {
    assert.deepEqual(parseAmount(text, 'EUR'), {value: '1234.56'}, text);
  }
  assert.equal(parseAmount('12,50', 'EUR').value, '12.5');
  assert.equal(parseAmount('0,024', 'ETH').value, '0.024');
});

test('a pasted amount may carry direction marks, a spaced fraction or a dash for no cents', () => {
  for (const [text, asset, value] of [
    ['\u202d50\u202c', 'EUR', '50'],
    ['\u200e€\u200b50,-', 'EUR', '50'],
    ["1'250.–", 'EUR', '1250'],
    ['0.0123 4567', 'BTC', '0.01234567'],
    ['0,012\u202f345\u202f67 BTC', 'BTC', '0.01234567'],
    ['0.01 234 567', 'BTC', '0.01234567'],
  ]) {
    assert.deepEqual(parseAmount(text, asset), {value}, text);
  }
  for (const twoNumbers of ['1.5 2', '12.50 10', '0.0123 0.4567']) {
    assert.ok(parseAmount(twoNumbers, 'BTC').error, twoNumbers);
  }
});

test('an amount with two readings gets a message that names both', () => {
  assert.match(parseAmount('1,234', 'EUR').error, /could mean 1234 or 1\.234/);
});

test('what is not an amount of this asset is refused', () => {
  for (const text of ['', 'abc', '-5', '1e3', '0', '1.2.3', '0.001', '£5']) {
    assert.ok(parseAmount(text, 'EUR').error, text);
  }
});

test('any text gives an error or an amount that the API takes', () => {
  const texts = fc.oneof(
    fc.string({unit: fc.constantFrom(..."0123456789.,' €-e"), maxLength: 30}),
    fc.string({
      unit: fc.constantFrom(...'019.,\u00a0\u202f\n’٣５'),
      maxLength: 12,
    }),
    fc.string({unit: 'binary', maxLength: 100}),
  );
  fc.assert(
    fc.property(texts, fc.constantFrom(...ALL_SYMBOLS), (text, asset) => {
      const {value, error} = parseAmount(text, asset);
      if (error) return;
      assert.match(value, new RegExp(DECIMAL_PATTERN));
      assert.ok(Decimal(value).gt(0) && fitsDecimals(value, asset));
    }),
    SEEDED,
  );
});

test('cash written in any of Europe’s notations is read as itself', () => {
  const marks = fc.constantFrom(
    ',.',
    '.,',
    ' ,',
    ' .',
    '\u00a0,',
    '\u202f,',
    "'.",
    '’.',
  );
  fc.assert(
    fc.property(
      fc.bigInt(1n, 10n ** 14n),
      marks,
      (cents, [groupSeparator, decimalSeparator]) => {
        const amount = Decimal(String(cents)).shiftedBy(-2);
        const text = amount.toFormat(2, {
          groupSeparator,
          decimalSeparator,
          groupSize: 3,
        });
        assert.deepEqual(parseAmount(text, 'EUR'), {value: amount.toFixed()});
      },
    ),
    SEEDED,
  );
});

test('a printed amount is never read back as another', () => {
  fc.assert(
    fc.property(
      fc.bigInt(1n, 10n ** 19n),
      fc.constantFrom(...ALL_SYMBOLS),
      (units, asset) => {
        const amount = Decimal(String(units))
          .shiftedBy(-decimalsOf(asset))
          .toFixed();
        const {value, error} = parseAmount(formatAmount(amount, asset), asset);
        if (error) assert.match(error, /could mean/);
        else assert.equal(value, amount);
      },
    ),
    SEEDED,
  );
});

test('totals keep two places and tiny prices keep their digits', () => {
  assert.equal(formatFiat('150', 'EUR'), '€150.00');
  assert.equal(
    formatFiat('9007199254740993.02', 'GBP'),
    '£9,007,199,254,740,993.02',
  );
  assert.equal(formatPrice('0.00001234', 'EUR'), '€0.00001234');
  assert.equal(formatPrice('1.942', 'EUR'), '€1.9420');
});

test('a move has the decimals of its price', () => {
  assert.equal(formatPriceChange('70', '73.01', 'GBP'), '+£3.01');
  assert.equal(formatPriceChange('60000', '60000.004', 'EUR'), '€0.00');
  assert.equal(formatPriceChange('0.512', '0.5', 'EUR'), '−€0.0120');
  assert.equal(
    formatPriceChange('0.000012', '0.00001234', 'EUR'),
    '+€0.00000034',
  );
});

test('a price with two readings is refused, unless it is respelled', () => {
  assert.match(parsePrice('60.000', 'EUR').error, /Type 60000 or 60\.00\./);
  for (const value of ['1.942', '999.999', '0.123', '1234.567', '60000']) {
    assert.deepEqual(parsePrice(unambiguous(value), 'EUR'), {value});
  }
});
