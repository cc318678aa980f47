import {formatPrice} from '@exchange/core/format';
import {INSUFFICIENT_BALANCE, MIN_ORDER_TOTAL} from '@exchange/core/limits';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components';
import {usePrint} from '../../../hooks/usePrint';
import {space} from '../../../styles';
import {formatUnhidden} from '../../../utils/amounts';
import {Complaint} from '../Form/Complaint';
import {SetAsideNote} from '../Form/SetAsideNote';

export const unitPrice = ({asset, currency, price}) =>
  price
    ? `1 ${asset} = ${formatPrice(price, currency)}`
    : 'Waiting for a price';

const ADVICE = {
  prices_unavailable:
    'You can go on as soon as they are back, or choose another coin',
  house_limit: 'Try a smaller amount, or come back later',
};

function estimateLine({side, unit, asset, currency, priced}) {
  if (!priced)
    return side === 'buy'
      ? 'How much would you like to buy?'
      : 'How much would you like to sell?';
  const other =
    unit === 'fiat'
      ? formatUnhidden(priced.amount, asset)
      : formatUnhidden(priced.total, currency);
  const isReceived = (side === 'buy') === (unit === 'fiat');
  return `About ${other} ${isReceived ? 'after' : 'including'} fees`;
}

/** Under the figure: what it comes to, or else why it cannot be confirmed. */
export function Feedback({form, refusal, isBrief}) {
  const print = usePrint();
  const {side, asset, currency, available} = form;
  const context =
    side === 'sell' && available !== undefined
      ? `You have ${print.amount(available, asset)} available to sell`
      : `${unitPrice(form)} · minimum ${formatUnhidden(MIN_ORDER_TOTAL, currency)}`;
  const note = ADVICE[refusal?.code] ?? (!isBrief && context);
  return (
    <View style={styles.feedback}>
      {refusal ? (
        <Complaint message={refusal.message} />
      ) : (
        <Text color="muted" align="center">
          {estimateLine(form)}
        </Text>
      )}
      {note && (
        <Text variant="small" color="muted" align="center">
          {note}
        </Text>
      )}
      {(side === 'sell' || refusal?.code === INSUFFICIENT_BALANCE.code) && (
        <SetAsideNote
          asset={side === 'buy' ? currency : asset}
          align="center"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({feedback: {gap: space.xs}});
