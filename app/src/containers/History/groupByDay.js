import {format, isSameDay, isThisYear, isToday, isYesterday} from 'date-fns';

function dayName(moment) {
  if (isToday(moment)) return 'Today';
  if (isYesterday(moment)) return 'Yesterday';
  return format(
    moment,
    isThisYear(moment) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy',
  );
}

/** List rows: the entries, with a heading before each day of the device's time zone. */
export const groupByDay = items =>
  items.flatMap((item, index) => {
    const moment = new Date(item.createdAt);
    const startsDay =
      index === 0 || !isSameDay(moment, new Date(items[index - 1].createdAt));
    const entry = {type: 'entry', key: item.id, item, startsDay};
    if (!startsDay) return [entry];
    return [{type: 'day', key: `day-${item.id}`, name: dayName(moment)}, entry];
  });
