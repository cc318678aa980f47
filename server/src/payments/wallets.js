/** The e-wallets that a user has paid from, as the query interface named them. Payouts go to no other. */

/** Skrill's before Neteller's, and each kind in the order in which they first paid. */
export const walletsOf = (source, userId) =>
  source.query(
    'SELECT method, email, payment_id FROM payout_wallets WHERE user_id = $1 ORDER BY method DESC, payment_id',
    [userId],
  );

/** The first wallet with this `method` and `email`, either of which may be left out. */
export const findWallet = (source, userId, {method = null, email = null}) =>
  source.one(
    `SELECT method, email, payment_id FROM payout_wallets
     WHERE user_id = $1 AND method = coalesce($2, method) AND lower(email) = lower(coalesce($3, email))
     ORDER BY payment_id LIMIT 1`,
    [userId, method, email],
  );

export async function linkWallet(tx, payment, {method, payerEmail}) {
  if (method === 'card' || method !== payment.method || !payerEmail) return;
  await tx.query(
    `INSERT INTO payout_wallets (user_id, method, email, payment_id) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [payment.userId, method, payerEmail, payment.id],
  );
}
