import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {refetchFollowed} from '../store/api';
import {pollTickers} from '../store/market';
import {fetchPortfolio} from '../store/portfolio';

/** The props that let a Screen be pulled down for the latest balances, prices and activity. */
export function useRefresh() {
  const dispatch = useDispatch();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    const calls = [dispatch(fetchPortfolio()), dispatch(pollTickers())];
    dispatch(refetchFollowed());
    await Promise.allSettled(calls);
    setRefreshing(false);
  }

  return {refreshing, onRefresh};
}
