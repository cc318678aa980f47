import {PAIRS} from '@exchange/core/assets';
import {CANDLE_INTERVALS} from '@exchange/core/candles';
import {DECIMAL_PATTERN} from '@exchange/core/money';

export const PAIR = {type: 'string', enum: PAIRS};
export const INTERVAL = {type: 'string', enum: Object.keys(CANDLE_INTERVALS)};

/** A decimal with a digit other than zero in it. */
export const POSITIVE_PRICE = {
  type: 'string',
  pattern: `^(?=.*[1-9])${DECIMAL_PATTERN.slice(1)}`,
};
