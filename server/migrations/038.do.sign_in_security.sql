-- Kept beside the user, since every request reads that row.
ALTER TABLE users ADD COLUMN has_second_factor boolean NOT NULL DEFAULT false;

-- A row with no confirmed_at is a set-up that its sign-in has yet to finish.
CREATE TABLE second_factors (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- The authenticator's secret, and the seed of the recovery codes.
  sealed bytea NOT NULL,
  -- How many rotations came before the secret that sealed them.
  generation integer NOT NULL,
  begun_by uuid NOT NULL,
  begun_at timestamptz NOT NULL,
  confirmed_at timestamptz,
  -- The 30-second step of the newest code used. No earlier one works.
  last_step integer NOT NULL DEFAULT 0,
  used_recovery_codes integer[] NOT NULL DEFAULT '{}',
  -- A digest of the request that last used a code, which may be repeated for a while.
  last_request text,
  last_used_at timestamptz
);

CREATE INDEX second_factors_by_generation ON second_factors (generation);

CREATE TABLE security_changes (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  kind text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- Devices that have signed in before, by a digest of the id that each made up.
CREATE TABLE known_devices (
  user_id uuid NOT NULL REFERENCES users,
  device_key text NOT NULL,
  signed_in_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, device_key)
);

ALTER TABLE sessions
  ADD COLUMN device text NOT NULL DEFAULT 'Unknown device',
  ADD COLUMN device_key text;

ALTER TABLE email_links
  ADD COLUMN new_email text,
  DROP CONSTRAINT email_links_purpose_check,
  ADD CHECK (purpose IN ('confirm-email', 'reset-password', 'change-email', 'undo-second-factor'));
