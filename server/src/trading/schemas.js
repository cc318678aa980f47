import {
  ALL_SYMBOLS,
  CRYPTO_SYMBOLS,
  CURRENCIES,
  PAIRS,
} from '@exchange/core/assets';
import {PAY_METHODS, SIDES} from '@exchange/core/pricing';
import {POSITIVE_PRICE} from '../market/schemas.js';
import {PAYMENT_FIELDS} from '../payments/schemas.js';
import {IDEMPOTENCY_HEADERS, KEY_QUERY} from '../platform/idempotency.js';
import {ID_PARAMS, PAGE_QUERY} from '../platform/paging.js';
import {
  DECIMAL,
  INSTANT,
  INTEGER,
  STRING,
  TIME,
  UUID,
  choice,
  created,
  listOf,
  nullable,
  object,
  page,
  replies,
  text,
} from '../platform/schemas.js';
import {MOST_TRADES} from './trades.js';

const ID = ID_PARAMS.properties.id;
const STATUSES = [
  'open',
  'awaiting_payment',
  'filled',
  'failed',
  'cancelled',
  'expired',
];

const TRADE = {
  id: UUID,
  userId: UUID,
  pair: STRING,
  side: choice(SIDES),
  payMethod: choice(PAY_METHODS),
  amount: DECIMAL,
  fee: DECIMAL,
  total: DECIMAL,
  feeEur: DECIMAL,
  totalEur: DECIMAL,
  feeGbp: nullable(DECIMAL),
  totalGbp: nullable(DECIMAL),
};

const QUOTE = object(
  {
    ...TRADE,
    token: STRING,
    expiresAt: INSTANT,
    expiresInMs: INTEGER,
    price: DECIMAL,
    value: DECIMAL,
  },
  {
    fiatAmount: DECIMAL,
    tradingFee: DECIMAL,
    paymentFee: DECIMAL,
    valueEur: DECIMAL,
  },
);

export const ORDER_FIELDS = {
  ...TRADE,
  type: choice(['market', 'target', 'plan', 'convert']),
  quoteId: nullable(UUID),
  sweepId: nullable(UUID),
  planId: nullable(UUID),
  fiatAmount: nullable(DECIMAL),
  below: nullable(DECIMAL),
  above: nullable(DECIMAL),
  avgPrice: DECIMAL,
  status: choice(STATUSES),
  failReason: nullable(STRING),
  createdAt: INSTANT,
  expiresAt: nullable(INSTANT),
  heldUpAt: nullable(INSTANT),
  filledAt: nullable(INSTANT),
};

const ORDER = object(ORDER_FIELDS, PAYMENT_FIELDS);

export const NEW_QUOTE = {
  summary: 'Get a firm price for a pair, or for turning one coin into another',
  body: {
    ...object(
      {},
      {
        pair: {enum: PAIRS},
        side: {enum: SIDES},
        from: {enum: CRYPTO_SYMBOLS},
        to: {enum: CRYPTO_SYMBOLS},
        amount: DECIMAL,
        fiatAmount: DECIMAL,
        payMethod: {enum: PAY_METHODS, default: 'balance'},
      },
    ),
    if: {anyOf: [{required: ['from']}, {required: ['to']}]},
    then: {required: ['from', 'to']},
    else: {required: ['pair', 'side']},
  },
  response: replies(QUOTE),
};

export const NEW_ORDER = {
  summary: 'Confirm a quote. Sending it again returns the same order',
  body: object({quoteToken: text(2000)}),
  response: created(ORDER),
};

export const NEW_TARGET_ORDER = {
  summary: 'Buy or sell once the market reaches a price',
  headers: IDEMPOTENCY_HEADERS,
  body: object(
    {pair: {enum: PAIRS}, side: {enum: SIDES}},
    {
      fiatAmount: DECIMAL,
      amount: DECIMAL,
      below: nullable(POSITIVE_PRICE),
      above: nullable(POSITIVE_PRICE),
      expiresAt: nullable(TIME),
      replaces: {
        ...ID,
        description: 'An open order, to cancel in the same step',
      },
    },
  ),
  response: created(ORDER),
};

export const ORDER_LIST = {
  summary: 'List orders',
  querystring: object(
    {},
    {
      ...PAGE_QUERY,
      asset: {enum: ALL_SYMBOLS},
      status: {enum: STATUSES},
      ...KEY_QUERY,
      quoteId: ID,
      planId: ID,
    },
  ),
  response: replies(page(ORDER)),
};

export const TRADE_LIST = {
  summary: `The newest ${MOST_TRADES} buys and sales of one coin, oldest first`,
  querystring: object({asset: {enum: CRYPTO_SYMBOLS}}),
  response: replies(
    object({
      items: listOf(
        object({
          id: UUID,
          side: choice(SIDES),
          amount: DECIMAL,
          price: DECIMAL,
          currency: choice(CURRENCIES),
          filledAt: INSTANT,
        }),
      ),
    }),
  ),
};

export const ONE_ORDER = {
  summary: 'Get an order',
  params: ID_PARAMS,
  response: replies(ORDER),
};

export const CANCEL_ORDER = {
  ...ONE_ORDER,
  summary: 'Cancel an order that is open or awaits payment',
};

const SWEEP_FIELDS = {
  currency: choice(CURRENCIES),
  total: DECIMAL,
  items: listOf(
    object({
      asset: STRING,
      amount: DECIMAL,
      price: DECIMAL,
      fee: DECIMAL,
      total: DECIMAL,
    }),
  ),
};

export const SWEEP_PREVIEW = {
  summary: 'What the holdings that are too small to sell would convert to',
  querystring: object({currency: {enum: CURRENCIES}}),
  response: replies(object(SWEEP_FIELDS)),
};

export const NEW_SWEEP = {
  summary: 'Convert small holdings to cash',
  headers: IDEMPOTENCY_HEADERS,
  body: object({
    assets: {...listOf({enum: CRYPTO_SYMBOLS}), minItems: 1, uniqueItems: true},
    currency: {enum: CURRENCIES},
  }),
  response: created(object({id: UUID, ...SWEEP_FIELDS})),
};
