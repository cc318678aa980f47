import {StyleSheet, View} from 'react-native';
import {Row, Text} from '../../../components';
import {usePrint} from '../../../hooks/usePrint';
import {useTextScale} from '../../../styles';
import {formatUnhidden} from '../../../utils/amounts';
import {unitSymbol} from '../estimate';
import {Complaint, isMistake} from '../Form/Complaint';
import {FieldCard} from '../Form/FieldCard';
import {FigureInput} from '../../../components/FigureInput';
import {QuickAmounts} from '../Form/QuickAmounts';
import {SetAsideNote} from '../Form/SetAsideNote';
import {MarketPrice} from './MarketPrice';

const LEAST_ROOM_FOR_FIGURE = 80;

/** The cash that a buy spends, or the coins that a sale sells. */
export function AmountCard({form, cardOf, inputOf}) {
  const print = usePrint();
  const flexBasis = LEAST_ROOM_FOR_FIGURE * useTextScale();
  const {side, asset, priced, available, problem, text, original} = form;
  const symbol = unitSymbol(form);
  const card = cardOf('amount');
  const isWrong = isMistake(problem);
  const note = {variant: 'small', color: 'muted', align: 'right'};
  return (
    <FieldCard {...card} isWrong={isWrong}>
      <Row wrap style={styles.row}>
        <View style={[styles.figure, {flexBasis}]}>
          <Text variant="small" color="muted">
            {side === 'buy' ? 'Spend' : 'Sell'}
          </Text>
          <FigureInput
            variant="title"
            label={`Amount in ${symbol}`}
            {...{symbol, isWrong}}
            {...inputOf('amount')}
          />
        </View>
        <View style={styles.notes}>
          {side === 'buy' && priced && (
            <Text {...note}>
              {`About ${formatUnhidden(priced.amount, asset)} after fees`}
            </Text>
          )}
          {available !== undefined && (
            <Text
              {...note}>{`${print.amount(available, symbol)} available`}</Text>
          )}
          {side === 'sell' && <MarketPrice form={form} />}
        </View>
      </Row>
      {problem && <Complaint align="left" message={problem.message} />}
      {!original && <SetAsideNote asset={symbol} />}
      {(card.isEditing || !text) && <QuickAmounts form={form} />}
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: 0},
  figure: {flexGrow: 1, marginBottom: -6},
  notes: {marginLeft: 'auto', maxWidth: '100%'},
});
