import {createSelector} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {useStatisticsQuery} from '../store/charts';
import {selectTickers} from '../store/market';
import {selectBalances} from '../store/portfolio';
import {selectFavourites} from '../store/userChanges';
import {MOST_TRADED, listPairs} from '../utils/listPairs';
import {useVisibleSelector} from './useVisibleSelector';

const STATISTICS_EVERY_MS = 60_000;

/** A list's `pairs`, and their `statistics` by pair. A tick changes the array only if it changes their order. */
export function usePairs({
  currency,
  filter = 'all',
  period = '24h',
  sort: {by, isRising} = MOST_TRADED,
  search = '',
}) {
  const {statistics} = useStatisticsQuery(currency, {
    pollingInterval: STATISTICS_EVERY_MS,
    selectFromResult: ({currentData}) => ({statistics: currentData}),
  });
  const selectPairs = useMemo(
    () =>
      createSelector(
        [selectTickers, selectBalances, selectFavourites],
        (tickers, balances, favourites) =>
          listPairs(
            {tickers, statistics, balances, favourites},
            {currency, filter, period, search, sort: {by, isRising}},
          ),
        {memoizeOptions: {resultEqualityCheck: shallowEqual}},
      ),
    [currency, filter, period, by, isRising, search, statistics],
  );
  return {pairs: useVisibleSelector(selectPairs), statistics};
}
