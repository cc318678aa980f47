import {fieldText} from '@exchange/core/format';
import {memo} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {Icon, Text, Touchable} from '../../../components';
import {makeStyles, radius, size} from '../../../styles';
import {haptic} from '../../../utils/device/haptics';
import {DELETE_KEY} from './amountText';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', DELETE_KEY],
];
const LABELS = {'.': 'Decimal point', [DELETE_KEY]: 'Delete'};

const ROOM_FOR_TALL_KEYS = 760;

export const NumberPad = memo(function NumberPad({onKey, onClear}) {
  const styles = useStyles();
  const isRoomy = useWindowDimensions().height >= ROOM_FOR_TALL_KEYS;
  const row = [styles.row, {minHeight: isRoomy ? size.padKey : size.target}];

  function press(key) {
    haptic('tap');
    onKey(key);
  }

  return (
    <View role="group" aria-label="Number pad">
      {ROWS.map(keys => (
        <View key={keys[0]} style={row}>
          {keys.map(key => (
            <Touchable
              key={key}
              label={LABELS[key] ?? key}
              // A keyboard types straight into the field.
              tabIndex={-1}
              onPress={() => press(key)}
              onLongPress={key === DELETE_KEY ? onClear : undefined}
              style={({pressed}) => [styles.key, pressed && styles.pressed]}>
              {key === DELETE_KEY ? (
                <Icon name="backspace-outline" />
              ) : (
                <Text variant="key" selectable={false}>
                  {fieldText(key)}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
});

const useStyles = makeStyles(({colors}) => ({
  row: {flexDirection: 'row'},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  pressed: {backgroundColor: colors.hairline},
}));
