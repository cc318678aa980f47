import {splitPair} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {
  derivedTick,
  doubtsAbout,
  pairsToDerive,
  twinOf,
} from '@exchange/core/pairRules';
import {judgeTick, putInForce, timeProblem} from '@exchange/core/tickRules';
import {isEnabledIn, limitsIn} from './status.js';

/**
 * One change of prices, worked out from the `stored` ticker rows and the market's
 * `status` without touching the database. Ticks are `{pair, price, volume?, ts}`.
 */
export function createTickBatch(stored, {status, nowMs}) {
  const rows = new Map(stored);
  const accepted = [];
  const circumstances = {rate: status.rate, nowMs};

  function accept(row, tick, origin) {
    rows.set(tick.pair, {...row, pair: tick.pair, origin});
    accepted.push({volume: '0', ...tick, timeMs: row.timeMs});
  }

  function derive(pair, volume = '0') {
    const tick = derivedTick(pair, rows, circumstances);
    if (!tick) return;
    const newLevel = rows.get(twinOf(pair)).recent.length === 0;
    const before = rows.get(pair) ?? {ownTimeMs: 0};
    accept(
      putInForce(before, tick, {nowMs, newLevel}),
      {...tick, pair, volume},
      'derived',
    );
  }

  function judge(tick) {
    const {bandPct} = limitsIn(status, splitPair(tick.pair).asset);
    const before = rows.get(tick.pair) ?? {};
    const {outcome, standing} = judgeTick(before, tick, {nowMs, bandPct});
    if (outcome === 'accepted') accept(standing, tick, 'feed');
    else if (outcome === 'held') rows.set(tick.pair, standing);
    return outcome;
  }

  function impose(tick, origin) {
    const row = putInForce(rows.get(tick.pair) ?? {}, tick, {
      nowMs,
      newLevel: true,
    });
    accept({...row, ownTimeMs: row.timeMs}, tick, origin);
    return 'accepted';
  }

  function takeEach(ticks, take) {
    const report = {accepted: 0, ignored: 0, held: 0, refused: []};
    const hasProblem = ({ts}) => timeProblem(Date.parse(ts), nowMs);
    // After a gap, a pair whose own tick comes later in the batch needs no derived one.
    const fedPairs = new Set(
      ticks.filter(tick => !hasProblem(tick)).map(({pair}) => pair),
    );
    ticks.forEach(({pair, price, volume = '0', ts}, index) => {
      const reason = hasProblem({ts});
      if (reason) return report.refused.push({index, reason});
      const timeMs = Date.parse(ts);
      const outcome = take({
        pair,
        price: Decimal(price).toFixed(),
        volume,
        timeMs,
      });
      report[outcome] += 1;
      if (outcome === 'accepted' && !fedPairs.has(twinOf(pair)))
        derive(twinOf(pair), volume);
    });
    return report;
  }

  return {
    /** Judges the feed's ticks in turn, and returns the count of each outcome. */
    feed: ticks => takeEach(ticks, judge),

    /** Puts the sandbox's ticks in force unjudged. */
    give: ticks => takeEach(ticks, tick => impose(tick, 'given')),

    /** Lets a pair follow its twin without waiting for its own ticks to age. */
    stopFeeding: pair => rows.set(pair, {...rows.get(pair), ownTimeMs: 0}),

    /** Puts the pair's suspect tick in force, and returns its price; undefined if it has none. */
    acceptSuspect(pair) {
      const {suspect, ownTimeMs} = rows.get(pair) ?? {};
      if (suspect)
        impose({pair, price: suspect.price, timeMs: ownTimeMs}, 'feed');
      return suspect?.price;
    },

    /** The `changed` rows, and the `accepted` ticks in order, each with `isTradable`. */
    finish() {
      pairsToDerive(rows, circumstances).forEach(pair => derive(pair));
      // Pairs are compared only now, since a move reaches one of them first.
      const doubts = doubtsAbout(rows, nowMs);
      const isTradable = pair =>
        isEnabledIn(status, splitPair(pair).asset) &&
        doubts.get(pair) !== 'disagrees';
      return {
        changed: [...rows.values()].filter(row => row !== stored.get(row.pair)),
        accepted: accepted.map(tick => ({
          ...tick,
          isTradable: isTradable(tick.pair),
        })),
      };
    },
  };
}
