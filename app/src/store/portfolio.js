import {isFiat, pairOf} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {dayChange} from '@exchange/core/performance';
import {amountHeld, inCurrency, valuePortfolio} from '@exchange/core/portfolio';
import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {plainError, request} from '../utils/api';
import {defineSlice} from './defineSlice';
import {frameReceived} from './events';
import {selectRate, selectTickers} from './market';
import {selectDisplayCurrency} from './session';

/** Replies and frames overtake each other; the version says which is newer. */
function keepNewer(state, balances) {
  for (const {value, valueEur, ...balance} of balances) {
    const known = state.balances[balance.asset];
    if (!known || balance.version > known.version) {
      state.balances[balance.asset] = balance;
    }
  }
}

export const portfolioSlice = defineSlice({
  name: 'portfolio',
  initialState: {balances: {}, isLoaded: false, error: null},
  cached: ['balances', 'isLoaded'],
  reducers: {
    loaded(state, {payload: balances}) {
      keepNewer(state, balances);
      state.isLoaded = true;
      state.error = null;
    },
    loadFailed(state, {payload: error}) {
      state.error = error;
    },
  },
  extraReducers: builder =>
    builder.addCase(frameReceived('balances'), (state, {payload}) =>
      keepNewer(state, payload.balances),
    ),
});

const {loaded, loadFailed} = portfolioSlice.actions;

/** Never throws: a failure is kept for Home to show. */
export const fetchPortfolio = () => async dispatch => {
  try {
    dispatch(loaded((await request({url: '/portfolio'})).balances));
  } catch (error) {
    if (error.code !== 'signed_out') dispatch(loadFailed(plainError(error)));
  }
};

export const selectBalances = state => state.portfolio.balances;
export const selectBalance = (state, asset) => state.portfolio.balances[asset];
export const selectHasPortfolio = state => state.portfolio.isLoaded;
export const selectPortfolioError = state => state.portfolio.error;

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
    const convert = eur => inCurrency(eur, currency, rate?.GBP);
    const isUnknown = each => each.valueEur === null;
    return {
      ...valued,
      // With nothing priced, a total of zero would look like an empty account.
      total: held.length > 0 && held.every(isUnknown) ? null : valued.total,
      currency,
      gbpRate: rate?.GBP,
      convert,
      coins: held.filter(({asset}) => !isFiat(asset)),
      cash: held.filter(({asset}) => isFiat(asset)),
      day: dayChange(valued, asset => tickers[asset]?.open24h),
    };
  },
);
