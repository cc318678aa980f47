// A plan's `startAt` is a time on its owner's wall clock: "2027-01-31T09:00".
import {assetOf, splitPair} from '@exchange/core/assets';
import {format, parseISO} from 'date-fns';
import {formatUnhidden} from './amounts';
import {deviceTimeZone, formatTime} from './dates';

export const dayOf = localTime => parseISO(localTime.slice(0, 10));
export const timeOf = localTime => localTime.slice(11);

/** "09:00" in the user's style. No clock changes on this day, so every time exists. */
export const formatClock = time => formatTime(parseISO(`2001-01-01T${time}`));

const PATTERNS = {
  day: "'Every day'",
  week: "'Every' EEEE",
  fortnight: "'Every other' EEEE",
  month: "'Monthly on the' do",
};

/** "Every Monday at 09:00", with the plan's zone if the device is in another. */
export function describeSchedule({every, startAt, timeZone}) {
  const city = timeZone.split('/').at(-1).replaceAll('_', ' ');
  const zone = timeZone === deviceTimeZone() ? '' : ` ${city} time`;
  return `${format(dayOf(startAt), PATTERNS[every])} at ${formatClock(timeOf(startAt))}${zone}`;
}

/** What it does, in a sentence for <Emphasis>. */
export function describePlan(plan) {
  const {asset, currency} = splitPair(plan.pair);
  const when = describeSchedule(plan).replace(/^./, first =>
    first.toLowerCase(),
  );
  return `We buy *${formatUnhidden(plan.fiatAmount, currency)}* of ${assetOf(asset).name} *${when}*, at the market price.`;
}

/** For <StatusLabel>. */
export const PLAN_STATUSES = {
  active: {mood: 'good', label: 'Active'},
  paused: {mood: 'paused', label: 'Paused'},
};
