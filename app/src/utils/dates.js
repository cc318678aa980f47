import {
  differenceInCalendarDays,
  format,
  isSameYear,
  isThisYear,
  isToday,
  parseISO,
} from 'date-fns';

const DAY_FIRST = {
  time: 'HH:mm',
  day: 'd MMM',
  date: 'd MMM yyyy',
  fullDay: 'd MMMM',
  fullDate: 'd MMMM yyyy',
};

export const DATE_STYLES = {
  dayFirst: DAY_FIRST,
  dotted: {
    ...DAY_FIRST,
    day: 'dd.MM.',
    date: 'dd.MM.yyyy',
    fullDay: 'd. MMMM',
    fullDate: 'd. MMMM yyyy',
  },
  yearFirst: {...DAY_FIRST, date: 'yyyy-MM-dd'},
  monthFirst: {
    time: 'h:mm a',
    day: 'MMM d',
    date: 'MMM d, yyyy',
    fullDay: 'MMMM d',
    fullDate: 'MMMM d, yyyy',
  },
};

let style = DAY_FIRST;

export function chooseDateStyle(name) {
  style = DATE_STYLES[name];
}

/** The name of the style nearest to a device's spelling of 22 November 2033. */
export function dateStyleLike(sample) {
  if (sample.startsWith('2033')) return 'yearFirst';
  if (sample.startsWith('11')) return 'monthFirst';
  return sample.includes('.') ? 'dotted' : 'dayFirst';
}

// Moments are shown in the device's time zone. The examples are in the first style.

/** "14:32" */
export const formatTime = moment => format(moment, style.time);

/** "3 Jan" */
export const formatDay = moment => format(moment, style.day);

/** "3 Jan 2027" */
export const formatDate = moment => format(moment, style.date);

/** "3 Jan, 14:32" */
export const formatDayTime = moment =>
  `${formatDay(moment)}, ${formatTime(moment)}`;

/** "3 Jan 2027, 14:32" */
export const formatDateTime = (moment, {date, time} = style) =>
  format(moment, `${date}, ${time}`);

/** "Jan" */
export const formatMonth = moment => format(moment, 'MMM');

/** "Wed 6 Jan, 08:00", for a point on a chart. */
export const formatMoment = moment =>
  format(moment, `EEE ${style.day}, ${style.time}`);

/** "Wed 6 Jan 2027", for a point that stands for a day or more. */
export const formatWholeDay = moment => format(moment, `EEE ${style.date}`);

/** "Today", "Yesterday" or "Monday 4 January". `today` comes from useToday. */
export const dayName = (moment, today) =>
  ['Today', 'Yesterday'][differenceInCalendarDays(today, moment)] ??
  format(
    moment,
    `EEEE ${isSameYear(moment, today) ? style.fullDay : style.fullDate}`,
  );

/** "3 January 2027" for a YYYY-MM-DD calendar day, which is the same in every zone. */
export const formatCalendarDay = day => format(parseISO(day), style.fullDate);

/** "14:32" for today, and otherwise "3 Jan". */
export const formatTimeOrDay = moment =>
  isToday(moment) ? formatTime(moment) : formatDay(moment);

/** "12 Feb", with its year if that is not this one. */
export const formatShortDay = moment =>
  isThisYear(moment) ? formatDay(moment) : formatDate(moment);

/** "12 February", likewise. */
export const formatLongDay = moment =>
  format(moment, isThisYear(moment) ? style.fullDay : style.fullDate);

/** "Monday 18 January" */
export const formatWeekday = moment =>
  `${format(moment, 'EEEE')} ${formatLongDay(moment)}`;

export const deviceTimeZone = () =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;
