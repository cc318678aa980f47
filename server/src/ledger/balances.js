import {roundAmount} from '@exchange/core/money';

/** Every asset that the user has ever held. */
export async function balancesOf(source, userId) {
  const rows = await source.query(
    `SELECT user_id, asset, available, locked, version, updated_at
     FROM balances WHERE user_id = $1 ORDER BY asset`,
    [userId],
  );
  return rows.map(row => ({
    ...row,
    available: roundAmount(row.available, row.asset),
    locked: roundAmount(row.locked, row.asset),
  }));
}

/** What the user's locked funds are set aside for, oldest first. */
export async function holdsOf(source, userId) {
  const rows = await source.query(
    `SELECT reason, reference, asset, amount, created_at
     FROM holds WHERE user_id = $1 ORDER BY created_at`,
    [userId],
  );
  return rows.map(row => ({
    ...row,
    amount: roundAmount(row.amount, row.asset),
  }));
}

/** For each `{userId, asset}`, the amount that is available. */
export async function availableOfEach(source, wanted) {
  const rows = await source.query(
    `SELECT (
       SELECT available FROM balances
       WHERE user_id = (one->>'userId')::uuid AND asset = one->>'asset'
     ) AS available
     FROM jsonb_array_elements($1::text::jsonb) WITH ORDINALITY AS wanted(one, place)
     ORDER BY place`,
    [JSON.stringify(wanted)],
  );
  return rows.map(({available}) => available ?? '0');
}

/** `{asset, owed}` over all customers. */
export const totalsOwed = source =>
  source.query(
    'SELECT asset, sum(available + locked) AS owed FROM balances GROUP BY asset',
  );
