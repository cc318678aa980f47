import {isFiat, pairOf} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {dayChange} from '@exchange/core/performance';
import {amountHeld, inCurrency, valuePortfolio} from '@exchange/core/portfolio';
import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {api, follows, learned, refetched} from './api';
import {selectRate, selectTickers} from './market';
import {selectDisplayCurrency} from './session';

const NONE = {};

/** The app values them itself, so a balance keeps its identity while prices move. */
const byAsset = balances =>
  Object.fromEntries(
    balances.map(({value, valueEur, ...balance}) => [balance.asset, balance]),
  );

const {portfolio} = api.injectEndpoints({
  endpoints: build => ({
    portfolio: build.query({
      query: () => '/portfolio',
      transformResponse: ({balances, holds}) =>
        byAsset(
          balances.map(balance => ({
            ...balance,
            holds: holds.filter(({asset}) => asset === balance.asset),
          })),
        ),
      // Its figures depend on the user's display currency.
      providesTags: follows('balances', 'user'),
    }),
  }),
}).endpoints;

export const keptPortfolio = {
  name: 'portfolio',
  endpoint: portfolio,
  toRecord: balances => ({balances, isLoaded: true}),
  fromRecord: ({balances, isLoaded}) => isLoaded && balances,
};

const selectQuery = portfolio.select();

/** Never throws: a failure is kept for Home to show. */
export const fetchPortfolio = () => refetched('portfolio', 'balances');

/**
 * Shows a frame's balances, unless a reply has overtaken it. Only a reply may
 * go back to a lower version, as it does after a restore from a backup.
 */
export const balancesArrived = balances => (dispatch, getState) => {
  const known = selectQuery(getState()).data;
  if (!known) return;
  const newer = balances
    .filter(({asset, version}) => version > (known[asset]?.version ?? -1))
    .map(balance => ({...known[balance.asset], ...balance}));
  dispatch(learned('portfolio', {...known, ...byAsset(newer)}));
};

export const selectBalances = state => selectQuery(state).data ?? NONE;
export const selectBalance = (state, asset) => selectBalances(state)[asset];
export const selectHasPortfolio = state => Boolean(selectQuery(state).data);
export const selectPortfolioError = state => selectQuery(state).error;

/** What is set aside, and what for: `[{reason, reference, asset, amount}]`. */
export const selectHolds = createSelector([selectBalances], balances =>
  Object.values(balances).flatMap(({holds = []}) => holds),
);

/** Undefined until the portfolio is known. */
export const selectAvailable = (state, symbol) =>
  selectHasPortfolio(state)
    ? (selectBalance(state, symbol)?.available ?? '0')
    : undefined;

const largestFirst = (a, b) =>
  Decimal(b.valueEur ?? -1).comparedTo(a.valueEur ?? -1) ||
  a.asset.localeCompare(b.asset);

/** The euro ticker of each balance, so that the ticks of other pairs value nothing again. */
const selectEurTickers = createSelector(
  [selectBalances, selectTickers],
  (balances, tickers) =>
    Object.fromEntries(
      Object.keys(balances).map(asset => [
        asset,
        tickers[pairOf(asset, 'EUR')],
      ]),
    ),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/**
 * The account at the latest prices. `coins` and `cash` are what is held now,
 * and `convert` turns euros into the display currency, or null without a rate.
 */
export const selectValuation = createSelector(
  [selectBalances, selectEurTickers, selectRate, selectDisplayCurrency],
  (balances, tickers, rate, currency) => {
    const valued = valuePortfolio({
      balances: Object.values(balances),
      eurPriceOf: asset => tickers[asset]?.last,
      gbpRate: rate?.GBP,
      currency,
    });
    const held = valued.balances
      .filter(balance => amountHeld(balance).gt(0))
      .sort(largestFirst);
    const coins = held.filter(({asset}) => !isFiat(asset));
    const convert = eur => inCurrency(eur, currency, rate?.GBP);
    const isUnknown = each => each.valueEur === null;
    return {
      ...valued,
      // With nothing priced, a total of zero would look like an empty account.
      total: held.length > 0 && held.every(isUnknown) ? null : valued.total,
      currency,
      gbpRate: rate?.GBP,
      convert,
      coins,
      /** The pairs whose prices it rests on. */
      pairs: coins.map(({asset}) => pairOf(asset, 'EUR')),
      cash: held.filter(({asset}) => isFiat(asset)),
      day: dayChange(valued, asset => tickers[asset]?.open24h),
    };
  },
);
