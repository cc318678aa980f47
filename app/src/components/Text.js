import {Text as NativeText} from 'react-native';
import {fonts, type, useTheme} from '../styles';

const LARGE_VARIANTS = ['amount', 'total'];

/** `color` names a theme colour; `heading` makes it one for screen readers. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  heading,
  level,
  style,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      aria-level={heading ? (level ?? 2) : undefined}
      // Text that is large already grows less, so that figures stay on screen.
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : 2}
      style={[
        type[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: fonts[weight]},
        style,
      ]}
      {...props}
    />
  );
}
