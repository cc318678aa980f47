import {createTaxReport} from '../../src/tax/report.js';

export const TIME_ZONE = 'Europe/Berlin';

const inBoth = sum => ({EUR: String(sum), GBP: String(sum)});

/** A movement of BTC at a moment, or at noon on a day, with the same sums in both currencies. */
const movement = (kind, time, amount, more) => ({
  kind,
  time: time.includes('T') ? time : `${time}T12:00:00Z`,
  asset: 'BTC',
  amount: String(amount),
  reference: `${kind} ${time}`,
  ...more,
});

const trade =
  kind =>
  (time, amount, value, fee = 0) =>
    movement(kind, time, amount, {value: inBoth(value), fee: inBoth(fee)});

export const buy = trade('buy');
export const sell = trade('sell');
export const withdrawal = (time, amount) =>
  movement('withdrawal', time, amount);
export const deposit = (time, amount, cost, acquiredAt) =>
  movement('deposit', time, amount, {
    value: inBoth(777),
    ...(cost !== undefined && {cost: inBoth(cost), acquiredAt}),
  });

export function reportOf(method, year, movements, options) {
  const report = createTaxReport({
    method,
    year,
    timeZone: TIME_ZONE,
    nowMs: Date.parse('2040-01-01'),
    ...options,
  });
  report.add(movements);
  return report.finish();
}
