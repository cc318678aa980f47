-- Only post_entries writes to balances and entries.
CREATE TABLE balances (
  user_id uuid NOT NULL REFERENCES users,
  asset text NOT NULL,
  available numeric NOT NULL CHECK (available >= 0),
  locked numeric NOT NULL CHECK (locked >= 0),
  -- Rises with each posting, so a client can tell old news from new.
  version integer NOT NULL,
  -- These three are in euros. The cost is null while it is unknown.
  average_cost numeric,
  realised_profit numeric NOT NULL,
  fees_paid numeric NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, asset)
);

-- 'available' and 'locked' are the customer's accounts. Every other account is
-- the house's and has no balance row, so no two users wait for the same row.
CREATE TABLE entries (
  -- Money without an owner has the nil UUID, hence no foreign key.
  user_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL,
  reference uuid NOT NULL,
  account text NOT NULL,
  asset text NOT NULL,
  amount numeric NOT NULL CHECK (amount <> 0),
  -- On customer entries: available plus locked after the posting, and its version.
  balance numeric,
  version integer,
  -- On one customer entry of a posting that has a fee.
  fee numeric,
  fee_asset text,
  value_eur numeric,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Ledger entries are never changed or removed';
END $$;

CREATE TRIGGER entries_are_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

-- An order has the id of its quote, so a quote makes at most one.
CREATE TABLE orders (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  pair text NOT NULL,
  side text NOT NULL CHECK (side IN ('buy', 'sell')),
  amount numeric NOT NULL CHECK (amount > 0),
  avg_price numeric NOT NULL,
  fee numeric NOT NULL,
  total numeric NOT NULL,
  fee_eur numeric NOT NULL,
  total_eur numeric NOT NULL,
  pay_method text NOT NULL,
  status text NOT NULL
    CHECK (status IN ('awaiting_payment', 'filled', 'failed', 'cancelled')),
  fail_reason text,
  created_at timestamptz NOT NULL,
  filled_at timestamptz,
  PRIMARY KEY (user_id, id)
);

-- Once a user has been told that a quote expired, a delayed copy of the same
-- request must not fill it.
CREATE TABLE expired_quotes (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE deposits (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  asset text NOT NULL,
  amount numeric NOT NULL CHECK (amount > 0),
  method text NOT NULL,
  provider_ref text,
  status text NOT NULL CHECK (status IN ('pending', 'completed', 'failed')),
  fail_reason text,
  note text,
  created_at timestamptz NOT NULL,
  completed_at timestamptz,
  PRIMARY KEY (user_id, id)
);

-- The moving average after `change` units, worth `value_eur`, come or go.
CREATE FUNCTION next_average_cost(held numeric, average numeric, change numeric, value_eur numeric)
RETURNS numeric LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN held + change = 0 THEN NULL
    WHEN change <= 0 OR value_eur IS NULL THEN average
    WHEN held = 0 THEN round(round(value_eur, 40) / change, 18)
    ELSE round(round(held * average + value_eur, 40) / (held + change), 18)
  END
$$;

-- Writes a posting made by ledger/postings.js. Returns the balances that
-- changed, or null, having written nothing, if the user lacks the funds.
CREATE FUNCTION post_entries(posting jsonb) RETURNS jsonb LANGUAGE plpgsql AS $$
DECLARE
  owner uuid := posting->>'userId';
  posted_at timestamptz := posting->>'at';
  change record;
  state balances;
  results balances[] := '{}';
  held numeric;
  moved numeric;
BEGIN
  IF EXISTS (
    SELECT FROM jsonb_to_recordset(posting->'legs') AS leg(asset text, amount numeric)
    GROUP BY asset HAVING sum(amount) <> 0
  ) THEN
    RAISE EXCEPTION 'The legs of % do not sum to zero', posting->>'reference';
  END IF;

  FOR change IN
    SELECT asset,
      coalesce(sum(amount) FILTER (WHERE account = 'available'), 0) AS available,
      coalesce(sum(amount) FILTER (WHERE account = 'locked'), 0) AS locked,
      sum("valueEur") AS value_eur,
      coalesce(sum("feeEur"), 0) AS fee_eur
    FROM jsonb_to_recordset(posting->'legs')
      AS leg(account text, asset text, amount numeric, "valueEur" numeric, "feeEur" numeric)
    WHERE account IN ('available', 'locked')
    GROUP BY asset
  LOOP
    IF cardinality(results) = 0 THEN
      PERFORM FROM users WHERE id = owner FOR NO KEY UPDATE;
    END IF;
    SELECT * INTO state FROM balances WHERE user_id = owner AND asset = change.asset;
    IF NOT FOUND THEN
      state := ROW(owner, change.asset, 0, 0, 0, NULL, 0, 0, posted_at);
    END IF;

    held := state.available + state.locked;
    moved := change.available + change.locked;
    state.available := state.available + change.available;
    state.locked := state.locked + change.locked;
    IF state.available < 0 OR state.locked < 0 THEN
      RETURN NULL;
    END IF;

    -- Coins that are withdrawn have a value, but were not sold for it.
    IF moved < 0 AND posting->>'type' <> 'withdrawal' THEN
      state.realised_profit := state.realised_profit
        + coalesce(round(change.value_eur + moved * state.average_cost, 18), 0);
    END IF;
    state.average_cost := next_average_cost(held, state.average_cost, moved, change.value_eur);
    state.fees_paid := state.fees_paid + change.fee_eur;
    state.version := state.version + 1;
    state.updated_at := posted_at;
    results := results || state;
  END LOOP;

  INSERT INTO balances SELECT * FROM unnest(results)
  ON CONFLICT (user_id, asset) DO UPDATE SET
    available = excluded.available, locked = excluded.locked, version = excluded.version,
    average_cost = excluded.average_cost, realised_profit = excluded.realised_profit,
    fees_paid = excluded.fees_paid, updated_at = excluded.updated_at;

  INSERT INTO entries
    (user_id, type, reference, account, asset, amount, balance, version, fee, fee_asset, value_eur, created_at)
  SELECT owner, posting->>'type', (posting->>'reference')::uuid, leg.account, leg.asset, leg.amount,
    result.available + result.locked, result.version, leg.fee, leg."feeAsset", leg."valueEur", posted_at
  FROM jsonb_to_recordset(posting->'legs')
    AS leg(account text, asset text, amount numeric, fee numeric, "feeAsset" text, "valueEur" numeric)
  LEFT JOIN unnest(results) AS result
    ON result.asset = leg.asset AND leg.account IN ('available', 'locked');

  -- As text, since a JSON number would be read as a float.
  RETURN (
    SELECT coalesce(jsonb_agg(jsonb_build_object(
      'userId', user_id, 'asset', asset, 'available', available::text, 'locked', locked::text,
      'version', version, 'averageCost', average_cost::text,
      'realisedProfit', realised_profit::text, 'feesPaid', fees_paid::text, 'updatedAt', updated_at
    )), '[]')
    FROM unnest(results)
  );
END $$;

-- Places an order paid from a balance, in one round trip. `endings` holds, for
-- 'filled' and for 'failed', what the order and its notification then say.
CREATE FUNCTION place_balance_order(
  quote jsonb, posting jsonb, endings jsonb, notification_id uuid,
  OUT outcome text, OUT changed jsonb
) LANGUAGE plpgsql AS $$
DECLARE
  owner uuid := quote->>'userId';
  order_id uuid := quote->>'id';
  placed_at timestamptz := posting->>'at';
  trader users;
BEGIN
  SELECT * INTO trader FROM users WHERE id = owner FOR NO KEY UPDATE;

  outcome := CASE
    WHEN EXISTS (SELECT FROM orders WHERE user_id = owner AND id = order_id) THEN 'repeat'
    WHEN trader.deleted_at IS NOT NULL THEN 'deleted'
    WHEN trader.frozen THEN 'frozen'
    WHEN trader.kyc_status <> 'verified' THEN 'unverified'
    WHEN placed_at >= (quote->>'expiresAt')::timestamptz
      OR EXISTS (SELECT FROM expired_quotes WHERE user_id = owner AND id = order_id) THEN 'expired'
  END;
  IF outcome = 'expired' THEN
    INSERT INTO expired_quotes VALUES (owner, order_id) ON CONFLICT DO NOTHING;
  END IF;
  IF outcome IS NOT NULL THEN
    RETURN;
  END IF;

  changed := post_entries(posting);
  outcome := CASE WHEN changed IS NULL THEN 'failed' ELSE 'filled' END;

  INSERT INTO orders
    (user_id, id, pair, side, amount, avg_price, fee, total, fee_eur, total_eur,
     pay_method, status, fail_reason, created_at, filled_at)
  VALUES (
    owner, order_id, quote->>'pair', quote->>'side', (quote->>'amount')::numeric,
    (quote->>'price')::numeric, (quote->>'fee')::numeric, (quote->>'total')::numeric,
    (quote->>'feeEur')::numeric, (quote->>'totalEur')::numeric, 'balance', outcome,
    endings->outcome->>'failReason', placed_at, CASE WHEN outcome = 'filled' THEN placed_at END
  );
  INSERT INTO notifications (user_id, id, type, title, body, subject_id, created_at)
  VALUES (
    owner, notification_id, 'order', endings->outcome->>'title', endings->outcome->>'body',
    order_id::text, placed_at
  );
END $$;
