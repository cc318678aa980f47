-- A notification is an event: a kind, such as 'order.filled', and its facts. Those
-- stored as sentences keep them, as the facts of a message.
ALTER TABLE notifications
  ALTER type TYPE text USING type || '.message',
  ALTER body TYPE jsonb USING jsonb_build_object('title', title, 'body', body);
ALTER TABLE notifications DROP title;
ALTER TABLE notifications RENAME type TO kind;
ALTER TABLE notifications RENAME body TO facts;

CREATE FUNCTION store_event(event jsonb) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO notifications (user_id, id, kind, facts, subject_id, created_at)
  VALUES (
    (event->>'userId')::uuid, (event->>'id')::uuid, event->>'kind', event->'facts',
    event->>'subjectId', (event->>'createdAt')::timestamptz
  );
END $$;
