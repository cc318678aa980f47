import {UNREFUNDED} from './refunds/plans.js';

/** What the user has paid by card `since` then, less refunds: `{asset, amount, refundable, lastPaidAt}` for each currency. */
export const cardMoneyOf = (source, userId, since) =>
  source.query(
    `SELECT currency AS asset, sum(unrefunded) AS amount, max(paid_at) AS last_paid_at,
       coalesce(sum(unrefunded) FILTER (WHERE method = 'card'), 0) AS refundable
     FROM (
       SELECT currency, method, paid_at, ${UNREFUNDED} AS unrefunded FROM payments
       WHERE user_id = $1 AND paid_at > $2 AND card_eur IS NOT NULL AND status = 'paid'
     ) AS recent
     WHERE unrefunded > 0 GROUP BY currency`,
    [userId, since],
  );
