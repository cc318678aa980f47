import {formatPrice} from '@exchange/core/format';
import {least} from 'd3-array';
import {memo, useRef} from 'react';
import {View} from 'react-native';
import {Line} from 'react-native-svg';
import {makeStyles, radius, size, space, useTheme} from '../../styles';
import {Slider} from './Slider';
import {Handle} from './gestures';
import {AtHeight, AxisTag, ChartText, Drawing, Pill, TAG_HEIGHT} from './parts';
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

/**
 * Lines across the plot, from `placeLevels`, each with its name and its price.
 * `points` are where the chart is drawn, as `{time, value}`, for the names to avoid.
 */
export const Levels = ({plot, levels, points}) =>
  levels.map(({id, kind, price, label, arrow, y, tagY, onMove}) => (
    <Level
      key={id}
      {...{plot, points, kind, price, arrow, y, tagY}}
      label={onMove ? undefined : label}
    />
  ));

/** Of a few places along the height `y`, the one where `label` covers least. */
function clearestLeft(plot, points, label, y) {
  const width = widthOfText(label, plot.textScale) + space.s;
  const inTheWay = points
    .filter(({value}) => Math.abs(plot.y(value) - y) < NAME_CLEARANCE)
    .map(({time}) => plot.x(time));
  return least(
    NAME_PLACES.map(share => share * Math.max(plot.width - width, 0)),
    left => inTheWay.filter(x => x > left - space.s && x < left + width).length,
  );
}

const Level = memo(function Level({
  plot,
  points,
  kind,
  price,
  label,
  arrow,
  y,
  tagY,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {line, dashes, fill, color} = KINDS[kind];
  const lift = arrow || tagY < TAG_HEIGHT ? 0 : TAG_HEIGHT / 2;
  const nameY = tagY - lift * plot.textScale;
  return (
    <>
      {line && !arrow && (
        <Drawing plot={plot}>
          <Line
            x2={plot.width}
            y1={y}
            y2={y}
            stroke={colors[line]}
            strokeWidth={1.25}
            strokeDasharray={dashes}
          />
        </Drawing>
      )}
      {label && (
        <AtHeight
          y={nameY}
          style={{left: clearestLeft(plot, points, label, nameY)}}>
          <ChartText weight="semibold" color={line} style={styles.name}>
            {arrow ? `${arrow} ${label}` : label}
          </ChartText>
        </AtHeight>
      )}
      <AxisTag plot={plot} y={tagY} fill={fill} color={color}>
        {plot.tagOf(price)}
      </AxisTag>
    </>
  );
});

/** The grip of a level that has `onMove(price)`, for a finger, a mouse or the arrow keys. */
export function LevelGrip({plot, level, currency, onHold}) {
  const styles = useStyles();
  const {label, arrow, price, y, onMove} = level;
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
            {arrow ? `${arrow} ${label}` : label}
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
  grip: {position: 'absolute', right: 0, marginTop: -size.target / 2},
  slider: {height: size.target, justifyContent: 'center'},
  outlined: {borderWidth: 1, borderColor: colors.text},
}));
