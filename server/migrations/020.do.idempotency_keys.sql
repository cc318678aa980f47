-- The Idempotency-Keys that have been spent, on requests of every kind.
CREATE TABLE idempotency_keys (
  -- The nil UUID for staff.
  user_id uuid NOT NULL,
  subject text NOT NULL,
  key text NOT NULL,
  request text NOT NULL,
  -- A key without a result is void: its sender was told that nothing happened.
  result jsonb,
  -- Null for a request that moves money, whose key is kept for good.
  expires_at timestamptz,
  PRIMARY KEY (user_id, subject, key)
);
CREATE INDEX idempotency_keys_by_expiry ON idempotency_keys (expires_at)
  WHERE expires_at IS NOT NULL;

INSERT INTO idempotency_keys (user_id, subject, key, request, result)
SELECT user_id, 'deposit', key, coalesce(request, ''), to_jsonb(deposit_id) FROM deposit_keys
UNION ALL
SELECT user_id, 'withdrawal', key, request, to_jsonb(withdrawal_id) FROM withdrawal_keys
UNION ALL
SELECT user_id, 'conversion', idempotency_key, request, result FROM sweeps;

DROP TABLE deposit_keys, withdrawal_keys;
