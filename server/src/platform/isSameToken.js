import {timingSafeEqual} from 'node:crypto';

/** Compares without telling, by the time that it takes, how much of `given` was right. */
export function isSameToken(given, expected) {
  const [theirs, ours] = [Buffer.from(given), Buffer.from(expected)];
  return theirs.length === ours.length && timingSafeEqual(theirs, ours);
}
