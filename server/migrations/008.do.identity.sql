CREATE TABLE kyc_submissions (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  legal_name text NOT NULL,
  dob date NOT NULL,
  address_line text NOT NULL,
  city text NOT NULL,
  postcode text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'verified', 'rejected')),
  -- The reason is for the user, and the note for staff.
  reject_reason text,
  note text,
  -- A keyed hash of the document's state and number.
  document_key text,
  -- When a server may next claim the automatic check. Null once that is over.
  check_due_at timestamptz,
  check_attempts integer NOT NULL DEFAULT 0,
  submitted_at timestamptz NOT NULL,
  decided_at timestamptz,
  PRIMARY KEY (user_id, id)
);

CREATE INDEX kyc_submissions_by_id ON kyc_submissions (id);
CREATE INDEX kyc_submissions_by_status ON kyc_submissions (status, id);
CREATE INDEX kyc_submissions_by_document ON kyc_submissions (document_key);
CREATE INDEX kyc_submissions_due ON kyc_submissions (check_due_at)
  WHERE check_due_at IS NOT NULL;

CREATE TABLE kyc_photos (
  user_id uuid NOT NULL,
  submission_id uuid NOT NULL,
  name text NOT NULL,
  sealed_jpeg bytea NOT NULL,
  PRIMARY KEY (user_id, submission_id, name),
  FOREIGN KEY (user_id, submission_id) REFERENCES kyc_submissions
);
