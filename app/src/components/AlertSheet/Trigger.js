import {splitPair} from '@exchange/core/assets';
import {formatPercent, formatRounded} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {percentChange} from '@exchange/core/tickers';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Chip, Row, Text} from '..';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {selectTicker} from '../../store/market';
import {space} from '../../styles';
import {FigureInput} from '../FigureInput';

const DISTANCES = {'−10%': -10, '−5%': -5, '+5%': 5, '+10%': 10};
const MOVES = [2, 5, 10, 20];

const useLast = pair =>
  useVisibleSelector(state => selectTicker(state, pair)?.last);

function FigureField({control, name, inputRef, problem, hint, ...props}) {
  const {field, fieldState} = useController({
    control,
    name,
    rules: {validate: (text, values) => problem(text, values) ?? true},
  });
  const error = fieldState.error?.message;
  return (
    <View style={styles.figure}>
      <FigureInput
        centred
        variant="amount"
        ref={input => {
          field.ref(input);
          inputRef(input);
        }}
        text={field.value}
        isWrong={Boolean(error)}
        onChangeText={field.onChange}
        {...props}
      />
      <Text
        role={error ? 'alert' : undefined}
        color={error ? 'loss' : 'muted'}
        align="center">
        {error ?? hint}
      </Text>
    </View>
  );
}

export function PriceTrigger({form}) {
  const {pair, price} = form.terms;
  const {currency} = splitPair(pair);
  const last = useLast(pair);
  return (
    <>
      <FigureField
        {...form.field('price')}
        label={`Price in ${currency}`}
        symbol={currency}
        problem={form.priceProblem}
        hint={
          price && last
            ? `${formatPercent(percentChange(last, price))} from the market`
            : 'Type a price, or choose a distance'
        }
      />
      <Row wrap style={styles.chips}>
        {Object.entries(DISTANCES).map(([label, percent]) => (
          <Chip
            key={label}
            label={label}
            disabled={!last}
            onPress={() => form.choosePriceAt(last, percent)}
            style={styles.chip}
          />
        ))}
      </Row>
    </>
  );
}

export function MoveTrigger({form}) {
  const {pair, movePct} = form.terms;
  const last = useLast(pair);
  const step =
    movePct && last && Decimal(last).times(movePct).div(100).precision(4);
  return (
    <>
      <FigureField
        {...form.field('movePct')}
        label="Move in percent"
        symbol="%"
        problem={form.moveProblem}
        hint={
          step
            ? `About ${formatRounded(step, splitPair(pair).currency)} at today’s price`
            : 'Type a percentage, or choose one'
        }
      />
      <Row wrap style={styles.chips}>
        {MOVES.map(percent => (
          <Chip
            key={percent}
            quiet
            label={`${percent}%`}
            selected={percent === movePct}
            onPress={() => form.chooseMove(percent)}
            style={styles.chip}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  figure: {paddingTop: space.s},
  chips: {rowGap: 0},
  chip: {flexGrow: 1},
});
