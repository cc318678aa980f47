// The tickers table: each pair's price in force, with its rolling 24 hours
// and the standing that its next tick is judged by.
import {rangeStartOf} from '@exchange/core/candles';
import {Decimal, sum} from '@exchange/core/money';

// What a board needs. Only the intake reads `recent`.
const FIELDS = [
  'pair',
  'last',
  'timeMs',
  'open24h',
  'high24h',
  'low24h',
  'volume24h',
  'origin',
  'ownTimeMs',
  'suspect',
];

// Rows cross the bus as arrays, to fit one notification.
export const packRow = row => FIELDS.map(field => row[field]);
export const unpackRow = values =>
  Object.fromEntries(FIELDS.map((field, index) => [field, values[index]]));

/** Every ticker row, by pair. */
export async function readTickerRows(db) {
  const rows = await db.query(
    `SELECT pair, last, ts, open_24h AS "open24h", high_24h AS "high24h",
            low_24h AS "low24h", volume_24h AS "volume24h", origin, own_ts, recent, suspect
     FROM tickers`,
  );
  return new Map(
    rows.map(({ts, ownTs, ...row}) => [
      row.pair,
      {...row, timeMs: ts.getTime(), ownTimeMs: ownTs.getTime()},
    ]),
  );
}

export const writeTickerRows = (db, rows) =>
  db.query(
    `INSERT INTO tickers (pair, last, ts, open_24h, high_24h, low_24h, volume_24h,
                          origin, own_ts, recent, suspect)
     SELECT pair, last, to_timestamp("timeMs" / 1000), "open24h", "high24h", "low24h",
            "volume24h", origin, to_timestamp("ownTimeMs" / 1000), recent, suspect
     FROM json_to_recordset($1::text::json) AS rows (pair text, last numeric, "timeMs" float8,
          "open24h" numeric, "high24h" numeric, "low24h" numeric, "volume24h" numeric,
          origin text, "ownTimeMs" float8, recent json, suspect json)
     ON CONFLICT (pair) DO UPDATE
     SET (last, ts, open_24h, high_24h, low_24h, volume_24h, origin, own_ts, recent, suspect) =
         (excluded.last, excluded.ts, excluded.open_24h, excluded.high_24h, excluded.low_24h,
          excluded.volume_24h, excluded.origin, excluded.own_ts, excluded.recent, excluded.suspect)`,
    [JSON.stringify(rows)],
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
    `SELECT wanted.pair, "open24h", "high24h", "low24h", "volume24h"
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
      tickerRows.map(({timeMs}) => rangeStartOf('1D', timeMs)),
    ],
  );
  for (const day of rows) {
    Object.assign(
      tickerRows.find(({pair}) => pair === day.pair),
      day,
    );
  }
}
