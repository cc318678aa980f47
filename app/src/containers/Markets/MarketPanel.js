import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Row, Text} from '../../components';
import {Freshness} from '../../components/Freshness';
import {selectDisplayCurrency} from '../../store/session';
import {space} from '../../styles';
import {MarketList} from './MarketList';
import {pairsIn} from './listPairs';

/** The market list in the right-hand column of a wide window. */
export default function MarketPanel({search, favouritesOnly}) {
  const currency = useSelector(selectDisplayCurrency);
  return (
    <View style={styles.panel}>
      <Row justify="space-between" style={styles.heading}>
        <Text variant="section" heading>
          {favouritesOnly ? 'Favourites' : 'Markets'}
        </Text>
        <Freshness heading pairs={pairsIn(currency)} />
      </Row>
      <MarketList
        currency={currency}
        filter={favouritesOnly ? 'favourites' : 'all'}
        sort="volume"
        search={search}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1},
  heading: {paddingHorizontal: space.l, paddingTop: space.l},
});
