import {splitPair} from '@exchange/core/assets';
import {
  formatPercent,
  formatPrice,
  formatPriceChange,
} from '@exchange/core/format';
import {percentChange} from '@exchange/core/tickers';
import {StyleSheet, View} from 'react-native';
import {AssetIcon, ChangePill, Figure, Row, Tag, Text} from '../../components';
import {Freshness} from '../../components/Freshness';
import {space} from '../../styles';

const PERIODS = {
  '1D': '24h',
  '1W': 'past week',
  '1M': 'past month',
  '1Y': 'past year',
};

/** The last price, and its change since `startPrice` began the range. */
export function PriceHeader({pair, last, startPrice, range, isHoldOnly}) {
  const {asset, currency} = splitPair(pair);
  const price = last ? formatPrice(last, currency) : '–';
  return (
    <Row style={styles.header}>
      <View style={styles.figures}>
        <Row gap={space.s} wrap>
          <Text variant="label" weight="regular" color="muted">
            {asset} / {currency}
          </Text>
          <Freshness heading pairs={[pair]} />
          {isHoldOnly && <Tag label="Hold only" />}
        </Row>
        <Figure variant="total" text={price} />
        <Row gap={space.s} wrap style={styles.change}>
          {last && startPrice && (
            <>
              <Change from={startPrice} to={last} currency={currency} />
              <Text variant="small" color="muted">
                {PERIODS[range]}
              </Text>
            </>
          )}
          <Freshness pairs={[pair]} />
        </Row>
      </View>
      <AssetIcon asset={asset} size={48} />
    </Row>
  );
}

function Change({from, to, currency}) {
  const percent = percentChange(from, to);
  const amount = formatPriceChange(from, to, currency);
  return (
    <ChangePill
      kind="tinted"
      percent={percent}
      text={`${amount} (${formatPercent(percent)})`}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: space.l},
  figures: {flex: 1},
  change: {minHeight: 26},
});
