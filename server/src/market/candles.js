import {PAIRS} from '@exchange/core/assets';
import {
  CANDLE_INTERVALS,
  CANDLE_SPANS_MS,
  openTimeOf,
} from '@exchange/core/candles';
import {prune} from '../platform/database/prune.js';

const INTERVALS = `(VALUES ${Object.entries(CANDLE_INTERVALS)
  .map(
    ([name, {spanMs, keptMs}]) => `('${name}', ${spanMs}, ${keptMs}::bigint)`,
  )
  .join(', ')}) AS intervals (name, span_ms, kept_ms)`;

const BAR_FIELDS = [
  'pair',
  'timeMs',
  'spanMs',
  'open',
  'high',
  'low',
  'close',
  'volume',
];

/** What a bar does to a candle that is already stored. */
const ON_CONFLICT = {
  extend: `UPDATE SET high = greatest(candles.high, excluded.high),
    low = least(candles.low, excluded.low), close = excluded.close,
    volume = candles.volume + excluded.volume`,
  replace: `UPDATE SET (open, high, low, close, volume) =
    (excluded.open, excluded.high, excluded.low, excluded.close, excluded.volume)`,
  keep: 'NOTHING',
};

// One corrected hour must not become the whole day's candle.
const ONLY_WHOLE =
  'HAVING count(DISTINCT time_ms) * min(bars.span_ms) = min(intervals.span_ms)';

/**
 * Rolls bars up into every interval that is at least as long, and resolves with
 * the number of candles written. A bar is `{pair, timeMs, spanMs, open, high,
 * low, close, volume}`; a tick is one with no span. Of two bars at one time, the
 * later in the array is the newer.
 */
export async function storeBars(db, bars, {nowMs, existing}) {
  const rows = await db.query(
    `WITH written AS (
       INSERT INTO candles (pair, interval, open_time, open, high, low, close, volume)
       SELECT pair, intervals.name,
              to_timestamp((time_ms - time_ms % intervals.span_ms) / 1000) AS open_time,
              (array_agg(open ORDER BY time_ms, position))[1], max(high), min(low),
              (array_agg(close ORDER BY time_ms, position))[count(*)], sum(volume)
       FROM unnest($1::text[], $2::bigint[], $3::int[], $4::numeric[], $5::numeric[],
                   $6::numeric[], $7::numeric[], $8::numeric[]) WITH ORDINALITY
            AS bars (pair, time_ms, span_ms, open, high, low, close, volume, position)
       JOIN ${INTERVALS} ON intervals.span_ms >= bars.span_ms
        AND time_ms - time_ms % intervals.span_ms >= $9::bigint - intervals.kept_ms
       GROUP BY pair, intervals.name, open_time
       ${existing === 'replace' ? ONLY_WHOLE : ''}
       ON CONFLICT (pair, interval, open_time) DO ${ON_CONFLICT[existing]}
       RETURNING 1)
     SELECT count(*)::int AS count FROM written`,
    [...BAR_FIELDS.map(field => bars.map(bar => bar[field])), nowMs],
  );
  return rows[0].count;
}

const CANDLE_TYPES = {
  pair: 'text',
  interval: 'text',
  timeMs: 'bigint',
  open: 'numeric',
  high: 'numeric',
  low: 'numeric',
  close: 'numeric',
  volume: 'numeric',
};
// Joined text, since the drivers are slow to quote a long array.
const CANDLE_LISTS = Object.values(CANDLE_TYPES).map(
  (type, index) => `string_to_array($${index + 1}, ',')::${type}[]`,
);

/** Stores candles as they are, with none of the rolling up of `storeBars`. Without `existing`, all must be new. */
export const storeCandles = (db, candles, {existing}) =>
  db.query(
    `INSERT INTO candles (pair, interval, open_time, open, high, low, close, volume)
     SELECT pair, name, to_timestamp(time_ms / 1000), open, high, low, close, volume
     FROM unnest(${CANDLE_LISTS.join(', ')})
          AS given (pair, name, time_ms, open, high, low, close, volume)
     ${existing ? `ON CONFLICT (pair, interval, open_time) DO ${ON_CONFLICT[existing]}` : ''}`,
    Object.keys(CANDLE_TYPES).map(field =>
      candles.map(candle => candle[field]).join(),
    ),
  );

export async function removeOldCandles(db, nowMs) {
  for (const [interval, {keptMs}] of Object.entries(CANDLE_INTERVALS)) {
    await prune(
      db,
      'candles',
      'pair = ANY($1) AND interval = $2 AND open_time < $3',
      [PAIRS, interval, new Date(nowMs - keptMs)],
    );
  }
}

const FAR_FUTURE_MS = Date.UTC(9000, 0);

const STORED_CANDLES = `
  SELECT open_time, open, high, low, close, volume FROM candles
  WHERE pair = $1 AND interval = $2 AND open_time < $3
  ORDER BY open_time DESC LIMIT $4`;

// A week has at most seven days, so the oldest of the weeks that are kept is whole.
const WEEKS = `
  SELECT date_trunc('week', open_time, 'UTC') AS open_time,
         (array_agg(open ORDER BY open_time))[1] AS open, max(high) AS high, min(low) AS low,
         (array_agg(close ORDER BY open_time DESC))[1] AS close, sum(volume) AS volume
  FROM (${STORED_CANDLES} * 7) days GROUP BY 1 ORDER BY 1 DESC LIMIT $4`;

/** The newest `limit` candles that opened before a time, oldest first. */
export async function listCandles(db, {pair, interval, limit, before}) {
  const beforeMs = Math.min(
    before ? Date.parse(before) : Infinity,
    FAR_FUTURE_MS,
  );
  const end = new Date(
    openTimeOf(beforeMs - 1, interval) + CANDLE_SPANS_MS[interval],
  );
  const isWeekly = interval === '1w';
  const rows = await db.query(
    `SELECT open_time, trim_scale(open) AS open, trim_scale(high) AS high, trim_scale(low) AS low,
            trim_scale(close) AS close, trim_scale(volume) AS volume
     FROM (${isWeekly ? WEEKS : STORED_CANDLES}) newest ORDER BY open_time`,
    [pair, isWeekly ? '1d' : interval, end, limit],
  );
  return rows.map(row => ({pair, interval, ...row}));
}
