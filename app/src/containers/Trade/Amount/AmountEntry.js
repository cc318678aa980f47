import {FIAT} from '@exchange/core/assets';
import {StyleSheet, TextInput, View} from 'react-native';
import {IconDisc, Text, Touchable} from '../../../components';
import {emsOf, useFittedSize} from '../../../components/Figure';
import {makeStyles, radius, size, space, type, useTheme} from '../../../styles';
import {afterEdit} from '../amountText';
import {unitSymbol} from '../estimate';

const UNIT_SCALE = 0.54;
const ROOM_FOR_UNIT_EMS = 1.8;

/**
 * The big figure. It is a real field, so a hardware keyboard and paste work,
 * but with `hasPad` it never calls up the system's keyboard.
 */
export function AmountEntry({
  form,
  hasPad,
  isWrong,
  inputRef,
  onChangeText,
  onSubmit,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {text, unit, pinned, wanted, change} = form;
  const symbol = unitSymbol(form);
  const otherUnit = unit === 'fiat' ? 'crypto' : 'fiat';
  const otherSymbol = unitSymbol({...form, unit: otherUnit});
  const {fontSize, onLayout} = useFittedSize(
    emsOf(text) + ROOM_FOR_UNIT_EMS,
    'amount',
  );
  const color = isWrong ? 'loss' : 'text';
  const figure = {
    variant: 'amount',
    allowFontScaling: false,
    'aria-hidden': true,
    color,
  };

  return (
    <View style={styles.entry}>
      <View style={styles.balance} />
      <View style={styles.figure} onLayout={onLayout}>
        {unit === 'fiat' && (
          <Text {...figure} style={{fontSize}}>
            {FIAT[symbol].sign}
          </Text>
        )}
        <View>
          <Text
            {...figure}
            numberOfLines={1}
            style={[styles.ruler, {fontSize}]}>
            {text || '0'}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={`Amount in ${symbol}`}
            aria-invalid={isWrong}
            value={text}
            placeholder="0"
            placeholderTextColor={colors.muted}
            onChangeText={edited =>
              onChangeText(afterEdit(text, edited, symbol))
            }
            onSubmitEditing={onSubmit}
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
          />
        </View>
        {unit === 'crypto' && (
          <Text {...figure} style={{fontSize: fontSize * UNIT_SCALE}}>
            {` ${symbol}`}
          </Text>
        )}
      </View>
      <Touchable
        label={`Enter the amount in ${otherSymbol}`}
        onPress={() =>
          change({unit: otherUnit, text: '', pinned: pinned ?? wanted ?? null})
        }
        style={styles.swap}>
        <IconDisc name="swap-vertical" size={size.target} />
        <Text variant="caption" color="link" modest>
          {otherSymbol}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  entry: {flexDirection: 'row', alignItems: 'center'},
  balance: {width: size.target},
  figure: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
  },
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
  swap: {alignItems: 'center', borderRadius: radius.field},
}));
