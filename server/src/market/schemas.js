import {CRYPTO_SYMBOLS, PAIRS} from '@exchange/core/assets';
import {CANDLE_SPANS_MS} from '@exchange/core/candles';
import {DECIMAL_PATTERN} from '@exchange/core/money';
import {
  BOOLEAN,
  INSTANT,
  INTEGER,
  STRING,
  choice,
  listOf,
  nullable,
  object,
} from '../platform/schemas.js';

const NUMBER = {type: 'number'};
const each = (names, schema) =>
  Object.fromEntries(names.map(name => [name, schema]));

export const PAIR = choice(PAIRS);
export const INTERVAL = choice(Object.keys(CANDLE_SPANS_MS));

/** A decimal with a digit other than zero in it. */
export const POSITIVE_PRICE = {
  type: 'string',
  pattern: `^(?=.*[1-9])${DECIMAL_PATTERN.slice(1)}`,
};

export const ASSET = object({
  ...each(['symbol', 'name', 'network'], STRING),
  decimals: INTEGER,
  ...each(['minOrder', 'maxOrder', 'withdrawFee'], STRING),
  ...each(['needsMemo', 'tradable', 'enabled'], BOOLEAN),
});

export const TICKER = object({
  pair: PAIR,
  last: STRING,
  change24hPct: NUMBER,
  ...each(['open24h', 'high24h', 'low24h', 'volume24h'], STRING),
  ts: INSTANT,
  stale: BOOLEAN,
});

export const CANDLE = object({
  pair: PAIR,
  interval: INTERVAL,
  openTime: INSTANT,
  ...each(['open', 'high', 'low', 'close', 'volume'], STRING),
});

export const SPARKLINE = object({pair: PAIR, prices: listOf(STRING)});

export const STATISTICS = object({
  pair: PAIR,
  ...each(['change1hPct', 'change7dPct', 'change1yPct'], nullable(NUMBER)),
  ...each(['open1h', 'open7d', 'open1y', 'high1y', 'low1y'], nullable(STRING)),
  cashVolume24h: STRING,
});

export const RATES = object({date: STRING, rates: object({GBP: STRING})});

export const TICK_REPORT = object({
  ...each(['accepted', 'ignored', 'held'], INTEGER),
  refused: listOf(object({index: INTEGER, reason: STRING})),
});

export const DOUBT = object(
  {pair: PAIR, doubt: choice(['stale', 'suspect', 'disagrees'])},
  {last: STRING, suspectPrice: STRING, since: INSTANT, needsStaff: BOOLEAN},
);

export const SWITCHES = {
  paused: BOOLEAN,
  disabledAssets: listOf(choice(CRYPTO_SYMBOLS)),
};
export const LIMITS = {bandPct: NUMBER, maxOrder: STRING, maxPosition: STRING};
