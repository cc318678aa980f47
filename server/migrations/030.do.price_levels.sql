-- Whatever waits for a price. `id` is that of the thing of this `kind` that waits.
CREATE TABLE price_levels (
  user_id uuid NOT NULL,
  kind text COLLATE "C" NOT NULL,
  id uuid NOT NULL,
  pair text COLLATE "C" NOT NULL,
  above numeric CHECK (above > 0),
  below numeric CHECK (below > 0),
  -- The market's version when it was placed. Only later ticks meet it.
  since_version bigint NOT NULL,
  -- Copied from the crossing that met it, before that is deleted.
  met_price numeric,
  met_at timestamptz,
  PRIMARY KEY (user_id, kind, id),
  CHECK (coalesce(above, below) IS NOT NULL)
);

-- Ticks that have met levels, until those levels have been marked one by one.
CREATE TABLE crossings (
  kind text COLLATE "C" NOT NULL,
  pair text COLLATE "C" NOT NULL,
  version bigint NOT NULL,
  -- Its place among the ticks of one request.
  place integer NOT NULL,
  price numeric NOT NULL,
  time timestamptz NOT NULL,
  PRIMARY KEY (kind, pair, version, place)
);

-- An alert that fired without its owner being told yet becomes a level that has been met.
INSERT INTO price_levels (user_id, kind, id, pair, above, below, since_version, met_price, met_at)
SELECT user_id, 'alert', id, pair,
       CASE direction WHEN 'above' THEN price END, CASE direction WHEN 'below' THEN price END,
       (SELECT version FROM market),
       CASE WHEN NOT active THEN triggered_price END, CASE WHEN NOT active THEN triggered_at END
FROM alerts
WHERE active OR (triggered_at IS NOT NULL
                 AND (user_id, id) IN (SELECT user_id, alert_id FROM fired_alerts));

INSERT INTO tasks (kind, key, due_at)
SELECT 'met alert', user_id::text, min(met_at) FROM price_levels
WHERE met_at IS NOT NULL GROUP BY user_id;

CREATE INDEX price_levels_above ON price_levels (kind, pair, above)
  WHERE met_at IS NULL AND above IS NOT NULL;
CREATE INDEX price_levels_below ON price_levels (kind, pair, below)
  WHERE met_at IS NULL AND below IS NOT NULL;

DROP TABLE fired_alerts;
DROP INDEX alerts_waiting;
