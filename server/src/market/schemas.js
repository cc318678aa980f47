import {DECIMAL_PATTERN} from '@exchange/core/money';

export const DECIMAL = {type: 'string', pattern: DECIMAL_PATTERN};

/** A decimal with a digit other than zero in it. */
export const POSITIVE_PRICE = {
  type: 'string',
  pattern: `^(?=.*[1-9])${DECIMAL_PATTERN.slice(1)}`,
};
