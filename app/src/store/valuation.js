import {isFiat, pairOf} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {performanceOf} from '@exchange/core/performance';
import {amountHeld, valuePortfolio} from '@exchange/core/portfolio';
import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {selectRate, selectTickers} from './market';
import {selectBalances} from './portfolio';
import {selectDisplayCurrency} from './session';

const largestFirst = (a, b) =>
  Decimal(b.valueEur ?? -1).comparedTo(a.valueEur ?? -1) ||
  a.asset.localeCompare(b.asset);

/** Each balance's ticker in one currency, so that the ticks of other pairs value nothing again. */
const tickersIn = selectCurrency =>
  createSelector(
    [selectBalances, selectTickers, selectCurrency],
    (balances, tickers, currency) =>
      Object.fromEntries(
        Object.keys(balances).map(asset => [
          asset,
          tickers[pairOf(asset, currency)],
        ]),
      ),
    {memoizeOptions: {resultEqualityCheck: shallowEqual}},
  );

/**
 * The account at the latest prices. `coins` and `cash` are what is held now, largest first.
 * Each coin that was ever held has its `performance` and `ticker` in the display currency.
 */
export const selectValuation = createSelector(
  [
    selectBalances,
    tickersIn(() => 'EUR'),
    tickersIn(selectDisplayCurrency),
    selectRate,
    selectDisplayCurrency,
  ],
  (balances, eurTickers, tickers, rate, currency) => {
    const prices = {
      eurPriceOf: asset => eurTickers[asset]?.last,
      gbpRate: rate?.GBP,
      currency,
    };
    const valued = valuePortfolio({
      balances: Object.values(balances),
      ...prices,
    });
    const everHeld = valued.balances
      .filter(({asset}) => !isFiat(asset))
      .map(coin => ({
        ...coin,
        performance: performanceOf(coin, currency),
        ticker: tickers[coin.asset],
      }));
    const heldOf = some =>
      some.filter(balance => amountHeld(balance).gt(0)).sort(largestFirst);
    const coins = heldOf(everHeld);
    const cash = heldOf(valued.balances.filter(({asset}) => isFiat(asset)));
    const held = [...coins, ...cash];
    const isUnknown = each => each.valueEur === null;
    return {
      ...prices,
      // With nothing priced, a total of zero would look like an empty account.
      total: held.length > 0 && held.every(isUnknown) ? null : valued.total,
      totalEur: valued.totalEur,
      incomplete: valued.incomplete,
      everHeld,
      coins,
      cash,
      /** The pairs whose prices it rests on. */
      pairs: coins.map(({asset}) => pairOf(asset, 'EUR')),
    };
  },
);
