-- Expiry, follow-ups and payouts become tasks on the queue.
INSERT INTO tasks (kind, key, due_at)
SELECT 'expire payment', id::text, expires_at FROM payments WHERE status = 'open'
UNION ALL
SELECT CASE WHEN status IN ('open', 'closed') THEN 'find lost report' ELSE 'watch for chargeback' END,
  id::text, next_query_at
FROM payments WHERE next_query_at IS NOT NULL
UNION ALL
SELECT 'pay withdrawal', id::text, payout_due_at FROM withdrawals WHERE payout_due_at IS NOT NULL;

ALTER TABLE payments DROP COLUMN next_query_at;
DROP INDEX payments_to_expire;

ALTER TABLE withdrawals ADD COLUMN is_paying_out boolean NOT NULL DEFAULT false;
UPDATE withdrawals SET is_paying_out = true WHERE payout_due_at IS NOT NULL;
ALTER TABLE withdrawals DROP COLUMN payout_due_at;

-- A closed payment that its user called off.
ALTER TABLE payments ADD COLUMN is_cancelled boolean NOT NULL DEFAULT false;
UPDATE payments SET is_cancelled = true
WHERE status = 'closed' AND (
  EXISTS (SELECT FROM orders WHERE (user_id, id) = (payments.user_id, payments.id) AND status = 'cancelled')
  OR EXISTS (SELECT FROM deposits WHERE (user_id, id) = (payments.user_id, payments.id)
    AND fail_reason = 'You cancelled this deposit.'));

CREATE INDEX payments_open ON payments (user_id) WHERE status = 'open';
CREATE INDEX payments_by_card ON payments (user_id, paid_at) WHERE card_eur IS NOT NULL;
CREATE INDEX suspense_items_unresolved ON suspense_items (id) WHERE resolution IS NULL;

-- Every wallet that has paid in can be paid, so a payout names its own.
ALTER TABLE payouts DROP CONSTRAINT payouts_user_id_method_fkey, ADD COLUMN wallet text;
UPDATE payouts SET wallet = email FROM payout_wallets
WHERE (payout_wallets.user_id, payout_wallets.method) = (payouts.user_id, payouts.method);
ALTER TABLE payouts ALTER COLUMN wallet SET NOT NULL;
ALTER TABLE payout_wallets DROP CONSTRAINT payout_wallets_pkey, ADD PRIMARY KEY (payment_id);
CREATE UNIQUE INDEX payout_wallets_by_address ON payout_wallets (user_id, method, lower(email));

-- Money that goes back to the card that paid it. Its cause is a withdrawal or a suspense item.
CREATE TABLE refunds (
  id uuid PRIMARY KEY,
  cause_id uuid NOT NULL,
  payment_id uuid NOT NULL REFERENCES payments (id),
  amount numeric NOT NULL CHECK (amount > 0),
  status text NOT NULL DEFAULT 'planned' CHECK (status IN ('planned', 'pending', 'sent', 'refused')),
  session_id text,
  session_at timestamptz,
  provider_ref text,
  reason text,
  UNIQUE (cause_id, payment_id)
);
CREATE INDEX refunds_by_payment ON refunds (payment_id);
CREATE INDEX refunds_pending ON refunds (id) WHERE status = 'pending';

-- Kept in step with pool_addresses, which is too large to count for every scrape.
CREATE TABLE pool_counts (
  asset text PRIMARY KEY,
  loaded integer NOT NULL,
  available integer NOT NULL
);
INSERT INTO pool_counts
SELECT asset, count(*), count(*) FILTER (WHERE user_id IS NULL)
FROM pool_addresses, unnest(assets) AS asset GROUP BY asset;

-- The provider stand-in.
CREATE TABLE sandbox_skrill_refunds (
  id text PRIMARY KEY,
  session_id text NOT NULL UNIQUE,
  payment_id text NOT NULL,
  amount numeric NOT NULL
);
CREATE INDEX ON sandbox_skrill_refunds (payment_id);
CREATE INDEX ON sandbox_skrill_sessions (expires_at);

INSERT INTO tasks (kind, key, payload, due_at)
SELECT 'send sandbox report', id::text, jsonb_build_object('path', path, 'report', report), due_at
FROM sandbox_skrill_outbox;
DROP TABLE sandbox_skrill_outbox;
