-- The limits that staff have changed, by asset: {"BTC": {"bandPct": 3}}.
ALTER TABLE market ADD COLUMN limits jsonb NOT NULL DEFAULT '{}';
