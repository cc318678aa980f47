-- What a pair's next tick is judged by. core/src/tickRules.js describes it.
ALTER TABLE tickers
  ADD COLUMN origin text NOT NULL DEFAULT 'feed' CHECK (origin IN ('feed', 'derived', 'given')),
  ADD COLUMN own_ts timestamptz NOT NULL DEFAULT 'epoch',
  ADD COLUMN recent json NOT NULL DEFAULT '[]',
  ADD COLUMN suspect json;

UPDATE tickers SET
  own_ts = coalesce(held_ts, ts),
  suspect = CASE WHEN held_price IS NOT NULL THEN json_build_object(
    'price', held_price::text, 'level', held_price::text,
    'sinceMs', floor(extract(epoch FROM held_ts) * 1000)) END;

ALTER TABLE tickers DROP COLUMN held_price, DROP COLUMN held_ts;

-- How far the sandbox's clock has been moved forward.
ALTER TABLE sandbox_market ADD COLUMN clock_ahead_ms bigint NOT NULL DEFAULT 0;
