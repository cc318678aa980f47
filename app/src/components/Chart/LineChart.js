import {HOUR_MS} from '@exchange/core/durations';
import {bisector, extent} from 'd3-array';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Line} from 'react-native-svg';
import {useTextScale, useTheme} from '../../styles';
import {formatMoment} from '../../utils/dates';
import {AreaLine} from './AreaLine';
import {Grid, TimeAxis, ValueAxis} from './Axes';
import {LevelGrip, Levels} from './Levels';
import {Slider} from './Slider';
import {Steps} from './Steps';
import {Surface} from './gestures';
import {Dot, Drawing, Layer} from './parts';
import {placeLevels} from './placeLevels';
import {boundsAround, plotOf} from './plot';

const HEADROOM = 0.1;
const byTime = bisector(({time}) => time);

/**
 * - `points`: `{time, value}` in milliseconds and decimal strings, oldest first.
 * - `steps`: `{label, points}`, a second line that is dashed and stepped.
 * - `levels`: `{id, kind, price, label, onMove}`, as Levels.js draws them.
 * - `formatValue` words a point for screen readers.
 * - `onSelect(point)` gives the chart a crosshair, and gets null when it goes.
 * - `onBar` draws in white, with no time axis. `hidesValues` blanks the scale.
 */
export default function LineChart({
  points: given,
  steps,
  levels = [],
  currency,
  formatValue,
  width,
  height,
  onBar,
  hidesValues,
  isLive = true,
  onSelect,
}) {
  const {colors} = useTheme();
  const color = onBar ? colors.onBar : colors.link;
  const last = given.at(-1);
  // A single point becomes a flat line.
  const points =
    given.length > 1 ? given : [{...last, time: last.time - HOUR_MS}, last];
  const values = [...points, ...(steps?.points ?? [])]
    .map(({value}) => value)
    .concat(levels.map(({price}) => price));
  // The scale stands still under a line that is being dragged.
  const [heldBounds, holdBounds] = useState(null);
  const bounds = heldBounds ?? boundsAround(extent(values, Number), HEADROOM);
  const plot = plotOf({
    width,
    height,
    times: [points[0].time, last.time],
    bounds,
    currency,
    textScale: useTextScale(),
    hasTimeAxis: !onBar,
    hasValueAxis: !hidesValues,
    hasTags: levels.length > 0,
  });
  const placed = placeLevels(levels, plot);

  // A time rather than an index, so that new points do not move the crosshair.
  const [time, pointAt] = useState(null);
  const index = byTime.center(given, time ?? last.time);
  const marked = given[index];
  const selected = time === null ? null : marked;
  useEffect(() => {
    onSelect?.(selected);
  }, [onSelect, selected]);
  const markedX = plot.x(marked.time);

  return (
    <>
      <Layer>
        <Grid plot={plot} onBar={onBar} />
        <ValueAxis
          plot={plot}
          taken={placed.map(({tagY}) => tagY)}
          onBar={onBar}
        />
        {!onBar && <TimeAxis plot={plot} />}
        {steps?.points.length > 0 && (
          <Steps plot={plot} values={points} {...steps} />
        )}
        <AreaLine plot={plot} points={points} color={color} />
        <Levels plot={plot} levels={placed} points={points} />
        {selected && (
          <Drawing plot={plot}>
            <Line x1={markedX} x2={markedX} y2={plot.height} stroke={color} />
          </Drawing>
        )}
        <Dot
          x={markedX}
          y={plot.y(marked.value)}
          color={color}
          hasHalo={isLive || selected !== null}
        />
      </Layer>
      {onSelect && (
        <Surface onPoint={x => pointAt(x === null ? null : plot.x.invert(x))}>
          <Slider
            label="Crosshair"
            value={index}
            bounds={[0, given.length - 1]}
            text={`${formatMoment(marked.time)}: ${formatValue(marked.value)}`}
            onStep={count => pointAt((given[index + count] ?? marked).time)}
            onBlur={() => pointAt(null)}
            style={StyleSheet.absoluteFill}
          />
        </Surface>
      )}
      {placed
        .filter(({onMove}) => onMove)
        .map(level => (
          <LevelGrip
            key={level.id}
            {...{plot, level, currency}}
            onHold={isHeld => holdBounds(isHeld ? bounds : null)}
          />
        ))}
    </>
  );
}
