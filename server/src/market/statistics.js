import {CRYPTO_SYMBOLS, pairOf} from '@exchange/core/assets';
import {PRICE_RANGES, rangeStartOf} from '@exchange/core/candles';
import {HOUR_MS} from '@exchange/core/durations';
import {percentChange} from '@exchange/core/tickers';

const SPARKLINE_STEP_MS = HOUR_MS / 2;

const pairsIn = currency =>
  CRYPTO_SYMBOLS.map(asset => pairOf(asset, currency));
const startOf = (range, nowMs) => new Date(rangeStartOf(range, nowMs));

const chartOf = range =>
  `candles WHERE pair = wanted.pair COLLATE "C" AND interval = '${PRICE_RANGES[range].interval}'`;

// Where a chart from `start` begins. Three days of prices have no 7-day change.
const openAt = (candles, start) => `(
  SELECT trim_scale(open) FROM ${candles} AND open_time >= ${start}
    AND EXISTS (SELECT FROM ${candles} AND open_time <= ${start})
  ORDER BY open_time LIMIT 1)`;

const STATISTICS = `
  SELECT wanted.pair, ${openAt(chartOf('1H'), '$2')} AS "open1h",
         ${openAt(chartOf('1W'), '$4')} AS "open7d", ${openAt(chartOf('1Y'), '$5')} AS "open1y",
         year.high AS "high1y", year.low AS "low1y",
         (SELECT round(coalesce(sum(volume * close), 0), 2) FROM ${chartOf('1D')}
            AND open_time >= $3) AS "cashVolume24h"
  FROM unnest($1::text[]) AS wanted (pair), LATERAL (
    SELECT trim_scale(max(high)) AS high, trim_scale(min(low)) AS low
    FROM ${chartOf('1Y')} AND open_time >= $5) year`;

/** What the candles say of each pair in `currency`, from where its charts start. */
export const readStatistics = (db, currency, nowMs) =>
  db.query(STATISTICS, [
    pairsIn(currency),
    ...['1H', '1D', '1W', '1Y'].map(range => startOf(range, nowMs)),
  ]);

export function withChanges(statistics, last) {
  const changeFrom = open => open && percentChange(open, last);
  return {
    ...statistics,
    change1hPct: changeFrom(statistics.open1h),
    change7dPct: changeFrom(statistics.open7d),
    change1yPct: changeFrom(statistics.open1y),
  };
}

/** Each pair's price at every half hour of the last day, and its latest. */
export const readSparklines = (db, currency, nowMs) =>
  db.query(
    `SELECT pair, array_agg(trim_scale(close)::text ORDER BY open_time) AS prices
     FROM candles
     WHERE pair = ANY($1) AND interval = '5m' AND open_time >= $2
       AND (extract(epoch FROM open_time - $2) * 1000) % $3 = 0
     GROUP BY pair`,
    [pairsIn(currency), startOf('1D', nowMs), SPARKLINE_STEP_MS],
  );
