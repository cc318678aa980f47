import {dayAfterAYear, dayText} from './calendar.js';
import {assertCovered, split} from './lots.js';

/** Every sale takes the coins that were bought first. */
export function createFifoBook({asset, onDisposal}) {
  // Oldest first. Those before `first` are used up.
  let held = [];
  let first = 0;
  // A day's lots share these, since dates are slow to work out.
  let dates = {};

  /** A deposit goes where its purchase date puts it, after the other lots of that day. */
  function placeFor(day) {
    let [low, high] = [first, held.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (held[middle].dates.day <= day) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function add({acquiredDay: day, lot, reference}) {
    if (dates.day !== day) {
      dates = {
        day,
        acquiredOn: dayText(day),
        overAYearFrom: dayAfterAYear(day),
      };
    }
    held.splice(placeFor(day), 0, {rule: 'oldest', lot, reference, dates});
  }

  function take({amount}) {
    const matches = [];
    let missing = amount;
    while (missing > 0n && first < held.length) {
      const oldest = held[first];
      const [lot, rest] = split(oldest.lot, missing);
      matches.push({...oldest, lot});
      missing -= lot.amount;
      if (rest.amount === 0n) first += 1;
      else held[first] = {...oldest, lot: rest};
    }
    assertCovered(missing, asset);
    if (first > held.length / 2) [held, first] = [held.slice(first), 0];
    return matches;
  }

  return {
    buy: add,
    deposit: add,
    sell: sale => onDisposal({sale, matches: take(sale)}),
    withdrawal: take,
    unsettled: () => [],
    held: () => held.slice(first),
  };
}
