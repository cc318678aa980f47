import {StyleSheet, View} from 'react-native';

/** A patch of colour that fades away once, as a CSS animation. */
export const Flash = ({style, durationMs}) => (
  <View style={[style, styles.fade, {animationDuration: `${durationMs}ms`}]} />
);

const styles = StyleSheet.create({
  fade: {
    opacity: 0,
    animationKeyframes: [{from: {opacity: 1}, to: {opacity: 0}}],
  },
});
