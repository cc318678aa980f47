import {splitPair} from '@exchange/core/assets';
import {fromEur, roundFiat, toEur} from '@exchange/core/money';
import {ApiError} from '../platform/errors.js';

/** A trade's total and fee in both currencies: its own as they are, the other at the ECB's `rate`. */
export function inBothCurrencies({pair, total, fee}, rate) {
  if (!rate) {
    throw new ApiError(
      503,
      'prices_unavailable',
      'The exchange rate is not available yet. Try again soon.',
    );
  }
  if (splitPair(pair).currency === 'EUR') {
    const inPounds = euros => roundFiat(fromEur(euros, 'GBP', rate.GBP));
    const [totalGbp, feeGbp] = [total, fee].map(inPounds);
    return {totalEur: total, feeEur: fee, totalGbp, feeGbp};
  }
  const inEuros = pounds => roundFiat(toEur(pounds, 'GBP', rate.GBP));
  const [totalEur, feeEur] = [total, fee].map(inEuros);
  return {totalEur, feeEur, totalGbp: total, feeGbp: fee};
}
