CREATE TABLE tickets (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL UNIQUE,
  subject text NOT NULL,
  body text NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'answered', 'closed')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX tickets_by_status ON tickets (status, id);

CREATE TABLE ticket_replies (
  ticket_id uuid NOT NULL REFERENCES tickets (id) ON DELETE CASCADE,
  id uuid NOT NULL,
  from_staff boolean NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (ticket_id, id)
);
