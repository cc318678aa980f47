-- Finds what was held at a past time without reading the entries since.
CREATE INDEX entries_held_at ON entries (user_id, asset, created_at, id)
  WHERE balance IS NOT NULL;

CREATE TABLE sweeps (
  user_id uuid NOT NULL REFERENCES users,
  idempotency_key text NOT NULL,
  request text NOT NULL,
  result jsonb NOT NULL,
  PRIMARY KEY (user_id, idempotency_key)
);
