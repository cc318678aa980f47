import {parseDay} from '@exchange/core/days';
import {TAX_METHODS, taxYearName, taxYearOf} from '@exchange/core/tax/methods';
import {
  addDays,
  endOfMonth,
  endOfYear,
  format,
  parseISO,
  startOfMonth,
  startOfYear,
  subDays,
  subMonths,
  subYears,
} from 'date-fns';

const dayOf = moment => format(moment, 'yyyy-MM-dd');

function ukTaxYear(year) {
  const {month, day} = TAX_METHODS.uk.yearStart;
  const startOf = which => new Date(which, month - 1, day);
  return [
    `UK ${taxYearName('uk', year)}`,
    startOf(year),
    subDays(startOf(year + 1), 1),
  ];
}

/** Each has a `label` and its first and last calendar `days`. All time has none. */
export function presetsOn(today) {
  const [monthAgo, yearAgo] = [subMonths(today, 1), subYears(today, 1)];
  const taxYear = taxYearOf('uk', dayOf(today));
  return [
    {label: 'All time'},
    ...[
      ['Last month', startOfMonth(monthAgo), endOfMonth(monthAgo)],
      ['This year', startOfYear(today), today],
      ['Last year', startOfYear(yearAgo), endOfYear(yearAgo)],
      ukTaxYear(taxYear),
      ukTaxYear(taxYear - 1),
    ].map(([label, ...ends]) => ({label, days: ends.map(dayOf)})),
  ];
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
