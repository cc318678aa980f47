import {startOfToday} from 'date-fns';
import {useSyncExternalStore} from 'react';

// One timer set for midnight would miss it on a device that sleeps or travels.
const LOOK_EVERY_MS = 5_000;

function watchClock(onTick) {
  const timer = setInterval(onTick, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}

const readToday = () => startOfToday().getTime();

/** The start of the device's present day, for words such as "Today" that go out of date. */
export const useToday = () => useSyncExternalStore(watchClock, readToday);
