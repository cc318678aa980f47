import {parseDay} from '@exchange/core/days';
import {
  addDays,
  endOfMonth,
  endOfYear,
  format,
  parseISO,
  startOfMonth,
  startOfYear,
  subMonths,
  subYears,
} from 'date-fns';

export const PERIODS = [
  {value: 'all', label: 'All time'},
  {value: 'lastMonth', label: 'Last month'},
  {value: 'thisYear', label: 'This year'},
  {value: 'lastYear', label: 'Last year'},
  {value: 'custom', label: 'Choose dates'},
];

const dayOf = moment => format(moment, 'yyyy-MM-dd');

/** The first and last calendar day of a period; undefined for all time. */
export function daysOf(period, typed, now = new Date()) {
  if (period === 'custom') return [typed.first, typed.last].map(parseDay);
  const [monthAgo, yearAgo] = [subMonths(now, 1), subYears(now, 1)];
  return {
    lastMonth: [startOfMonth(monthAgo), endOfMonth(monthAgo)],
    thisYear: [startOfYear(now), now],
    lastYear: [startOfYear(yearAgo), endOfYear(yearAgo)],
  }[period]?.map(dayOf);
}

/** The days are the device's, and the last one counts in full. */
export const momentsOf = ([first, last]) => ({
  from: parseISO(first).toISOString(),
  to: addDays(parseISO(last), 1).toISOString(),
});

export const dayProblem = text =>
  parseDay(text)
    ? undefined
    : 'Enter a date with the day first, such as 31/12/2026';

export const lastDayProblem = (text, {first}) =>
  dayProblem(text) ??
  (parseDay(text) < parseDay(first)
    ? 'The last day is before the first'
    : undefined);
