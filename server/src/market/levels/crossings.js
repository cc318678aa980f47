// A tick that meets levels writes one row, a crossing, however many they are. From
// its commit they count as met. The queue then marks them, away from the market's lock.
import {Decimal} from '@exchange/core/money';
import {seriesFedBy, seriesOf, withReadings} from './series.js';

const MARKED_AT_ONCE = 1000;

const waiting = (side, kind, pair) =>
  `price_levels WHERE kind = ${kind} AND pair = ${pair} AND met_at IS NULL AND ${side} IS NOT NULL`;

const WAITING_HERE = side =>
  waiting(side, 'fed.kind COLLATE "C"', 'fed.name COLLATE "C"');

const NEAREST_LEVELS = `
  SELECT (SELECT above FROM ${WAITING_HERE('above')} ORDER BY above LIMIT 1) AS above,
         (SELECT below FROM ${WAITING_HERE('below')} ORDER BY below DESC LIMIT 1) AS below
  FROM unnest($1::text[], $2::text[]) WITH ORDINALITY AS fed (kind, name, place)
  ORDER BY place`;

/** Those of these series that have levels, with the nearest on each side. */
async function watchedAmong(tx, series) {
  const nearest = await tx.query(NEAREST_LEVELS, [
    series.map(({kind}) => kind),
    series.map(({pair, within}) => seriesOf(pair, within)),
  ]);
  return series
    .map((one, index) => ({...one, ...nearest[index]}))
    .filter(({above, below}) => above ?? below);
}

/** The ticks that can be the first to meet a level: new highs and lows past the nearest ones. */
function crossingsAmong(ticks, {above, below}) {
  let high = Decimal(0);
  let low = Decimal(Infinity);
  return ticks.filter(({reading}) => {
    const rises =
      above !== null && high.lt(reading) && Decimal(reading).gte(above);
    const falls =
      below !== null && low.gt(reading) && Decimal(reading).lte(below);
    high = Decimal.max(high, reading);
    low = Decimal.min(low, reading);
    return rises || falls;
  });
}

/**
 * Stores the crossings among a change's accepted `ticks`, and resolves with each
 * `{kind, pair}` that has any. `kinds` is a Map of each kind's options.
 */
export async function storeCrossings(tx, {kinds, version, ticks}) {
  const pairs = [...new Set(ticks.map(({pair}) => pair))];
  const watched = await withReadings(
    tx,
    await watchedAmong(tx, seriesFedBy(pairs, kinds)),
    ticks.at(-1)?.timeMs,
  );
  const crossed = watched
    .map(({kind, pair, within, readingOf, ...levels}) => {
      const counts = tick => tick.pair === pair && kinds.get(kind).counts(tick);
      const read = ticks
        .filter(counts)
        .map(tick => ({...tick, reading: readingOf(tick.price)}));
      return {
        kind,
        pair: seriesOf(pair, within),
        crossings: crossingsAmong(read, levels),
      };
    })
    .filter(({crossings}) => crossings.length > 0);
  if (crossed.length === 0) return [];
  const rows = crossed.flatMap(({kind, pair, crossings}) =>
    crossings.map((tick, place) => ({
      ...tick,
      kind,
      pair,
      place,
      time: new Date(tick.timeMs),
    })),
  );
  await tx.query(
    `INSERT INTO crossings (kind, pair, version, place, price, reading, time)
     SELECT kind, pair, $1, place, price, reading, time
     FROM json_to_recordset($2::text::json) AS given (kind text, pair text, place integer,
          price numeric, reading numeric, time timestamptz)`,
    [version, JSON.stringify(rows)],
  );
  return crossed.map(({kind, pair}) => ({kind, pair}));
}

const metOn = (side, comparison, order) => `(
  SELECT user_id, id FROM ${waiting(side, '$1', '$2')}
    AND ${side} ${comparison} $3 AND since_version < $4
  ORDER BY ${side} ${order} LIMIT ${MARKED_AT_ONCE})`;

// Rows are locked in the order that their owners lock them, and checked again once locked.
const MARK_LEVELS = `
  WITH locked AS (
    SELECT level.user_id, level.id
    FROM (SELECT user_id, id FROM (${metOn('above', '<=', 'ASC')} UNION ${metOn('below', '>=', 'DESC')}) met
          ORDER BY user_id, id) found,
    LATERAL (SELECT user_id, id FROM price_levels
             WHERE user_id = found.user_id AND kind = $1 AND id = found.id
               AND met_at IS NULL AND since_version < $4
             FOR UPDATE) level)
  UPDATE price_levels SET met_reading = $3, met_price = $5, met_at = $6 FROM locked
  WHERE price_levels.user_id = locked.user_id AND kind = $1 AND price_levels.id = locked.id
  RETURNING price_levels.user_id`;

/**
 * Marks some of the levels that the pair's oldest crossing met, and deletes it once none
 * is left. Resolves with their owners, or with undefined if the pair has no crossing.
 */
export async function markSome(tx, {kind, pair}) {
  const crossing = await tx.one(
    `SELECT version, place, price, reading, time FROM crossings
     WHERE kind = $1 AND pair = $2 ORDER BY version, place LIMIT 1`,
    [kind, pair],
  );
  if (!crossing) return undefined;
  const {version, place, price, reading, time} = crossing;
  const values = [kind, pair, reading, version];
  const marked = await tx.query(MARK_LEVELS, [...values, price, time]);
  await tx.query(
    `DELETE FROM crossings WHERE kind = $1 AND pair = $2 AND version = $4 AND place = $5
       AND NOT EXISTS ${metOn('above', '<=', 'ASC')} AND NOT EXISTS ${metOn('below', '>=', 'DESC')}`,
    [...values, place],
  );
  return [...new Set(marked.map(({userId}) => userId))];
}
