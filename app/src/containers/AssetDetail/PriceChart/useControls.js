import {startTransition, useState} from 'react';
import {useStableCallback} from '../../../hooks/useStableCallback';
import {byTime} from './bars';
import {changeView, panned, zoomed} from './view';

const KEY_ZOOM = 1.5;

/** What fingers, a mouse and keys do to the view and the crosshair. */
export function useControls({scene, series, setView}) {
  const {plot, bars, live, latest, barMs} = scene;
  const shown = live ? [...bars, live] : bars;
  // A time rather than an index, so that new bars do not move the crosshair.
  const [pointedMs, pointAt] = useState(null);
  const index = byTime.center(shown, pointedMs ?? latest.time);
  const bar = shown[index] ?? latest;

  const limits = {
    shown: scene,
    firstMs: (series.past[0] ?? series.current).time,
    candleMs: series.spanMs,
  };
  // As a transition, the drawing gives way to the next touch every few milliseconds.
  const move = change =>
    startTransition(() => setView(view => changeView(view, change, limits)));

  /** Past the edge, the candles come to the crosshair. */
  function step(count) {
    const next = shown[index + count];
    if (next) return pointAt(next.time);
    if (count < 0 || !live)
      move(panned((-count * barMs) / (scene.endMs - scene.startMs)));
    pointAt(bar.time + count * barMs);
  }

  const zoomIn = factor => () =>
    move(zoomed(factor, plot.x(bar.time + barMs) / plot.width));
  const reset = useStableCallback(() => {
    setView(null);
    pointAt(null);
  });

  return {
    shown,
    /** The bar under the crosshair, or else the last in sight. */
    bar,
    isPointing: pointedMs !== null && shown.length > 0,
    reset,
    gestures: {
      onPoint: x => pointAt(x === null ? null : plot.x.invert(x) - barMs / 2),
      onPan: pixels => move(panned(pixels / plot.width)),
      onZoom: (factor, x) => move(zoomed(factor, x / plot.width)),
    },
    slider: {
      value: index,
      bounds: [0, shown.length - 1],
      onStep: step,
      onBlur: () => pointAt(null),
      keys: {
        '+': zoomIn(KEY_ZOOM),
        '=': zoomIn(KEY_ZOOM),
        '-': zoomIn(1 / KEY_ZOOM),
        Escape: reset,
      },
    },
  };
}
