import {createBooks} from './books.js';
import {createCalendar, dayText} from './calendar.js';
import {gainOf, gainOverAYear, isOverAYear, needsCost} from './disposals.js';
import {TAX_METHODS} from './methods.js';
import {cashText, coinsText, totalOf} from './units.js';

/** The first day to come on which any of these lots pass one year, and how many coins do. */
function nextToPassAYear(held, today) {
  const day = held.find(one => !isOverAYear(one, today))?.dates.overAYearFrom;
  if (day === undefined) return null;
  const passing = held.filter(({dates}) => dates.overAYearFrom === day);
  return {
    day: dayText(day),
    amount: coinsText(totalOf(passing, ({lot}) => lot.amount)),
  };
}

/**
 * What a sale would realise. `add` each batch of the asset's movements, oldest
 * first, then call `finish` once with the sale: `{time, asset, amount, value, fee}`.
 */
export function createSalePreview({method, timeZone}) {
  const {dayOf} = createCalendar(method, timeZone);
  let settledBySale;
  const books = createBooks({
    method,
    dayOf,
    onDisposal: disposal => settledBySale?.push(disposal),
  });

  function finish(sale) {
    const book = books.bookOf(sale.asset);
    const held = book.held?.();
    // Under the UK's rules a sale joins the day's others, and can take a purchase from an earlier one.
    const before = book.unsettled();
    settledBySale = [];
    books.add([{...sale, kind: 'sell'}]);
    const after = [...settledBySale, ...book.unsettled()];
    const disposal = after.at(-1);
    return {
      method,
      currency: TAX_METHODS[method].currency,
      gain: cashText(totalOf(after, gainOf) - totalOf(before, gainOf)),
      isProvisional: method === 'uk',
      needsCost: needsCost(disposal),
      ...(method === 'fifo' && {
        gainHeldOverAYear: cashText(gainOverAYear(disposal)),
        nextOverAYear: nextToPassAYear(held, disposal.sale.day),
      }),
    };
  }

  return {add: books.add, finish};
}
