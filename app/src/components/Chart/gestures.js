import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useStableCallback} from '../../hooks/useStableCallback';
import {HOLD_MS, SLOP_PIXELS} from './touch';

const SLOP = [-SLOP_PIXELS, SLOP_PIXELS];

/** Calls the latest of `handlers` by name, so that gestures are built only once. */
const useHandlers = handlers =>
  useStableCallback((name, ...values) => handlers[name]?.(...values));

/**
 * A chart's gestures. Holding calls `onPoint(x)`, and letting go `onPoint(null)`.
 * A sideways drag calls `onPan(pixels)`, or points where nothing pans; a pinch
 * calls `onZoom(factor, x)`. An upright drag is left to scroll the page.
 */
export function Surface({children, ...handlers}) {
  const call = useHandlers(handlers);
  const canPan = Boolean(handlers.onPan);
  const gesture = useMemo(() => {
    const pointing = drag =>
      drag
        .onStart(({x}) => call('onPoint', x))
        .onUpdate(({x}) => call('onPoint', x))
        .onEnd(() => call('onPoint', null));
    const oneFinger = () => Gesture.Pan().runOnJS(true).maxPointers(1);
    const hold = pointing(
      oneFinger().activateAfterLongPress(HOLD_MS).withTestId('chart hold'),
    );
    const sideways = oneFinger()
      .activeOffsetX(SLOP)
      .failOffsetY(SLOP)
      .withTestId('chart drag');
    if (!canPan) return Gesture.Race(hold, pointing(sideways));
    return Gesture.Race(
      hold,
      sideways.onChange(({changeX}) => call('onPan', changeX)),
      Gesture.Pinch()
        .runOnJS(true)
        .withTestId('chart pinch')
        .onChange(({scaleChange, focalX}) =>
          call('onZoom', scaleChange, focalX),
        ),
    );
  }, [call, canPan]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}

/** Something that is dragged up and down. `onDrag` gets the distance since `onStart`. */
export function Handle({children, ...handlers}) {
  const call = useHandlers(handlers);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .withTestId('chart handle')
        .onStart(() => call('onStart'))
        .onUpdate(({translationY}) => call('onDrag', translationY))
        .onEnd(() => call('onEnd')),
    [call],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
