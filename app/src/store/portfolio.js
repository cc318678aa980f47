import {createSelector} from '@reduxjs/toolkit';
import {api, follows, learned, refetched} from './api';

const NONE = {};

/** The app values them itself, so a balance keeps its identity while prices move. */
const byAsset = balances =>
  Object.fromEntries(
    balances.map(({value, valueEur, performance, ...balance}) => [
      balance.asset,
      balance,
    ]),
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
      // Entering a deposit's cost changes no balance, but its figures.
      providesTags: follows('balances', 'deposit'),
    }),
  }),
}).endpoints;

/** The first release stored costs in euros only. */
function withCosts(balance) {
  const {averageCost, realisedProfit: realised, feesPaid: fees} = balance;
  const GBP = {averageCost: null, realised: null, fees: null};
  return {costs: {EUR: {averageCost, realised, fees}, GBP}, ...balance};
}

export const keptPortfolio = {
  name: 'portfolio',
  endpoint: portfolio,
  toRecord: balances => ({balances, isLoaded: true}),
  fromRecord: ({balances, isLoaded}) =>
    isLoaded && byAsset(Object.values(balances).map(withCosts)),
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
