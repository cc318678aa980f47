import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

/** Keeps `height`, and draws `children(width)` once its width is known. */
export function Measured({height, children}) {
  const [width, setWidth] = useState(0);
  return (
    <View
      onLayout={({nativeEvent: {layout}}) => {
        // A hidden screen measures zero on the web.
        if (layout.width > 0) setWidth(layout.width);
      }}
      style={[styles.frame, {height}]}>
      {width > 0 && children(width)}
    </View>
  );
}

const styles = StyleSheet.create({frame: {userSelect: 'none'}});
