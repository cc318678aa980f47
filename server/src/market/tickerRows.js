// The tickers table: each pair's price in force, with its rolling 24 hours.
import {Decimal, sum} from '@exchange/core/money';
import {dayStartOf} from './candles.js';

const FIELDS = [
  'pair',
  'last',
  'timeMs',
  'open24h',
  'high24h',
  'low24h',
  'volume24h',
  'heldPrice',
  'heldTimeMs',
];

// Rows cross the bus as arrays, to fit one notification.
export const packRow = row => FIELDS.map(field => row[field]);
export const unpackRow = values =>
  Object.fromEntries(FIELDS.map((field, index) => [field, values[index]]));

/** Every ticker row, by pair. */
export async function readTickerRows(db) {
  const rows = await db.query(
    `SELECT pair, last, ts, open_24h AS "open24h", high_24h AS "high24h",
            low_24h AS "low24h", volume_24h AS "volume24h",
            held_price AS "heldPrice", held_ts AS "heldTs"
     FROM tickers`,
  );
  return new Map(
    rows.map(({ts, heldTs, ...row}) => [
      row.pair,
      {...row, timeMs: ts.getTime(), heldTimeMs: heldTs?.getTime() ?? null},
    ]),
  );
}

export const writeTickerRows = (db, rows) =>
  db.query(
    `INSERT INTO tickers
     SELECT pair, last, to_timestamp(time_ms / 1000), open, high, low, volume,
            held_price, to_timestamp(held_ms / 1000)
     FROM unnest($1::text[], $2::numeric[], $3::float8[], $4::numeric[], $5::numeric[],
                 $6::numeric[], $7::numeric[], $8::numeric[], $9::float8[])
          AS rows (pair, last, time_ms, open, high, low, volume, held_price, held_ms)
     ON CONFLICT (pair) DO UPDATE
     SET (last, ts, open_24h, high_24h, low_24h, volume_24h, held_price, held_ts) =
         (excluded.last, excluded.ts, excluded.open_24h, excluded.high_24h,
          excluded.low_24h, excluded.volume_24h, excluded.held_price, excluded.held_ts)`,
    FIELDS.map(field => rows.map(row => row[field])),
  );

/** A row's 24 hours after more ticks, while the window has not moved on. */
export function extendDay({high24h, low24h, volume24h}, ticks) {
  const prices = ticks.map(({price}) => price);
  return {
    high24h: Decimal.max(high24h, ...prices).toFixed(),
    low24h: Decimal.min(low24h, ...prices).toFixed(),
    volume24h: sum([volume24h, ...ticks.map(({volume}) => volume)]).toFixed(),
  };
}

/** Works out the rows' 24 hours afresh from the candles, in place. */
export async function recountDays(db, tickerRows) {
  if (tickerRows.length === 0) return;
  const rows = await db.query(
    `SELECT wanted.pair, day.*
     FROM unnest($1::text[], $2::float8[]) AS wanted (pair, start_ms),
     LATERAL (
       SELECT trim_scale((array_agg(open ORDER BY open_time))[1]) AS "open24h",
              trim_scale(max(high)) AS "high24h", trim_scale(min(low)) AS "low24h",
              trim_scale(sum(volume)) AS "volume24h"
       FROM candles
       WHERE pair = wanted.pair COLLATE "C" AND interval = '5m'
         AND open_time >= to_timestamp(start_ms / 1000)
       HAVING count(*) > 0) day`,
    [
      tickerRows.map(({pair}) => pair),
      tickerRows.map(({timeMs}) => dayStartOf(timeMs)),
    ],
  );
  for (const day of rows) {
    Object.assign(
      tickerRows.find(({pair}) => pair === day.pair),
      day,
    );
  }
}
