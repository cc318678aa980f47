import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {weighHold} from '../src/cardHold.js';
import {decimalsOf} from '../src/assets.js';
import {Decimal} from '../src/money.js';

const ASSETS = ['EUR', 'GBP', 'BTC', 'XRP'];
const sums = amounts =>
  Object.entries(amounts).map(([asset, amount]) => ({asset, amount}));

const weigh = (asset, kept, held, prices = {BTC: '60000'}) =>
  weighHold({
    asset,
    kept: sums(kept),
    held: sums(held),
    eurPriceOf: coin => prices[coin],
    gbpRate: '0.86665',
  });

test('what the account has beyond its card money can leave, to the penny', () => {
  assert.equal(weigh('GBP', {GBP: '150'}, {GBP: '100'}).free, '50.00');
  assert.equal(weigh('EUR', {EUR: '150'}, {EUR: '100'}).free, '50.00');
  assert.equal(weigh('BTC', {BTC: '0.1'}, {EUR: '4800'}).free, '0.02');
  assert.equal(weigh('EUR', {BTC: '1', EUR: '5'}, {EUR: '100'}).free, '5.00');
});

test('a coin with no price covers nothing, and leaves only if the rest does', () => {
  assert.equal(weigh('XRP', {XRP: '9', EUR: '99'}, {EUR: '100'}).free, '0');
  assert.equal(weigh('XRP', {XRP: '9', EUR: '100'}, {EUR: '100'}).free, '9');
});

test('taking what is free leaves the hold covered, and one unit more would not', () => {
  const amount = fc.nat(1e7).map(cents => Decimal(cents).div(100).toFixed());
  const holdings = assets =>
    fc.record(Object.fromEntries(assets.map(asset => [asset, amount])));
  const prices = {BTC: '0.37', XRP: '2.113'};
  fc.assert(
    fc.property(
      fc.constantFrom(...ASSETS),
      holdings(ASSETS),
      holdings(['EUR', 'GBP']),
      (asset, kept, held) => {
        const {free, isCovered} = weigh(asset, kept, held, prices);
        const isCoveredLess = taken =>
          weigh(
            asset,
            {...kept, [asset]: Decimal(kept[asset]).minus(taken)},
            held,
            prices,
          ).isCovered;
        assert.equal(isCoveredLess(free), isCovered);
        const more = Decimal(1).shiftedBy(-decimalsOf(asset)).plus(free);
        assert.ok(more.gt(kept[asset]) || !isCoveredLess(more));
      },
    ),
    {seed: 20270110, numRuns: 1000},
  );
});
