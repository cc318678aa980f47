import {FIAT, assetOf, splitPair} from '@exchange/core/assets';
import {formatPrice} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Empty, ErrorState, Loading} from '../../components';
import {LineChart} from '../../components/LineChart';
import {useIsWide} from '../../styles';

const SMALLEST_HEIGHT = 180;

/** Grid lines fall on round prices, whose ".00" would only take up room. */
function formatGridPrice(value, currency) {
  if (Decimal(value).isZero()) return `${FIAT[currency].sign}0`;
  return formatPrice(value, currency).replace(/(\d,\d{3})\.00$/, '$1');
}

/** The line, or why there is none, always at one height. */
export function PriceChart({pair, range, points, query, isLive}) {
  const height = Math.max(
    SMALLEST_HEIGHT,
    Math.round(useWindowDimensions().height * (useIsWide() ? 0.36 : 0.3)),
  );
  const {asset, currency} = splitPair(pair);
  const format = value => formatPrice(value, currency);

  if (points?.length > 0) {
    const [from, to] = [points[0], points.at(-1)].map(p => format(p.value));
    return (
      <LineChart
        key={range}
        points={points}
        range={range}
        height={height}
        isLive={isLive}
        formatValue={format}
        formatAxisValue={value => formatGridPrice(value, currency)}
        label={`${assetOf(asset).name} price chart, ${range}: from ${from} to ${to}`}
      />
    );
  }
  return (
    <View style={[styles.placeholder, {minHeight: height}]}>
      <NoLine isEmpty={Boolean(points)} query={query} />
    </View>
  );
}

function NoLine({isEmpty, query: {error, isFetching, refetch}}) {
  if (isEmpty) {
    return (
      <Empty
        icon="chart-line"
        title="No price history yet"
        detail="The chart fills in as prices arrive."
      />
    );
  }
  if (error && !isFetching)
    return <ErrorState error={error} onRetry={refetch} />;
  return <Loading />;
}

const styles = StyleSheet.create({placeholder: {justifyContent: 'center'}});
