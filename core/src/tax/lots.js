// A lot is an `amount` of coins and their `cost`. Lots are split so that the
// parts add up, and so every cent paid is some disposal's cost exactly once.
// They are never changed, and so are free to copy.
import {coinsText, least, shareOf} from './units.js';

/** `uncosted` links the deposits without a cost that are mixed into a lot, newest first. */
export const NO_LOT = {amount: 0n, cost: 0n, uncosted: undefined};

/** One lot at the average cost of both. */
export const join = (pool, {amount, cost, uncosted}) => ({
  amount: pool.amount + amount,
  cost: pool.cost + cost,
  uncosted: uncosted ? {...uncosted, earlier: pool.uncosted} : pool.uncosted,
});

/** Up to `wanted` coins of a lot, and what is left of it. */
export function split(lot, wanted) {
  const {uncosted} = lot;
  const amount = least(wanted, lot.amount);
  const cost = shareOf(lot.cost, amount, lot.amount);
  return [
    {amount, cost, uncosted},
    amount === lot.amount
      ? NO_LOT
      : {amount: lot.amount - amount, cost: lot.cost - cost, uncosted},
  ];
}

export function assertCovered(missing, asset) {
  if (missing > 0n) {
    throw new RangeError(
      `The movements take out ${coinsText(missing)} more ${asset} than they bring in`,
    );
  }
}
