import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {NOTHING_HELD, applyMovement} from '../../src/cost.js';
import {DAY_MS, HOUR_MS} from '../../src/durations.js';
import {Decimal, sum} from '../../src/money.js';
import {TAX_METHODS} from '../../src/tax/methods.js';
import {createTaxReport} from '../../src/tax/report.js';
import {createSalePreview} from '../../src/tax/salePreview.js';
import {plainGains} from './plainModel.js';
import {
  TIME_ZONE,
  buy,
  deposit,
  reportOf,
  sell,
  withdrawal,
} from './support.js';

// Histories start just before a new year, a change of the clocks and 6 April.
const START_MS = Date.parse('2025-12-20T00:30:00Z');
const YEARS = [2025, 2026, 2027, 2028, 2029];
const TRADES = ['buy', 'sell'];
const ALL_KINDS = [...TRADES, ...TRADES, 'deposit', 'withdrawal'];

const iso = timeMs => new Date(timeMs).toISOString();
const cash = fc
  .integer({min: 1, max: 10_000_000})
  .map(cents => Decimal(cents).shiftedBy(-2).toFixed());
const method = fc.constantFrom(...Object.keys(TAX_METHODS));

/**
 * Movements that never take more than is held, in steps of `unit` coins. With
 * `transfersApart`, a deposit or withdrawal has its day to itself.
 */
const histories = ({kinds, unit = 1, transfersApart}) =>
  fc
    .array(
      fc.record({
        kind: fc.constantFrom(...kinds),
        hours: fc.constantFrom(
          0,
          1,
          11,
          23,
          24,
          240,
          29 * 24,
          30 * 24,
          31 * 24,
        ),
        units: fc.integer({min: 1, max: 9}),
        value: cash,
        fee: fc.constantFrom(0, 0.35),
        ageDays: fc.option(fc.nat(500)),
      }),
      {maxLength: 30, size: 'max'},
    )
    .map(steps => {
      let [timeMs, held] = [START_MS, Decimal(0)];
      const movements = steps.flatMap(
        ({kind, hours, units, value, fee, ageDays}) => {
          const gapMs =
            transfersApart && !TRADES.includes(kind) ? 2 * DAY_MS : 0;
          const time = iso(timeMs + hours * HOUR_MS + gapMs);
          timeMs = Date.parse(time) + gapMs;
          const wanted = Decimal(unit).times(units);
          const isIncoming = kind === 'buy' || kind === 'deposit';
          const amount = isIncoming ? wanted : Decimal.min(wanted, held);
          held = isIncoming ? held.plus(amount) : held.minus(amount);
          if (amount.isZero()) return [];
          if (kind !== 'deposit')
            return {buy, sell, withdrawal}[kind](time, amount, value, fee);
          return ageDays === null
            ? deposit(time, amount)
            : deposit(
                time,
                amount,
                value,
                iso(timeMs - gapMs - ageDays * DAY_MS),
              );
        },
      );
      return {movements, held, end: iso(timeMs)};
    });

const anyHistory = histories({kinds: ALL_KINDS, unit: '0.123456789012345678'});
const reportsOf = (name, movements) =>
  YEARS.map(year => reportOf(name, year, movements));
const disposalsOf = (name, movements) =>
  reportsOf(name, movements).flatMap(({disposals}) => disposals);
const lifetimeGain = (name, movements) =>
  sum(reportsOf(name, movements).map(({net}) => net));
const sellingOut = ({movements, held, end}) =>
  held.isZero() ? movements : [...movements, sell(end, held, 123.45)];

const check = (...arbitrariesAndClaim) =>
  fc.assert(fc.property(...arbitrariesAndClaim), {seed: 16, numRuns: 150});

test('every gain is that of a plain model, to the rounding of its cents', () => {
  check(
    method,
    histories({kinds: ALL_KINDS, transfersApart: true}),
    (name, {movements}) => {
      const expected = plainGains(name, movements, TIME_ZONE);
      const disposals = disposalsOf(name, movements);
      assert.equal(disposals.length, expected.length);
      disposals.forEach(({gain, matches}, at) =>
        assert.ok(
          Math.abs(gain - expected[at]) < 0.015 * (matches.length + 1),
          `${gain} is not ${expected[at]}`,
        ),
      );
    },
  );
});

