import {CRYPTO_SYMBOLS, pairOf} from '@exchange/core/assets';
import {PRICE_RANGES, openTimeOf, rangeStartOf} from '@exchange/core/candles';
import {HOUR_MS} from '@exchange/core/durations';
import {percentChange} from '@exchange/core/tickers';

export const SPARKLINE_STEPS_MS = {'1D': HOUR_MS / 2, '1W': 4 * HOUR_MS};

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

/** Each pair's price at every step of the range, and its latest. */
export const readSparklines = (db, currency, nowMs, range) =>
  db.query(
    `SELECT pair, array_agg(trim_scale(close)::text ORDER BY open_time) AS prices
     FROM candles
     WHERE pair = ANY($1) AND interval = $4 AND open_time >= $2
       AND (extract(epoch FROM $5::timestamptz - open_time) * 1000) % $3 = 0
     GROUP BY pair`,
    [
      pairsIn(currency),
      startOf(range, nowMs),
      SPARKLINE_STEPS_MS[range],
      PRICE_RANGES[range].interval,
      new Date(openTimeOf(nowMs, PRICE_RANGES[range].interval)),
    ],
  );
