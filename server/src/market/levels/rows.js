import {seriesOf} from './series.js';

const MET_LEVELS = `
  SELECT user_id, id, trim_scale(coalesce(met_price, first.price)) AS price,
         coalesce(met_reading, first.reading) AS reading,
         coalesce(met_at, first.time) AS time
  FROM price_levels level LEFT JOIN LATERAL (
    SELECT price, reading, time FROM crossings
    WHERE level.met_at IS NULL AND kind = level.kind AND pair = level.pair
      AND version > level.since_version AND (reading >= level.above OR reading <= level.below)
    ORDER BY version, place LIMIT 1) first ON true
  WHERE kind = $1 AND user_id = ANY($2::uuid[]) AND coalesce(met_at, first.time) IS NOT NULL`;

/** The levels of one kind. Whoever changes a user's levels calls `takeMet` first, in the same transaction. */
export const levelsOf = kind => ({
  /**
   * Waits for the first later tick at or beyond `above` or `below`, which with `within` are
   * ratios to the price of that long before. It replaces any level with this `id`.
   */
  place: (tx, {userId, id, pair, within, above = null, below = null}) =>
    tx.query(
      `INSERT INTO price_levels (kind, user_id, id, pair, above, below, since_version)
       VALUES ($1, $2, $3, $4, $5, $6, (SELECT version FROM market))
       ON CONFLICT (user_id, kind, id) DO UPDATE
       SET (pair, above, below, since_version) =
           (excluded.pair, excluded.above, excluded.below, excluded.since_version)`,
      [kind, userId, id, seriesOf(pair, within), above, below],
    ),

  /** Removes one of the user's levels, or without `id` all of them. */
  remove: (tx, userId, id = null) =>
    tx.query(
      'DELETE FROM price_levels WHERE kind = $1 AND user_id = $2 AND ($3::uuid IS NULL OR id = $3)',
      [kind, userId, id],
    ),

  /** Removes the level of each `{userId, id}`. */
  removeEach: (tx, wanted) =>
    tx.query(
      `DELETE FROM price_levels USING unnest($2::uuid[], $3::uuid[]) AS wanted (owner, wanted_id)
       WHERE kind = $1 AND user_id = ANY($2) AND (user_id, id) = (owner, wanted_id)`,
      [kind, wanted.map(({userId}) => userId), wanted.map(({id}) => id)],
    ),

  hasMet: async (db, userId) =>
    Boolean(await db.one(`${MET_LEVELS} LIMIT 1`, [kind, [userId]])),

  /**
   * Removes these users' met levels, and holds their others until `tx` ends. Resolves with
   * `{userId, id, price, reading, time}` of the tick that met each, oldest first.
   */
  async takeMet(tx, userIds) {
    const held = await tx.query(
      `SELECT id FROM price_levels WHERE kind = $1 AND user_id = ANY($2::uuid[])
       ORDER BY user_id, id FOR UPDATE`,
      [kind, userIds],
    );
    if (held.length === 0) return [];
    return tx.query(
      `WITH met AS (${MET_LEVELS}), taken AS (
         DELETE FROM price_levels level USING met
         WHERE kind = $1 AND level.user_id = ANY($2::uuid[])
           AND (level.user_id, level.id) = (met.user_id, met.id)
         RETURNING met.user_id, met.id, met.price, met.reading, met.time)
       SELECT user_id, id, price, reading, time FROM taken ORDER BY time, id`,
      [kind, userIds],
    );
  },
});
