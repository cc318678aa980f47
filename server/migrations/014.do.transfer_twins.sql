-- Finds a transfer that is reported again under another output.
CREATE INDEX incoming_transfers_by_payment ON incoming_transfers (address, amount);
