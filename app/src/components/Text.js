import {Text as NativeText} from 'react-native';
import {MODEST_TEXT_SCALE, fonts, scaledText, type, useTheme} from '../styles';

const LARGE_VARIANTS = ['amount', 'total', 'headline', 'key'];

/**
 * `color` names a theme colour; `heading` makes it one for screen readers. Text
 * follows the user's text size up to double; `modest` and large text grow less.
 */
export function Text({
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
        style: [
          type[variant],
          {color: colors[color], textAlign: align},
          weight && {fontFamily: fonts[weight]},
          style,
        ],
        ...props,
      })}
    />
  );
}
