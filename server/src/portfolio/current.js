import {isFiat, pairOf} from '@exchange/core/assets';
import {NOTHING_HELD, costFields} from '@exchange/core/cost';
import {performanceOf} from '@exchange/core/performance';
import {valuePortfolio} from '@exchange/core/portfolio';

function withCosts(balance, holding = NOTHING_HELD) {
  const fields = costFields(holding);
  const {averageCost, realised, fees} = fields.costs.EUR;
  return {
    ...balance,
    averageCost,
    realisedProfit: realised,
    feesPaid: fees,
    ...(!isFiat(balance.asset) && fields),
  };
}

const withPerformance = (balance, currency) =>
  balance.costs
    ? {...balance, performance: performanceOf(balance, currency)}
    : balance;

export function createCurrent({db, ledger, market, figuresOf}) {
  /** Costs are read last, so they are never older than the version that they go out under. */
  async function readBalances(userId) {
    const balances = await ledger.balancesOf(db, userId);
    const {holdings} = await figuresOf(userId);
    return balances.map(balance => withCosts(balance, holdings[balance.asset]));
  }

  /** The user's balances at the latest prices, in their display currency. */
  async function readPortfolio({id, displayCurrency: currency}) {
    const valued = valuePortfolio({
      balances: await readBalances(id),
      eurPriceOf: asset => market.lastPrice(pairOf(asset, 'EUR')),
      gbpRate: market.rate()?.GBP,
      currency,
    });
    return {
      currency,
      ...valued,
      balances: valued.balances.map(each => withPerformance(each, currency)),
      holds: await ledger.holdsOf(db, id),
    };
  }

  return {readBalances, readPortfolio};
}
