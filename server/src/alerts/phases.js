// An active alert is `watching` for its level. One that repeats is then `returning`, until
// the price has been back, and `resting`, until its time has passed. A move only rests.
import {isMet, levelOf, restEndOf, returnOf} from '@exchange/core/alerts';

const afterReturn = (alert, nowMs) => ({
  ...alert,
  phase: restEndOf(alert) > nowMs ? 'resting' : 'watching',
});

/** The alert once a tick has met its level. `ticker` is the pair's now, which may be later. */
export function afterMeeting(alert, {price, time}, {ticker, nowMs}) {
  if (alert.phase === 'returning') return afterReturn(alert, nowMs);
  const fired = {...alert, triggeredAt: time, triggeredPrice: price};
  if (!alert.repeat) return {...fired, active: false};
  const isBack =
    !alert.price ||
    (new Date(ticker?.ts) > time && isMet(returnOf(alert), ticker.last));
  return isBack ? afterReturn(fired, nowMs) : {...fired, phase: 'returning'};
}

/** The level that the alert waits for now, if it waits for one. */
export function levelNow(alert) {
  if (!alert.active || alert.phase === 'resting') return undefined;
  return levelOf(alert.phase === 'returning' ? returnOf(alert) : alert);
}

export const isResting = ({active, phase}) => active && phase === 'resting';
