import {fitsDecimals, negate} from '@exchange/core/money';

const isCustomers = ({account}) =>
  account === 'available' || account === 'locked';

const isZero = amount => /^-?0(\.0*)?$/.test(amount);

function assertWholeUnits({asset, amount}) {
  if (!fitsDecimals(amount, asset)) {
    throw new RangeError(`A balance cannot hold ${amount} ${asset}`);
  }
}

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
 * The argument of the SQL function `write_posting`. A cause that moves money more than once
 * names each `step`. A leg is `{account, asset, amount}`, and a customer's leg may note
 * its `value` and its `feeValue`, each `{EUR, GBP}`.
 */
export function sqlPosting({userId, type, reference, step = '', legs}, at) {
  legs.filter(isCustomers).forEach(assertWholeUnits);
  const moving = legs.filter(({amount}) => !isZero(amount));
  return {userId, type, reference, step, at, legs: withFeeNoted(moving)};
}

export const customerAssetsOf = ({legs}) =>
  legs.filter(isCustomers).map(({asset}) => asset);

/** The two legs that move `amount` between accounts. */
export const transfer = ({from, to, asset, amount, value}) =>
  [
    {account: from, asset, amount: negate(amount)},
    {account: to, asset, amount},
  ].map(leg => (isCustomers(leg) ? {...leg, value} : leg));

const movingHold =
  (step, from, to) =>
  ({userId, reason, reference, asset, amount}) => ({
    userId,
    type: reason,
    reference,
    step,
    legs: transfer({from, to, asset, amount}),
  });

export const holding = movingHold('hold', 'available', 'locked');
export const releasing = movingHold('release', 'locked', 'available');
