// One statement, so that it sees the books at one moment while trading goes on.
const PROBLEMS = `
  SELECT format('%s sums to %s, not zero', asset, sum(amount)) AS problem
  FROM entries GROUP BY asset HAVING sum(amount) <> 0
  UNION ALL
  SELECT format('The %s balance of %s differs from its entries', asset, user_id)
  FROM (
    SELECT user_id, asset, account, amount FROM entries WHERE account IN ('available', 'locked')
    UNION ALL SELECT user_id, asset, 'available', -available FROM balances
    UNION ALL SELECT user_id, asset, 'locked', -locked FROM balances
  ) AS both_sides
  GROUP BY user_id, asset, account HAVING sum(amount) <> 0`;

/** Checks that every asset sums to zero, and every balance equals its entries. */
export async function audit(db) {
  const problems = (await db.query(PROBLEMS)).map(({problem}) => problem);
  return {ok: problems.length === 0, problems};
}
