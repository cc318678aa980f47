import {isFiat} from './assets.js';
import {Decimal, roundFiat, sum} from './money.js';
import {amountHeld} from './portfolio.js';
import {percentChange} from './tickers.js';

/** A valued coin balance's figures in `currency`. Without a cost or a price, the profit is null. */
export function performanceOf(balance, currency) {
  const {averageCost, realised, fees} = balance.costs[currency];
  const held = amountHeld(balance);
  const isKnown = averageCost !== null || held.isZero();
  const cost = isKnown ? roundFiat(held.times(averageCost ?? 0)) : null;
  const unrealised =
    isKnown && balance.value !== null
      ? roundFiat(Decimal(balance.value).minus(cost))
      : null;
  return {currency, cost, averageCost, unrealised, realised, fees};
}

const movement = (from, to) => ({
  from: roundFiat(from),
  amount: roundFiat(Decimal(to).minus(from)),
  percent: percentChange(from, to),
});

/**
 * What valued balances are worth over what they cost, in euros:
 * `{from, amount, percent}`, or null when none has both a cost and a price.
 */
export function unrealisedProfit(balances) {
  const known = balances.filter(
    balance =>
      !isFiat(balance.asset) &&
      balance.averageCost !== null &&
      balance.valueEur !== null &&
      amountHeld(balance).gt(0),
  );
  if (known.length === 0) return null;
  const costOf = each => roundFiat(amountHeld(each).times(each.averageCost));
  return movement(
    sum(known.map(costOf)),
    sum(known.map(({valueEur}) => valueEur)),
  );
}

/**
 * How prices have moved what is held now, in euros, so that a deposit is not
 * mistaken for a gain. `eurOpenOf(asset)` is the price 24 hours ago.
 */
export function dayChange({balances, totalEur}, eurOpenOf) {
  const valueBefore = balance => {
    const open = !isFiat(balance.asset) && eurOpenOf(balance.asset);
    return open
      ? roundFiat(amountHeld(balance).times(open))
      : (balance.valueEur ?? 0);
  };
  return movement(sum(balances.map(valueBefore)), totalEur);
}
