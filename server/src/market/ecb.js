import {DAY_MS, HOUR_MS} from '@exchange/core/durations';
import {DECIMAL_PATTERN, Decimal} from '@exchange/core/money';
import {XMLParser} from 'fast-xml-parser';

const TIMEOUT_MS = 15_000;
const REFRESH_AFTER_MS = HOUR_MS;
// Frankfurt's day starts before UTC's, and clocks differ.
const MOST_AHEAD_MS = DAY_MS;
const DATE = /^\d{4}-\d\d-\d\d$/;
const DECIMAL = new RegExp(DECIMAL_PATTERN);

// Attribute values stay text, so no rate passes through a float.
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
  isArray: name => name === 'Cube',
});

/** The pound's rates in a daily or historical ECB file, as `[{date, GBP}]`. */
export function parseEcbRates(xml) {
  const days = parser.parse(xml, true).Envelope?.Cube?.[0]?.Cube ?? [];
  if (days.length === 0) throw new Error('The ECB file holds no rates');
  return days.map(({time: date, Cube: rates = []}) => {
    const GBP = rates.find(({currency}) => currency === 'GBP')?.rate;
    if (!DATE.test(date) || !DECIMAL.test(GBP) || Decimal(GBP).isZero()) {
      throw new Error(`The ECB file has no usable GBP rate for ${date}`);
    }
    return {date, GBP};
  });
}

async function fetchEcbRates(url) {
  const response = await fetch(url, {signal: AbortSignal.timeout(TIMEOUT_MS)});
  if (!response.ok) throw new Error(`The ECB answered ${response.status}`);
  return parseEcbRates(await response.text());
}

/**
 * A job to run often. It asks the ECB once an hour, or on every run until it
 * succeeds; a failure stores nothing, so the last good rate stays in force.
 */
export function createRateRefresher({url, clock, storeRates}) {
  let fetchedAtMs = -Infinity;
  return async () => {
    if (clock.now() - fetchedAtMs < REFRESH_AFTER_MS) return;
    const rates = await fetchEcbRates(url);
    // The latest date wins, so a rate from the future would hide every real one until then.
    const early = rates.find(
      ({date}) => Date.parse(date) > clock.now() + MOST_AHEAD_MS,
    );
    if (early) throw new Error(`The ECB file has a rate for ${early.date}`);
    await storeRates(rates);
    fetchedAtMs = clock.now();
  };
}
