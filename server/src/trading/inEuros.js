import {roundFiat, toEur} from '@exchange/core/money';
import {ApiError} from '../platform/errors.js';

/** Cost and profit are kept in euros, so a trade in pounds needs the day's rate. */
export function inEuros({total, fee}, currency, gbpRate) {
  if (currency !== 'EUR' && !gbpRate) {
    throw new ApiError(
      503,
      'prices_unavailable',
      'Prices in pounds are unavailable right now. Try again soon, or trade in euros.',
    );
  }
  return {
    totalEur: roundFiat(toEur(total, currency, gbpRate)),
    feeEur: roundFiat(toEur(fee, currency, gbpRate)),
  };
}
