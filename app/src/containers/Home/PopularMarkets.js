import {pairOf} from '@exchange/core/assets';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Divided, Row, Section, SeeAll} from '../../components';
import {Freshness} from '../../components/Freshness';
import {MarketRow} from '../../components/MarketRow';
import {selectDisplayCurrency} from '../../store/session';
import {goTo, showPair} from '../../utils/navigation';

const POPULAR = ['BTC', 'ETH', 'XRP'];

export function PopularMarkets() {
  const currency = useSelector(selectDisplayCurrency);
  const pairs = POPULAR.map(asset => pairOf(asset, currency));
  return (
    <Section
      title="Markets"
      aside={
        <Row justify="space-between" style={styles.aside}>
          <Freshness heading pairs={pairs} />
          <SeeAll what="markets" onPress={() => goTo('Markets')} />
        </Row>
      }>
      <Divided>
        {pairs.map(pair => (
          <MarketRow key={pair} pair={pair} onPress={showPair} />
        ))}
      </Divided>
    </Section>
  );
}

const styles = StyleSheet.create({aside: {flexGrow: 1}});
