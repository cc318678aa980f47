import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from '../../components';
import {List} from '../../components/List';
import {MarketRow} from '../../components/MarketRow';
import {usePairs} from '../../hooks/usePairs';
import {space} from '../../styles';
import {showPair} from '../../utils/navigation';
import {NoPairs} from './NoPairs';

/** The `header` scrolls away with the rows, which matters when text is large. */
export function MarketList({header, onClear, ...choice}) {
  const {pairs, statistics} = usePairs(choice);
  const {period} = choice;
  const renderRow = useCallback(
    ({item: pair}) => (
      <MarketRow
        starred
        {...{pair, period}}
        statistics={period && statistics?.[pair]}
        onPress={showPair}
      />
    ),
    [period, statistics],
  );
  return (
    <List
      data={pairs}
      keyExtractor={String}
      renderItem={renderRow}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoPairs {...choice} onClear={onClear} />}
      contentContainerStyle={styles.rows}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({rows: {paddingHorizontal: space.l}});
