import {isFiat} from '@exchange/core/assets';
import {Decimal, fitsDecimals} from '@exchange/core/money';

const isCustomers = ({account}) =>
  account === 'available' || account === 'locked';

function assertWholeUnits({asset, amount}) {
  if (!fitsDecimals(amount, asset)) {
    throw new RangeError(`A balance cannot hold ${amount} ${asset}`);
  }
}

const valued = (leg, priceEur) =>
  priceEur && isCustomers(leg) && !isFiat(leg.asset)
    ? {valueEur: Decimal(leg.amount).abs().times(priceEur).toFixed(), ...leg}
    : leg;

/** Notes the fee on one customer leg only, so a statement's fees can be summed. */
function withFeeNoted(legs) {
  const fee = legs.find(({account}) => account === 'fees');
  if (!fee) return legs;
  const customers = legs.filter(isCustomers);
  const payer =
    customers.find(({asset}) => asset === fee.asset) ?? customers[0];
  return legs.map(leg =>
    leg === payer ? {fee: fee.amount, feeAsset: fee.asset, ...leg} : leg,
  );
}

/**
 * The argument of the SQL function `post_entries`. A leg is `{account, asset,
 * amount}`; a customer's coin leg may add the `valueEur` and `feeEur` that it
 * counts for in cost, profit and fees paid. `priceEur` values those without.
 */
export function sqlPosting({userId, type, reference, legs, priceEur}, at) {
  legs.filter(isCustomers).forEach(assertWholeUnits);
  const moving = legs
    .filter(({amount}) => !Decimal(amount).isZero())
    .map(leg => valued(leg, priceEur));
  return {userId, type, reference, at, legs: withFeeNoted(moving)};
}
