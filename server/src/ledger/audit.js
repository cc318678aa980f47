const MOST_PROBLEMS = 1000;

const WITHIN_THE_LEDGER = [
  `SELECT format('%s sums to %s, not zero', asset, sum(amount)) AS problem
   FROM entries GROUP BY asset HAVING sum(amount) <> 0`,

  `SELECT format('The %s balance of %s differs from its entries', asset, user_id)
   FROM (
     SELECT user_id, asset, account, amount FROM entries WHERE account IN ('available', 'locked')
     UNION ALL SELECT user_id, asset, 'available', -available FROM balances
     UNION ALL SELECT user_id, asset, 'locked', -locked FROM balances
   ) AS both_sides
   GROUP BY user_id, asset, account HAVING sum(amount) <> 0`,

  `SELECT format('The locked %s of %s differs from its holds', asset, user_id)
   FROM (
     SELECT user_id, asset, amount FROM holds
     UNION ALL SELECT user_id, asset, -locked FROM balances
   ) AS both_sides
   GROUP BY user_id, asset HAVING sum(amount) <> 0`,

  `SELECT format('The %s %s has %s', type, reference,
     CASE WHEN postings.user_id IS NULL THEN 'entries but no posting' ELSE 'a posting but no entries' END)
   FROM (SELECT DISTINCT reference, type, step, true AS is_entered FROM entries) AS entered
   FULL JOIN postings USING (reference, type, step)
   WHERE postings.user_id IS NULL OR is_entered IS NULL`,
];

const againstCauses = ({subject, types, expected}) => `
  SELECT CASE WHEN written.user_id IS NULL
    THEN format('The ${subject} %s has no posting', reference)
    ELSE format('The posting %s has no ${subject}', reference) END
  FROM (${expected}) AS expected (user_id, type, reference, step)
  FULL JOIN (
    SELECT user_id, type, reference, step FROM postings
    WHERE type IN ('${types.join(`', '`)}') AND step <> 'unlisted'
  ) AS written USING (user_id, type, reference, step)
  WHERE expected.user_id IS NULL OR written.user_id IS NULL`;

/** Checks the books within themselves, and against what the features say has happened. */
export function createAudit() {
  const checks = [...WITHIN_THE_LEDGER];
  return {
    /**
     * Makes a feature answer for every posting of these `types`. `expected` is a query of its
     * own tables, for the user, type, reference and step of each posting that should exist.
     */
    expectPostings: causes => void checks.push(againstCauses(causes)),

    /** One statement, so that it sees the books at one moment while trading goes on. */
    async audit(source) {
      const rows = await source.query(
        `${checks.join(' UNION ALL ')} LIMIT ${MOST_PROBLEMS}`,
      );
      return {ok: rows.length === 0, problems: rows.map(row => row.problem)};
    },
  };
}
