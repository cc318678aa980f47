import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

/** A view's width, which is zero until it has been given `onLayout` and laid out. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  // A hidden screen measures zero on the web.
  const onLayout = ({nativeEvent: {layout}}) =>
    layout.width > 0 && setWidth(layout.width);
  return [width, onLayout];
}

/** A chart's room. To screen readers it is a picture that `label` sums up. */
export const Frame = ({label, height, children, ...props}) => (
  <View style={[styles.frame, {height}]} {...props}>
    <View
      accessible
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}
    />
    {children}
  </View>
);

const styles = StyleSheet.create({frame: {userSelect: 'none'}});
