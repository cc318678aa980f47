import {StyleSheet, View} from 'react-native';
import {makeVariants} from '../styles';

const fadeTo = makeVariants((color, opacity, diagonal) => ({
  backgroundImage: `linear-gradient(to bottom ${diagonal ? 'right' : ''}, transparent, color-mix(in srgb, ${color} ${opacity * 100}%, transparent))`,
}));

/** CSS draws it with one element, where SVG takes seven. */
export const Gradient = ({color, opacity = 1, diagonal}) => (
  <View style={[StyleSheet.absoluteFill, fadeTo(color, opacity, diagonal)]} />
);
