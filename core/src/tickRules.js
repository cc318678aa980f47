// Which ticks of one pair are believed. A pair's `standing` is:
//   last, timeMs  the price in force, and its tick's time
//   ownTimeMs     the time of the feed's newest tick for this pair, suspect or not
//   recent        `[untilMs, low, high]` of the prices that `last` has replaced
//   suspect       `{price, level, sinceMs}` while the newest tick is not believed
// `untilMs` and `sinceMs` are by the server's clock, so a feed cannot hurry them.
import {PRICE_STALE_AFTER_MS} from './limits.js';
import {Decimal} from './money.js';

export const BAND_WINDOW_MS = 10_000;
const LARGEST_UNAIDED_MOVE_PCT = 50;
const MOST_AHEAD_MS = 5_000;
/** Prices replaced within one slot are remembered together, which bounds the memory. */
const SLOT_MS = 250;

export const isWithinPct = (value, percent, reference) =>
  Decimal(value)
    .minus(reference)
    .abs()
    .times(100)
    .lte(Decimal(reference).times(percent));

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

/** Whether waiting is not enough for `price` to replace `last`. */
export const needsStaff = (price, last) =>
  !isWithinPct(price, LARGEST_UNAIDED_MOVE_PCT, last);

const stillRecent = (recent, nowMs) =>
  recent.filter(([untilMs]) => nowMs - untilMs < BAND_WINDOW_MS);

const slotOf = timeMs => Math.floor(timeMs / SLOT_MS);

function remember(recent, price, nowMs) {
  const isSameSlot = ([untilMs]) => slotOf(untilMs) >= slotOf(nowMs);
  const prices = recent.filter(isSameSlot).flatMap(([, ...range]) => range);
  const low = Decimal.min(price, ...prices);
  const high = Decimal.max(price, ...prices);
  // A range inside a newer one can no longer decide anything.
  const older = recent.filter(([, from, to]) => low.gt(from) || high.lt(to));
  return [...older, [nowMs, low.toFixed(), high.toFixed()]];
}

/** The standing with `tick` in force. As a `newLevel`, earlier prices no longer bind the next. */
export function putInForce(standing, {price, timeMs}, {nowMs, newLevel}) {
  const {last = price, recent = []} = standing;
  const kept = stillRecent(recent, nowMs);
  const bound = price === last ? kept : remember(kept, last, nowMs);
  return {
    ...standing,
    last: price,
    timeMs: Math.max(timeMs, standing.timeMs ?? 0),
    recent: newLevel ? [] : bound,
    suspect: null,
  };
}

function isOldNews({price, timeMs}, {last, suspect, ownTimeMs}) {
  if (timeMs === ownTimeMs) return Decimal(price).eq(suspect?.price ?? last);
  return timeMs < ownTimeMs;
}

function isInsideBand(price, {last, recent}, {nowMs, bandPct}) {
  if (!last) return true;
  const earlier = stillRecent(recent, nowMs).flatMap(([, ...range]) => range);
  return [Decimal.min(last, ...earlier), Decimal.max(last, ...earlier)].every(
    reference => isWithinPct(price, bandPct, reference),
  );
}

/**
 * What becomes of a `{price, timeMs}`: its `outcome` ('accepted', 'held' or
 * 'ignored') and the pair's `standing` after it. A pair's first standing is `{}`.
 */
export function judgeTick(before, tick, {nowMs, bandPct}) {
  if (isOldNews(tick, before)) return {outcome: 'ignored', standing: before};
  const {price} = tick;
  const standing = {...before, ownTimeMs: tick.timeMs};
  const accept = newLevel => ({
    outcome: 'accepted',
    standing: putInForce(standing, tick, {nowMs, newLevel}),
  });
  if (isInsideBand(price, before, {nowMs, bandPct})) return accept(false);

  const {suspect, last} = before;
  const staysAtLevel = suspect && isWithinPct(price, bandPct, suspect.level);
  const {level, sinceMs} = staysAtLevel
    ? suspect
    : {level: price, sinceMs: nowMs};
  const hasLasted = nowMs - sinceMs >= BAND_WINDOW_MS;
  if (hasLasted && !needsStaff(price, last)) return accept(true);
  return {
    outcome: 'held',
    standing: {...standing, suspect: {price, level, sinceMs}},
  };
}
