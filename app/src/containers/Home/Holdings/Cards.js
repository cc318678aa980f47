import {StyleSheet, View} from 'react-native';
import {HoldingCard, figuresOf} from '../../../components/HoldingCard';
import {useIsFirstFrame} from '../../../hooks/useIsFirstFrame';
import {space} from '../../../styles';

const NARROWEST_CARD = 172;
const ROWS_IN_VIEW = 2;
const ROOM_FOR_TWO = 320;

function columnsFor(room) {
  if (room < ROOM_FOR_TWO) return 1;
  return Math.max(2, Math.floor(room / NARROWEST_CARD));
}

export function Cards({coins, valuation, room}) {
  const columns = columnsFor(room);
  const cell = {width: `${100 / columns}%`};
  const shown = useIsFirstFrame()
    ? coins.slice(0, columns * ROWS_IN_VIEW)
    : coins;
  return (
    <View style={styles.grid}>
      {shown.map(coin => (
        <View key={coin.asset} style={[styles.cell, cell]}>
          <HoldingCard
            {...figuresOf(coin, valuation)}
            hasIcon={room / columns >= NARROWEST_CARD || columns === 1}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs},
  cell: {flexDirection: 'row', padding: space.xs},
});
