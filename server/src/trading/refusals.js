import {ApiError} from '../platform/errors.js';

export const noSuchOrder = () =>
  new ApiError(404, 'not_found', 'There is no such order.');

export const quoteExpired = () =>
  new ApiError(
    409,
    'quote_expired',
    'This price has expired. Get a new quote.',
  );
