import {decimalsOf} from '@exchange/core/assets';
import {DECIMAL_PATTERN, Decimal, fitsDecimals} from '@exchange/core/money';
import {ApiError} from './errors.js';

export const BOOLEAN = {type: 'boolean'};
export const DECIMAL = {type: 'string', pattern: DECIMAL_PATTERN};
export const TIME = {type: 'string', format: 'date-time'};
export const text = maxLength => ({type: 'string', maxLength});
export const nullable = schema => ({...schema, type: [schema.type, 'null']});

export const object = (required, optional = {}) => ({
  type: 'object',
  required: Object.keys(required),
  properties: {...required, ...optional},
});

/** What a schema cannot say: the decimals allowed depend on the asset. */
export function assertAmount({asset, amount}, field = 'amount') {
  if (Decimal(amount).isZero() || !fitsDecimals(amount, asset)) {
    const message = `Give an amount above zero, with at most ${decimalsOf(asset)} decimals.`;
    throw new ApiError(400, 'invalid_request', message, field);
  }
}
