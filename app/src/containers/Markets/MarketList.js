import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import {Divider, Empty} from '../../components';
import {MarketRow} from '../../components/MarketRow';
import {space} from '../../styles';
import {goTo} from '../../utils/navigation';
import {usePairs} from './usePairs';

// Rows trade places as prices move; the list must not scroll after them.
const STAY_PUT = {disabled: true};

const NOTHING_HERE = {
  favourites: {
    icon: 'star-outline',
    title: 'No favourites yet',
    detail: 'Tap the star beside an asset to keep it here.',
  },
  gainers: {
    icon: 'trending-up',
    title: 'Nothing has risen in the last 24 hours',
  },
  losers: {
    icon: 'trending-down',
    title: 'Nothing has fallen in the last 24 hours',
  },
};

const nothingFound = search => ({
  icon: 'magnify',
  title: `Nothing here matches “${search}”`,
  detail: 'Try a name such as Bitcoin, or a symbol such as BTC.',
});

const openAsset = pair => goTo('AssetDetail', {pair});
const renderRow = ({item}) => (
  <MarketRow pair={item} onPress={openAsset} starred />
);

/** The `header` scrolls away with the rows, which matters when text is large. */
export function MarketList({header, ...choice}) {
  const pairs = usePairs(choice);
  const search = choice.search.trim();
  return (
    <FlashList
      data={pairs}
      keyExtractor={String}
      renderItem={renderRow}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Empty
          {...(search ? nothingFound(search) : NOTHING_HERE[choice.filter])}
        />
      }
      maintainVisibleContentPosition={STAY_PUT}
      contentContainerStyle={styles.rows}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({rows: {paddingHorizontal: space.l}});
