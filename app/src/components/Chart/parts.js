// Words are views over the drawing, so that they follow the theme and text size.
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {makeVariants, radius, space, useTheme} from '../../styles';
import {Text} from '../Text';

export const TAG_HEIGHT = 20;
const DOT = 9;
const HALO = 18;

export const ChartText = props => (
  <Text
    variant="caption"
    weight="regular"
    color="muted"
    numberOfLines={1}
    modest
    {...props}
  />
);

/** A layer over the whole chart, which neither fingers nor screen readers meet. */
export const Layer = ({children}) => (
  <View aria-hidden style={styles.layer}>
    {children}
  </View>
);

/** A drawing that is cut off at the plot's edges. */
export const Drawing = ({plot, ...props}) => (
  <Svg
    width={plot.width}
    height={plot.height}
    style={styles.drawing}
    {...props}
  />
);

/** Centres its child on the height `y`. */
export const AtHeight = ({y, style, children}) => (
  <View style={[styles.atHeight, {top: y}, style]}>{children}</View>
);

const fillOf = makeVariants(backgroundColor => ({backgroundColor}));

/** A few words on a fill. `fill` and `color` name theme colours. */
export function Pill({fill, color, style, children}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.pill, fillOf(colors[fill]), style]}>
      <ChartText weight="semibold" color={color}>
        {children}
      </ChartText>
    </View>
  );
}

export function Dot({x, y, color, hasHalo}) {
  const place = [{left: x, top: y}, fillOf(color)];
  return (
    <>
      {hasHalo && <View style={[styles.halo, place]} />}
      <View style={[styles.dot, place]} />
    </>
  );
}

const disc = diameter => ({
  position: 'absolute',
  width: diameter,
  height: diameter,
  margin: -diameter / 2,
  borderRadius: radius.pill,
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  drawing: {position: 'absolute', top: 0, left: 0},
  atHeight: {
    position: 'absolute',
    height: 2 * TAG_HEIGHT,
    marginTop: -TAG_HEIGHT,
    justifyContent: 'center',
  },
  pill: {
    minHeight: TAG_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.tag,
  },
  dot: disc(DOT),
  halo: {...disc(HALO), opacity: 0.25},
});
