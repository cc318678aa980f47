-- How held cash was paid, for the deposit that it becomes if staff credit it.
ALTER TABLE suspense_items ADD COLUMN method text;
