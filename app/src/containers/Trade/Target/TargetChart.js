import {useRef, useState} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line, Polygon, Polyline} from 'react-native-svg';
import {useDispatch} from 'react-redux';
import {Text} from '../../../components';
import {useCandlesQuery} from '../../../store/charts';
import {LONE_TARGET, targetMoved} from '../../../store/trade';
import {makeStyles, radius, size, space, useTheme} from '../../../styles';

const HEIGHT = 140;
const MARGIN = 12;
const LABELS_WIDTH = 64;
/** So that a wild target does not flatten the line: it pins to the edge instead. */
const FARTHEST_SHARE = 0.3;

// Positions are plain numbers. The price that a drag gives is rounded as a decimal.
function scaleOf(values, market, target) {
  const reach = market * FARTHEST_SHARE;
  const shown = Math.min(Math.max(target, market - reach), market + reach);
  const low = Math.min(...values, shown, market * 0.98);
  const high = Math.max(...values, shown, market * 1.02);
  const perPoint = (high - low) / (HEIGHT - 2 * MARGIN);
  const clamp = y => Math.min(Math.max(y, MARGIN), HEIGHT - MARGIN);
  return {
    yOf: value => clamp(MARGIN + (high - value) / perPoint),
    valueAt: y => high - (clamp(y) - MARGIN) * perPoint,
  };
}

/** The past month, with the target as a line whose tag can be dragged. */
export function TargetChart({pair, market, price}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const [width, setWidth] = useState(0);
  const drag = useRef(null);
  const [heldScale, holdScale] = useState(null);
  const {currentData: candles = []} = useCandlesQuery({pair, range: '1M'});

  const values = [...candles.map(({open}) => open), market].map(Number);
  const target = Number(price ?? market);
  const scale = heldScale ?? scaleOf(values, Number(market), target);
  const end = Math.max(0, width - LABELS_WIDTH);
  const points = values
    .map((value, at) => [
      (at / (values.length - 1 || 1)) * end,
      scale.yOf(value),
    ])
    .join(' ');
  const [nowY, targetY] = [scale.yOf(Number(market)), scale.yOf(target)];

  const handle = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({nativeEvent: {pageY}}) {
      drag.current = targetY - pageY;
      holdScale(scale);
      // Tells Android's scroller to leave this touch alone.
      return true;
    },
    onResponderMove({nativeEvent: {pageY}}) {
      const value = scale.valueAt(drag.current + pageY);
      dispatch(targetMoved({name: LONE_TARGET, price: String(value)}));
    },
    onResponderRelease: () => holdScale(null),
    onResponderTerminate: () => holdScale(null),
  };

  return (
    <View
      aria-hidden
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}>
      <Svg width={width} height={HEIGHT}>
        <Polygon
          points={`${points} ${end},${HEIGHT} 0,${HEIGHT}`}
          fill={colors.link}
          opacity={0.07}
        />
        <Polyline
          points={points}
          fill="none"
          stroke={colors.link}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Circle cx={end} cy={nowY} r={8} fill={colors.link} opacity={0.2} />
        <Circle cx={end} cy={nowY} r={4} fill={colors.link} />
        {price && (
          <Line
            x1={0}
            x2={width}
            y1={targetY}
            y2={targetY}
            stroke={colors.text}
            strokeDasharray={[4, 4]}
          />
        )}
      </Svg>
      <Text {...SMALL} style={[styles.now, {top: nowY - space.s}]}>
        Now
      </Text>
      <Text {...SMALL} style={styles.range}>
        Past month
      </Text>
      {price && (
        <View
          {...handle}
          style={[styles.handle, {top: targetY - size.target / 2}]}>
          <Text {...SMALL} color="card" style={styles.tag}>
            Target
          </Text>
        </View>
      )}
    </View>
  );
}

const SMALL = {
  variant: 'caption',
  color: 'muted',
  allowFontScaling: false,
  selectable: false,
};

const useStyles = makeStyles(({colors}) => ({
  chart: {height: HEIGHT},
  now: {position: 'absolute', right: space.m},
  range: {position: 'absolute', left: space.xs, bottom: 0},
  handle: {
    position: 'absolute',
    right: 0,
    height: size.target,
    justifyContent: 'center',
    cursor: 'pointer',
    touchAction: 'none',
  },
  tag: {
    paddingHorizontal: space.s,
    paddingVertical: space.xxs,
    borderRadius: radius.tag,
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
}));
