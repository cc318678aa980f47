import {useEffect, useState} from 'react';
import {Animated} from 'react-native';

/** A patch of colour that fades away once, off the JavaScript thread. */
export function Flash({style, durationMs}) {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 0,
      duration: durationMs,
      useNativeDriver: true,
    });
    fade.start();
    return () => fade.stop();
  }, [opacity, durationMs]);
  return <Animated.View style={[style, {opacity}]} />;
}
