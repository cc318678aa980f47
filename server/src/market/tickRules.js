import {PRICE_STALE_AFTER_MS} from '@exchange/core/limits';
import {Decimal} from '@exchange/core/money';

const MOST_AHEAD_MS = 5_000;
const LARGEST_UNCONFIRMED_MOVE = '0.2';
const AGREEMENT = '0.05';

const isWithin = (price, share, reference) =>
  Decimal(price).minus(reference).abs().lte(Decimal(reference).times(share));

/** Why a tick's time cannot be believed; undefined if it can. */
export function timeProblem(timeMs, nowMs) {
  if (Number.isNaN(timeMs)) return 'Its time cannot be read';
  if (timeMs > nowMs + MOST_AHEAD_MS) {
    return `Dated more than ${MOST_AHEAD_MS / 1000} s ahead of the server's clock`;
  }
  if (timeMs < nowMs - PRICE_STALE_AFTER_MS) {
    return `Dated more than ${PRICE_STALE_AFTER_MS / 1000} s ago`;
  }
}

/**
 * What becomes of a tick: 'accepted', 'ignored' or 'held'. `last` is the pair's
 * price in force and `held` a jump that awaits confirmation; like the tick, each
 * is `{price, timeMs}`.
 */
export function judgeTick(tick, {last, held}) {
  if (!last) return 'accepted';
  const newest = held ?? last;
  // A tick that is sent twice must not confirm itself.
  const isRepeat =
    tick.timeMs === newest.timeMs && Decimal(tick.price).eq(newest.price);
  if (tick.timeMs < newest.timeMs || isRepeat) return 'ignored';
  if (isWithin(tick.price, LARGEST_UNCONFIRMED_MOVE, last.price)) {
    return 'accepted';
  }
  return held && isWithin(tick.price, AGREEMENT, held.price)
    ? 'accepted'
    : 'held';
}
