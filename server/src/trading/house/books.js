// The house's own tables: its fills in the order they were counted, its hedges, and their sum.
import {Decimal} from '@exchange/core/money';
import {conflict} from '../../platform/errors.js';
import {ORDER_COLUMNS} from '../orderRows.js';
import {changeByHedge} from './changes.js';

const COUNTED_AT_ONCE = 10_000;

const changesIn = rows => `
  SELECT asset, amount, "cashEur" AS cash_eur, "feesEur" AS fees_eur
  FROM ${rows}, jsonb_to_recordset(changes)
    AS change(asset text, amount numeric, "cashEur" numeric, "feesEur" numeric)`;

const totalsOf = changes => `
  SELECT asset, sum(amount) AS amount, sum(cash_eur) AS cash_eur, sum(fees_eur) AS fees_eur
  FROM (${changes}) AS each_change GROUP BY asset`;

const addToPositions = rows => `
  INSERT INTO positions (asset, amount, cash_eur, fees_eur) ${totalsOf(changesIn(rows))}
  ON CONFLICT (asset) DO UPDATE SET amount = positions.amount + excluded.amount,
    cash_eur = positions.cash_eur + excluded.cash_eur, fees_eur = positions.fees_eur + excluded.fees_eur`;

const COUNT_FILLS = `
  WITH uncounted AS (
    SELECT place, row_number() OVER (ORDER BY order_id) AS nth
    FROM (SELECT ctid AS place, order_id FROM fills WHERE number IS NULL LIMIT ${COUNTED_AT_ONCE}) AS some_fills
  ), counted AS (
    UPDATE fills SET number = (SELECT coalesce(max(number), 0) FROM fills) + nth
    FROM uncounted WHERE fills.ctid = place RETURNING changes
  ), summed AS (${addToPositions('counted')})
  SELECT count(*) FROM counted`;

const takeTurn = tx =>
  tx.query(`SELECT pg_advisory_xact_lock(hashtext('positions'))`);

/** Numbers the fills that have been committed, and adds them to the positions. One server at a time. */
export async function countFills(db) {
  let count = COUNTED_AT_ONCE;
  while (count === COUNTED_AT_ONCE) {
    if (!(await db.one('SELECT FROM fills WHERE number IS NULL LIMIT 1')))
      return;
    ({count} = await db.transaction(async tx => {
      await takeTurn(tx);
      return tx.one(COUNT_FILLS);
    }));
  }
}

/** Exact at this moment: with the fills that are yet to be counted. */
export const readPositions = source =>
  source.query(
    totalsOf(`SELECT asset, amount, cash_eur, fees_eur FROM positions
      UNION ALL ${changesIn('fills')} WHERE number IS NULL`),
  );

/** The filled orders after the fill with this number, each with its own `number`. */
export const fillsAfter = (db, number, limit) =>
  db.query(
    `SELECT number, ${ORDER_COLUMNS}
     FROM (
       SELECT number, user_id, order_id AS id FROM fills WHERE number > $1 ORDER BY number LIMIT $2
     ) AS page
     JOIN orders USING (user_id, id) ORDER BY number`,
    [number, limit],
  );

const HEDGE_COLUMNS = 'reference, asset, side, amount, total_eur, created_at';

const isSameHedge = (one, other) =>
  one.asset === other.asset &&
  one.side === other.side &&
  Decimal(one.amount).eq(other.amount) &&
  Decimal(one.totalEur).eq(other.totalEur);

/** Resolves with `{hedge, isNew}`. A repeated reference counts once. */
export async function recordHedge(tx, hedge, now) {
  const {reference, asset, side, amount, totalEur} = hedge;
  await takeTurn(tx);
  const earlier = await tx.one(
    `SELECT ${HEDGE_COLUMNS} FROM hedges WHERE reference = $1`,
    [reference],
  );
  if (earlier && isSameHedge(earlier, hedge))
    return {hedge: earlier, isNew: false};
  if (earlier) {
    throw conflict(
      'idempotency_conflict',
      'This reference was already used for another hedge.',
      'reference',
    );
  }
  await tx.query(addToPositions('(SELECT $1::text::jsonb) AS one (changes)'), [
    JSON.stringify([changeByHedge(hedge)]),
  ]);
  const stored = await tx.one(
    `INSERT INTO hedges (${HEDGE_COLUMNS}) VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${HEDGE_COLUMNS}`,
    [reference, asset, side, amount, totalEur, now],
  );
  return {hedge: stored, isNew: true};
}
