-- What each key was spent on, as withdrawals and sweeps keep it.
ALTER TABLE deposit_keys ADD COLUMN request text;

UPDATE deposit_keys SET request = concat_ws(',', asset, round(amount, 2), method)
FROM deposits WHERE (deposits.user_id, id) = (deposit_keys.user_id, deposit_id);
