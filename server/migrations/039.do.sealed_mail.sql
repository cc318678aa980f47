-- How many rotations came before the secret that sealed the text. Letters queued until now are plain.
ALTER TABLE mail ADD COLUMN generation integer;
