import {ALL_SYMBOLS, PAIRS} from '@exchange/core/assets';
import {PAY_METHODS, SIDES} from '@exchange/core/pricing';
import {ID_PARAMS, PAGE_QUERY} from '../platform/paging.js';
import {DECIMAL, object, text} from '../platform/schemas.js';

export const NEW_QUOTE = {
  summary: 'Get a firm price for an amount of a coin, or of cash',
  body: object(
    {pair: {enum: PAIRS}, side: {enum: SIDES}},
    {
      amount: DECIMAL,
      fiatAmount: DECIMAL,
      payMethod: {enum: PAY_METHODS, default: 'balance'},
    },
  ),
};

export const NEW_ORDER = {
  summary: 'Confirm a quote. Sending it again returns the same order',
  body: object({quoteToken: text(2000)}),
};

export const ORDER_LIST = {
  summary: 'List orders',
  querystring: object(
    {},
    {
      ...PAGE_QUERY,
      asset: {enum: ALL_SYMBOLS},
      status: {enum: ['awaiting_payment', 'filled', 'failed', 'cancelled']},
    },
  ),
};

export const ONE_ORDER = {summary: 'Get an order', params: ID_PARAMS};

export const CANCEL_ORDER = {
  summary: 'Cancel an order that awaits payment',
  params: ID_PARAMS,
};
