-- A deleted user keeps a row, since the ledger refers to it.
CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text UNIQUE,
  email_confirmed boolean NOT NULL DEFAULT false,
  password_hash text,
  country text NOT NULL,
  display_currency text NOT NULL,
  favourites text[] NOT NULL DEFAULT '{}',
  muted_notifications text[] NOT NULL DEFAULT '{}',
  kyc_status text NOT NULL DEFAULT 'none'
    CHECK (kyc_status IN ('none', 'pending', 'verified', 'rejected')),
  kyc_reject_reason text,
  frozen boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);

-- One row for each sign-in. Its refresh token is derived from the id and the
-- generation with a secret key, so no token is stored.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  generation integer NOT NULL DEFAULT 0,
  refreshed_at timestamptz NOT NULL
);

CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE email_links (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  purpose text NOT NULL CHECK (purpose IN ('confirm-email', 'reset-password')),
  expires_at timestamptz NOT NULL
);

CREATE INDEX email_links_by_user ON email_links (user_id);

CREATE TABLE throttles (
  key text PRIMARY KEY,
  attempts integer NOT NULL,
  resets_at timestamptz NOT NULL
);

CREATE TABLE notifications (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  type text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  subject_id text,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- A device is forgotten when its sign-in ends.
CREATE TABLE device_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  token text NOT NULL,
  platform text NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE TABLE mail (
  id uuid PRIMARY KEY,
  recipient text NOT NULL,
  subject text NOT NULL,
  text text NOT NULL,
  -- When a server may next try to send it.
  due_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX mail_by_recipient ON mail (recipient, id);
CREATE INDEX mail_by_due_time ON mail (due_at);
