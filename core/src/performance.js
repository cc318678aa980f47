import {Decimal, roundFiat, roundPrice, sum} from './money.js';
import {amountHeld} from './portfolio.js';
import {TRADING_FEE_RATE} from './pricing.js';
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

/** `{cost, amount, percent}` over those of these performances that have a profit; null if none has. */
export function returnOn(performances) {
  const known = performances.filter(({unrealised}) => unrealised !== null);
  if (known.length === 0) return null;
  const cost = sum(known.map(each => each.cost));
  const amount = sum(known.map(each => each.unrealised));
  return {
    cost: roundFiat(cost),
    amount: roundFiat(amount),
    // Coins that cost nothing have no percentage.
    percent: cost.isZero() ? null : percentChange(cost, cost.plus(amount)),
  };
}

/** The price at which selling, less its fee, brings back what the coins cost. */
export const breakEvenPrice = averageCost =>
  roundPrice(Decimal(averageCost).div(Decimal(1).minus(TRADING_FEE_RATE)));
