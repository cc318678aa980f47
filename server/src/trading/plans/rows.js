import {splitPair} from '@exchange/core/assets';
import {
  Decimal,
  roundAmount,
  roundFiat,
  roundPrice,
} from '@exchange/core/money';

const STORED = `id, user_id, pair, fiat_amount, every, start_at, time_zone, next_run_at,
  pause_reason, short_runs, warned_for, created_at`;

const WITH_RUNS = `
  SELECT ${STORED}, runs, invested, bought FROM plans, LATERAL (
    SELECT count(*) AS runs, coalesce(sum(total), 0) AS invested, coalesce(sum(amount), 0) AS bought
    FROM orders WHERE user_id = plans.user_id AND plan_id = plans.id AND status = 'filled'
  ) AS filled`;

/** `averagePrice` includes the fees, as a holding's average cost does. */
const planOf = ({invested, bought, ...row}) => ({
  ...row,
  status: row.pauseReason ? 'paused' : 'active',
  invested: roundFiat(invested),
  amount: roundAmount(bought, splitPair(row.pair).asset),
  averagePrice: row.runs > 0 ? roundPrice(Decimal(invested).div(bought)) : null,
});

export const listPlans = async (source, userId) =>
  (
    await source.query(`${WITH_RUNS} WHERE user_id = $1 ORDER BY id DESC`, [
      userId,
    ])
  ).map(planOf);

export async function findPlan(source, userId, id) {
  const row = await source.one(`${WITH_RUNS} WHERE user_id = $1 AND id = $2`, [
    userId,
    id,
  ]);
  return row && planOf(row);
}

/** Those of these `{userId, id}` plans that exist, without their runs. */
export const findStored = (source, wanted) =>
  source.query(
    `SELECT ${STORED} FROM unnest($1::uuid[], $2::uuid[]) AS wanted (owner, plan), LATERAL (
       SELECT ${STORED} FROM plans WHERE user_id = owner AND id = plan LIMIT 1) AS found`,
    [wanted.map(({userId}) => userId), wanted.map(({id}) => id)],
  );

/** Stores new plans, or all that can change of existing ones. */
export const savePlans = (tx, plans) =>
  tx.query(
    `INSERT INTO plans (${STORED})
     SELECT id, "userId", pair, "fiatAmount", every, "startAt", "timeZone", "nextRunAt",
       "pauseReason", "shortRuns", "warnedFor", "createdAt"
     FROM jsonb_to_recordset($1::text::jsonb) AS plan (id uuid, "userId" uuid, pair text,
       "fiatAmount" numeric, every text, "startAt" text, "timeZone" text, "nextRunAt" timestamptz,
       "pauseReason" text, "shortRuns" integer, "warnedFor" timestamptz, "createdAt" timestamptz)
     ON CONFLICT (user_id, id) DO UPDATE
     SET (fiat_amount, every, start_at, time_zone, next_run_at, pause_reason, short_runs, warned_for) = (
       excluded.fiat_amount, excluded.every, excluded.start_at, excluded.time_zone,
       excluded.next_run_at, excluded.pause_reason, excluded.short_runs, excluded.warned_for)`,
    [JSON.stringify(plans)],
  );

export const deletePlan = (tx, {userId, id}) =>
  tx.query('DELETE FROM plans WHERE user_id = $1 AND id = $2', [userId, id]);
