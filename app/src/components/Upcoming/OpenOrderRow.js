import {splitPair} from '@exchange/core/assets';
import {StyleSheet, View} from 'react-native';
import {AssetIcon, Button, Row, Text, Touchable} from '..';
import {usePrint} from '../../hooks/usePrint';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {selectIsLive, selectTicker} from '../../store/market';
import {size, space, useTextScale} from '../../styles';
import {formatShortDay} from '../../utils/dates';
import {goTo} from '../../utils/navigation';
import {describeDistance, formatTarget, targetsOf} from '../../utils/targets';
import {Emphasis} from '../Emphasis';

const LEAST_ROOM_FOR_WORDS = 230;

function TargetLine({order: {pair, side}, name, price}) {
  const distance = useVisibleSelector(state =>
    selectIsLive(state, pair)
      ? ` · *${describeDistance(price, selectTicker(state, pair).last)}*`
      : '',
  );
  const isStop = (side === 'sell') === (name === 'below');
  const target = formatTarget(price, splitPair(pair).currency);
  return (
    <Emphasis
      variant="small"
      color="muted"
      text={`${isStop ? 'Stop' : 'At'} ${target}${distance}`}
    />
  );
}

export function OpenOrderRow({order, onCancel}) {
  const print = usePrint();
  const flexBasis = LEAST_ROOM_FOR_WORDS * useTextScale();
  const {asset, currency} = splitPair(order.pair);
  const title =
    order.side === 'buy'
      ? `Buy ${print.amount(order.fiatAmount, currency)} of ${asset}`
      : `Sell ${print.amount(order.amount, asset)}`;
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <Touchable
        onPress={() => goTo('HistoryDetail', {kind: 'orders', id: order.id})}
        style={[styles.link, {flexBasis}]}>
        <AssetIcon asset={asset} />
        <View style={styles.words}>
          <Text weight="semibold">{title}</Text>
          {targetsOf(order).map(target => (
            <TargetLine key={target.name} order={order} {...target} />
          ))}
          {order.expiresAt && (
            <Text variant="small" color="muted">
              {`Ends ${formatShortDay(order.expiresAt)}`}
            </Text>
          )}
        </View>
      </Touchable>
      <Button
        kind="tinted"
        label="Cancel"
        aria-label={`Cancel: ${title}`}
        onPress={onCancel}
        style={styles.cancel}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: space.xs, paddingVertical: space.s},
  link: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  words: {flex: 1},
  cancel: {minHeight: size.target, paddingHorizontal: space.m},
});
