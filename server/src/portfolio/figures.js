import {
  CANDLE_INTERVALS,
  CHART_RANGES,
  openTimeOf,
} from '@exchange/core/candles';
import {NOTHING_HELD, applyMovement} from '@exchange/core/cost';
import {NO_TOTALS, applyFlow, isUnvalued} from '@exchange/core/gain';
import {isOfCoins} from './movements.js';

// Fewer entries than this are quicker to fold again than to store.
const FOLDED_BEFORE_STORING = 20;
// Other customers' requests get a turn between batches.
const BATCH_SIZE = 250;

// Every time on every chart is a multiple of the shortest chart's step.
const STEP = CHART_RANGES['1D'].interval;
const stepAfter = timeMs =>
  openTimeOf(timeMs, STEP) + CANDLE_INTERVALS[STEP].spanMs;

const noFigures = () => ({
  sinceMs: null,
  held: {},
  holdings: {},
  totals: NO_TOTALS,
  unvalued: [],
});

/** Carries `figures` on. Returns the totals at the end of each step in which something moved. */
function fold(figures, movements) {
  const steps = new Map();
  for (const movement of movements) {
    const {id, asset, kind, amount, balance} = movement;
    const timeMs = movement.time.getTime();
    figures.sinceMs ??= timeMs;
    figures.held[asset] = balance;
    if (isOfCoins(movement)) {
      const before = figures.holdings[asset] ?? NOTHING_HELD;
      figures.holdings[asset] = applyMovement(before, movement);
    }
    if (isUnvalued(movement))
      figures.unvalued.push({timeMs, kind, asset, amount});
    else figures.totals = applyFlow(figures.totals, movement);
    const untilMs = stepAfter(timeMs);
    steps.set(untilMs, {untilMs, id, totals: figures.totals});
  }
  return [...steps.values()];
}

/** All that follows from a user's movements: one fold over them, carried on from a checkpoint. */
export function createFigures({db, funding, movementsOf}) {
  const catchingUp = new Map();

  /** A checkpoint counts only with the entered costs that it was folded with. */
  async function checkpointOf(userId) {
    const version = await funding.costsVersionOf(db, userId);
    const stored = await db.one(
      'SELECT last_entry_id, figures FROM cost_checkpoints WHERE user_id = $1 AND costs_version = $2',
      [userId, version],
    );
    return {
      version,
      figures: stored?.figures ?? noFigures(),
      batches: movementsOf(db, userId, {
        afterId: stored?.lastEntryId,
        batchSize: BATCH_SIZE,
      }),
    };
  }

  const store = (userId, version, figures, steps) =>
    db.query(
      `WITH steps AS (
         INSERT INTO running_totals AS stored (user_id, until, last_entry_id, totals)
         SELECT $1, to_timestamp("untilMs" / 1000), id, totals
         FROM jsonb_to_recordset($5::text::jsonb) AS step("untilMs" bigint, id bigint, totals jsonb)
         ON CONFLICT (user_id, until) DO UPDATE
           SET last_entry_id = excluded.last_entry_id, totals = excluded.totals
           WHERE stored.last_entry_id < excluded.last_entry_id
       )
       INSERT INTO cost_checkpoints AS stored (user_id, costs_version, last_entry_id, figures)
       VALUES ($1, $2, $3, $4::text::jsonb)
       ON CONFLICT (user_id) DO UPDATE SET costs_version = $2, last_entry_id = $3, figures = excluded.figures
         WHERE (stored.costs_version, stored.last_entry_id) < ($2, $3)`,
      [
        userId,
        version,
        steps.at(-1).id,
        JSON.stringify(figures),
        JSON.stringify(steps),
      ],
    );

  async function storeAll(userId) {
    const {version, figures, batches} = await checkpointOf(userId);
    for await (const movements of batches)
      await store(userId, version, figures, fold(figures, movements));
  }

  /** Home's reads arrive together, and share the work. */
  function catchUp(userId) {
    if (!catchingUp.has(userId))
      catchingUp.set(
        userId,
        storeAll(userId).finally(() => catchingUp.delete(userId)),
      );
    return catchingUp.get(userId);
  }

  /**
   * `holdings` has each coin's costs, `held` each amount, and `totals` what was paid in and out,
   * less the `unvalued` movements. `recent` has the steps that are not stored yet.
   */
  async function figuresOf(userId, {isCaughtUp = false} = {}) {
    const {figures, batches} = await checkpointOf(userId);
    const recent = [];
    for await (const movements of batches) {
      if (!isCaughtUp && movements.length >= FOLDED_BEFORE_STORING) {
        await catchUp(userId);
        return figuresOf(userId, {isCaughtUp: true});
      }
      recent.push(...fold(figures, movements));
    }
    return {...figures, recent};
  }

  /** The `totals` just before each of a chart's times. Each is one index look-up. */
  async function totalsAt(userId, {recent}, timesMs) {
    const rows = await db.query(
      `SELECT (
         SELECT totals FROM running_totals
         WHERE user_id = $1 AND until <= to_timestamp(time_ms / 1000) ORDER BY until DESC LIMIT 1
       ) AS totals
       FROM unnest($2::float8[]) WITH ORDINALITY AS moments (time_ms, place) ORDER BY place`,
      [userId, timesMs],
    );
    return rows.map(
      ({totals}, nth) =>
        recent.findLast(({untilMs}) => untilMs <= timesMs[nth])?.totals ??
        totals ??
        NO_TOTALS,
    );
  }

  return {figuresOf, totalsAt};
}
