import {StyleSheet} from 'react-native';
import {Divider, Empty} from '../../components';
import {List} from '../../components/List';
import {MarketRow} from '../../components/MarketRow';
import {space} from '../../styles';
import {showPair} from '../../utils/navigation';
import {usePairs} from './usePairs';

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

const renderRow = ({item}) => (
  <MarketRow pair={item} onPress={showPair} starred />
);

/** The `header` scrolls away with the rows, which matters when text is large. */
export function MarketList({header, ...choice}) {
  const pairs = usePairs(choice);
  const search = choice.search.trim();
  return (
    <List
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
      contentContainerStyle={styles.rows}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({rows: {paddingHorizontal: space.l}});
