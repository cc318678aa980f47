import {CHART_RANGES} from '@exchange/core/candles';
import {Decimal} from '@exchange/core/money';
import {memo, useMemo} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, Row, Text, Touchable} from '../../components';
import {LineChart} from '../../components/LineChart';
import {describeTime} from '../../components/LineChart/geometry';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {selectIsOffline} from '../../store/connection';
import {selectIsLive} from '../../store/market';
import {
  selectStoredHistory,
  useValueHistoryQuery,
} from '../../store/valueHistory';
import {
  makeStyles,
  radius,
  size,
  space,
  useIsWide,
  useTheme,
} from '../../styles';

const REFRESH_MS = 60_000;

/** The zeros before the first deposit would flatten everything after it. */
function sinceFunded(points) {
  const first = points.findIndex(({value}) => Decimal(value).gt(0));
  return points.slice(Math.max(first, 0));
}

/** What the account really held over a range, ending at the live total. */
export function ValueChart({valuation, range, onRange, onSelect}) {
  const {currency, pairs, total, show} = valuation;
  const styles = useStyles();
  const isWide = useIsWide();
  const height = isWide ? 120 : 60;
  const isLive = useVisibleSelector(state =>
    pairs.every(pair => selectIsLive(state, pair)),
  );
  const isOffline = useSelector(selectIsOffline);
  const query = useValueHistoryQuery(
    {range, currency},
    {pollingInterval: isOffline ? 0 : REFRESH_MS},
  );
  const stored = useSelector(state => selectStoredHistory(state, range));
  const history = query.currentData ?? (isOffline ? stored : null);
  const points = useMemo(() => {
    if (history?.currency !== currency) return null;
    const last = history.points.at(-1);
    if (!last || total === null) return history.points;
    return sinceFunded([
      ...history.points.slice(0, -1),
      {...last, value: total},
    ]);
  }, [history, currency, total]);

  const hasEnds = isWide && points?.length > 1;

  return (
    <View>
      {points?.length > 0 ? (
        <View style={styles.bleed}>
          <LineChart
            key={range}
            onBar
            {...{points, range, height, isLive, onSelect}}
            label={`Account value chart, ${range}: from ${show(points[0].value)} to ${show(points.at(-1).value)}`}
          />
        </View>
      ) : (
        <View style={[styles.placeholder, {minHeight: height}]}>
          <NoLine query={query} isOffline={isOffline} />
        </View>
      )}
      <Row justify="center">
        {hasEnds && <End>{describeTime(range, points[0].time)}</End>}
        <Ranges range={range} onRange={onRange} />
        {hasEnds && (
          <End align="right">{isLive && !isOffline ? 'Now' : ''}</End>
        )}
      </Row>
    </View>
  );
}

const End = props => (
  <Text
    variant="small"
    color="onBarMuted"
    modest
    style={{flex: 1}}
    {...props}
  />
);

const Ranges = memo(function Ranges({range, onRange}) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Chart range" justify="center">
      {Object.keys(CHART_RANGES).map(name => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === range}
          label={name}
          onPress={() => onRange(name)}
          style={styles.range}>
          <Text
            variant="label"
            color={name === range ? 'onBar' : 'onBarMuted'}
            style={[styles.rangeName, name === range && styles.chosen]}>
            {name}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
});

function NoLine({query: {error, isFetching, refetch}, isOffline}) {
  const {colors} = useTheme();
  if (isFetching) {
    return <ActivityIndicator aria-label="Loading" color={colors.onBar} />;
  }
  if (error && !isOffline) {
    return (
      <Button kind="heroTinted" label="Reload the chart" onPress={refetch} />
    );
  }
  return (
    <Text variant="small" color="onBarMuted">
      {isOffline ? 'The chart needs a connection.' : 'No history to show yet.'}
    </Text>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bleed: {marginHorizontal: -space.l},
  placeholder: {alignItems: 'center', justifyContent: 'center'},
  range: {minHeight: size.target, justifyContent: 'center'},
  rangeName: {
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  chosen: {backgroundColor: colors.barPill},
}));
