import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {TAX_METHODS, defaultTaxMethod} from '../../src/tax/methods.js';
import {createSalePreview} from '../../src/tax/salePreview.js';
import {
  TIME_ZONE,
  buy,
  deposit,
  reportOf,
  sell,
  withdrawal,
} from './support.js';

const gainsOf = ({disposals}) => disposals.map(({gain}) => gain);
const matchesOf = ({matches}) =>
  matches.map(({rule, amount, cost}) => `${rule} ${amount} ${cost}`);

describe('HMRC’s Cryptoassets Manual', () => {
  const poolAfter = (movements, amount) =>
    matchesOf(
      reportOf('uk', 2030, [...movements, sell('2030-06-01', amount, 1)])
        .disposals[0],
    );

  test('CRYPTO22251: the pool', () => {
    const movements = [
      buy('2025-01-01', 100, 1000),
      buy('2026-09-18', 50, 125000),
      sell('2026-12-01', 50, 300000),
    ];
    assert.deepEqual(gainsOf(reportOf('uk', 2026, movements)), ['258000.00']);
  });

  test('CRYPTO22252: the same day', () => {
    const movements = [
      buy('2025-01-01', 5000, 500),
      sell('2026-06-23T08:00Z', 1000, 800),
      buy('2026-06-23T13:00Z', 1600, 1000),
      sell('2026-06-23T19:00Z', 500, 600),
    ];
    assert.deepEqual(gainsOf(reportOf('uk', 2026, movements)), ['462.50']);
    assert.deepEqual(poolAfter(movements, 5100), ['pool 5100 562.50']);
  });

  test('CRYPTO22253: the next 30 days, across the end of a year', () => {
    const movements = [
      buy('2025-01-01', 2000, 1000),
      sell('2026-03-31', 1000, 400),
      sell('2026-04-20', 500, 150),
      buy('2026-04-21', 700, 175),
      buy('2026-04-28', 500, 100),
      buy('2026-05-01', 500, 150),
    ];
    assert.deepEqual(gainsOf(reportOf('uk', 2025, movements)), ['165.00']);
    assert.deepEqual(gainsOf(reportOf('uk', 2026, movements)), ['20.00']);
    assert.deepEqual(poolAfter(movements, 2200), ['pool 2200 1060.00']);
  });

  test('CRYPTO22255: the next 30 days, then the pool', () => {
    const [disposal] = reportOf('uk', 2026, [
      buy('2025-01-01', 14000, 200000),
      sell('2026-08-30', 4000, 160000),
      buy('2026-09-11', 500, 17500),
    ]).disposals;
    assert.equal(disposal.gain, '92500.00');
    assert.deepEqual(matchesOf(disposal), [
      'thirtyDays 500 17500.00',
      'pool 3500 50000.00',
    ]);
  });
});

