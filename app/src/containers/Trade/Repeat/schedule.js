// The form's schedule is `{every, weekday, monthDay, time}`. The server's is `{every, startAt}`.
import {firstRunAfterLocal, localTimeOfRun} from '@exchange/core/plans';
import {addDays, format} from 'date-fns';
import {dayOf, timeOf} from '../../../utils/plans';

const DATES_SHOWN = 3;
const MONDAY = 1;

export const SUGGESTED = {
  every: 'week',
  weekday: MONDAY,
  monthDay: 1,
  time: '09:00',
};

export const localTimeAt = moment => format(moment, "yyyy-MM-dd'T'HH:mm");

export const scheduleOf = ({every, startAt}) => ({
  every,
  weekday: dayOf(startAt).getDay(),
  monthDay: dayOf(startAt).getDate(),
  time: timeOf(startAt),
});

function isDayOf({every, weekday, monthDay}, day) {
  if (every === 'day') return true;
  return every === 'month'
    ? day.getDate() === monthDay
    : day.getDay() === weekday;
}

/** The first time after the local time `now` that suits the schedule. */
export function startOf(schedule, now) {
  for (let day = dayOf(now); ; day = addDays(day, 1)) {
    const startAt = `${format(day, 'yyyy-MM-dd')}T${schedule.time}`;
    if (startAt > now && isDayOf(schedule, day)) return startAt;
  }
}

export function nextRuns(plan, now) {
  const first = firstRunAfterLocal(plan, now);
  return Array.from({length: DATES_SHOWN}, (_, later) =>
    localTimeOfRun(plan, first + later),
  );
}
