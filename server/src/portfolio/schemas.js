import {CURRENCIES} from '@exchange/core/assets';
import {CHART_RANGES} from '@exchange/core/candles';
import {IDEMPOTENCY_HEADERS} from '../platform/idempotency.js';
import {
  BOOLEAN,
  DECIMAL,
  INSTANT,
  INTEGER,
  STRING,
  TIME,
  UUID,
  choice,
  created,
  file,
  listOf,
  mapOf,
  nullable,
  object,
  replies,
} from '../platform/schemas.js';

const currency = choice(CURRENCIES);

const COSTS = {averageCost: nullable(DECIMAL), realised: STRING, fees: DECIMAL};

const BALANCE = object(
  {
    userId: UUID,
    asset: STRING,
    available: DECIMAL,
    locked: DECIMAL,
    version: INTEGER,
    updatedAt: INSTANT,
    averageCost: nullable(DECIMAL),
    realisedProfit: STRING,
    feesPaid: DECIMAL,
    value: nullable(DECIMAL),
    valueEur: nullable(DECIMAL),
  },
  {
    costs: mapOf(object(COSTS)),
    costIsEstimate: BOOLEAN,
    performance: object({
      currency,
      cost: nullable(DECIMAL),
      unrealised: nullable(STRING),
      ...COSTS,
    }),
  },
);

const HOLD = object({
  reason: STRING,
  reference: UUID,
  asset: STRING,
  amount: DECIMAL,
  createdAt: INSTANT,
});

export const PORTFOLIO = {
  summary: 'Balances, and their worth now',
  response: replies(
    object({
      currency,
      total: nullable(DECIMAL),
      totalEur: DECIMAL,
      incomplete: BOOLEAN,
      balances: listOf(BALANCE),
      holds: listOf(HOLD),
    }),
  ),
};

export const VALUE_HISTORY = {
  summary: 'What the account was worth over time',
  querystring: object(
    {},
    {range: {enum: Object.keys(CHART_RANGES), default: '1D'}},
  ),
  response: replies(
    object({currency, items: listOf(object({time: INSTANT, value: DECIMAL}))}),
  ),
};

export const STATEMENT = {
  summary: 'Every movement of the balances, as CSV',
  querystring: object({}, {from: TIME, to: TIME}),
  response: file('text/csv'),
};

export const GIVE_UP_REMAINDERS = {
  summary: 'Give up cash balances that are too small to spend',
  headers: IDEMPOTENCY_HEADERS,
  body: object({assets: {...listOf(currency), minItems: 1, uniqueItems: true}}),
  response: created(
    object({
      id: UUID,
      items: listOf(object({asset: currency, amount: DECIMAL})),
    }),
  ),
};
