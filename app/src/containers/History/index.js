import {ALL_SYMBOLS, CURRENCIES, TRADABLE_ASSETS} from '@exchange/core/assets';
import {HeaderButton, HeaderTabs, Screen} from '../../components';
import {KINDS, isKind} from '../../utils/historyKinds';
import {goTo} from '../../utils/navigation';
import {AssetFilter} from './AssetFilter';
import {HistoryList} from './HistoryList';

const TABS = Object.entries(KINDS).map(([value, {label}]) => ({value, label}));

const ORDER_FILTER = {
  symbols: TRADABLE_ASSETS.map(({symbol}) => symbol),
  shortcuts: ['BTC', 'ETH', 'ADA'],
};
const TRANSFER_FILTER = {
  symbols: ALL_SYMBOLS,
  shortcuts: [...CURRENCIES, 'BTC'],
};

/** The tab and the filter are route parameters, so links and reloads keep them. */
export default function History({navigation, route: {params = {}}}) {
  const kind = isKind(params.tab) ? params.tab : 'orders';
  const filter = kind === 'orders' ? ORDER_FILTER : TRANSFER_FILTER;
  const asset = filter.symbols.find(symbol => symbol === params.asset);
  const filterBy = symbol => navigation.setParams({asset: symbol});

  return (
    <Screen
      bell
      title="History"
      scroll={false}
      padded={false}
      actions={
        <HeaderButton
          icon="file-download-outline"
          label="Statement"
          onPress={() => goTo('Statement')}
        />
      }
      header={
        <HeaderTabs
          label="Kind of history"
          options={TABS}
          value={kind}
          onChange={tab => navigation.setParams({tab})}
        />
      }>
      <AssetFilter {...filter} value={asset} onChange={filterBy} />
      <HistoryList
        key={`${kind}/${asset}`}
        kind={kind}
        asset={asset}
        onShowAll={() => filterBy(undefined)}
      />
    </Screen>
  );
}
