import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Path} from 'react-native-svg';
import {space, useTheme} from '../../styles';
import {AtHeight, ChartText, Drawing, TAG_HEIGHT} from './parts';
import {timeMarksOf} from './timeMarks';

const TIME_LABEL_WIDTH = 64;

export function Grid({plot, onBar}) {
  const {colors} = useTheme();
  const lines = plot.marks.map(
    ({value}) => `M0 ${Math.round(plot.y(value)) + 0.5}h${plot.width}`,
  );
  return (
    <Drawing plot={plot}>
      <Path d={lines.join('')} stroke={onBar ? colors.barGrid : colors.grid} />
    </Drawing>
  );
}

const ValueLabel = memo(function ValueLabel({y, text, onBar}) {
  return (
    <AtHeight y={y} style={styles.value}>
      <ChartText color={onBar ? 'onBarMuted' : 'muted'}>{text}</ChartText>
    </AtHeight>
  );
});

/** The round values, but for those that a tag at one of the heights `taken` would touch. */
export function ValueAxis({plot, taken = [], onBar}) {
  const isFree = y =>
    taken.every(tagY => Math.abs(tagY - y) >= TAG_HEIGHT * plot.textScale - 4);
  return plot.marks
    .map(({value, text}) => ({value, text, y: plot.y(value)}))
    .filter(({y, text}) => text && y >= space.xs && isFree(y))
    .map(({value, ...label}) => (
      <ValueLabel key={value} {...label} onBar={onBar} />
    ));
}

/** The round times, but for those that a tag at `takenX` would touch. */
export const TimeAxis = memo(function TimeAxis({plot, takenX = Infinity}) {
  const isFree = x =>
    x >= space.l * plot.textScale &&
    Math.abs(x - takenX) >= TIME_LABEL_WIDTH * plot.textScale;
  return timeMarksOf(plot)
    .filter(({time}) => isFree(plot.x(time)))
    .map(({time, text}) => (
      <ChartText
        key={time}
        align="center"
        style={[styles.time, {left: plot.x(time)}]}>
        {text}
      </ChartText>
    ));
});

const styles = StyleSheet.create({
  value: {right: 6},
  time: {
    position: 'absolute',
    bottom: space.xxs,
    width: TIME_LABEL_WIDTH,
    marginLeft: -TIME_LABEL_WIDTH / 2,
  },
});
