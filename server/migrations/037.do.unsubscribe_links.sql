ALTER TABLE mail ADD unsubscribe_url text;
