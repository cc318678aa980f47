ALTER TABLE orders
  ADD below numeric,
  ADD above numeric,
  ADD expires_at timestamptz,
  -- When its owner was told that a met target could not be filled yet.
  ADD held_up_at timestamptz,
  -- It outlives the plan.
  ADD plan_id uuid,
  -- A run fails if the price has risen so far that its sum buys nothing.
  DROP CONSTRAINT orders_amount_check,
  ADD CONSTRAINT orders_amount_check CHECK (amount > 0 OR amount = 0 AND status = 'failed'),
  DROP CONSTRAINT orders_status_check,
  ADD CONSTRAINT orders_status_check
    CHECK (status IN ('open', 'awaiting_payment', 'filled', 'failed', 'cancelled', 'expired'));

CREATE INDEX orders_by_plan ON orders (user_id, plan_id, id) WHERE plan_id IS NOT NULL;

CREATE TABLE plans (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  pair text NOT NULL,
  fiat_amount numeric NOT NULL CHECK (fiat_amount > 0),
  every text NOT NULL,
  -- A time on the wall in time_zone, such as 2027-01-31T09:00.
  start_at text NOT NULL,
  time_zone text NOT NULL,
  -- Moved on in the transaction of each run, which is why a run happens once.
  next_run_at timestamptz,
  pause_reason text CHECK (pause_reason IN ('user', 'short', 'frozen')),
  short_runs integer NOT NULL DEFAULT 0,
  warned_for timestamptz,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  CHECK ((next_run_at IS NULL) = (pause_reason IS NOT NULL))
);
