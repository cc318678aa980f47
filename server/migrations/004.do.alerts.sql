CREATE TABLE alerts (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  pair text NOT NULL,
  direction text NOT NULL CHECK (direction IN ('above', 'below')),
  price numeric NOT NULL CHECK (price > 0),
  active boolean NOT NULL,
  triggered_at timestamptz,
  triggered_price numeric,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- A tick reads only the alerts that it fires.
CREATE INDEX alerts_waiting ON alerts (pair, direction, price) WHERE active;

-- Alerts that have fired and whose owners are yet to be told. Telling them is
-- kept out of the tick's transaction, so a crowd of alerts cannot stall prices.
CREATE TABLE fired_alerts (
  user_id uuid NOT NULL REFERENCES users,
  alert_id uuid NOT NULL,
  pair text NOT NULL,
  direction text NOT NULL,
  price numeric NOT NULL,
  triggered_price numeric NOT NULL
);
