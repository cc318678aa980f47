import {isFiat} from '@exchange/core/assets';
import {negate} from '@exchange/core/money';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, IconDisc, ListRow, Row, Text} from '../../components';
import {usePrint} from '../../hooks/usePrint';
import {size, space} from '../../styles';
import {formatDate, formatDateTime} from '../../utils/dates';
import {goTo} from '../../utils/navigation';

/** By the ledger's type: the words for coins and for cash, and the history that has its detail. */
const TYPES = {
  buy: {
    words: 'Bought',
    forCash: 'Spent on coins',
    list: 'orders',
  },
  sell: {words: 'Sold', forCash: 'From a sale', list: 'orders'},
  convert: {icon: 'swap-horizontal', words: 'Converted', list: 'orders'},
  sweep: {icon: 'broom', words: 'Small balance converted'},
  deposit: {icon: 'tray-arrow-down', words: 'Deposited', list: 'deposits'},
  withdrawal: {icon: 'tray-arrow-up', words: 'Withdrawn', list: 'withdrawals'},
  chargeback: {icon: 'undo', words: 'Taken for a chargeback'},
  remainder: {icon: 'broom', words: 'Given up'},
};

export const historyTabOf = movement => TYPES[movement?.type]?.list;

function Cost({movement, onCost}) {
  const {reference, asset, amount, cost, costCurrency, acquiredAt} = movement;
  const print = usePrint();
  const label = cost ? 'Change cost' : 'Add cost';
  const deposit = {
    id: reference,
    asset,
    amount,
    cost,
    currency: costCurrency,
    acquiredAt,
  };
  return (
    <Row justify="space-between" gap={0} wrap style={styles.cost}>
      <Text variant="small" color="muted">
        {cost
          ? `Cost ${print.amount(cost, costCurrency)} on ${formatDate(acquiredAt)}`
          : 'Cost is an estimate'}
      </Text>
      <Button
        kind="text"
        label={label}
        aria-label={`${label} of ${print.amount(amount, asset)}`}
        onPress={() => onCost(deposit)}
      />
    </Row>
  );
}

/** One change to a holding. `onCost(deposit)` asks for the cost of deposited coins. */
export const MovementRow = memo(function MovementRow({
  movement,
  currency,
  onCost,
}) {
  const {type, kind, reference, asset, amount, balance, value, time} = movement;
  const print = usePrint();
  const {icon, words, forCash = words, list} = TYPES[type];
  const isCoin = !isFiat(asset);
  const isLoss = kind === 'sell' || kind === 'withdrawal';
  const name = isCoin ? words : forCash;
  const title = kind === 'return' ? 'Returned' : name;
  const change = print.amount(isLoss ? negate(amount) : amount, asset, {
    signed: true,
  });
  const worth = isCoin && value && print.amount(value, currency);
  const detail = [formatDateTime(time), worth].filter(Boolean).join(' · ');
  const left = `${print.amount(balance, asset)} held`;
  return (
    <View>
      <ListRow
        left={<IconDisc name={icon ?? (isLoss ? 'minus' : 'plus')} />}
        {...{title, detail}}
        label={[title, change, detail, left].join(', ')}
        right={
          <>
            <Text weight="semibold" align="right">
              {change}
            </Text>
            <Text variant="small" color="muted" align="right">
              {left}
            </Text>
          </>
        }
        onPress={
          list && (() => goTo('HistoryDetail', {kind: list, id: reference}))
        }
      />
      {isCoin && kind === 'deposit' && <Cost {...{movement, onCost}} />}
    </View>
  );
});

const styles = StyleSheet.create({
  cost: {
    marginTop: -space.s,
    marginLeft: size.disc + space.m,
    marginRight: -space.s,
  },
});
