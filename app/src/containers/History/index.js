import {ALL_SYMBOLS, CURRENCIES} from '@exchange/core/assets';
import {HeaderButton, HeaderTabs, Screen} from '../../components';
import {KINDS, isKind} from '../../utils/historyKinds';
import {goTo} from '../../utils/navigation';
import {AssetFilter} from './AssetFilter';
import {HistoryList} from './HistoryList';

const TABS = Object.entries(KINDS).map(([value, {label}]) => ({value, label}));

const ORDER_SHORTCUTS = ['BTC', 'ETH', 'ADA'];
const TRANSFER_SHORTCUTS = [...CURRENCIES, 'BTC'];

/** The tab and the filter are route parameters, so links and reloads keep them. */
export default function History({navigation, route: {params = {}}}) {
  const kind = isKind(params.tab) ? params.tab : 'orders';
  const shortcuts = kind === 'orders' ? ORDER_SHORTCUTS : TRANSFER_SHORTCUTS;
  const asset = ALL_SYMBOLS.find(symbol => symbol === params.asset);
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
      <AssetFilter shortcuts={shortcuts} value={asset} onChange={filterBy} />
      <HistoryList
        key={`${kind}/${asset}`}
        kind={kind}
        asset={asset}
        onShowAll={() => filterBy(undefined)}
      />
    </Screen>
  );
}
