import {decimalsOf} from '@exchange/core/assets';
import {DECIMAL_PATTERN, Decimal} from '@exchange/core/money';
import {invalid} from './errors.js';

export const BOOLEAN = {type: 'boolean'};
export const DECIMAL = {type: 'string', pattern: DECIMAL_PATTERN};
// The format alone admits the year 0 and offsets that no place has, which PostgreSQL refuses.
export const TIME = {
  type: 'string',
  format: 'date-time',
  pattern: String.raw`^[1-9][\d-]{9}[Tt ]\d\d:\d\d:[0-5]\d(\.\d{1,9})?([Zz]|[+-](0\d|1[0-4])(:?\d\d)?)$`,
};
export const text = maxLength => ({type: 'string', maxLength});
export const nullable = schema => ({...schema, type: [schema.type, 'null']});

export const object = (required, optional = {}) => ({
  type: 'object',
  required: Object.keys(required),
  properties: {...required, ...optional},
});

/**
 * What a schema cannot say: the decimals allowed depend on the asset. Zeros
 * count too, since "10.000" may have been meant as ten thousand.
 */
export function assertAmount({asset, amount}, field = 'amount') {
  const [, decimals = ''] = amount.split('.');
  if (Decimal(amount).isZero() || decimals.length > decimalsOf(asset)) {
    const message = `Give an amount above zero, with at most ${decimalsOf(asset)} decimals.`;
    throw invalid(message, field);
  }
}
