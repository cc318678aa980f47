-- One row. Whoever changes prices or switches locks it and counts `version` up,
-- so that every process can tell newer news from older.
CREATE TABLE market (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  version bigint NOT NULL DEFAULT 0,
  paused boolean NOT NULL DEFAULT false,
  disabled_assets text[] NOT NULL DEFAULT '{}'
);
INSERT INTO market DEFAULT VALUES;

CREATE TABLE tickers (
  pair text PRIMARY KEY,
  last numeric NOT NULL CHECK (last > 0),
  ts timestamptz NOT NULL,
  open_24h numeric NOT NULL,
  high_24h numeric NOT NULL,
  low_24h numeric NOT NULL,
  volume_24h numeric NOT NULL,
  -- A jump that waits for the next tick to agree with it.
  held_price numeric,
  held_ts timestamptz
) WITH (fillfactor = 50);

CREATE TABLE candles (
  pair text COLLATE "C" NOT NULL,
  interval text COLLATE "C" NOT NULL,
  open_time timestamptz NOT NULL,
  open numeric NOT NULL,
  high numeric NOT NULL,
  low numeric NOT NULL,
  close numeric NOT NULL,
  volume numeric NOT NULL,
  PRIMARY KEY (pair, interval, open_time)
);

-- The ECB's reference rate: pounds for one euro.
CREATE TABLE rates (
  date date PRIMARY KEY,
  gbp numeric NOT NULL CHECK (gbp > 0)
);

-- Shared by the servers of one sandbox. It stays empty in live mode.
CREATE TABLE sandbox_market (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  mode text NOT NULL CHECK (mode IN ('moving', 'held', 'silent')),
  stepped_at timestamptz NOT NULL
);
