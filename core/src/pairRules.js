// How an asset's two pairs stand in for each other and keep each other honest.
// `standings` is a Map by pair of what tickRules.js describes, each with an `origin`:
// 'feed', 'derived' from its twin, or 'given' by the sandbox.
import {
  CRYPTO_SYMBOLS,
  CURRENCIES,
  PAIRS,
  pairOf,
  splitPair,
} from './assets.js';
import {DAY_MS} from './durations.js';
import {PRICE_STALE_AFTER_MS} from './limits.js';
import {Decimal, fromEur, roundPrice, toEur} from './money.js';
import {isWithinPct} from './tickRules.js';

const OLDEST_RATE_DAYS = 6;
const DERIVED_DIGITS = 12;
const AGREEMENT_PCT = 1;

/** An asset's pairs, euros first. */
export const pairsOf = asset =>
  CURRENCIES.map(currency => pairOf(asset, currency));

/** The same asset in the other currency. */
export const twinOf = pair =>
  pairsOf(splitPair(pair).asset).find(other => other !== pair);

const isFresh = (timeMs, nowMs) => nowMs - timeMs <= PRICE_STALE_AFTER_MS;

const isUsable = (rate, nowMs) =>
  rate &&
  Math.floor((nowMs - Date.parse(rate.date)) / DAY_MS) <= OLDEST_RATE_DAYS;

/** The `{price, timeMs}` that a pair with no ticks of its own takes from its twin, if it can. */
export function derivedTick(pair, standings, {rate, nowMs}) {
  if (isFresh(standings.get(pair)?.ownTimeMs, nowMs)) return undefined;
  const source = standings.get(twinOf(pair));
  if (!source || source.suspect || source.origin === 'derived')
    return undefined;
  if (!isFresh(source.timeMs, nowMs) || !isUsable(rate, nowMs))
    return undefined;
  const convert = splitPair(pair).currency === 'GBP' ? fromEur : toEur;
  const exact = convert(source.last, 'GBP', rate.GBP);
  const price = roundPrice(
    exact.precision(DERIVED_DIGITS, Decimal.ROUND_HALF_UP),
  );
  return price === '0' ? undefined : {price, timeMs: source.timeMs};
}

/** The pairs whose derived tick is due, since they have just fallen silent or the rate has changed. */
export const pairsToDerive = (standings, circumstances) =>
  PAIRS.filter(pair => {
    const tick = derivedTick(pair, standings, circumstances);
    const {origin, last, suspect} = standings.get(pair) ?? {};
    return tick && (origin !== 'derived' || suspect || last !== tick.price);
  });

function ownDoubt(pair, standings, nowMs) {
  const standing = standings.get(pair);
  if (standing?.suspect) return 'suspect';
  if (!isFresh(standing?.timeMs, nowMs)) return 'stale';
  const isSourceSuspect =
    standing.origin === 'derived' && standings.get(twinOf(pair)).suspect;
  return isSourceSuspect ? 'stale' : undefined;
}

function median(values) {
  const sorted = values.toSorted((a, b) => a.comparedTo(b));
  const middle = (sorted.length - 1) / 2;
  return sorted[Math.floor(middle)].plus(sorted[Math.ceil(middle)]).div(2);
}

/** Why each pair that has no good price has none: 'stale', 'suspect' or 'disagrees', by pair. */
export function doubtsAbout(standings, nowMs) {
  const doubts = new Map(
    PAIRS.map(pair => [pair, ownDoubt(pair, standings, nowMs)]).filter(
      ([, doubt]) => doubt,
    ),
  );
  const compared = CRYPTO_SYMBOLS.map(pairsOf)
    .filter(pairs => pairs.every(pair => !doubts.has(pair)))
    .map(pairs => {
      const [euros, pounds] = pairs.map(pair => standings.get(pair));
      const origins = [euros.origin, pounds.origin];
      const isGiven = origins.includes('given') && !origins.includes('feed');
      return {pairs, isGiven, rate: Decimal(pounds.last).div(euros.last)};
    });
  if (compared.length === 0) return doubts;
  const usualRate = median(compared.map(({rate}) => rate));
  for (const {pairs, isGiven, rate} of compared) {
    if (isGiven || isWithinPct(rate, AGREEMENT_PCT, usualRate)) continue;
    pairs.forEach(pair => doubts.set(pair, 'disagrees'));
  }
  return doubts;
}
