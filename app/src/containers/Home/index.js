import {useSelector} from 'react-redux';
import {Notice, Screen} from '../../components';
import {BalancesNotLoaded} from '../../components/BalancesNotLoaded';
import {UnconfirmedEmail} from '../../components/UnconfirmedEmail';
import {useRefresh} from '../../hooks/useRefresh';
import {selectIsOffline} from '../../store/connection';
import {selectHasPortfolio, selectPortfolioError} from '../../store/portfolio';
import {Hero} from './Hero';
import {Overview} from './Overview';

export default function Home() {
  const isLoaded = useSelector(selectHasPortfolio);
  const error = useSelector(selectPortfolioError);
  const isOffline = useSelector(selectIsOffline);
  const refresh = useRefresh();

  return (
    <Screen title="Exchange" eye bell cards hero={<Hero />} {...refresh}>
      {isLoaded && error && !isOffline && (
        <Notice
          tone="warning"
          title="These balances may be out of date"
          action={{label: 'Retry', onPress: refresh.onRefresh}}>
          {error.message}
        </Notice>
      )}
      <UnconfirmedEmail />
      {isLoaded ? <Overview /> : <BalancesNotLoaded />}
    </Screen>
  );
}
