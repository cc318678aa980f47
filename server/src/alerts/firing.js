import {Decimal} from '@exchange/core/money';
import {findAlert} from './queries.js';

const TOLD_AT_ONCE = 100;

/** Each pair's lowest and highest price, since one request may hold several ticks. */
function rangesOf(ticks) {
  const ranges = new Map();
  for (const {pair, price} of ticks) {
    const {low = price, high = price} = ranges.get(pair) ?? {};
    ranges.set(pair, {
      pair,
      low: Decimal.min(low, price).toFixed(),
      high: Decimal.max(high, price).toFixed(),
    });
  }
  return [...ranges.values()];
}

const metAlerts = (direction, comparison, extreme) => `
  SELECT met.*, ${extreme} AS reached FROM ranges, LATERAL (
    SELECT user_id, id FROM alerts
    WHERE active AND pair = ranges.pair AND direction = '${direction}'
      AND price ${comparison} ranges.${extreme}
    FOR UPDATE) met`;

/**
 * Switches off the alerts that these ticks meet, in the ticks' own transaction,
 * and queues their notifications. Resolves with whether any fired.
 */
export async function fireAlerts(tx, ticks, now) {
  const ranges = rangesOf(ticks);
  // Finding them first keeps the usual case, where there are none, to two index probes a pair.
  const rows = await tx.query(
    `WITH ranges AS (
       SELECT * FROM unnest($1::text[], $2::numeric[], $3::numeric[]) AS t (pair, low, high))
     ${metAlerts('above', '<=', 'high')} UNION ALL ${metAlerts('below', '>=', 'low')}`,
    ['pair', 'low', 'high'].map(field => ranges.map(range => range[field])),
  );
  if (rows.length === 0) return false;
  await tx.query(
    `WITH fired AS (
       UPDATE alerts SET active = false, triggered_at = $4, triggered_price = met.reached
       FROM unnest($1::uuid[], $2::uuid[], $3::numeric[]) AS met (user_id, id, reached)
       WHERE (alerts.user_id, alerts.id) = (met.user_id, met.id)
       RETURNING alerts.user_id, alerts.id, pair, direction, price, triggered_price)
     INSERT INTO fired_alerts SELECT * FROM fired`,
    [
      ...['userId', 'id', 'reached'].map(field => rows.map(row => row[field])),
      now,
    ],
  );
  return true;
}

const eventOf = ({pair, direction, price, triggeredPrice}) => ({
  kind: 'alert.fired',
  subjectId: pair,
  facts: {pair, direction, price, triggeredPrice},
});

/** Empties the queue. Each entry leaves it in the transaction that notifies its owner. */
export async function tellOwners({db, notifications, tellUser}) {
  const tellSome = async tx => {
    const rows = await tx.query(
      `DELETE FROM fired_alerts WHERE ctid = ANY(ARRAY(
         SELECT ctid FROM fired_alerts LIMIT $1 FOR UPDATE SKIP LOCKED))
       RETURNING user_id AS "userId", alert_id AS id, pair, direction,
                 price, triggered_price AS "triggeredPrice"`,
      [TOLD_AT_ONCE],
    );
    for (const fired of rows) {
      await notifications.notify(tx, fired.userId, eventOf(fired));
      const alert = await findAlert(tx, fired.userId, fired.id);
      if (alert) tellUser(tx, fired.userId, {type: 'alert', alert});
    }
    return rows.length;
  };
  while ((await db.transaction(tellSome)) === TOLD_AT_ONCE);
}
