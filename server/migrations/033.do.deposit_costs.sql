-- What deposited coins cost their owner, who may enter it and change it.
ALTER TABLE deposits
  ADD cost_currency text,
  ADD cost_eur numeric,
  ADD cost_gbp numeric,
  ADD acquired_at timestamptz,
  ADD cost_version integer;

CREATE INDEX deposits_with_cost ON deposits (user_id) INCLUDE (cost_version)
  WHERE cost_version IS NOT NULL;

-- The sum of the user's cost_version that a checkpoint was folded with.
DELETE FROM cost_checkpoints;
ALTER TABLE cost_checkpoints ADD costs_version integer NOT NULL;
