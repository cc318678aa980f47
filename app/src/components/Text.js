import {memo} from 'react';
import {Text as NativeText} from 'react-native';
import {
  MODEST_TEXT_SCALE,
  fonts,
  makeVariants,
  scaledText,
  type,
  useTheme,
} from '../styles';

const LARGE_VARIANTS = ['amount', 'total', 'headline', 'key'];

const styleOf = makeVariants((variant, color, weight, textAlign) => ({
  ...type[variant],
  ...(weight && {fontFamily: fonts[weight]}),
  color,
  textAlign,
}));

/**
 * `color` names a theme colour; `heading` makes it one for screen readers. Text
 * follows the user's text size up to double; `modest` and large text grow less.
 */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  heading,
  level = 2,
  modest = LARGE_VARIANTS.includes(variant),
  style,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      aria-level={heading ? level : undefined}
      {...scaledText({
        maxFontSizeMultiplier: modest ? MODEST_TEXT_SCALE : undefined,
        style: [styleOf(variant, colors[color], weight, align), style],
        ...props,
      })}
    />
  );
});
