-- A used link is remembered for a while, so that a repeat can be told what happened.
ALTER TABLE email_links ADD COLUMN is_used boolean NOT NULL DEFAULT false;

-- Whether staff have seen the photos, which the automatic check cannot tell from forgeries.
ALTER TABLE users ADD COLUMN identity_reviewed boolean NOT NULL DEFAULT false;
UPDATE users SET identity_reviewed = true
WHERE kyc_status = 'verified' AND (
  NOT EXISTS (SELECT FROM kyc_submissions WHERE user_id = users.id)
  OR EXISTS (SELECT FROM withdrawals WHERE user_id = users.id AND status = 'sent'));
