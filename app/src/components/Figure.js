import {memo, useState} from 'react';
import {View} from 'react-native';
import {MODEST_TEXT_SCALE, type, useTextScale} from '../styles';
import {Text} from './Text';

/** How wide a text in bold tabular figures is, in multiples of its font size. */
export function emsOf(text) {
  const narrow = text.replace(/[^., ]/g, '').length;
  const wide = text.replace(/[^A-Z…•]/g, '').length;
  return (text.length - narrow - wide) * 0.54 + narrow * 0.3 + wide * 0.7;
}

/** The variant's font size, or less if `ems` would not fit the view given `onLayout`. */
export function useFittedSize(ems, variant) {
  const [width, setWidth] = useState(Infinity);
  const scale = Math.min(useTextScale(), MODEST_TEXT_SCALE);
  const {fontSize, lineHeight} = type[variant];
  return {
    fontSize: Math.floor(Math.min(fontSize * scale, width / ems)),
    lineHeight: lineHeight * scale,
    // A hidden screen measures zero on the web.
    onLayout: ({nativeEvent: {layout}}) =>
      layout.width > 0 && setWidth(layout.width),
  };
}

const TAIL_SCALE = 0.64;

/**
 * A large figure that shrinks to stay on one line, since a number broken in two
 * is easily misread. Its `tail`, such as the cents or the unit, is smaller.
 */
export const Figure = memo(function Figure({
  text,
  tail = '',
  variant,
  color,
  tailColor = color,
  style,
  ...props
}) {
  const ems = emsOf(text) + emsOf(tail) * TAIL_SCALE;
  const {fontSize, lineHeight, onLayout} = useFittedSize(ems, variant);
  const fixed = {variant, allowFontScaling: false};
  return (
    <View onLayout={onLayout} style={style}>
      <Text {...fixed} color={color} style={{fontSize, lineHeight}} {...props}>
        {text}
        {tail !== '' && (
          <Text
            {...fixed}
            color={tailColor}
            style={{fontSize: fontSize * TAIL_SCALE, lineHeight}}>
            {tail}
          </Text>
        )}
      </Text>
    </View>
  );
});
