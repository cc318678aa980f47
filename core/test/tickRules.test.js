import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import fc from 'fast-check';
import {DAY_MS} from '../src/durations.js';
import {derivedTick, doubtsAbout} from '../src/pairRules.js';
import {BAND_WINDOW_MS, isWithinPct, judgeTick} from '../src/tickRules.js';

const BAND_PCT = 2;

/** Takes `[atMs, price]` ticks after a price of 1000, and returns each judgement. */
function judge(ticks) {
  let standing = {};
  return [[-DAY_MS, 1000], ...ticks]
    .map(([nowMs, price], timeMs) => {
      const tick = {price: String(price), timeMs};
      const judged = judgeTick(standing, tick, {nowMs, bandPct: BAND_PCT});
      ({standing} = judged);
      return judged;
    })
    .slice(1);
}

describe('a tick', () => {
  // prettier-ignore
  for (const [name, ticks, outcomes] of [
    ['is believed up to the band’s edge', [[0, 1020.01], [1, 1020]], 'held accepted'],
    ['is bound by every price of the last 10 s', [[0, 1015], [1, 1030], [9999, 1030], [10_000, 1030]], 'accepted held held accepted'],
    ['cannot be confirmed in a hurry', [[0, 900], [1, 900], [9999, 900], [10_000, 901], [10_001, 902]], 'held held held accepted accepted'],
    ['that leaves a suspect level starts another', [[0, 900], [5000, 800], [10_000, 900], [20_000, 900]], 'held held held accepted'],
    ['back inside the band ends the wait', [[0, 900], [5000, 1000], [10_000, 900]], 'held accepted held'],
    ['over 50% away is never accepted by waiting', [[0, 499], [DAY_MS, 499], [DAY_MS + 1, 500]], 'held held accepted'],
  ]) {
    test(name, () => assert.equal(judge(ticks).map(({outcome}) => outcome).join(' '), outcomes));
  }

  const wild = fc.oneof(
    fc.integer({min: 960, max: 1040}),
    fc.integer({min: 1, max: 3000}),
  );
  const burst = fc
    .array(fc.tuple(fc.integer({min: 0, max: BAND_WINDOW_MS - 1}), wild), {
      maxLength: 60,
      size: 'max',
    })
    .map(ticks => ticks.toSorted(([a], [b]) => a - b));

  test('in a burst shorter than 10 s never moves the price past its band', () =>
    fc.assert(
      fc.property(burst, ticks => {
        const inForce = ['1000'];
        judge(ticks).forEach(({outcome, standing}, index) => {
          const isInside = inForce.every(price =>
            isWithinPct(ticks[index][1], BAND_PCT, price),
          );
          assert.equal(outcome, isInside ? 'accepted' : 'held');
          assert.ok(isWithinPct(standing.last, BAND_PCT, '1000'));
          inForce.push(standing.last);
        });
      }),
      {seed: 13, numRuns: 300},
    ));

  test('leaves a bounded memory, however fast the feed', () => {
    const climb = Array.from({length: 3000}, (_, n) => [
      n * 10,
      1000 + n / 1000,
    ]);
    assert.ok(judge(climb).at(-1).standing.recent.length <= 41);
  });
});

describe('an asset’s pairs', () => {
  const nowMs = Date.parse('2027-03-31T12:00:00Z');
  const fed = (last, more) => ({
    last,
    timeMs: nowMs,
    ownTimeMs: nowMs,
    origin: 'feed',
    ...more,
  });

  test('stand in for each other at a rate of up to six days old', () => {
    const derive = (pair, source, date = '2027-03-25') =>
      derivedTick(pair, new Map([source]), {
        nowMs,
        rate: {date, GBP: '0.86665'},
      })?.price;
    assert.equal(
      derive('BTC-GBP', ['BTC-EUR', fed('61234.56')]),
      '53068.931424',
    );
    assert.equal(
      derive('ECA-EUR', ['ECA-GBP', fed('0.0001')]),
      '0.000115386834362',
    );
    assert.equal(
      derive('BTC-GBP', ['BTC-EUR', fed('1')], '2027-03-24'),
      undefined,
    );
    for (const flaw of [
      {suspect: {}},
      {origin: 'derived'},
      {timeMs: nowMs - 30_001},
    ]) {
      assert.equal(derive('BTC-GBP', ['BTC-EUR', fed('1', flaw)]), undefined);
    }
  });

  test('disagree when they imply a rate over 1% from the median asset’s', () => {
    const pounds = {BTC: '80', ETH: '80', LTC: '80.8', ADA: '79.19', XRP: '80'};
    const standings = new Map(
      Object.entries(pounds).flatMap(([asset, price]) => [
        [`${asset}-EUR`, fed('100')],
        [`${asset}-GBP`, fed(price)],
      ]),
    );
    assert.deepEqual(
      [...doubtsAbout(standings, nowMs)].filter(
        ([, doubt]) => doubt !== 'stale',
      ),
      [
        ['ADA-EUR', 'disagrees'],
        ['ADA-GBP', 'disagrees'],
      ],
    );
  });
});
