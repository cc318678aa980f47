-- What staff have rejected, the automatic check may not approve.
ALTER TABLE kyc_submissions ADD COLUMN rejected_by_staff boolean NOT NULL DEFAULT false;
