-- The secrets that came before this one, oldest first, encrypted under it.
ALTER TABLE installation ADD COLUMN former_secrets bytea;

-- How many rotations came before the secret that sealed this photo.
ALTER TABLE kyc_photos ADD COLUMN generation integer NOT NULL DEFAULT 0;
CREATE INDEX kyc_photos_by_generation ON kyc_photos (generation);
