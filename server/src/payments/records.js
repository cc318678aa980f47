import {records} from '../platform/records.js';

// A payment has its order's or deposit's id, and a payout its withdrawal's.
export const PAYMENT_RECORDS = {
  payments: records({
    select: `SELECT user_id, id, purpose, method, amount, currency, status, provider_ref,
      created_at, paid_at FROM payments`,
    time: 'createdAt',
    texts: ['provider_ref'],
  }),
  wallets: records({
    select: 'SELECT user_id, method, email FROM payout_wallets',
    isFew: true,
    texts: ['lower(email)'],
  }),
  payouts: records({
    select: `SELECT user_id, id, method, wallet, amount, currency, status, provider_ref FROM payouts`,
    texts: ['provider_ref'],
  }),
  refunds: records({
    select: `SELECT user_id, id, payment_id, amount, currency, status, provider_ref FROM refunds
      JOIN (SELECT id AS payment_id, user_id, currency FROM payments) AS paid USING (payment_id)`,
    ids: ['id'],
    texts: ['provider_ref'],
  }),
  chargebacks: records({
    select: `SELECT user_id, id, payment_id, amount, currency, created_at FROM chargebacks`,
    time: 'createdAt',
    ids: ['id'],
  }),
  heldPayments: records({
    select: `SELECT user_id, id, asset, amount, reason, created_at, resolved_at, resolution
      FROM suspense_items`,
    time: 'createdAt',
    // It can name the account that was credited.
    staffOnly: ['resolution'],
    ids: ['id'],
  }),
};
