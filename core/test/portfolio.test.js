import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {CRYPTO_SYMBOLS} from '../src/assets.js';
import {Decimal, roundFiat, sum} from '../src/money.js';
import {valuePortfolio} from '../src/portfolio.js';

const inPounds = (amounts, gbpRate) =>
  valuePortfolio({
    balances: Object.entries(amounts).map(([asset, available]) => ({
      asset,
      available,
      locked: '0',
    })),
    eurPriceOf: () => '1',
    gbpRate,
    currency: 'GBP',
  });

test('the penny that a total in pounds gains goes to what was converted', () => {
  const {total, balances} = inPounds({GBP: '100.00', EUR: '10.04'}, '0.85');
  assert.deepEqual(
    [total, ...balances.map(({value}) => value)],
    ['108.54', '100.00', '8.54'],
  );
});

test('values in pounds add up to the euro total at the rate, and none moves by over a penny', () => {
  const cents = fc.integer({min: 2, max: 1e7}).map(n => String(n / 100));
  const assets = fc.constantFrom('EUR', 'GBP', ...CRYPTO_SYMBOLS);
  const rates = fc.integer({min: 60_000, max: 99_999}).map(n => `0.${n}`);
  const holds = (amounts, rate) => {
    const {total, totalEur, balances} = inPounds(amounts, rate);
    assert.equal(total, roundFiat(Decimal(totalEur).times(rate)));
    assert.equal(roundFiat(sum(balances.map(({value}) => value))), total);
    for (const {asset, available, value} of balances) {
      const own = asset === 'GBP' ? available : Decimal(available).times(rate);
      const moved = Decimal(value).minus(roundFiat(own)).abs();
      assert.ok(moved.lte(asset === 'GBP' ? 0 : '0.01'));
    }
  };
  fc.assert(fc.property(fc.dictionary(assets, cents), rates, holds), {
    seed: 20270110,
    numRuns: 500,
  });
});
