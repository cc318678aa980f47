import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectDisplayCurrency} from '../../store/session';
import {useIsWide} from '../../styles';
import {sortFor} from './choices';
import {NarrowMarkets} from './NarrowMarkets';
import {WideMarkets} from './WideMarkets';

export default function Markets() {
  const displayCurrency = useSelector(selectDisplayCurrency);
  const isWide = useIsWide();
  const [chosen, setChosen] = useState({
    search: '',
    filter: 'all',
    period: '24h',
  });
  // A table has a column for every period.
  const period = isWide ? '24h' : chosen.period;
  const choice = {
    ...chosen,
    period,
    currency: chosen.currency ?? displayCurrency,
    sort: chosen.sort ?? sortFor(chosen.filter, period),
  };
  const choose = changes => setChosen(before => ({...before, ...changes}));
  const Layout = isWide ? WideMarkets : NarrowMarkets;
  return <Layout {...{choice, choose}} />;
}
