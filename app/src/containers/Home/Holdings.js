import {formatAmount} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {amountHeld} from '@exchange/core/portfolio';
import {useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Button, Section} from '../../components';
import {HoldingCard} from '../../components/HoldingCard';
import {useValuation} from '../../hooks/useValuation';
import {totalOf} from '../../store/portfolio';
import {space} from '../../styles';
import {goTo} from '../../utils/navigation';
import {Allocation} from './Allocation';

const NARROWEST_CARD = 168;
const ROOM_FOR_TWO = 280;
const SMALL_EUR = 10;
const CARD_DECIMALS = 8;

/** Ether's 18 decimals do not fit a card; the holding's own screen has them all. */
function shortAmount(coin) {
  const amount = amountHeld(coin);
  if (amount.decimalPlaces() <= CARD_DECIMALS) {
    return formatAmount(amount, coin.asset);
  }
  const cut = amount.decimalPlaces(CARD_DECIMALS, Decimal.ROUND_DOWN);
  return formatAmount(cut, coin.asset).replace(' ', '… ');
}

function columnsFor(width) {
  if (width < ROOM_FOR_TWO) return 1;
  return Math.max(2, Math.floor(width / NARROWEST_CARD));
}

export function Holdings() {
  const valuation = useValuation();
  const {coins, currency, mask, show, showEur} = valuation;
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const cell = {width: `${100 / columnsFor(width / window.fontScale)}%`};
  const isPriced = ({valueEur}) => valueEur !== null;
  const isSmall = coin =>
    isPriced(coin) && Decimal(coin.valueEur).lt(SMALL_EUR);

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
        {coins.map(coin => (
          <View key={coin.asset} style={[styles.cell, cell]}>
            <HoldingCard
              asset={coin.asset}
              currency={currency}
              value={coin.value === null ? 'No price' : show(coin.value)}
              amount={mask(shortAmount(coin))}
            />
          </View>
        ))}
      </View>
      {coins.some(isSmall) && (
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
