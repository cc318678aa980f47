import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Row, Text} from '../../components';
import {Freshness} from '../../components/Freshness';
import {selectDisplayCurrency} from '../../store/session';
import {space} from '../../styles';
import {pairsIn} from '../../utils/listPairs';
import {MarketList} from './MarketList';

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
        search={search}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1},
  heading: {paddingHorizontal: space.l, paddingTop: space.l},
});
