import {useCallback, useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, useTheme} from '../../styles';
import {
  describeTime,
  gridValues,
  nearestPoint,
  placeIn,
  timeLabels,
  valueBounds,
} from './geometry';
import {Crosshair, Dot, GridLine, TimeLabel, Tooltip} from './overlays';
import Plot from './Plot';

const TIME_AXIS_HEIGHT = 24;
const AXIS_CHARACTER_WIDTH = 7;

export default function SizedChart({
  points,
  range,
  width,
  height,
  formatValue,
  formatAxisValue = formatValue,
  onBar,
  isLive = true,
  onSelect,
}) {
  const {colors} = useTheme();
  const color = onBar ? colors.onBar : colors.link;
  const bounds = useMemo(() => valueBounds(points), [points]);
  const grid = (onBar ? [] : gridValues(bounds)).map(value => ({
    value,
    text: formatAxisValue(value),
  }));
  const longestLabel = Math.max(0, ...grid.map(({text}) => text.length));
  const plotWidth = width - longestLabel * AXIS_CHARACTER_WIDTH - space.xl;
  const plotHeight = height - (onBar ? 0 : TIME_AXIS_HEIGHT);

  const [first, last] = [points[0], points.at(-1)];
  const spanMs = last.time - first.time || 1;
  const plot = {points, bounds, width: plotWidth, height: plotHeight};
  const xOf = time => placeIn(plot, {...last, time}).x;
  const yOf = value => placeIn(plot, {...last, value}).y;
  const times = (onBar ? [] : timeLabels(range, first.time, last.time)).filter(
    ({time}) => xOf(time) >= space.xl,
  );

  const {selected, selectTime, interaction} = useSelection(points, onSelect);
  const marked = selected ?? last;
  const followMouse = ({nativeEvent, currentTarget}) => {
    if (nativeEvent.pointerType !== 'mouse') return;
    const x = nativeEvent.clientX - currentTarget.getBoundingClientRect().left;
    selectTime(first.time + (x / plotWidth) * spanMs);
  };

  return (
    <View
      style={StyleSheet.absoluteFill}
      onPointerMove={followMouse}
      onPointerLeave={() => selectTime(null)}>
      <View style={styles.overlay}>
        {grid.map(({value, text}) => (
          <GridLine key={value} y={yOf(value)} width={plotWidth} text={text} />
        ))}
        {times.map(({time, text}) => (
          <TimeLabel key={time} x={xOf(time)} text={text} />
        ))}
      </View>
      <Plot {...plot} color={color} interaction={interaction} />
      <View style={styles.overlay}>
        {selected && (
          <Crosshair x={xOf(selected.time)} height={plotHeight} color={color} />
        )}
        <Dot
          x={xOf(marked.time)}
          y={yOf(marked.value)}
          color={color}
          hasHalo={isLive || selected !== null}
        />
        {selected && !onBar && (
          <Tooltip
            x={xOf(selected.time)}
            width={width}
            title={formatValue(selected.value)}
            detail={describeTime(range, selected.time)}
          />
        )}
      </View>
    </View>
  );
}

/** Holds a time rather than an index, so new points do not move the crosshair. */
function useSelection(points, onSelect) {
  const [time, selectTime] = useState(null);
  const selected = time === null ? null : nearestPoint(points, time);
  useEffect(() => {
    onSelect?.(selected);
  }, [onSelect, selected]);

  const release = useCallback(() => selectTime(null), []);
  const interaction = useMemo(
    () => ({
      mode: 'scrub',
      selectionPersistence: 'none',
      onSelect: ({x}) => selectTime(x),
      onGestureEnd: release,
    }),
    [release],
  );
  return {selected, selectTime, interaction};
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
