// The only part of this folder for the app: the rest needs time zones, and so luxon.

/** A method with no `timeZone` of its own counts its days in the user's. */
export const TAX_METHODS = {
  uk: {
    name: 'Share pooling',
    currency: 'GBP',
    yearStart: {month: 4, day: 6},
    timeZone: 'Europe/London',
  },
  average: {
    name: 'Moving average',
    currency: 'EUR',
    yearStart: {month: 1, day: 1},
  },
  fifo: {name: 'Oldest first', currency: 'EUR', yearStart: {month: 1, day: 1}},
};

export const defaultTaxMethod = country =>
  ({GB: 'uk', AT: 'average'})[country] ?? 'fifo';
