-- Addresses made offline. One that serves several assets, as an Ethereum address
-- does, has one owner for all of them. Those that go with a memo have none.
CREATE TABLE pool_addresses (
  address text PRIMARY KEY,
  assets text[] NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid REFERENCES users
);
CREATE INDEX pool_addresses_by_owner ON pool_addresses (user_id, position);

-- Rows are never changed or removed, so an address is never reassigned.
CREATE TABLE deposit_addresses (
  user_id uuid NOT NULL REFERENCES users,
  asset text NOT NULL,
  address text NOT NULL REFERENCES pool_addresses,
  memo text,
  PRIMARY KEY (user_id, asset),
  UNIQUE (asset, memo)
);

-- When it has an owner, a transfer shares its id with their deposit.
CREATE TABLE incoming_transfers (
  id uuid PRIMARY KEY,
  asset text NOT NULL,
  tx_hash text NOT NULL,
  address text NOT NULL REFERENCES pool_addresses,
  output integer NOT NULL,
  memo text,
  amount numeric NOT NULL CHECK (amount > 0),
  user_id uuid REFERENCES users,
  status text NOT NULL CHECK (status IN ('new', 'pending', 'confirmed', 'dropped')),
  created_at timestamptz NOT NULL,
  UNIQUE (asset, tx_hash, address, output)
);
CREATE INDEX incoming_transfers_pending ON incoming_transfers (created_at) WHERE status = 'pending';

CREATE TABLE withdrawals (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL UNIQUE,
  asset text NOT NULL,
  amount numeric NOT NULL,
  fee numeric NOT NULL CHECK (fee >= 0 AND fee < amount),
  method text NOT NULL CHECK (method IN ('crypto', 'skrill', 'neteller')),
  address text NOT NULL,
  memo text,
  status text NOT NULL CHECK (status IN ('processing', 'sent', 'rejected')),
  tx_hash text,
  reject_reason text,
  -- Set while a released payout's outcome is unknown: when to ask about it next.
  payout_due_at timestamptz,
  payout_refusal text,
  created_at timestamptz NOT NULL,
  decided_at timestamptz,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX withdrawals_by_status ON withdrawals (status, id);
CREATE INDEX withdrawals_paying_out ON withdrawals (payout_due_at) WHERE payout_due_at IS NOT NULL;

CREATE TABLE biometric_keys (
  session_id uuid PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
  public_key text NOT NULL,
  challenge text,
  challenge_expires_at timestamptz
);

CREATE TABLE reserve_counts (
  id uuid PRIMARY KEY,
  asset text NOT NULL,
  cold numeric NOT NULL CHECK (cold >= 0),
  hot numeric NOT NULL CHECK (hot >= 0),
  counted_at timestamptz NOT NULL
);

-- A key without a withdrawal is void: its sender was told that nothing was sent.
CREATE TABLE withdrawal_keys (
  user_id uuid NOT NULL REFERENCES users,
  key text NOT NULL,
  request text NOT NULL,
  withdrawal_id uuid REFERENCES withdrawals (id),
  PRIMARY KEY (user_id, key)
);