test('once everything is sold, each method’s lifetime gain is cash out less cash in', () => {
  const unit = fc.constantFrom('1', '0.00000007', '3333333333.33333333');
  check(
    unit.chain(size => histories({kinds: TRADES, unit: size})),
    history => {
      const movements = sellingOut(history);
      const cashOf = wanted =>
        sum(
          movements
            .filter(({kind}) => kind === wanted)
            .map(({value}) => value.EUR),
        );
      for (const name of Object.keys(TAX_METHODS)) {
        assert.equal(
          lifetimeGain(name, movements).toFixed(2),
          cashOf('sell').minus(cashOf('buy')).toFixed(2),
        );
      }
    },
  );
});

test('the moving average agrees with a holding’s realised profit, to the rounding of its cents', () => {
  check(histories({kinds: [...TRADES, 'withdrawal']}), ({movements}) => {
    const {realised} = movements.reduce(applyMovement, NOTHING_HELD).EUR;
    const difference = lifetimeGain('average', movements).minus(realised);
    assert.ok(difference.abs().lte(0.005 * movements.length));
  });
});

test('a deposit or a withdrawal alone changes no gain', () => {
  check(method, anyHistory, cash, (name, {movements, held, end}, cost) => {
    const before = disposalsOf(name, movements);
    const transfers = [deposit(end, 5), deposit(end, 5, cost, '2020-01-01')];
    if (held.gt(0)) transfers.push(withdrawal(end, held));
    for (const transfer of transfers) {
      assert.deepEqual(disposalsOf(name, [...movements, transfer]), before);
    }
  });
});

test('years adjoin, hold each sale once, and add up from their parts', () => {
  check(method, anyHistory, (name, history) => {
    const movements = sellingOut(history);
    const reports = reportsOf(name, movements);
    const added = (items, field) => sum(items.map(item => item[field]));
    reports.forEach(({from, proceeds, costs, net, disposals}, at) => {
      if (at > 0) assert.equal(from, reports[at - 1].to);
      assert.ok(added(disposals, 'proceeds').eq(proceeds));
      assert.ok(added(disposals, 'cost').eq(costs));
      assert.ok(added(disposals, 'gain').eq(net));
      for (const {amount, cost, fee, matches} of disposals) {
        assert.ok(added(matches, 'amount').eq(amount));
        assert.ok(added(matches, 'cost').plus(fee).eq(cost));
        assert.ok(matches.every(match => match.cost >= 0));
      }
    });
    const sales = movements.filter(({kind}) => kind === 'sell');
    assert.ok(
      added(
        reports.flatMap(({disposals}) => disposals),
        'amount',
      ).eq(added(sales, 'amount')),
    );
  });
});

test('batches that stop at `untilMs`, beside another asset’s, give the same disposals', () => {
  check(method, anyHistory, anyHistory, (name, {movements}, other) => {
    const report = createTaxReport({
      method: name,
      year: 2025,
      timeZone: TIME_ZONE,
      nowMs: Date.parse('2040-01-01'),
    });
    const mixed = [
      ...movements,
      ...other.movements.map(one => ({...one, asset: 'ETH'})),
    ]
      .filter(({time}) => Date.parse(time) < report.untilMs)
      .sort((a, b) => a.time.localeCompare(b.time));
    while (mixed.length > 0) report.add(mixed.splice(0, 3));
    assert.deepEqual(
      report.finish().disposals.filter(({asset}) => asset === 'BTC'),
      reportOf(name, 2025, movements).disposals,
    );
  });
});

test('a preview is what the sale then adds to the reports', () => {
  check(
    method,
    anyHistory,
    fc.constantFrom(0, 1, 40),
    cash,
    (name, {movements, held, end}, days, value) => {
      fc.pre(held.gt(0));
      const sale = sell(
        iso(Date.parse(end) + days * DAY_MS),
        held.div(2).decimalPlaces(18),
        value,
        0.35,
      );
      const preview = createSalePreview({method: name, timeZone: TIME_ZONE});
      preview.add(movements);
      const added = lifetimeGain(name, [...movements, sale]).minus(
        lifetimeGain(name, movements),
      );
      assert.equal(preview.finish(sale).gain, added.toFixed(2));
    },
  );
});
