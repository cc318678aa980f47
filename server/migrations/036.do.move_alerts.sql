-- A level may wait for a move. Its `pair` then names the window too, as in 'BTC-EUR/1h',
-- and a tick's reading is its price over that of one window earlier. Otherwise it is the price.
ALTER TABLE crossings ADD reading numeric;
UPDATE crossings SET reading = price;
ALTER TABLE crossings ALTER reading SET NOT NULL;
ALTER TABLE price_levels ADD met_reading numeric;

ALTER TABLE alerts
  ALTER price DROP NOT NULL,
  ADD move_pct numeric CHECK (move_pct > 0 AND move_pct < 100),
  ADD within text,
  ADD repeat boolean NOT NULL DEFAULT false,
  ADD email boolean NOT NULL DEFAULT true,
  -- Between two firings, a repeating alert waits for the price to return and for its rest to end.
  ADD phase text NOT NULL DEFAULT 'watching' CHECK (phase IN ('watching', 'returning', 'resting')),
  DROP CONSTRAINT alerts_direction_check,
  ADD CONSTRAINT alerts_terms_check CHECK (
    CASE WHEN price IS NULL
         THEN num_nulls(move_pct, within) = 0 AND direction IN ('above', 'below', 'either')
         ELSE num_nulls(move_pct, within) = 2 AND direction IN ('above', 'below') END);
