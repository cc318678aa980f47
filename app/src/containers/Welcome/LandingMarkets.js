import {ASSETS} from '@exchange/core/assets';
import {StyleSheet} from 'react-native';
import {CurrencyChoice, Row, Section, Text} from '../../components';
import {Freshness} from '../../components/Freshness';
import {MarketTable} from '../../components/MarketTable';
import {usePairs} from '../../hooks/usePairs';
import {space} from '../../styles';

const COLUMNS = ['name', 'price', '24h', 'day', 'buy'];
const MARGINS = 2 * (space.l + space.s);
const HOLD_ONLY = ASSETS.filter(({tradable}) => !tradable).map(
  ({symbol}) => symbol,
);

export function LandingMarkets({currency, onCurrency, width}) {
  const {pairs, statistics} = usePairs({currency, filter: 'tradable'});
  return (
    <Section style={[styles.card, {width}]}>
      <Row gap={space.m} wrap style={styles.inset}>
        <Text variant="title" heading>
          Markets
        </Text>
        <Freshness heading pairs={pairs} />
        <CurrencyChoice
          label="Prices in"
          value={currency}
          onChange={onCurrency}
          style={styles.choice}
        />
      </Row>
      <MarketTable
        {...{pairs, statistics}}
        columns={COLUMNS}
        room={width - MARGINS}
      />
      <Text variant="small" color="muted" style={styles.inset}>
        {`You can also hold ${HOLD_ONLY.join(', ')} here, but not buy or sell it.`}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xxs},
  inset: {paddingHorizontal: space.s},
  choice: {marginLeft: 'auto'},
});
