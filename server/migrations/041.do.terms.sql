-- Every version that a server has offered, so that what a customer accepted can be shown later.
CREATE TABLE terms_versions (
  version text PRIMARY KEY,
  terms text NOT NULL,
  privacy text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE terms_acceptances (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  version text NOT NULL REFERENCES terms_versions,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
