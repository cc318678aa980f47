import {Decimal} from '@exchange/core/money';
import {dayStartOf, storeBars} from './candles.js';
import {judgeTick, timeProblem} from './tickRules.js';
import {
  extendDay,
  readTickerRows,
  recountDays,
  writeTickerRows,
} from './tickerRows.js';

const standingOf = row => ({
  last: row && {price: row.last, timeMs: row.timeMs},
  held: row?.heldPrice && {price: row.heldPrice, timeMs: row.heldTimeMs},
});

const barOf = ({pair, timeMs, price, volume}) => ({
  pair,
  timeMs,
  spanMs: 0,
  open: price,
  high: price,
  low: price,
  close: price,
  volume,
});

/** Takes ticks in turn against the `stored` rows, without touching the database. */
function judgeAll(ticks, stored, {nowMs, trusted}) {
  const report = {accepted: 0, ignored: 0, held: 0, refused: []};
  const changed = new Map();
  const accepted = [];
  ticks.forEach(({pair, price, volume = '0', ts}, index) => {
    const row = changed.get(pair) ?? stored.get(pair);
    const tick = {
      pair,
      price: Decimal(price).toFixed(),
      volume,
      timeMs: Date.parse(ts),
    };
    const reason = timeProblem(tick.timeMs, nowMs);
    if (reason) return report.refused.push({index, reason});
    if (trusted) tick.timeMs = Math.max(tick.timeMs, row?.timeMs ?? 0);

    const outcome = trusted ? 'accepted' : judgeTick(tick, standingOf(row));
    report[outcome] += 1;
    if (outcome === 'held') {
      changed.set(pair, {
        ...row,
        heldPrice: tick.price,
        heldTimeMs: tick.timeMs,
      });
    } else if (outcome === 'accepted') {
      const {price: last, timeMs} = tick;
      changed.set(pair, {
        ...row,
        pair,
        last,
        timeMs,
        heldPrice: null,
        heldTimeMs: null,
      });
      accepted.push(tick);
    }
  });
  return {report, accepted, rows: [...changed.values()]};
}

/**
 * The one way in for prices. Ticks may arrive at any process, so all that they
 * are judged by is read from the database, under the market's lock.
 */
export function createIntake({clock, news}) {
  const watchers = [];

  async function updateDays(tx, rows, stored, accepted) {
    const movedOn = [];
    for (const row of rows) {
      const before = stored.get(row.pair);
      if (before && dayStartOf(before.timeMs) === dayStartOf(row.timeMs)) {
        const ticks = accepted.filter(({pair}) => pair === row.pair);
        Object.assign(row, extendDay(row, ticks));
      } else {
        movedOn.push(row);
      }
    }
    await recountDays(tx, movedOn);
  }

  return {
    /** `watcher(tx, ticks)` sees every accepted tick once, before it is committed. */
    watch: watcher => watchers.push(watcher),

    /**
     * Judges and stores `{pair, price, volume?, ts}` ticks. `trusted` ones skip
     * the order and jump rules. Resolves with the count of each outcome.
     */
    async takeTicks(tx, ticks, {trusted = false} = {}) {
      const version = await news.begin(tx);
      const nowMs = clock.now();
      const stored = await readTickerRows(tx);
      const {report, accepted, rows} = judgeAll(ticks, stored, {
        nowMs,
        trusted,
      });
      if (rows.length === 0) return report;
      await storeBars(tx, accepted.map(barOf), {nowMs, existing: 'extend'});
      await updateDays(tx, rows, stored, accepted);
      await writeTickerRows(tx, rows);
      for (const watcher of watchers) await watcher(tx, accepted);
      news.tellTickers(tx, version, rows);
      return report;
    },

    /** Stores past bars, which may reach into the rolling 24 hours. */
    async takeHistory(tx, bars, {existing}) {
      const version = await news.begin(tx);
      const count = await storeBars(tx, bars, {nowMs: clock.now(), existing});
      const rows = [...(await readTickerRows(tx)).values()];
      await recountDays(tx, rows);
      await writeTickerRows(tx, rows);
      news.tellTickers(tx, version, rows);
      return count;
    },
  };
}
