// A repeating buy keeps to the clock on its owner's wall, so its runs are counted in
// local time, "2027-01-31T09:00". schedule.js turns those into moments.
import {DAY_MS} from './durations.js';
import {orderProblem} from './limits.js';
import {priceTrade} from './pricing.js';

const MAX_PLANS = 20;
/** So many runs in a row without the cash pause a plan. */
export const MAX_SHORT_RUNS = 3;

const DAYS_BETWEEN = {day: 1, week: 7, fortnight: 14};
export const PLAN_INTERVALS = [...Object.keys(DAYS_BETWEEN), 'month'];

/** Why a user with `count` plans cannot have another; undefined if they can. */
export function planCountProblem(count) {
  if (count < MAX_PLANS) return undefined;
  return {
    code: 'plan_limit',
    message: `You can have ${MAX_PLANS} repeating buys. End one to add another.`,
  };
}

/** A local time as if it were in UTC, where days are all one length. NaN if there is no such time. */
export function wallClockMs(localTime) {
  const ms = Date.parse(`${localTime}:00Z`);
  return Number.isNaN(ms) || localTimeOf(ms) !== localTime ? NaN : ms;
}

const localTimeOf = ms => new Date(ms).toISOString().slice(0, 16);

function monthsLater(startMs, months) {
  const date = new Date(startMs);
  const day = date.getUTCDate();
  // Day 0 is the last of the month before.
  date.setUTCMonth(date.getUTCMonth() + months + 1, 0);
  return date.setUTCDate(Math.min(day, date.getUTCDate()));
}

/** The first run is number 0. A month without the starting day has its run on its last. */
export function localTimeOfRun({startAt, every}, nth) {
  const startMs = wallClockMs(startAt);
  return localTimeOf(
    every === 'month'
      ? monthsLater(startMs, nth)
      : startMs + nth * DAYS_BETWEEN[every] * DAY_MS,
  );
}

/** The number of the first run that is later than a local time. */
export function firstRunAfterLocal(plan, localTime) {
  const elapsedMs = wallClockMs(localTime) - wallClockMs(plan.startAt);
  const longestMs = (DAYS_BETWEEN[plan.every] ?? 31) * DAY_MS;
  let nth = Math.max(0, Math.floor(elapsedMs / longestMs));
  while (localTimeOfRun(plan, nth) <= localTime) nth++;
  return nth;
}

export const priceRun = ({pair, fiatAmount}, price) =>
  priceTrade({pair, side: 'buy', price, fiatAmount});

/** Why a run could not be placed at `price`; undefined if it could. `limits` are those of `orderProblem`. */
export const planProblem = (plan, price, limits) =>
  orderProblem(
    {pair: plan.pair, ...priceRun(plan, price), total: plan.fiatAmount},
    limits,
  );
