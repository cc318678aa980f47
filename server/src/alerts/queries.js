import {ALERT_LIMIT, MAX_ACTIVE_ALERTS} from '@exchange/core/alerts';
import {lockUser} from '../accounts/users.js';
import {unprocessable} from '../platform/errors.js';

const INACTIVE_KEPT = 200;

const ALERT_COLUMNS = `id, user_id AS "userId", pair, direction,
  trim_scale(price) AS price, active, triggered_at AS "triggeredAt",
  trim_scale(triggered_price) AS "triggeredPrice", created_at AS "createdAt"`;

/** Runs a write that returns an alert, and undoes it if that is one too many. */
async function writeWithinLimit(tx, userId, sql, values) {
  // Two requests at once must not both take the last place.
  await lockUser(tx, userId);
  const written = await tx.query(`${sql} RETURNING ${ALERT_COLUMNS}`, [
    userId,
    ...values,
  ]);
  const rows = await tx.query(
    'SELECT count(*)::int AS count FROM alerts WHERE user_id = $1 AND active',
    [userId],
  );
  if (rows[0].count > MAX_ACTIVE_ALERTS) {
    throw unprocessable(ALERT_LIMIT);
  }
  return written[0];
}

export async function insertAlert(
  tx,
  userId,
  {id, pair, direction, price, createdAt},
) {
  const alert = await writeWithinLimit(
    tx,
    userId,
    `INSERT INTO alerts (user_id, id, pair, direction, price, active, created_at)
     VALUES ($1, $2, $3, $4, $5, true, $6)`,
    [id, pair, direction, price, createdAt],
  );
  await tx.query(
    `DELETE FROM alerts WHERE user_id = $1 AND id IN (
       SELECT id FROM alerts WHERE user_id = $1 AND NOT active
       ORDER BY id DESC OFFSET $2)`,
    [userId, INACTIVE_KEPT],
  );
  return alert;
}

/** A change of terms re-arms the alert, unless `active` says otherwise. */
export function updateAlert(tx, userId, id, {pair, direction, price, active}) {
  const hasNewTerms = Boolean(pair ?? direction ?? price);
  const willBeActive = active ?? (hasNewTerms || null);
  return writeWithinLimit(
    tx,
    userId,
    `UPDATE alerts
     SET pair = coalesce($3, pair), direction = coalesce($4, direction),
         price = coalesce($5, price), active = coalesce($6, active),
         triggered_at = CASE WHEN NOT $7 THEN triggered_at END,
         triggered_price = CASE WHEN NOT $7 THEN triggered_price END
     WHERE user_id = $1 AND id = $2`,
    [
      id,
      pair ?? null,
      direction ?? null,
      price ?? null,
      willBeActive,
      hasNewTerms || active === true,
    ],
  );
}

export const deleteAlert = (db, userId, id) =>
  db.one(
    `DELETE FROM alerts WHERE user_id = $1 AND id = $2 RETURNING ${ALERT_COLUMNS}`,
    [userId, id],
  );

export const findAlert = (db, userId, id) =>
  db.one(`SELECT ${ALERT_COLUMNS} FROM alerts WHERE user_id = $1 AND id = $2`, [
    userId,
    id,
  ]);

/** One row more than `limit`, if there is a next page. */
export const listAlerts = (db, userId, {cursor = null, limit}) =>
  db.query(
    `SELECT ${ALERT_COLUMNS} FROM alerts
     WHERE user_id = $1 AND ($2::uuid IS NULL OR id < $2)
     ORDER BY id DESC LIMIT $3`,
    [userId, cursor, limit + 1],
  );
