import {formatPrice} from '@exchange/core/format';
import {useRef} from 'react';
import {View} from 'react-native';
import {Line} from 'react-native-svg';
import {makeStyles, size, space, useTheme} from '../../styles';
import {Slider} from './Slider';
import {Handle} from './gestures';
import {AtHeight, AxisTag, ChartText, Drawing, Pill, TAG_HEIGHT} from './parts';
import {roundPrice} from './plot';

const KEY_STEP_PIXELS = 4;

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
};

/** Lines across the plot, from `placeLevels`, each with its name and its price. */
export function Levels({plot, levels}) {
  const {colors} = useTheme();
  return (
    <>
      <Drawing plot={plot}>
        {levels
          .filter(({arrow}) => !arrow)
          .map(({id, kind, y}) => (
            <Line
              key={id}
              x2={plot.width}
              y1={y}
              y2={y}
              stroke={colors[KINDS[kind].line]}
              strokeWidth={1.25}
              strokeDasharray={KINDS[kind].dashes}
            />
          ))}
      </Drawing>
      {levels.map(level => (
        <Words key={level.id} plot={plot} {...level} />
      ))}
    </>
  );
}

function Words({plot, kind, price, label, arrow, tagY, onMove}) {
  const styles = useStyles();
  const {line, fill, color} = KINDS[kind];
  const isOnTop = arrow || tagY < TAG_HEIGHT;
  return (
    <>
      {!onMove && (
        <AtHeight y={isOnTop ? tagY : tagY - (TAG_HEIGHT / 2) * plot.textScale}>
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
}

/** The grip of a level that has `onMove(price)`, for a finger, a mouse or the arrow keys. */
export function LevelGrip({plot, level, currency, onHold}) {
  const styles = useStyles();
  const {label, arrow, price, y, onMove, onDrop} = level;
  const grippedAt = useRef(y);
  const lowest = Math.min(plot.valueHeight, plot.y(0) - 1);
  const moveTo = height =>
    onMove(roundPrice(plot.y.invert(Math.min(Math.max(height, 0), lowest))));
  return (
    <View style={[styles.grip, {top: y}]}>
      <Handle
        onStart={() => {
          grippedAt.current = y;
          onHold?.(true);
        }}
        onDrag={distance => moveTo(grippedAt.current + distance)}
        onEnd={() => {
          onHold?.(false);
          onDrop?.();
        }}>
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
  name: {textShadowColor: colors.page, textShadowRadius: 3},
  grip: {position: 'absolute', right: 0, marginTop: -size.target / 2},
  slider: {height: size.target, justifyContent: 'center'},
  outlined: {borderWidth: 1, borderColor: colors.text},
}));
