import {formatNumber} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {amountHeld} from '@exchange/core/portfolio';
import {StyleSheet, View} from 'react-native';
import {Icon, Row, Text, Touchable} from '../../../components';
import {figuresOf} from '../../../components/HoldingCard';
import {UNKNOWN} from '../../../hooks/useValuation';
import {size, space} from '../../../styles';
import {cashRowsOf} from './Cash';
import {Cell, TableRow} from './TableRow';

const shareOf = ({valueEur}, {totalEur}) =>
  valueEur === null || Decimal(totalEur).isZero()
    ? UNKNOWN
    : `${formatNumber(Decimal(valueEur).times(100).div(totalEur), 1)}%`;

function Heading({column, order: {by, isReversed, orderBy}}) {
  const isChosen = by === column.by;
  const isRising = (by === 'name') !== isReversed;
  const sort = isRising ? 'ascending' : 'descending';
  if (!column.by) {
    return (
      <Cell role="columnheader" column={column}>
        <Text style={styles.unseen}>{column.title}</Text>
      </Cell>
    );
  }
  return (
    <Cell
      role="columnheader"
      column={column}
      aria-sort={isChosen ? sort : undefined}>
      <Touchable
        label={`Sort by ${column.title}`}
        onPress={() => orderBy(column.by, isChosen && !isReversed)}
        style={[styles.heading, column.by !== 'name' && styles.right]}>
        {isChosen && (
          <Icon name={isRising ? 'arrow-up' : 'arrow-down'} size={14} />
        )}
        <Text
          variant="small"
          weight="semibold"
          color={isChosen ? 'text' : 'muted'}>
          {column.title}
        </Text>
      </Touchable>
    </Cell>
  );
}

/** Every coin, in the order of a heading, and then the cash. */
export function Table({columns, order, valuation}) {
  const {print, showPrice} = valuation;
  const bareAmountOf = balance =>
    print
      .amount(amountHeld(balance), balance.asset)
      .replace(` ${balance.asset}`, '');
  const rows = [
    ...order.coins.map(coin => [
      coin,
      {
        ...figuresOf(coin, valuation),
        note: coin.asset,
        price: showPrice(coin.ticker?.last),
        averageCost: showPrice(coin.performance.averageCost),
      },
    ]),
    ...cashRowsOf(valuation).map(({balance, ...figures}) => [balance, figures]),
  ];
  return (
    <View role="table" aria-label="Holdings">
      <Row role="row" gap={0}>
        {columns.map(column => (
          <Heading key={column.title} column={column} order={order} />
        ))}
      </Row>
      {rows.map(([balance, figures]) => (
        <TableRow
          key={balance.asset}
          {...figures}
          columns={columns}
          amount={bareAmountOf(balance)}
          share={shareOf(balance, valuation)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minWidth: size.target,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
  },
  right: {justifyContent: 'flex-end'},
  unseen: {position: 'absolute', width: 1, height: 1, overflow: 'hidden'},
});
