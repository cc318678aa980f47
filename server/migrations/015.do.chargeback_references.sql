-- One checkout can be paid twice, so a chargeback's reference is now Skrill's
-- transaction, as a suspense item's is.
ALTER TABLE chargebacks ADD COLUMN payment_id uuid;

UPDATE chargebacks
SET payment_id = payments.id, reference = coalesce('skrill:' || provider_ref, reference)
FROM payments WHERE payments.id::text = reference;
