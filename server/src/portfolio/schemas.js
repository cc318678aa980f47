import {CRYPTO_SYMBOLS, CURRENCIES} from '@exchange/core/assets';
import {CHART_RANGES} from '@exchange/core/candles';
import {IDEMPOTENCY_HEADERS} from '../platform/idempotency.js';
import {TIME, object} from '../platform/schemas.js';

const currency = {enum: CURRENCIES};

export const PORTFOLIO = {summary: 'Balances, and their worth now'};

export const VALUE_HISTORY = {
  summary: 'What the account was worth over time',
  querystring: object(
    {},
    {range: {enum: Object.keys(CHART_RANGES), default: '1D'}},
  ),
};

export const STATEMENT = {
  summary: 'Every movement of the balances, as CSV',
  querystring: object({}, {from: TIME, to: TIME}),
};

export const SWEEP_PREVIEW = {
  summary: 'What the holdings that are too small to sell would convert to',
  querystring: object({currency}),
};

export const NEW_SWEEP = {
  summary: 'Convert small holdings to cash',
  headers: IDEMPOTENCY_HEADERS,
  body: object({
    assets: {
      type: 'array',
      minItems: 1,
      uniqueItems: true,
      items: {enum: CRYPTO_SYMBOLS},
    },
    currency,
  }),
};
