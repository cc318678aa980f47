import {HOUR_MS} from '@exchange/core/durations';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {onDemand} from '../onDemand';

// The chart library is large, and Home is drawn before it has a line to show.
const SizedChart = onDemand(() => import('./SizedChart'));

/**
 * A line through `points` (`{time, value}`: milliseconds and a decimal string,
 * oldest first), with a crosshair under the finger or mouse. `onBar` draws it
 * white and without axes; the caller then shows what `onSelect` reports.
 */
export function LineChart({points, height, label, ...props}) {
  const [width, setWidth] = useState(0);
  // A single point becomes a flat line.
  const line = useMemo(
    () =>
      points.length === 1
        ? [{...points[0], time: points[0].time - HOUR_MS}, points[0]]
        : points,
    [points],
  );
  return (
    <View
      role="img"
      aria-label={label}
      accessible
      onLayout={({nativeEvent: {layout}}) => {
        // A hidden screen measures zero on the web.
        if (layout.width > 0) setWidth(layout.width);
      }}
      style={[styles.frame, {height}]}>
      {width > 0 && line.length > 0 && (
        <SizedChart points={line} width={width} height={height} {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({frame: {userSelect: 'none'}});
