import {splitPair} from '@exchange/core/assets';
import {formatPercent, formatPrice} from '@exchange/core/format';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {selectIsLive, selectTicker} from '../../store/market';
import {space} from '../../styles';

/** The price in the title bar, once the page's own has scrolled away. Only a live one shows. */
export function BarPrice({pair}) {
  const ticker = useVisibleSelector(
    state => selectIsLive(state, pair) && selectTicker(state, pair),
  );
  if (!ticker) return null;
  const {last, change24hPct: percent} = ticker;
  return (
    <View aria-hidden style={styles.price}>
      <Text weight="semibold" color="onBar">
        {formatPrice(last, splitPair(pair).currency)}
      </Text>
      <Text variant="caption" color={percent < 0 ? 'barLoss' : 'barGain'}>
        {`${formatPercent(percent)} 24h`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  price: {alignItems: 'flex-end', marginLeft: space.s},
});
