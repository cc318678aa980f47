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

/** "2026", or "2026/27" for a year that starts in April. */
export const taxYearName = (method, year) =>
  TAX_METHODS[method].yearStart.month === 1
    ? String(year)
    : `${year}/${String(year + 1).slice(-2)}`;

/** The tax year in which a day such as "2027-01-31" falls. */
export function taxYearOf(method, calendarDay) {
  const {month, day} = TAX_METHODS[method].yearStart;
  const [year, ownMonth, ownDay] = calendarDay.split('-').map(Number);
  return (ownMonth - month || ownDay - day) < 0 ? year - 1 : year;
}

/** The name of each thing that a disposal's coins can be matched with. */
export const MATCH_RULES = {
  sameDay: 'Same day',
  thirtyDays: '30 days',
  pool: 'Pool',
  oldest: 'Oldest',
};
