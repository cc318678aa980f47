import assert from 'node:assert/strict';
import {afterEach, test} from 'node:test';
import fc from 'fast-check';
import {ALL_SYMBOLS, decimalsOf} from '../src/assets.js';
import {restyle} from '../src/figuresInText.js';
import {
  fieldText,
  formatAmount,
  formatFiat,
  formatPercent,
  formatPrice,
  formatPriceChange,
  formatRate,
} from '../src/format.js';
import {Decimal, PRICE_DECIMALS} from '../src/money.js';
import {
  NUMBER_STYLES,
  chooseNumberStyle,
  numberStyleLike,
} from '../src/numberStyle.js';
import {parseAmount, parsePrice, unambiguous} from '../src/parseAmount.js';

const SEEDED = {seed: 20270110, numRuns: 3000};

const styles = fc.constantFrom(...Object.keys(NUMBER_STYLES));
// Short numbers are the ones that could be read two ways.
const numbers = decimals =>
  fc
    .tuple(
      fc.oneof(
        fc.bigInt({min: 1n, max: 999_999n}),
        fc.bigInt({min: 1n, max: 10n ** 12n}),
      ),
      fc.oneof(fc.constantFrom(0, Math.min(3, decimals)), fc.nat(decimals)),
    )
    .map(([units, places]) =>
      Decimal(String(units)).shiftedBy(-places).toFixed(),
    );
const amounts = fc
  .constantFrom(...ALL_SYMBOLS)
  .chain(asset => fc.tuple(fc.constant(asset), numbers(decimalsOf(asset))));

afterEach(() => chooseNumberStyle('plain'));

test('a device gets the style of its region', () => {
  for (const [locale, printed] of Object.entries({
    'en-GB': '−€1,234.56',
    'en-IE': '−€1,234.56',
    'de-DE': '−1.234,56 €',
    'it-IT': '−1.234,56 €',
    'es-ES': '−1.234,56 €',
    'nl-NL': '−€ 1.234,56',
    'de-AT': '−€ 1.234,56',
    'fr-FR': '−1 234,56 €',
    'pl-PL': '−1 234,56 €',
    'sv-SE': '−1 234,56 €',
    'de-CH': '−€ 1’234.56',
    'ar-EG': '−€1,234.56',
  })) {
    const intl = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: 'EUR',
    });
    chooseNumberStyle(numberStyleLike(intl.format(1234567.5)));
    const text = formatFiat('-1234.56', 'EUR');
    assert.equal(text.replace(/\s/g, ' '), printed, locale);
  }
});

test('whatever a style prints, or puts in a field, it reads back exactly', () => {
  fc.assert(
    fc.property(
      styles,
      amounts,
      numbers(PRICE_DECIMALS),
      (style, [asset, value], price) => {
        chooseNumberStyle(style);
        for (const text of [formatAmount(value, asset), fieldText(value)])
          assert.deepEqual(parseAmount(text, asset), {value}, text);
        const printed = formatPrice(price, 'GBP', {exact: true});
        for (const text of [printed, unambiguous(price)])
          assert.deepEqual(parsePrice(text, 'GBP'), {value: price}, text);
      },
    ),
    SEEDED,
  );
});

test("the server's sentences come out as if the app had written them", () => {
  const sentence = (value, asset) =>
    `Sold ${formatAmount(value, asset)}, at ${formatPrice(value, 'GBP')}: ${formatPercent(value)}. Order 12.`;
  fc.assert(
    fc.property(styles, amounts, (style, [asset, value]) => {
      chooseNumberStyle('plain');
      const sent = sentence(value, asset);
      chooseNumberStyle(style);
      assert.equal(restyle(sent), sentence(value, asset));
    }),
    {...SEEDED, numRuns: 500},
  );
});

test('in German a point is never guessed to be a decimal mark or a separator', () => {
  chooseNumberStyle('german');
  assert.deepEqual(parseAmount('1,234', 'BTC'), {value: '1.234'});
  assert.deepEqual(parseAmount('0.5', 'BTC'), {value: '0.5'});
  assert.deepEqual(parseAmount('1.234', 'BTC'), {
    error: '1.234 could mean 1234 or 1,234. Type 1234 or 1,2340.',
  });
  assert.equal(parseAmount('x', 'EUR').error, 'Enter a number, such as 12,50');
  assert.equal(formatRate('0.005'), '0,5%');
  assert.equal(formatPriceChange('0.5', '0.488', 'EUR'), '−0,0120\u00a0€');
});
