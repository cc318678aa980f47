CREATE INDEX incoming_transfers_by_user ON incoming_transfers (user_id, id);
CREATE INDEX chargebacks_by_user ON chargebacks (user_id, id);
CREATE INDEX suspense_items_by_user ON suspense_items (user_id, id);
