import {createAverageBook} from './averageBook.js';
import {createFifoBook} from './fifoBook.js';
import {TAX_METHODS} from './methods.js';
import {createUkBook} from './ukBook.js';
import {readCash, readCoins} from './units.js';

const BOOKS = {
  uk: createUkBook,
  average: createAverageBook,
  fifo: createFifoBook,
};

/** A movement as a book takes it: in one currency, in whole cents and on a numbered day. */
function entryOf(movement, currency, dayOf) {
  const {time, kind, asset, reference, value, fee, cost, acquiredAt} = movement;
  const day = dayOf(time);
  const amount = readCoins(movement.amount);
  if (kind === 'withdrawal') return {kind, day, amount};
  if (kind === 'sell') {
    // The fee is a cost, so the proceeds are what the coins fetched before it.
    const paid = readCash(fee?.[currency] ?? '0');
    const proceeds = readCash(value[currency]) + paid;
    return {time, day, asset, amount, reference, proceeds, fee: paid};
  }
  const paid = kind === 'buy' ? value[currency] : cost?.[currency];
  return {
    kind,
    day,
    acquiredDay: acquiredAt ? dayOf(acquiredAt) : day,
    reference,
    lot: {
      amount,
      cost: readCash(paid ?? '0'),
      uncosted: paid == null ? {deposit: movement} : undefined,
    },
  };
}

/**
 * A book for each asset. Each tells `onDisposal` of a sale and its matches once
 * nothing later can change them; `unsettled()` gives the rest.
 */
export function createBooks({method, dayOf, onDisposal}) {
  const {currency} = TAX_METHODS[method];
  const books = new Map();

  function bookOf(asset) {
    if (!books.has(asset)) books.set(asset, BOOKS[method]({asset, onDisposal}));
    return books.get(asset);
  }

  return {
    bookOf,
    add(movements) {
      for (const movement of movements) {
        bookOf(movement.asset)[movement.kind](
          entryOf(movement, currency, dayOf),
        );
      }
    },
    unsettled: () => [...books.values()].flatMap(book => book.unsettled()),
  };
}
