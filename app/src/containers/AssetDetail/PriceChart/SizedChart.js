import {splitPair} from '@exchange/core/assets';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Frame} from '../../../components/Chart/Frame';
import {LevelGrip} from '../../../components/Chart/Levels';
import {Slider} from '../../../components/Chart/Slider';
import {Surface} from '../../../components/Chart/gestures';
import {placeLevels} from '../../../components/Chart/placeLevels';
import {Corner} from './Corner';
import {Markers} from './Markers';
import {Picture} from './Picture';
import {Readout} from './Readout';
import {byTime} from './bars';
import {isRising} from './shapes';
import {useControls} from './useControls';
import {useScene} from './useScene';
import {describeBar} from './words';

function priceLevel({whole}, isLive) {
  const kind = isRising(whole) ? 'gain' : 'loss';
  return {id: 'price', kind: isLive ? kind : 'stale', price: whole.close};
}

/** Older candles are asked for once the view is within its own width of the first. */
function firstIfNear({past, isComplete}, {startMs, endMs}) {
  const firstMs = past[0]?.time;
  return !isComplete && startMs - firstMs < endMs - startMs ? firstMs : null;
}

/** Each range starts whole. A `key` would do that too, but builds the chart anew. */
function useView(range) {
  const [view, setView] = useState(null);
  const [viewed, setViewed] = useState(range);
  if (viewed === range) return [view, setView];
  setViewed(range);
  setView(null);
  return [null, setView];
}

export function SizedChart({
  pair,
  range,
  kind,
  series,
  isLive,
  label,
  size,
  levels,
  targets,
  trades,
  onOpenTrades,
}) {
  const {asset, currency} = splitPair(pair);
  const [view, setView] = useView(range);
  const scene = useScene({series, view, kind, targets, size, currency});
  const {plot, barMs} = scene;
  const controls = useControls({scene, series, setView});
  const {bar, shown} = controls;
  const placed = placeLevels(
    [priceLevel(series, isLive), ...targets, ...levels],
    plot,
  );
  const tradesInBar = useMemo(
    () =>
      trades.slice(
        byTime.left(trades, bar.time),
        byTime.left(trades, bar.time + barMs),
      ),
    [trades, bar.time, barMs],
  );

  return (
    <>
      <Readout
        {...{bar, barMs, pair}}
        last={series.current.close}
        trades={tradesInBar}
        width={size.width}
      />
      <Frame label={label} height={size.height}>
        <Picture
          {...{scene, kind, currency, isLive}}
          levels={placed}
          pointed={controls.isPointing && bar}
        />
        <Surface {...controls.gestures}>
          <Slider
            label="Crosshair"
            text={describeBar(bar, barMs, pair)}
            style={StyleSheet.absoluteFill}
            {...controls.slider}
          />
          <Markers
            {...{plot, kind, trades, asset}}
            bars={shown}
            onOpen={onOpenTrades}
          />
        </Surface>
        {placed
          .filter(({onMove}) => onMove)
          .map(level => (
            <LevelGrip
              key={level.id}
              {...{plot, level, currency}}
              onHold={scene.holdScale}
            />
          ))}
        {view && (
          <Corner
            {...{pair, range}}
            beforeMs={firstIfNear(series, scene)}
            onReset={controls.reset}
          />
        )}
      </Frame>
    </>
  );
}
