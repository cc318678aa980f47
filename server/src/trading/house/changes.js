import {splitPair} from '@exchange/core/assets';
import {Decimal, negate} from '@exchange/core/money';

/**
 * What a customer's trade does to the house: for the coin, and for whatever other than euros
 * paid for it, `{asset, amount, cashEur, feesEur}`. `cashEur` leaves the fee out.
 */
export function changesBy({pair, side, amount, total}, {totalEur, feeEur}) {
  const {asset, currency} = splitPair(pair);
  const isBuy = side === 'buy';
  const [paid, paidEur] = isBuy
    ? [total, totalEur]
    : [negate(total), negate(totalEur)];
  const coins = {
    asset,
    amount: isBuy ? negate(amount) : amount,
    cashEur: Decimal(paidEur).minus(feeEur).toFixed(),
    feesEur: feeEur,
  };
  if (currency === 'EUR') return [coins];
  return [
    coins,
    {asset: currency, amount: paid, cashEur: negate(paidEur), feesEur: '0'},
  ];
}

export const changeByHedge = ({asset, side, amount, totalEur}) => ({
  asset,
  amount: side === 'buy' ? amount : negate(amount),
  cashEur: side === 'buy' ? negate(totalEur) : totalEur,
  feesEur: '0',
});
