-- Mail, identity checks and the erasure of identity records move to the queue.
INSERT INTO tasks (kind, key, due_at)
SELECT 'send mail', id, due_at FROM mail
WHERE EXISTS (SELECT FROM installation WHERE mode = 'live');

ALTER TABLE mail DROP COLUMN due_at;

INSERT INTO tasks (kind, key, payload, due_at, attempts)
SELECT 'check identity', id, jsonb_build_object('userId', user_id), check_due_at, check_attempts
FROM kyc_submissions WHERE check_due_at IS NOT NULL;

ALTER TABLE kyc_submissions ADD COLUMN awaits_check boolean NOT NULL DEFAULT false;
UPDATE kyc_submissions SET awaits_check = true WHERE check_due_at IS NOT NULL;
ALTER TABLE kyc_submissions DROP COLUMN check_due_at, DROP COLUMN check_attempts;

INSERT INTO tasks (kind, key, due_at)
SELECT 'erase identity records', id, deleted_at FROM users
WHERE deleted_at IS NOT NULL AND id IN (SELECT user_id FROM kyc_submissions);
