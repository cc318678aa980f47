// A calendar day is kept as YYYY-MM-DD. It never becomes a moment in time, which
// would fall on another day in another zone.
import {visibleText} from './text.js';

const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const DATE_SPELLINGS = [
  /^(?<year>\d{4}) (?<month>\d\d?) (?<day>\d\d?)$/,
  /^(?<day>\d\d?)(?:st|nd|rd|th)? (?<month>\d\d?|[a-z]{3,}) (?<year>\d{4})$/,
  /^(?<month>[a-z]{3,}) (?<day>\d\d?)(?:st|nd|rd|th)? (?<year>\d{4})$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>\d{4})$/,
];

const monthNumber = text =>
  Number(text) ||
  MONTHS.findIndex(name => name.toLowerCase().startsWith(text)) + 1;

/** YYYY-MM-DD for a date typed day first, year first or with the month's name. */
export function parseDay(text) {
  const words = visibleText(text)
    .toLowerCase()
    .replace(/[\s./,-]+/g, ' ')
    .trim();
  const parts = DATE_SPELLINGS.map(spelling => spelling.exec(words)).find(
    Boolean,
  )?.groups;
  if (!parts) return undefined;
  const month = monthNumber(parts.month);
  const date = new Date(
    Date.UTC(Number(parts.year), month - 1, Number(parts.day)),
  );
  const exists =
    date.getUTCMonth() === month - 1 &&
    date.getUTCFullYear() === Number(parts.year);
  return exists ? calendarDay(date) : undefined;
}

/** The day, in UTC, on which a moment falls. */
export const calendarDay = moment =>
  new Date(moment).toISOString().slice(0, 10);
