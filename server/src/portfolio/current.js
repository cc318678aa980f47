import {pairOf} from '@exchange/core/assets';
import {NOTHING_HELD} from '@exchange/core/cost';
import {roundFiat} from '@exchange/core/money';
import {valuePortfolio} from '@exchange/core/portfolio';
import {createCosts} from './costs.js';

const withCost = (balance, {EUR} = NOTHING_HELD) => ({
  ...balance,
  averageCost: EUR.averageCost,
  realisedProfit: roundFiat(EUR.realised),
  feesPaid: roundFiat(EUR.fees),
});

export function createCurrent({db, ledger, market}) {
  const costsOf = createCosts({db, ledger});

  /** Costs are read last, so they are never older than the version that they go out under. */
  async function readBalances(userId) {
    const balances = await ledger.balancesOf(db, userId);
    const costs = await costsOf(userId);
    return balances.map(balance => withCost(balance, costs[balance.asset]));
  }

  /** The user's balances at the latest prices, in their display currency. */
  async function readPortfolio({id, displayCurrency: currency}) {
    const valued = valuePortfolio({
      balances: await readBalances(id),
      eurPriceOf: asset => market.lastPrice(pairOf(asset, 'EUR')),
      gbpRate: market.rate()?.GBP,
      currency,
    });
    return {currency, ...valued, holds: await ledger.holdsOf(db, id)};
  }

  return {readBalances, readPortfolio};
}
