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
