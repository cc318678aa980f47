import {ALL_SYMBOLS, CURRENCIES} from '@exchange/core/assets';
import {GAIN_RANGES} from '@exchange/core/gain';
import {IDEMPOTENCY_HEADERS} from '../platform/idempotency.js';
import {PAGE_QUERY} from '../platform/paging.js';
import {
  BOOLEAN,
  DECIMAL,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
  choice,
  created,
  listOf,
  mapOf,
  nullable,
  object,
  page,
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

const RANGE = object({}, {range: {enum: GAIN_RANGES, default: '1D'}});

export const VALUE_HISTORY = {
  summary: 'What the account was worth over time, and the net sum paid in',
  querystring: RANGE,
  response: replies(
    object({
      currency,
      items: listOf(object({time: INSTANT, value: DECIMAL, paidIn: STRING})),
    }),
  ),
};

const FLOWS = {startValue: STRING, paidIn: STRING, paidOut: STRING};

export const PERFORMANCE = {
  summary: 'The user’s own gain over a range',
  querystring: RANGE,
  response: replies(
    object({
      currency,
      from: INSTANT,
      gain: STRING,
      gainPct: {type: 'number'},
      ...FLOWS,
      fees: DECIMAL,
      incomplete: BOOLEAN,
      basis: object({
        ...FLOWS,
        held: listOf(object({asset: STRING, amount: STRING})),
      }),
    }),
  ),
};

const MOVEMENT = object(
  {
    id: STRING,
    time: INSTANT,
    type: STRING,
    kind: choice(['buy', 'sell', 'deposit', 'withdrawal', 'return']),
    reference: UUID,
    asset: STRING,
    amount: DECIMAL,
    balance: DECIMAL,
    value: nullable(DECIMAL),
    fee: nullable(DECIMAL),
  },
  {cost: DECIMAL, costCurrency: currency, acquiredAt: INSTANT},
);

export const MOVEMENTS = {
  summary: 'What has changed the amount held of one asset, newest first',
  params: object({asset: {enum: ALL_SYMBOLS}}),
  querystring: object(
    {},
    {...PAGE_QUERY, cursor: {type: 'string', pattern: '^[0-9]{1,18}$'}},
  ),
  response: replies(page(MOVEMENT, {currency})),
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
