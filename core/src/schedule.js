// Kept apart from plans.js, so that the app need not load the time zones.
import {IANAZone} from 'luxon';
import {DAY_MS, MINUTE_MS} from './durations.js';
import {firstRunAfterLocal, localTimeOfRun, wallClockMs} from './plans.js';

export const isTimeZone = name => IANAZone.isValidZone(name);

function findMoment(localTime, timeZone) {
  // Luxon keeps a zone for each spelling that it is given.
  const zone = IANAZone.create(timeZone.toLowerCase());
  const offsetAt = ms => zone.offset(ms) * MINUTE_MS;
  const wallMs = wallClockMs(localTime);
  const [before, after] = [-DAY_MS, DAY_MS].map(ms => offsetAt(wallMs + ms));
  if (before === after || offsetAt(wallMs - before) === before)
    return wallMs - before;
  let ms = wallMs - after;
  while (offsetAt(ms) !== after) ms += MINUTE_MS;
  return ms;
}

const MOST_REMEMBERED = 10_000;
// Plans that fall due together mostly share their time and zone, and an offset is slow to find.
const moments = new Map();

/** A time that occurs twice is its first, and one that the clocks skip is the end of the gap. */
export function momentOf(localTime, timeZone) {
  const key = `${localTime} ${timeZone}`;
  if (moments.size >= MOST_REMEMBERED) moments.clear();
  if (!moments.has(key)) moments.set(key, findMoment(localTime, timeZone));
  return moments.get(key);
}

/** When the first run of `{startAt, every, timeZone}` after `afterMs` is due. */
export function nextRunMs(plan, afterMs) {
  // No zone is a whole day behind UTC.
  const wellBefore = new Date(afterMs - DAY_MS).toISOString().slice(0, 16);
  for (let nth = firstRunAfterLocal(plan, wellBefore); ; nth++) {
    const ms = momentOf(localTimeOfRun(plan, nth), plan.timeZone);
    if (ms > afterMs) return ms;
  }
}
