import {amountHeld} from '@exchange/core/portfolio';
import {useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Button, Section} from '../../components';
import {HoldingCard} from '../../components/HoldingCard';
import {useIsFirstFrame} from '../../hooks/useIsFirstFrame';
import {useValuation} from '../../hooks/useValuation';
import {space, useTextScale} from '../../styles';
import {totalOf} from '../../utils/amounts';
import {goTo} from '../../utils/navigation';
import {Allocation} from './Allocation';
import {useHasSmallBalance} from './useHasSmallBalance';

const NARROWEST_CARD = 168;
const ROWS_IN_VIEW = 4;
const ROOM_FOR_TWO = 280;
const ROOM_FOR_AN_ICON = 166;

function columnsFor(width) {
  if (width < ROOM_FOR_TWO) return 1;
  return Math.max(2, Math.floor(width / NARROWEST_CARD));
}

export function Holdings() {
  const valuation = useValuation();
  const {coins, currency, print, show, showEur} = valuation;
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - space.xl);
  const room = width / useTextScale();
  const columns = columnsFor(room);
  const cell = {width: `${100 / columns}%`};
  const shown = useIsFirstFrame()
    ? coins.slice(0, columns * ROWS_IN_VIEW)
    : coins;
  const isPriced = ({valueEur}) => valueEur !== null;
  const hasSmallBalance = useHasSmallBalance();

  return (
    <Section
      title="Holdings"
      aside={showEur(coins.some(isPriced) ? totalOf(coins, 'valueEur') : null)}>
      <Allocation valuation={valuation} />
      <View
        style={styles.grid}
        onLayout={({nativeEvent: {layout}}) => {
          // A hidden screen measures zero on the web.
          if (layout.width > 0) setWidth(layout.width);
        }}>
        {shown.map(coin => (
          <View key={coin.asset} style={[styles.cell, cell]}>
            <HoldingCard
              asset={coin.asset}
              currency={currency}
              value={coin.value === null ? 'No price' : show(coin.value)}
              amount={print.amount(amountHeld(coin), coin.asset)}
              hasIcon={room / columns >= ROOM_FOR_AN_ICON || columns === 1}
            />
          </View>
        ))}
      </View>
      {hasSmallBalance && (
        <Button
          kind="text"
          label="Convert small balances"
          onPress={() => goTo('SmallBalances')}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs},
  cell: {flexDirection: 'row', padding: space.xs},
});
