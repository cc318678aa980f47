import {roundAmount} from '@exchange/core/money';
import {PAYMENT_FIELDS} from '../payments/schemas.js';
import {
  INSTANT,
  STRING,
  UUID,
  choice,
  nullable,
  object,
} from '../platform/schemas.js';

export const DEPOSIT_STATUSES = ['pending', 'completed', 'failed'];

export const DEPOSIT_COLUMNS = `id, user_id, asset, amount, method, provider_ref, status,
  fail_reason, note, created_at, completed_at, cost_currency, cost_eur, cost_gbp, acquired_at`;

export const DEPOSIT = object(
  {
    id: UUID,
    userId: UUID,
    asset: STRING,
    amount: STRING,
    method: STRING,
    providerRef: nullable(STRING),
    status: choice(DEPOSIT_STATUSES),
    failReason: nullable(STRING),
    note: nullable(STRING),
    createdAt: INSTANT,
    completedAt: nullable(INSTANT),
  },
  {...PAYMENT_FIELDS, cost: STRING, currency: STRING, acquiredAt: INSTANT},
);

/** A row of `deposits`, of cash or of coins, as the API gives it. */
export const depositOf = row => ({
  id: row.id,
  userId: row.userId,
  asset: row.asset,
  amount: roundAmount(row.amount, row.asset),
  method: row.method,
  providerRef: row.providerRef,
  status: row.status,
  failReason: row.failReason,
  note: row.note,
  createdAt: row.createdAt,
  completedAt: row.completedAt,
  ...(row.costCurrency && {
    cost: row.costCurrency === 'EUR' ? row.costEur : row.costGbp,
    currency: row.costCurrency,
    acquiredAt: row.acquiredAt,
  }),
});
