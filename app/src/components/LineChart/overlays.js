// Drawn as views over the plot, so that text follows the theme and font scale.
import {useState} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, space} from '../../styles';
import {Text} from '../Text';

const DOT = 10;
const HALO = 20;
const TIME_LABEL_WIDTH = 64;
const LARGEST_AXIS_SCALE = 1.3;

const AxisText = props => (
  <Text
    variant="caption"
    weight="regular"
    color="muted"
    numberOfLines={1}
    maxFontSizeMultiplier={LARGEST_AXIS_SCALE}
    {...props}
  />
);

export function GridLine({y, width, text}) {
  const styles = useStyles();
  return (
    <View style={[styles.gridRow, {top: y}]}>
      <View style={[styles.gridLine, {width}]} />
      <AxisText style={styles.gridText}>{text}</AxisText>
    </View>
  );
}

export function TimeLabel({x, text}) {
  const styles = useStyles();
  return (
    <AxisText align="center" style={[styles.timeLabel, {left: x}]}>
      {text}
    </AxisText>
  );
}

export function Dot({x, y, color, hasHalo}) {
  const styles = useStyles();
  const place = {left: x, top: y, backgroundColor: color};
  return (
    <>
      {hasHalo && <View style={[styles.halo, place]} />}
      <View style={[styles.dot, place]} />
    </>
  );
}

export function Crosshair({x, height, color}) {
  const styles = useStyles();
  return (
    <View
      style={[styles.crosshair, {left: x, height, backgroundColor: color}]}
    />
  );
}

/** Centred on `x` as far as the chart's `width` allows. */
export function Tooltip({x, width, title, detail}) {
  const styles = useStyles();
  const [ownWidth, setOwnWidth] = useState(0);
  const furthest = width - ownWidth - space.s;
  const left = Math.max(space.s, Math.min(x - ownWidth / 2, furthest));
  return (
    <View
      onLayout={({nativeEvent}) => setOwnWidth(nativeEvent.layout.width)}
      style={[styles.tooltip, {left, opacity: ownWidth ? 1 : 0}]}>
      <Text variant="label" weight="bold" color="page" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" weight="regular" color="page" numberOfLines={1}>
        {detail}
      </Text>
    </View>
  );
}

const disc = diameter => ({
  position: 'absolute',
  width: diameter,
  height: diameter,
  margin: -diameter / 2,
  borderRadius: radius.pill,
});

const useStyles = makeStyles(({colors}) => ({
  gridRow: {position: 'absolute', left: 0, right: 0},
  gridLine: {height: 1, backgroundColor: colors.hairline, opacity: 0.7},
  gridText: {position: 'absolute', right: space.l, top: -space.s},
  timeLabel: {
    position: 'absolute',
    bottom: 0,
    width: TIME_LABEL_WIDTH,
    marginLeft: -TIME_LABEL_WIDTH / 2,
  },
  dot: disc(DOT),
  halo: {...disc(HALO), opacity: 0.25},
  crosshair: {position: 'absolute', top: 0, width: 1, opacity: 0.6},
  tooltip: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.text,
  },
}));
