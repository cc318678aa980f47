const INACTIVE_KEPT = 200;
const ACTIVE_CURSOR = '-active';

export const ALERT_COLUMNS = `id, user_id, pair, direction, trim_scale(price) AS price, active,
  triggered_at, trim_scale(triggered_price) AS triggered_price, created_at`;

export async function insertAlert(
  tx,
  userId,
  {id, pair, direction, price, createdAt},
) {
  await tx.query(
    `DELETE FROM alerts WHERE user_id = $1 AND id IN (
       SELECT id FROM alerts WHERE user_id = $1 AND NOT active
       ORDER BY id DESC OFFSET $2)`,
    [userId, INACTIVE_KEPT],
  );
  return tx.one(
    `INSERT INTO alerts (user_id, id, pair, direction, price, active, created_at)
     VALUES ($1, $2, $3, $4, $5, true, $6) RETURNING ${ALERT_COLUMNS}`,
    [userId, id, pair, direction, price, createdAt],
  );
}

/** A change of terms re-arms the alert, unless `active` says otherwise. */
export function updateAlert(tx, userId, id, {pair, direction, price, active}) {
  const hasNewTerms = Boolean(pair ?? direction ?? price);
  const willBeActive = active ?? (hasNewTerms || null);
  return tx.one(
    `UPDATE alerts
     SET pair = coalesce($3, pair), direction = coalesce($4, direction),
         price = coalesce($5, price), active = coalesce($6, active),
         triggered_at = CASE WHEN NOT $7 THEN triggered_at END,
         triggered_price = CASE WHEN NOT $7 THEN triggered_price END
     WHERE user_id = $1 AND id = $2 RETURNING ${ALERT_COLUMNS}`,
    [
      userId,
      id,
      pair ?? null,
      direction ?? null,
      price ?? null,
      willBeActive,
      hasNewTerms || active === true,
    ],
  );
}

/** Switches off the alerts of these met levels, and resolves with them in that order. */
export const markFired = (tx, levels) =>
  tx.query(
    `WITH fired AS (
       UPDATE alerts SET active = false, triggered_at = time, triggered_price = reached
       FROM unnest($1::uuid[], $2::uuid[], $3::numeric[], $4::timestamptz[])
            AS met (owner_id, alert_id, reached, time)
       WHERE user_id = ANY($1::uuid[]) AND user_id = owner_id AND id = alert_id
       RETURNING ${ALERT_COLUMNS})
     SELECT ${ALERT_COLUMNS} FROM fired ORDER BY triggered_at, id`,
    [
      ...['userId', 'id', 'price'].map(field =>
        levels.map(level => level[field]),
      ),
      levels.map(({time}) => time.toISOString()),
    ],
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
