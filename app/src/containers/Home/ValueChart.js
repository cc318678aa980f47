import {GAIN_RANGES} from '@exchange/core/gain';
import {Decimal} from '@exchange/core/money';
import {memo, useMemo} from 'react';
import {ActivityIndicator, View, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, Row, Text, Touchable} from '../../components';
import {LineChart} from '../../components/Chart';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {selectIsLive} from '../../store/market';
import {selectHidesBalances} from '../../store/preferences';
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
  useTextScale,
  useTheme,
} from '../../styles';
import {formatDate, formatDay, formatTime} from '../../utils/dates';
import {paidInLine} from './paidInLine';
import {useRangeQuery} from './useRangeQuery';

const ROOM_FOR_ENDS = 360;
const START_FORMATS = {'1D': formatTime, '1W': formatDay, '1M': formatDay};

const nameOf = range => (range === 'ALL' ? 'All' : range);

/** The zeros before the first deposit would flatten everything after it. */
function sinceFunded(points) {
  const first = points.findIndex(({value}) => Decimal(value).gt(0));
  return points.slice(Math.max(first, 0));
}

function endingAt(total, points) {
  if (points.length === 0 || total === null) return points;
  return sinceFunded([
    ...points.slice(0, -1),
    {...points.at(-1), value: total},
  ]);
}

/** What the account really held over a range, ending at the live total. */
export function ValueChart({valuation, range, onRange, onSelect}) {
  const {currency, pairs, total, show} = valuation;
  const styles = useStyles();
  const height = useIsWide() ? 160 : 100;
  const room = useWindowDimensions().width / useTextScale();
  const hidesValues = useSelector(selectHidesBalances);
  const isLive = useVisibleSelector(state =>
    pairs.every(pair => selectIsLive(state, pair)),
  );
  const query = useRangeQuery(useValueHistoryQuery, selectStoredHistory, {
    range,
    currency,
  });
  const {figures, isOffline} = query;
  const points = useMemo(
    () => endingAt(total, figures?.points ?? []),
    [figures, total],
  );
  const hasEnds = room >= ROOM_FOR_ENDS && points.length > 1;
  const formatStart = START_FORMATS[range] ?? formatDate;

  return (
    <View style={styles.chart}>
      {points.length > 0 ? (
        <LineChart
          key={range}
          onBar
          {...{points, currency, height, hidesValues, isLive, onSelect}}
          steps={paidInLine(points, show)}
          formatValue={show}
          label={`Account value chart, ${nameOf(range)}: from ${show(points[0].value)} to ${show(points.at(-1).value)}`}
        />
      ) : (
        <View style={[styles.placeholder, {minHeight: height}]}>
          <NoLine {...query} />
        </View>
      )}
      <Row justify="center" gap={0}>
        {hasEnds && <End>{formatStart(points[0].time)}</End>}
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
    variant="caption"
    weight="regular"
    color="onBarMuted"
    style={useStyles().end}
    {...props}
  />
);

const Ranges = memo(function Ranges({range, onRange}) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Chart range" justify="center" gap={0}>
      {GAIN_RANGES.map(each => (
        <Touchable
          key={each}
          role="radio"
          aria-checked={each === range}
          label={nameOf(each)}
          onPress={() => onRange(each)}
          style={styles.range}>
          <Text
            modest
            variant="label"
            align="center"
            color={each === range ? 'onBar' : 'onBarMuted'}
            style={[styles.rangeName, each === range && styles.chosen]}>
            {nameOf(each)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
});

function NoLine({error, isFetching, isOffline, refetch}) {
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
  chart: {marginTop: space.s},
  placeholder: {alignItems: 'center', justifyContent: 'center'},
  end: {flex: 1},
  range: {
    minWidth: size.target,
    minHeight: size.target,
    justifyContent: 'center',
  },
  rangeName: {
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  chosen: {backgroundColor: colors.barPill},
}));
