import {ALL_SYMBOLS, PAIRS} from '@exchange/core/assets';
import {PAY_METHODS, SIDES} from '@exchange/core/pricing';
import {DECIMAL} from '../market/schemas.js';
import {ID_PARAMS, PAGE_QUERY} from '../platform/paging.js';

export const NEW_QUOTE = {
  summary: 'Get a firm price for an amount of a coin, or of cash',
  body: {
    type: 'object',
    required: ['pair', 'side'],
    properties: {
      pair: {enum: PAIRS},
      side: {enum: SIDES},
      amount: DECIMAL,
      fiatAmount: DECIMAL,
      payMethod: {enum: PAY_METHODS, default: 'balance'},
    },
  },
};

export const NEW_ORDER = {
  summary: 'Confirm a quote. Sending it again returns the same order',
  body: {
    type: 'object',
    required: ['quoteToken'],
    properties: {quoteToken: {type: 'string', maxLength: 2000}},
  },
};

export const ORDER_LIST = {
  summary: 'List orders',
  querystring: {
    type: 'object',
    properties: {
      ...PAGE_QUERY,
      asset: {enum: ALL_SYMBOLS},
      status: {enum: ['awaiting_payment', 'filled', 'failed', 'cancelled']},
    },
  },
};

export const ONE_ORDER = {summary: 'Get an order', params: ID_PARAMS};

export const CANCEL_ORDER = {
  summary: 'Cancel an order that awaits payment',
  params: ID_PARAMS,
};
