import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import fc from 'fast-check';
import {
  CONVERSION_PAIRS,
  conversionProblem,
  isConversion,
  priceConversion,
} from '../src/conversions.js';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../src/durations.js';
import {Decimal} from '../src/money.js';
import {PLAN_INTERVALS, localTimeOfRun, wallClockMs} from '../src/plans.js';
import {isTimeZone, momentOf, nextRunMs} from '../src/schedule.js';
import {priceAtTarget, targetProblem} from '../src/targets.js';

const anyPrice = fc
  .tuple(fc.integer({min: 1, max: 99_999}), fc.integer({min: -8, max: 0}))
  .map(([digits, power]) => Decimal(digits).shiftedBy(power).toFixed());

describe('an order at a price', () => {
  const sale = {pair: 'ETH-EUR', side: 'sell', amount: '0.5'};

  test('is refused where the market already is, and outside the limits at either target', () => {
    const codeOf = targets =>
      targetProblem({...sale, ...targets}, '3000')?.code;
    assert.deepEqual(
      [
        {below: '2500', above: '3300'},
        {below: '3000'},
        {above: '3000'},
        {below: '20', above: '3300'},
        {below: '2500', above: '3000000'},
      ].map(codeOf),
      [
        undefined,
        'already_met',
        'already_met',
        'below_minimum',
        'above_maximum',
      ],
    );
    assert.equal(priceAtTarget(sale, '3300').total, '1641.75');
  });

  test('never spends more than it set aside', () => {
    const anySum = fc
      .integer({min: 1000, max: 1e8})
      .map(cents => `${cents}e-2`);
    const fits = (fiatAmount, price) =>
      Decimal(
        priceAtTarget({pair: 'XRP-EUR', side: 'buy', fiatAmount}, price).total,
      ).lte(fiatAmount);
    fc.assert(fc.property(anySum, anyPrice, fits), {seed: 15});
  });
});

describe('a conversion', () => {
  const ETH_TO_BTC = {
    from: 'ETH',
    to: 'BTC',
    fromPrice: '3000',
    toPrice: '60000',
  };

  test('takes one fee, in the second coin', () => {
    const {value, fee, total, totalEur, feeEur} = priceConversion({
      ...ETH_TO_BTC,
      amount: '1.25',
    });
    assert.deepEqual(
      [value, fee, total, totalEur, feeEur],
      ['0.0625', '0.0003125', '0.0621875', '3731.25', '18.75'],
    );
    assert.equal(CONVERSION_PAIRS.filter(isConversion).length, 12 * 11);
  });

  test('keeps to the limits of both coins', () => {
    const codeOf = terms =>
      conversionProblem(priceConversion({...ETH_TO_BTC, ...terms}))?.code;
    assert.deepEqual(
      [
        {amount: '4'},
        {amount: '0.003'},
        {amount: '4', to: 'ECA', toPrice: '0.0001'},
        {amount: '4', to: 'EOS', toPrice: '0.5'},
      ].map(codeOf),
      [undefined, 'below_minimum', 'above_maximum', 'not_tradable'],
    );
  });

  test('there and back never gains', () => {
    const losesSome = (amount, fromPrice, toPrice) => {
      const terms = {from: 'ETH', to: 'XRP', amount, fromPrice, toPrice};
      const {total} = priceConversion({
        from: 'XRP',
        to: 'ETH',
        amount: priceConversion(terms).total,
        fromPrice: toPrice,
        toPrice: fromPrice,
      });
      return Decimal(total).lte(Decimal(amount).times('0.990025'));
    };
    fc.assert(fc.property(anyPrice, anyPrice, anyPrice, losesSome), {seed: 15});
  });
});

describe('a schedule', () => {
  const iso = ms => new Date(ms).toISOString().slice(0, 16);

  test('keeps the 31st across shorter months', () => {
    const plan = {startAt: '2027-12-31T09:00', every: 'month'};
    assert.deepEqual(
      [1, 2, 3, 4, 14].map(nth => localTimeOfRun(plan, nth).slice(0, 10)),
      ['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30', '2029-02-28'],
    );
  });

  test('knows a time and a zone that do not exist', () => {
    for (const time of ['2027-02-29T09:00', '2027-01-01T24:00', 'soon'])
      assert.ok(Number.isNaN(wallClockMs(time)), time);
    assert.deepEqual(['Europe/Kyiv', 'Europe/Atlantis'].map(isTimeZone), [
      true,
      false,
    ]);
  });

  test('runs a skipped time just after the gap, and a repeated one once', () => {
    const inBerlin = time => iso(momentOf(time, 'Europe/Berlin'));
    assert.equal(inBerlin('2027-03-28T02:30'), '2027-03-28T01:00');
    assert.equal(inBerlin('2027-10-31T02:30'), '2027-10-31T00:30');
    const daily = {
      startAt: '2027-10-01T02:30',
      every: 'day',
      timeZone: 'Europe/Berlin',
    };
    assert.equal(
      iso(nextRunMs(daily, Date.parse('2027-10-31T00:30Z'))),
      '2027-11-01T01:30',
    );
  });

  /** Watches a wall clock, and runs when it first shows the time or a later one. */
  function watchedMoment(localTime, timeZone) {
    const wallClock = new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    let ms = Date.parse(`${localTime}Z`) - 5 * HOUR_MS;
    while (wallClock.format(ms).replace(' ', 'T') < localTime)
      ms += 15 * MINUTE_MS;
    return ms;
  }

  test('agrees with a wall clock in every European zone', () => {
    const zones = Intl.supportedValuesOf('timeZone').filter(zone =>
      /^Europe|Azores|Canary|Madeira|Reykjavik|Nicosia/.test(zone),
    );
    const anyStart = fc
      .tuple(
        fc.constantFrom('2027-03-14', '2027-03-27', '2027-10-30', '2027-08-31'),
        fc.integer({min: 0, max: 20}),
      )
      .map(([day, quarters]) =>
        iso(Date.parse(day) + quarters * 15 * MINUTE_MS),
      );
    for (const [seed, timeZone] of zones.entries()) {
      const agrees = (startAt, every) => {
        const plan = {startAt, every, timeZone};
        let ms = Date.parse(`${startAt}Z`) - 2 * DAY_MS;
        for (let nth = 0; nth < 4; nth++) {
          ms = nextRunMs(plan, ms);
          assert.equal(ms, watchedMoment(localTimeOfRun(plan, nth), timeZone));
        }
      };
      fc.assert(
        fc.property(anyStart, fc.constantFrom(...PLAN_INTERVALS), agrees),
        {seed, numRuns: 8},
      );
    }
  });
});
