ALTER TABLE withdrawals
  DROP CONSTRAINT withdrawals_status_check,
  ADD CHECK (status IN ('requested', 'processing', 'sent', 'rejected')),
  DROP CONSTRAINT withdrawals_method_check,
  ADD CHECK (method IN ('crypto', 'card', 'skrill', 'neteller')),
  -- A keyed hash of the mailed code, while the withdrawal is `requested`.
  ADD COLUMN code_digest text,
  ADD COLUMN wrong_codes integer NOT NULL DEFAULT 0,
  -- Once set, its destination needs no code again.
  ADD COLUMN confirmed_at timestamptz,
  ADD COLUMN is_cancelled boolean NOT NULL DEFAULT false;

UPDATE withdrawals SET confirmed_at = decided_at WHERE status = 'sent';

CREATE INDEX withdrawals_by_destination ON withdrawals (user_id, address) WHERE confirmed_at IS NOT NULL;
CREATE INDEX withdrawals_with_wrong_codes ON withdrawals (user_id, created_at) WHERE wrong_codes > 0;

-- Cash taken from a customer to make good a chargeback.
CREATE TABLE recoveries (
  id uuid PRIMARY KEY,
  chargeback_id uuid NOT NULL REFERENCES chargebacks,
  -- In the chargeback's currency, whichever was taken.
  worth numeric NOT NULL CHECK (worth > 0)
);
CREATE INDEX recoveries_by_chargeback ON recoveries (chargeback_id);

CREATE TABLE saved_addresses (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  asset text NOT NULL,
  address text NOT NULL,
  memo text,
  label text NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE NULLS NOT DISTINCT (user_id, asset, address, memo)
);
