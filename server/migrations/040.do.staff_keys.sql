CREATE TABLE staff_keys (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  role text NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

-- It outlives the keys, so it holds their names. OPS_TOKEN has no key_id.
CREATE TABLE staff_actions (
  id uuid PRIMARY KEY,
  created_at timestamptz NOT NULL,
  key_id uuid,
  key_name text NOT NULL,
  action text NOT NULL,
  subject text,
  details jsonb NOT NULL,
  user_id uuid,
  -- Null while the request runs, and for good if its server died.
  status integer
);

CREATE INDEX staff_actions_by_key ON staff_actions (key_name, id);
CREATE INDEX staff_actions_by_subject ON staff_actions (subject, id);
CREATE INDEX staff_actions_by_user ON staff_actions (user_id, id) WHERE user_id IS NOT NULL;
CREATE INDEX staff_actions_by_age ON staff_actions (created_at);
