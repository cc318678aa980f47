import {DAY_MS, HOUR_MS, MINUTE_MS} from '@exchange/core/durations';
import {
  timeDay,
  timeHour,
  timeMinute,
  timeMonday,
  timeMonth,
  timeYear,
} from 'd3-time';
import {formatDay, formatMonth, formatTime} from '../../utils/dates';

const ROOM_FOR_A_LABEL = 52;

// d3's own `every` starts again each month, which puts the 31st beside the 1st.
const evenly = interval => ({
  every: count =>
    interval.filter(date => interval.count(0, date) % count === 0),
});

const timeOrDay = date =>
  timeDay(date) < date ? formatTime(date) : formatDay(date);
const monthOrYear = date =>
  timeYear(date) < date ? formatMonth(date) : String(date.getFullYear());

const STEPS = [
  [timeMinute, MINUTE_MS, [1, 2, 5, 10, 15, 30], timeOrDay],
  [timeHour, HOUR_MS, [1, 2, 3, 6, 12], timeOrDay],
  [evenly(timeDay), DAY_MS, [1, 2], formatDay],
  [evenly(timeMonday), 7 * DAY_MS, [1, 2], formatDay],
  [timeMonth, 30 * DAY_MS, [1, 2, 3, 6], monthOrYear],
  [timeYear, 365 * DAY_MS, [1, 2, 5, 10], monthOrYear],
].flatMap(([unit, unitMs, counts, textOf]) =>
  counts.map(count => ({
    interval: unit.every(count),
    spanMs: count * unitMs,
    textOf,
  })),
);

/** As many round moments of the device's own calendar as fit, as `{time, text}`. */
export function timeMarksOf({x, textScale}) {
  const [start, end] = x.domain();
  const leastMs = x.invert(ROOM_FOR_A_LABEL * textScale) - start;
  const {interval, textOf} =
    STEPS.find(({spanMs}) => spanMs >= leastMs) ?? STEPS.at(-1);
  return interval
    .range(start, end)
    .map(date => ({time: date.getTime(), text: textOf(date)}));
}
