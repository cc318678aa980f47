import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  fetchPortfolio,
  selectBalance,
  selectPortfolioError,
} from '../store/portfolio';

const EMPTY = {available: '0', locked: '0'};

/**
 * For showing what an action has left: the balance once the server has told it
 * since this component appeared or `skip` ended, and until then undefined.
 */
export function useFreshBalance(asset, {skip = false} = {}) {
  const dispatch = useDispatch();
  const balance = useSelector(state => selectBalance(state, asset));
  const error = useSelector(selectPortfolioError);
  const [hasAsked, setHasAsked] = useState(false);

  useEffect(() => {
    if (!skip) dispatch(fetchPortfolio()).then(() => setHasAsked(true));
  }, [dispatch, skip]);

  return hasAsked && !error ? (balance ?? EMPTY) : undefined;
}
