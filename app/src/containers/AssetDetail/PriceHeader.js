import {assetOf, splitPair} from '@exchange/core/assets';
import {
  formatPercent,
  formatPrice,
  formatPriceChange,
} from '@exchange/core/format';
import {percentChange} from '@exchange/core/tickers';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AssetIcon, ChangePill, Figure, Row, Tag, Text} from '../../components';
import {Freshness} from '../../components/Freshness';
import {space, useIsWide} from '../../styles';
import {formatDate, formatDayTime} from '../../utils/dates';

const PERIODS = {
  '1H': 'Past hour',
  '1W': 'Past week',
  '1M': 'Past month',
  '1Y': 'Past year',
};

/** The price that a range's change starts from, and words for since when. */
export function startOf(range, series, ticker) {
  // The day's change must be the one that Markets shows.
  if (range === '1D') return {startPrice: ticker?.open24h, period: '24h'};
  if (!series) return {};
  const {time, open} = series.whole;
  const isFull = time === series.startMs && range in PERIODS;
  const since = range === '1H' ? formatDayTime(time) : formatDate(time);
  return {startPrice: open, period: isFull ? PERIODS[range] : `Since ${since}`};
}

const Heading = memo(function Heading({pair}) {
  const {asset, currency} = splitPair(pair);
  return (
    <Row gap={space.s} wrap>
      <Text variant="label" weight="regular" color="muted">
        {asset} / {currency}
      </Text>
      <Freshness heading pairs={[pair]} />
      {!assetOf(asset).tradable && <Tag label="Hold only" />}
    </Row>
  );
});

const Age = memo(function Age({pair}) {
  return <Freshness pairs={[pair]} />;
});

const Coin = memo(AssetIcon);

/** The last price, and its change since `startPrice` began the range. */
export function PriceHeader({pair, last, startPrice, period}) {
  const {asset, currency} = splitPair(pair);
  const isWide = useIsWide();
  const text = last ? formatPrice(last, currency) : '–';
  const change = (
    <Row gap={space.s} wrap style={styles.change} testID="change">
      {last && startPrice && (
        <>
          <Change from={startPrice} to={last} currency={currency} />
          <Text variant="small" color="muted">
            {period}
          </Text>
        </>
      )}
      <Age pair={pair} />
    </Row>
  );
  return (
    <Row gap={space.m} style={isWide ? styles.wide : styles.narrow}>
      <Coin asset={asset} size={48} />
      <View style={styles.figures}>
        <Heading pair={pair} />
        {isWide ? (
          <Row gap={space.m} wrap style={styles.line}>
            <Text variant="total">{text}</Text>
            {change}
          </Row>
        ) : (
          <>
            <Figure variant="total" text={text} />
            {change}
          </>
        )}
      </View>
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
  narrow: {flexDirection: 'row-reverse'},
  // A width of its own, so that a tick never wraps the buttons beside it.
  wide: {flexGrow: 1, flexShrink: 1, flexBasis: 400},
  figures: {flex: 1},
  line: {rowGap: 0},
  change: {minHeight: 26, rowGap: 0, flexShrink: 1},
});
