import {rangeStartOf} from '@exchange/core/candles';
import {storeBars, storeCandles} from './candles.js';
import {lockStatus} from './status.js';
import {createTickBatch} from './tickBatch.js';
import {
  extendDay,
  readTickerRows,
  recountDays,
  writeTickerRows,
} from './tickerRows.js';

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

const dayStartOf = ({timeMs}) => rangeStartOf('1D', timeMs);

async function updateDays(tx, rows, stored, accepted) {
  const movedOn = [];
  for (const row of rows) {
    const before = stored.get(row.pair);
    if (before && dayStartOf(before) === dayStartOf(row)) {
      const ticks = accepted.filter(({pair}) => pair === row.pair);
      Object.assign(row, extendDay(row, ticks));
    } else {
      movedOn.push(row);
    }
  }
  await recountDays(tx, movedOn);
}

/**
 * The one way in for prices. Ticks may arrive at any process, so all that they
 * are judged by is read from the database, under the market's lock.
 */
export function createIntake({clock, news, noteCrossings}) {
  /** The past may reach into the rolling 24 hours. */
  async function changeHistory(tx, store) {
    const {version} = await lockStatus(tx);
    const result = await store();
    const tickerRows = [...(await readTickerRows(tx)).values()];
    await recountDays(tx, tickerRows);
    await writeTickerRows(tx, tickerRows);
    news.tell(tx, {version, tickerRows});
    return result;
  }

  return {
    /**
     * Stores what `work(batch)` does to a batch of ticks, along with the derived ticks
     * that are due, and resolves with what it returns. The time is the clock's, or `atMs`.
     */
    async changePrices(tx, work = () => {}, atMs) {
      const {version, status} = await lockStatus(tx);
      const nowMs = atMs ?? clock.now();
      const stored = await readTickerRows(tx);
      const batch = createTickBatch(stored, {status, nowMs});
      const result = work(batch);
      const {changed, accepted} = batch.finish();
      if (changed.length === 0) return result;
      await storeBars(tx, accepted.map(barOf), {nowMs, existing: 'extend'});
      await updateDays(tx, changed, stored, accepted);
      await writeTickerRows(tx, changed);
      await noteCrossings(tx, version, accepted);
      news.tell(tx, {version, tickerRows: changed});
      return result;
    },

    /** Stores past bars, and resolves with the number of candles written. */
    takeBars: (tx, bars, {existing}) =>
      changeHistory(tx, () =>
        storeBars(tx, bars, {nowMs: clock.now(), existing}),
      ),

    takeCandles: (tx, candles, options) =>
      changeHistory(tx, () => storeCandles(tx, candles, options)),
  };
}
