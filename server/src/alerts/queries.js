const INACTIVE_KEPT = 200;
const ACTIVE_CURSOR = '-active';

export const ALERT_COLUMNS = `id, user_id, pair, direction, trim_scale(price) AS price,
  move_pct::float8 AS move_pct, within, repeat, email, active, phase,
  triggered_at, trim_scale(triggered_price) AS triggered_price, created_at`;

/** Stores each alert whole, new or not. */
export const saveAlerts = (tx, alerts) =>
  tx.query(
    `INSERT INTO alerts (user_id, id, pair, direction, price, move_pct, within, repeat, email,
                         active, phase, triggered_at, triggered_price, created_at)
     SELECT "userId", id, pair, direction, price, "movePct", within, repeat, email,
            active, phase, "triggeredAt", "triggeredPrice", "createdAt"
     FROM json_to_recordset($1::text::json) AS given ("userId" uuid, id uuid, pair text,
          direction text, price numeric, "movePct" numeric, within text, repeat boolean,
          email boolean, active boolean, phase text, "triggeredAt" timestamptz,
          "triggeredPrice" numeric, "createdAt" timestamptz)
     ON CONFLICT (user_id, id) DO UPDATE
     SET (pair, direction, price, move_pct, within, repeat, email, active, phase,
          triggered_at, triggered_price) =
         (excluded.pair, excluded.direction, excluded.price, excluded.move_pct, excluded.within,
          excluded.repeat, excluded.email, excluded.active, excluded.phase,
          excluded.triggered_at, excluded.triggered_price)`,
    [JSON.stringify(alerts)],
  );

export const deleteOldAlerts = (tx, userId) =>
  tx.query(
    `DELETE FROM alerts WHERE user_id = $1 AND id IN (
       SELECT id FROM alerts WHERE user_id = $1 AND NOT active
       ORDER BY id DESC OFFSET $2)`,
    [userId, INACTIVE_KEPT],
  );

/** The alerts with these `{userId, id}`. */
export const findAlerts = (db, keys) =>
  db.query(
    `SELECT ${ALERT_COLUMNS} FROM alerts WHERE user_id = ANY($1::uuid[])
       AND (user_id, id) IN (SELECT unnest($1::uuid[]), unnest($2::uuid[]))`,
    [keys.map(({userId}) => userId), keys.map(({id}) => id)],
  );

export const deleteAlert = (db, userId, id) =>
  db.one(
    `DELETE FROM alerts WHERE user_id = $1 AND id = $2 RETURNING ${ALERT_COLUMNS}`,
    [userId, id],
  );

export const deleteAlertsOf = (db, userId) =>
  db.query('DELETE FROM alerts WHERE user_id = $1', [userId]);

export const findAlert = (db, userId, id) =>
  db.one(`SELECT ${ALERT_COLUMNS} FROM alerts WHERE user_id = $1 AND id = $2`, [
    userId,
    id,
  ]);

export async function countActive(db, userId) {
  const {count} = await db.one(
    'SELECT count(*) FROM alerts WHERE user_id = $1 AND active',
    [userId],
  );
  return count;
}

const cursorOf = ({id, active}) => (active ? id + ACTIVE_CURSOR : id);

/** A page of the user's alerts: the active ones and then the others, each newest first. */
export async function listAlerts(db, userId, {cursor, limit}) {
  const rows = await db.query(
    `SELECT ${ALERT_COLUMNS} FROM alerts
     WHERE user_id = $1 AND ($2::uuid IS NULL OR (active, id) < ($3, $2))
     ORDER BY active DESC, id DESC LIMIT $4`,
    [
      userId,
      cursor?.replace(ACTIVE_CURSOR, '') ?? null,
      Boolean(cursor?.endsWith(ACTIVE_CURSOR)),
      limit + 1,
    ],
  );
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? cursorOf(rows[limit - 1]) : null,
  };
}
