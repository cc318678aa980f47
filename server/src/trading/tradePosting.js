import {splitPair} from '@exchange/core/assets';
import {Decimal, negate} from '@exchange/core/money';

/** What a filled order moves. The house is the other side, and its fee is in the pair's second asset. */
export function tradePosting(order) {
  const {id, sweepId, userId, pair, side, payMethod, amount, total, fee} =
    order;
  const {asset, currency} = splitPair(pair);
  const [coins, houseCoins] =
    side === 'buy' ? [amount, negate(amount)] : [negate(amount), amount];
  const cash = side === 'buy' ? negate(total) : total;
  const cashAccount = payMethod === 'balance' ? 'available' : 'provider';
  const isConvert = order.type === 'convert';
  const value = {EUR: order.totalEur, GBP: order.totalGbp};
  const feeValue = {EUR: order.feeEur, GBP: order.feeGbp};
  return {
    userId,
    type: sweepId ? 'sweep' : isConvert ? 'convert' : side,
    reference: sweepId ?? id,
    step: sweepId ? asset : '',
    legs: [
      {account: 'available', asset, amount: coins, value, feeValue},
      {account: 'house', asset, amount: houseCoins},
      {
        account: cashAccount,
        asset: currency,
        amount: cash,
        value: isConvert ? value : undefined,
      },
      {account: 'fees', asset: currency, amount: fee},
      {
        account: 'house',
        asset: currency,
        amount: negate(Decimal(cash).plus(fee)),
      },
    ],
  };
}

/** For the audit: every filled order has that posting, and no other order has one. */
export const TRADE_POSTINGS = {
  subject: 'filled order',
  types: ['buy', 'sell', 'convert', 'sweep'],
  expected: `
    SELECT user_id, CASE type WHEN 'convert' THEN type ELSE side END, id, ''
    FROM orders WHERE status = 'filled' AND sweep_id IS NULL
    UNION ALL
    SELECT user_id, 'sweep', sweep_id, split_part(pair, '-', 1) FROM orders WHERE sweep_id IS NOT NULL`,
};
