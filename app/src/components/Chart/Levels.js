import {formatPrice} from '@exchange/core/format';
import {least} from 'd3-array';
import {memo, useRef} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {makeStyles, radius, size, space, useTheme} from '../../styles';
import {Slider} from './Slider';
import {Handle} from './gestures';
import {AtHeight, ChartText, Pill} from './parts';
import {roundPrice, widthOfText} from './plot';

const KEY_STEP_PIXELS = 4;
const NAME_PLACES = [0, 0.25, 0.5, 0.75];
const NAME_CLEARANCE = 32;

/** How each kind of level looks: its line's colour and dashes, and its tag. */
const KINDS = {
  cost: {line: 'muted', dashes: '1.5 3', fill: 'well', color: 'text'},
  order: {line: 'link', dashes: '5 4', fill: 'tint', color: 'link'},
  alert: {
    line: 'warning',
    dashes: '2 4',
    fill: 'warningTint',
    color: 'warning',
  },
  target: {line: 'text', dashes: '5 4', fill: 'text', color: 'page'},
  // The latest price has only a tag.
  gain: {fill: 'gain', color: 'page'},
  loss: {fill: 'loss', color: 'page'},
  stale: {fill: 'muted', color: 'page'},
};

const nameOf = ({label, arrow}) => (arrow ? `${arrow} ${label}` : label);

/** Of a few places along its line, the one where a level's name covers least. */
function clearestLeft(plot, points, level) {
  const width = widthOfText(nameOf(level), plot.textScale) + space.s;
  const inTheWay = points
    .filter(({value}) => Math.abs(plot.y(value) - level.nameY) < NAME_CLEARANCE)
    .map(({time}) => plot.x(time));
  return least(
    NAME_PLACES.map(share => share * Math.max(plot.width - width, 0)),
    left => inTheWay.filter(x => x > left - space.s && x < left + width).length,
  );
}

/**
 * Lines across the plot, from `placeLevels`, each with its name and its price.
 * `points` are where the chart is drawn, as `{time, value}`, for the names to avoid.
 */
export const Levels = ({plot, levels, points}) =>
  levels.map(level => (
    <Level
      key={level.id}
      kind={level.kind}
      width={plot.width}
      axisWidth={plot.axisWidth}
      y={level.arrow ? undefined : level.y}
      tag={plot.tagOf(level.price)}
      tagY={level.tagY}
      {...(level.nameY !== undefined && {
        name: nameOf(level),
        nameX: clearestLeft(plot, points, level),
        nameY: level.nameY,
      })}
    />
  ));

/** Its props are all plain values, so that most ticks and pans pass it by. */
const Level = memo(function Level({
  kind,
  width,
  axisWidth,
  y,
  tag,
  tagY,
  name,
  nameX,
  nameY,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {line, dashes, fill, color} = KINDS[kind];
  return (
    <>
      {line && y !== undefined && (
        <Svg width={width} height={2} style={[styles.line, {top: y - 1}]}>
          <Path
            d={`M0 1h${width}`}
            stroke={colors[line]}
            strokeWidth={1.25}
            strokeDasharray={dashes}
          />
        </Svg>
      )}
      {name && (
        <AtHeight y={nameY} style={{left: nameX}}>
          <ChartText weight="semibold" color={line} style={styles.name}>
            {name}
          </ChartText>
        </AtHeight>
      )}
      <AtHeight y={tagY} style={{right: 0, width: axisWidth - space.xs}}>
        <Pill fill={fill} color={color} style={styles.tag}>
          {tag}
        </Pill>
      </AtHeight>
    </>
  );
});

/** The grip of a level that has `onMove(price)`, for a finger, a mouse or the arrow keys. */
export function LevelGrip({plot, level, currency, onHold}) {
  const styles = useStyles();
  const {label, price, y, onMove} = level;
  const grippedAt = useRef(y);
  const lowest = Math.min(plot.valueHeight, plot.y(0) - 1);
  const moveTo = height =>
    onMove(roundPrice(plot.y.invert(Math.min(Math.max(height, 0), lowest))));
  return (
    <View style={[styles.grip, {top: y}]}>
      <Handle
        onStart={() => {
          grippedAt.current = y;
          onHold(true);
        }}
        onDrag={distance => moveTo(grippedAt.current + distance)}
        onEnd={() => onHold(false)}>
        <Slider
          label={label}
          value={Number(price)}
          bounds={plot.y.domain()}
          text={formatPrice(price, currency)}
          onStep={steps => moveTo(y - steps * KEY_STEP_PIXELS)}
          style={[styles.slider, {paddingRight: plot.axisWidth + space.s}]}>
          <Pill fill="card" color="text" style={styles.outlined}>
            {nameOf(level)}
          </Pill>
        </Slider>
      </Handle>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  name: {
    paddingHorizontal: space.xxs,
    borderRadius: radius.tag,
    backgroundColor: colors.veil,
  },
  line: {position: 'absolute', left: 0},
  tag: {paddingHorizontal: 0},
  grip: {position: 'absolute', right: 0, marginTop: -size.target / 2},
  slider: {height: size.target, justifyContent: 'center'},
  outlined: {borderWidth: 1, borderColor: colors.text},
}));
