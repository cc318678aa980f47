import {NO_LOT, assertCovered, join, split} from './lots.js';

/** Every sale takes the moving average. */
export function createAverageBook({asset, onDisposal}) {
  let pool = NO_LOT;

  function add({lot}) {
    pool = join(pool, lot);
  }

  function take({amount}) {
    assertCovered(amount - pool.amount, asset);
    const [lot, rest] = split(pool, amount);
    pool = rest;
    return {rule: 'pool', lot};
  }

  return {
    buy: add,
    deposit: add,
    sell: sale => onDisposal({sale, matches: [take(sale)]}),
    withdrawal: take,
    unsettled: () => [],
  };
}
