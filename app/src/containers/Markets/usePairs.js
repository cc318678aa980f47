import {createSelector} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {selectFavourites} from '../../store/userChanges';
import {selectTickers} from '../../store/market';
import {listPairs} from './listPairs';

/** The list's pairs. A tick changes the array only if it changes their order. */
export function usePairs({currency, filter, sort, search}) {
  const favourites = useSelector(selectFavourites);
  const selectPairs = useMemo(
    () =>
      createSelector(
        selectTickers,
        tickers =>
          listPairs(tickers, {currency, filter, sort, search, favourites}),
        {memoizeOptions: {resultEqualityCheck: shallowEqual}},
      ),
    [currency, filter, sort, search, favourites],
  );
  return useVisibleSelector(selectPairs);
}
