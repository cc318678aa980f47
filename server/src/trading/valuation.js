import {splitPair} from '@exchange/core/assets';
import {fromEur, roundFiat, toEur} from '@exchange/core/money';
import {noRateYet} from '../platform/errors.js';

/**
 * A trade's total and fee in both currencies: its own as they are, the other at the ECB's
 * `rate`. A conversion comes with its worth in euros.
 */
export function inBothCurrencies(trade, rate) {
  if (!rate) throw noRateYet();
  const {pair, total, fee} = trade;
  const {currency} = splitPair(pair);
  if (currency === 'GBP') {
    const inEuros = pounds => roundFiat(toEur(pounds, 'GBP', rate.GBP));
    const [totalEur, feeEur] = [total, fee].map(inEuros);
    return {totalEur, feeEur, totalGbp: total, feeGbp: fee};
  }
  const {totalEur, feeEur} =
    currency === 'EUR' ? {totalEur: total, feeEur: fee} : trade;
  const inPounds = euros => roundFiat(fromEur(euros, 'GBP', rate.GBP));
  const [totalGbp, feeGbp] = [totalEur, feeEur].map(inPounds);
  return {totalEur, feeEur, totalGbp, feeGbp};
}

/** The limits that core's `orderProblem` takes, as they are now for this pair. */
export const limitsFor = (market, pair) => ({
  maxOrderEur: market.limitsOf(splitPair(pair).asset).maxOrder,
  gbpRate: market.rate()?.GBP,
});
