import {pairOf} from '@exchange/core/assets';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Divided, Row, Section, SeeAll} from '../../components';
import {LiveMarker} from '../../components/LiveMarker';
import {MarketRow} from '../../components/MarketRow';
import {selectDisplayCurrency} from '../../store/session';
import {goTo, showPair} from '../../utils/navigation';

const POPULAR = ['BTC', 'ETH', 'XRP'];

export function PopularMarkets() {
  const currency = useSelector(selectDisplayCurrency);
  return (
    <Section
      title="Markets"
      aside={
        <Row justify="space-between" style={styles.aside}>
          <LiveMarker />
          <SeeAll what="markets" onPress={() => goTo('Markets')} />
        </Row>
      }>
      <Divided>
        {POPULAR.map(asset => (
          <MarketRow
            key={asset}
            pair={pairOf(asset, currency)}
            onPress={showPair}
          />
        ))}
      </Divided>
    </Section>
  );
}

const styles = StyleSheet.create({aside: {flexGrow: 1}});
