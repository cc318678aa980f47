import {StyleSheet, View} from 'react-native';
import {IconDisc, Text, Touchable} from '../../../components';
import {radius, size} from '../../../styles';
import {unitSymbol} from '../estimate';
import {FigureInput} from '../../../components/FigureInput';

/** The big figure, with the switch between cash and coins. */
export function AmountEntry({form, ...input}) {
  const {unit, pinned, wanted, change} = form;
  const symbol = unitSymbol(form);
  const otherUnit = unit === 'fiat' ? 'crypto' : 'fiat';
  const otherSymbol = unitSymbol({...form, unit: otherUnit});
  return (
    <View style={styles.entry}>
      <View style={styles.figure}>
        <FigureInput
          centred
          variant="amount"
          label={`Amount in ${symbol}`}
          symbol={symbol}
          {...input}
        />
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

const styles = StyleSheet.create({
  entry: {flexDirection: 'row', alignItems: 'center'},
  figure: {flex: 1, marginLeft: size.target},
  swap: {alignItems: 'center', borderRadius: radius.field},
});
