// Days are numbered from 1 January 1970, so that they compare and add as numbers.
import {DateTime, IANAZone} from 'luxon';
import {calendarDay} from '../days.js';
import {DAY_MS, MINUTE_MS} from '../durations.js';
import {TAX_METHODS} from './methods.js';

const WEEK_MS = 7 * DAY_MS;
const DATE_ALONE = /^\d{4}-\d\d-\d\d$/;

export const dayText = day => calendarDay(day * DAY_MS);

/** The first day on which coins bought on `day` have been held for more than a year. */
export const dayAfterAYear = day =>
  DateTime.fromMillis(day * DAY_MS, {zone: 'utc'})
    .plus({years: 1})
    .toMillis() /
    DAY_MS +
  1;

/** The days and tax years of a method, for a user in `timeZone`. */
export function createCalendar(method, timeZone) {
  const {yearStart, timeZone: zoneName = timeZone} = TAX_METHODS[method];
  // Luxon keeps a zone for each spelling that it is given.
  const zone = IANAZone.create(zoneName.toLowerCase());
  if (!zone.isValid) throw new RangeError(`${zoneName} is not a time zone`);

  // Asking the zone costs more than all the rest of a trade, and few weeks change the clocks.
  const offsetByWeek = new Map();
  function offsetAtStartOf(week) {
    if (!offsetByWeek.has(week))
      offsetByWeek.set(week, zone.offset(week * WEEK_MS));
    return offsetByWeek.get(week);
  }

  /** The day of a moment, or of a date such as "2027-01-31". */
  function dayOf(time) {
    const timeMs = new Date(time).getTime();
    if (typeof time === 'string' && DATE_ALONE.test(time))
      return timeMs / DAY_MS;
    const week = Math.floor(timeMs / WEEK_MS);
    const usual = offsetAtStartOf(week);
    const offset =
      usual === offsetAtStartOf(week + 1) ? usual : zone.offset(timeMs);
    return Math.floor((timeMs + offset * MINUTE_MS) / DAY_MS);
  }

  const startOf = year =>
    DateTime.fromObject({year, ...yearStart}, {zone}).toISO();
  return {dayOf, startOf};
}
