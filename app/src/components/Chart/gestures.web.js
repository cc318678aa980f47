import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStableCallback} from '../../hooks/useStableCallback';
import {followPointers} from './pointers';

/** As on a phone. A mouse points by hovering, and its wheel zooms. */
export function Surface({children, ...handlers}) {
  const element = useRef(null);
  const call = useStableCallback((name, ...values) =>
    handlers[name](...values),
  );
  const canPan = Boolean(handlers.onPan);
  useEffect(
    () => followPointers(element.current, {call, canPan}),
    [call, canPan],
  );
  return (
    <View ref={element} style={styles.surface}>
      {children}
    </View>
  );
}

export function Handle({children, onStart, onDrag, onEnd}) {
  const startY = useRef(null);
  function start({nativeEvent, currentTarget}) {
    if (nativeEvent.button !== 0) return;
    currentTarget.setPointerCapture(nativeEvent.pointerId);
    startY.current = nativeEvent.clientY;
    onStart();
  }
  function move({nativeEvent}) {
    if (startY.current !== null) onDrag(nativeEvent.clientY - startY.current);
  }
  function end() {
    if (startY.current === null) return;
    startY.current = null;
    onEnd();
  }
  return (
    <View
      onPointerDown={start}
      onPointerMove={move}
      onPointerUp={end}
      onPointerCancel={end}
      style={styles.handle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    inset: 0,
    cursor: 'crosshair',
    touchAction: 'pan-y',
  },
  handle: {cursor: 'ns-resize', touchAction: 'none'},
});
