import {
  differenceInCalendarDays,
  format,
  isSameYear,
  isToday,
  parseISO,
} from 'date-fns';

/** "3 Jan 2027, 14:32", in the device's time zone. */
export const formatDateTime = moment =>
  format(new Date(moment), 'd MMM yyyy, HH:mm');

export const formatTime = moment => format(moment, 'HH:mm');
export const formatDay = moment => format(moment, 'd MMM');
export const formatMonth = moment => format(moment, 'MMM');

/** "Wed 6 Jan, 08:00", for a point on a chart. */
export const formatMoment = moment => format(moment, 'EEE d MMM, HH:mm');

/** "Wed 6 Jan 2027", for a point that stands for a day or more. */
export const formatWholeDay = moment => format(moment, 'EEE d MMM yyyy');

/** "Today", "Yesterday" or "Monday 4 January". `today` comes from useToday. */
export const dayName = (moment, today) =>
  ['Today', 'Yesterday'][differenceInCalendarDays(today, moment)] ??
  format(
    moment,
    isSameYear(moment, today) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy',
  );

/** "3 January 2027" for a YYYY-MM-DD calendar day, which is the same in every zone. */
export const formatCalendarDay = day => format(parseISO(day), 'd MMMM yyyy');

/** "14:32" for today, and otherwise "3 Jan". */
export const formatTimeOrDay = moment =>
  format(moment, isToday(moment) ? 'HH:mm' : 'd MMM');
