import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Notice, Screen} from '../../components';
import {selectIsOffline} from '../../store/connection';
import {pollTickers} from '../../store/market';
import {
  fetchPortfolio,
  selectHasPortfolio,
  selectPortfolioError,
} from '../../store/portfolio';
import {Hero} from './Hero';
import {NotLoaded} from './NotLoaded';
import {Overview} from './Overview';

export default function Home() {
  const dispatch = useDispatch();
  const isLoaded = useSelector(selectHasPortfolio);
  const error = useSelector(selectPortfolioError);
  const isOffline = useSelector(selectIsOffline);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await Promise.allSettled([
      dispatch(fetchPortfolio()),
      dispatch(pollTickers()),
    ]);
    setIsRefreshing(false);
  }

  return (
    <Screen
      title="Exchange"
      eye
      bell
      cards
      hero={<Hero />}
      onRefresh={refresh}
      refreshing={isRefreshing}>
      {isLoaded && error && !isOffline && (
        <Notice
          tone="warning"
          title="These balances may be out of date"
          action={{label: 'Retry', onPress: refresh}}>
          {error.message}
        </Notice>
      )}
      {isLoaded ? <Overview /> : <NotLoaded />}
    </Screen>
  );
}
