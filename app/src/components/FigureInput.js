import {FIAT} from '@exchange/core/assets';
import {numberStyle} from '@exchange/core/numberStyle';
import {StyleSheet, TextInput, View} from 'react-native';
import {Text} from '.';
import {emsOf, useFittedSize} from './Figure';
import {size, space, type, useTheme} from '../styles';

const UNIT_SCALE = 0.54;
const ROOM_FOR_UNIT_EMS = 2.2;

/**
 * A large figure in `symbol`. It is a real field, so a hardware keyboard and
 * paste work, but with `hasPad` it never calls up the system's keyboard.
 */
export function FigureInput({
  label,
  text,
  symbol,
  variant,
  centred,
  hasPad,
  isWrong,
  ...props
}) {
  const {colors} = useTheme();
  const {fontSize, lineHeight, onLayout} = useFittedSize(
    emsOf(text) + (symbol ? ROOM_FOR_UNIT_EMS : 0.4),
    variant,
  );
  const color = isWrong ? 'loss' : 'text';
  const figure = {variant, color, allowFontScaling: false, 'aria-hidden': true};
  const metrics = {fontSize, lineHeight: Math.max(lineHeight, size.target)};
  const sign = FIAT[symbol]?.sign;
  const {isSignLast, gap} = numberStyle();
  const before = sign && !isSignLast && sign + gap;
  const after = !before && symbol && (sign ?? symbol);
  const isWord = /\w/.test(symbol ?? '') && !sign;
  // With nothing after it, the field takes the rest of the line, to be easy to tap.
  const fillsLine = !centred && !after;

  return (
    <View
      style={[styles.figure, centred && styles.centred]}
      onLayout={onLayout}>
      {before && (
        <Text {...figure} style={metrics}>
          {before}
        </Text>
      )}
      <View style={fillsLine && styles.grow}>
        <Text {...figure} numberOfLines={1} style={[styles.ruler, metrics]}>
          {text || '0'}
        </Text>
        <TextInput
          aria-label={label}
          aria-invalid={isWrong}
          value={text}
          placeholder="0"
          placeholderTextColor={colors.muted}
          inputMode={hasPad ? 'none' : 'decimal'}
          submitBehavior="submit"
          autoComplete="off"
          autoCorrect={false}
          allowFontScaling={false}
          selectionColor={colors.link}
          style={[
            StyleSheet.absoluteFill,
            styles.input,
            {fontSize, color: colors[color]},
          ]}
          {...props}
        />
      </View>
      {after && (
        <Text
          {...figure}
          style={{
            fontSize: centred && isWord ? fontSize * UNIT_SCALE : fontSize,
          }}>
          {sign || isWord ? ` ${after}` : after}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {flexDirection: 'row', alignItems: 'baseline'},
  centred: {justifyContent: 'center'},
  grow: {flexGrow: 1},
  // The field lies over an invisible copy of its text, which gives it its width.
  ruler: {opacity: 0, paddingRight: space.xs},
  input: {
    padding: 0,
    minWidth: 0,
    width: '100%',
    fontFamily: type.amount.fontFamily,
    fontVariant: type.amount.fontVariant,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
