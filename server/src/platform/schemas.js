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
export const nullable = schema => ({
  ...schema,
  type: [schema.type, 'null'],
  ...(schema.enum && {enum: [...schema.enum, null]}),
});
export const listOf = items => ({type: 'array', items});
export const choice = values => ({type: 'string', enum: values});

export const object = (required, optional = {}) => ({
  type: 'object',
  required: Object.keys(required),
  properties: {...required, ...optional},
});

// For replies, which leave out whatever their schema does not list.
export const STRING = {type: 'string'};
export const INTEGER = {type: 'integer'};
export const UUID = {type: 'string', format: 'uuid'};
/** Takes a Date or its text. */
export const INSTANT = {type: 'string', format: 'date-time'};
export const mapOf = values => ({type: 'object', additionalProperties: values});
export const page = (item, more) =>
  object({items: listOf(item), nextCursor: nullable(STRING), ...more});

/** A route's `response`: this body for each of these statuses, or for 200. */
export const replies = (body, ...statuses) =>
  Object.fromEntries(
    (statuses.length > 0 ? statuses : [200]).map(status => [status, body]),
  );
/** The `response` of a route that answers 201, and 200 to a repeat. */
export const created = body => replies(body, 200, 201);
export const NO_CONTENT = replies({type: 'null'}, 204);
/** The `response` of a route that sends something other than JSON. */
export const file = mediaType =>
  replies({
    content: {[mediaType]: {schema: {type: 'string', format: 'binary'}}},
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
