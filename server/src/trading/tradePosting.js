import {splitPair} from '@exchange/core/assets';
import {Decimal, negate} from '@exchange/core/money';

/** What a trade moves. The house is the other side, and its fee is in cash. */
export function tradePosting(trade) {
  const {id, userId, pair, side, payMethod, amount, total, fee} = trade;
  const {asset, currency} = splitPair(pair);
  const coins = side === 'buy' ? amount : negate(amount);
  const cash = side === 'buy' ? negate(total) : total;
  const cashAccount = payMethod === 'balance' ? 'available' : 'provider';
  const {totalEur: valueEur, feeEur} = trade;
  return {
    userId,
    type: side,
    reference: id,
    legs: [
      {account: 'available', asset, amount: coins, valueEur, feeEur},
      {account: 'house', asset, amount: negate(coins)},
      {account: cashAccount, asset: currency, amount: cash},
      {account: 'fees', asset: currency, amount: fee},
      {
        account: 'house',
        asset: currency,
        amount: negate(Decimal(cash).plus(fee)),
      },
    ],
  };
}
