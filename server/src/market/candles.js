import {CANDLE_INTERVALS, openTimeOf} from '@exchange/core/candles';
import {DAY_MS, MINUTE_MS} from '@exchange/core/durations';

const SPARKLINE_STEP_MS = 30 * MINUTE_MS;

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
       INSERT INTO candles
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

export const removeOldCandles = (db, nowMs) =>
  db.query(
    `DELETE FROM candles USING ${INTERVALS}
     WHERE candles.interval = intervals.name
       AND open_time < to_timestamp(($1::bigint - kept_ms) / 1000)`,
    [nowMs],
  );

/** The newest `limit` candles, oldest first. */
export async function listCandles(db, {pair, interval, limit}) {
  const rows = await db.query(
    `SELECT pair, interval, open_time AS "openTime", trim_scale(open) AS open,
            trim_scale(high) AS high, trim_scale(low) AS low,
            trim_scale(close) AS close, trim_scale(volume) AS volume
     FROM candles WHERE pair = $1 AND interval = $2
     ORDER BY open_time DESC LIMIT $3`,
    [pair, interval, limit],
  );
  return rows.reverse();
}

/** The start of the rolling 24 hours. It moves on a 5-minute candle at a time. */
export const dayStartOf = timeMs => openTimeOf(timeMs, '5m') - DAY_MS;

/** Each pair's price at every half hour of the last day, and its latest. */
export async function listSparklines(db, pairs, nowMs) {
  const rows = await db.query(
    `SELECT pair, array_agg(trim_scale(close)::text ORDER BY open_time) AS prices
     FROM candles
     WHERE pair = ANY($1) AND interval = '5m' AND open_time >= $2
       AND (extract(epoch FROM open_time - $2) * 1000) % $3 = 0
     GROUP BY pair`,
    [pairs, new Date(dayStartOf(nowMs)), SPARKLINE_STEP_MS],
  );
  return rows;
}
