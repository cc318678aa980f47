-- Cash taken to make good a chargeback is listed with the money that has left.
ALTER TABLE withdrawals
  DROP CONSTRAINT withdrawals_method_check,
  ADD CHECK (method IN ('crypto', 'card', 'skrill', 'neteller', 'chargeback'));