describe('a report', () => {
  test('has each disposal with its matches, and counts both fees as costs', () => {
    const movements = [
      buy('2025-03-01', 1, 100.5, 0.5),
      deposit('2026-02-01', 1),
      sell('2026-03-02', 1.5, 298.5, 1.5),
      sell('2026-03-03', 0.5, 0.5),
    ];
    const {disposals, notes, ...totals} = reportOf('fifo', 2026, movements);
    assert.deepEqual(totals, {
      method: 'fifo',
      currency: 'EUR',
      from: '2026-01-01T00:00:00.000+01:00',
      to: '2027-01-01T00:00:00.000+01:00',
      proceeds: '300.50',
      costs: '102.00',
      gains: '198.50',
      losses: '0.00',
      net: '198.50',
      netHeldOverAYear: '98.50',
      depositsWithoutCost: [
        {
          reference: 'deposit 2026-02-01',
          asset: 'BTC',
          amount: '1',
          time: '2026-02-01T12:00:00.000Z',
        },
      ],
    });
    assert.deepEqual(disposals[0], {
      time: '2026-03-02T12:00:00.000Z',
      asset: 'BTC',
      reference: 'sell 2026-03-02',
      amount: '1.5',
      proceeds: '300.00',
      cost: '102.00',
      fee: '1.50',
      gain: '198.00',
      matches: [
        {
          rule: 'oldest',
          amount: '1',
          cost: '100.50',
          acquiredOn: '2025-03-01',
          reference: 'buy 2025-03-01',
          isOverAYear: true,
        },
        {
          rule: 'oldest',
          amount: '0.5',
          cost: '0.00',
          acquiredOn: '2026-02-01',
          reference: 'deposit 2026-02-01',
          isOverAYear: false,
        },
      ],
      isProvisional: false,
      needsCost: true,
    });
    assert.match(notes.join(' '), /not tax advice.*cost nothing/);
  });

  test('is in its method’s currency, and the method follows the country', () => {
    const movements = [
      {...buy('2026-05-01', 1, 0), value: {EUR: '100', GBP: '80'}},
      {...sell('2026-07-01', 1, 0), value: {EUR: '95', GBP: '83.6'}},
    ];
    const results = ['GB', 'AT', 'DE'].map(defaultTaxMethod).map(method => {
      const {currency, gains, losses} = reportOf(method, 2026, movements);
      return [method, currency, gains, losses];
    });
    assert.deepEqual(results, [
      ['uk', 'GBP', '3.60', '0.00'],
      ['average', 'EUR', '0.00', '-5.00'],
      ['fifo', 'EUR', '0.00', '-5.00'],
    ]);
  });

  test('turns its year at midnight, in London or where the user is', () => {
    const yearOf = (method, time, timeZone) =>
      [2026, 2027].find(
        year =>
          reportOf(method, year, [buy('2020-01-01', 1, 1), sell(time, 1, 2)], {
            timeZone,
          }).disposals.length,
      );
    assert.equal(yearOf('uk', '2027-04-05T22:59:59Z', 'Europe/Kyiv'), 2026);
    assert.equal(yearOf('uk', '2027-04-05T23:00:00Z', 'Europe/Kyiv'), 2027);
    assert.equal(yearOf('fifo', '2026-12-31T23:00:00Z', 'Europe/Lisbon'), 2026);
    assert.equal(yearOf('fifo', '2026-12-31T23:00:00Z', 'Europe/Vienna'), 2027);
    assert.throws(
      () => yearOf('fifo', '2027-01-01', 'Mars'),
      /not a time zone/,
    );
  });

  test('marks a UK disposal for as long as a purchase could change it', () => {
    const movements = [buy('2026-01-01', 1, 1), sell('2026-06-01', 1, 2)];
    const on = now => reportOf('uk', 2026, movements, {nowMs: Date.parse(now)});
    assert.ok(on('2026-07-01T22:59Z').disposals[0].isProvisional);
    assert.match(on('2026-07-01T22:59Z').notes.at(-1), /provisional/);
    assert.ok(!on('2026-07-01T23:00Z').disposals[0].isProvisional);
  });

  test('asks for a deposit’s cost only while those coins are among the ones sold', () => {
    const movements = [
      deposit('2025-05-01', 1),
      withdrawal('2025-06-01', 1),
      buy('2025-07-01', 1, 5),
      deposit('2026-05-01', 1),
      sell('2026-06-01', 1, 9),
    ];
    const askedBy = method =>
      reportOf(method, 2026, movements).depositsWithoutCost.map(
        ({reference}) => reference,
      );
    assert.deepEqual(askedBy('uk'), ['deposit 2026-05-01']);
    assert.deepEqual(askedBy('average'), ['deposit 2026-05-01']);
    assert.deepEqual(askedBy('fifo'), []);
  });

  test('ages a deposit from its purchase, and a year is over the day after its anniversary', () => {
    const matchOn = (day, acquiredAt) =>
      reportOf('fifo', 2025, [
        buy('2024-12-01', 1, 50),
        deposit('2025-01-10', 1, 7, acquiredAt),
        sell(day, 1, 9),
      ]).disposals[0].matches[0];
    assert.equal(matchOn('2025-06-01', '2024-06-01').cost, '7.00');
    assert.ok(!matchOn('2025-06-01', '2024-06-01').isOverAYear);
    assert.ok(matchOn('2025-06-02', '2024-06-01').isOverAYear);
    assert.ok(!matchOn('2025-02-28', '2024-02-29').isOverAYear);
    assert.ok(matchOn('2025-03-01', '2024-02-29').isOverAYear);
  });

  test('stops at movements that sell what was never held', () => {
    for (const method of Object.keys(TAX_METHODS)) {
      assert.throws(
        () =>
          reportOf(method, 2026, [
            buy('2026-05-01', 1, 1),
            sell('2026-06-01', 3, 1),
          ]),
        /2 more BTC/,
      );
    }
  });
});

test('before a sale, fifo says when more coins pass one year', () => {
  const preview = createSalePreview({method: 'fifo', timeZone: TIME_ZONE});
  preview.add([
    buy('2025-01-01', 1, 10),
    buy('2026-03-01T09:00Z', 2, 40),
    buy('2026-03-01T10:00Z', 3, 90),
    buy('2026-04-01', 4, 400),
  ]);
  assert.deepEqual(preview.finish(sell('2027-01-10', 2, 100)), {
    method: 'fifo',
    currency: 'EUR',
    gain: '70.00',
    isProvisional: false,
    needsCost: false,
    gainHeldOverAYear: '40.00',
    nextOverAYear: {day: '2027-03-02', amount: '5'},
  });
});
