-- Work that must happen once. A task is removed when it is done.
CREATE TABLE tasks (
  kind text NOT NULL,
  key text NOT NULL,
  payload jsonb,
  due_at timestamptz NOT NULL,
  attempts integer NOT NULL DEFAULT 0,
  -- Attempts that threw, since the last that did not.
  failures integer NOT NULL DEFAULT 0,
  claim uuid,
  -- By the database's time, which all servers share and the sandbox cannot move.
  claimed_until timestamptz NOT NULL DEFAULT '-infinity',
  -- Added again while it was running, so it must run once more.
  is_replaced boolean NOT NULL DEFAULT false,
  PRIMARY KEY (kind, key)
);
CREATE INDEX tasks_by_due_time ON tasks (kind, due_at);
