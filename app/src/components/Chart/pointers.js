import {HOLD_MS, SLOP_PIXELS} from './touch';

const ZOOM_PER_WHEEL_PIXEL = 0.002;
// A trackpad's pinch arrives as a wheel with Ctrl, in much smaller steps.
const ZOOM_PER_PINCH_PIXEL = 0.01;

/**
 * Turns a browser's pointer events on `element` into a chart's gestures, which
 * it tells to `call(name, ...values)`. Returns a function that stops.
 */
export function followPointers(element, {call, canPan}) {
  /** Where each pointer that is down was last seen. */
  const pressed = new Map();
  /** What the press has turned out to be: 'pointing', 'moving', or not known yet. */
  let mode = null;
  let holdTimer;

  const xOf = ({clientX}) => clientX - element.getBoundingClientRect().left;

  function begin(next, {pointerId}) {
    clearTimeout(holdTimer);
    mode = next;
    // Not before now, or a marker under the pointer would lose its click.
    element.setPointerCapture(pointerId);
    call('onPoint', next === 'pointing' ? pressed.get(pointerId) : null);
  }

  function press(event) {
    if (event.button !== 0) return;
    pressed.set(event.pointerId, xOf(event));
    if (pressed.size > 1) {
      if (canPan) begin('moving', event);
    } else if (event.pointerType !== 'mouse') {
      holdTimer = setTimeout(() => begin('pointing', event), HOLD_MS);
    }
  }

  function pinch(pointerId, from, to) {
    const [, other] = [...pressed].find(([id]) => id !== pointerId);
    const gapTo = x => Math.max(Math.abs(x - other), 4 * SLOP_PIXELS);
    call('onZoom', gapTo(to) / gapTo(from), other);
  }

  function move(event) {
    const [from, to] = [pressed.get(event.pointerId), xOf(event)];
    if (from === undefined) return call('onPoint', to);
    if (!mode && Math.abs(to - from) < SLOP_PIXELS) return;
    if (!mode) begin(canPan ? 'moving' : 'pointing', event);
    pressed.set(event.pointerId, to);
    if (mode === 'pointing') call('onPoint', to);
    else if (pressed.size > 1) pinch(event.pointerId, from, to);
    else call('onPan', to - from);
  }

  function release(event) {
    clearTimeout(holdTimer);
    pressed.delete(event.pointerId);
    if (pressed.size === 0) mode = null;
  }

  function leave(event) {
    release(event);
    call('onPoint', null);
  }

  function turnWheel(event) {
    if (!canPan) return;
    event.preventDefault();
    const {deltaY, deltaX, ctrlKey} = event;
    if (Math.abs(deltaX) > Math.abs(deltaY)) return call('onPan', -deltaX);
    const rate = ctrlKey ? ZOOM_PER_PINCH_PIXEL : ZOOM_PER_WHEEL_PIXEL;
    call('onZoom', Math.exp(-deltaY * rate), xOf(event));
  }

  /** A finger that holds the crosshair neither scrolls the page nor opens a menu. */
  function keepWhileHeld(event) {
    if (mode && event.cancelable) event.preventDefault();
  }

  const stopper = new AbortController();
  Object.entries({
    pointerdown: press,
    pointermove: move,
    pointerup: release,
    pointerleave: leave,
    wheel: turnWheel,
    touchmove: keepWhileHeld,
    contextmenu: keepWhileHeld,
  }).forEach(([type, listener]) =>
    element.addEventListener(type, listener, {
      passive: false,
      signal: stopper.signal,
    }),
  );
  return () => {
    clearTimeout(holdTimer);
    stopper.abort();
  };
}
