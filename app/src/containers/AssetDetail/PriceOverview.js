import {assetOf, splitPair} from '@exchange/core/assets';
import {CHART_RANGES} from '@exchange/core/candles';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Segmented, Stack} from '../../components';
import {usePriceLine} from '../../hooks/usePriceLine';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {useCandlesQuery} from '../../store/charts';
import {selectIsLive, selectTicker} from '../../store/market';
import {space} from '../../styles';
import {DayStats} from './DayStats';
import {PriceChart} from './PriceChart';
import {PriceHeader} from './PriceHeader';

const RANGES = Object.keys(CHART_RANGES).map(value => ({value, label: value}));

/** All that follows the price: the figure, the chart and the day's statistics. */
export function PriceOverview({pair}) {
  const [range, setRange] = useState('1D');
  const ticker = useVisibleSelector(state => selectTicker(state, pair));
  const isLive = useVisibleSelector(state => selectIsLive(state, pair));
  const query = useCandlesQuery({pair, range});
  const points = usePriceLine(pair, range);
  return (
    <Stack gap={space.s}>
      <PriceHeader
        pair={pair}
        range={range}
        last={ticker?.last}
        // The day's change must be the one that Markets shows.
        startPrice={range === '1D' ? ticker?.open24h : points?.[0]?.value}
        isHoldOnly={!assetOf(splitPair(pair).asset).tradable}
      />
      <PriceChart
        pair={pair}
        range={range}
        points={points}
        query={query}
        isLive={isLive}
      />
      <Stack gap={space.l} style={styles.inset}>
        <Segmented
          label="Chart range"
          options={RANGES}
          value={range}
          onChange={setRange}
        />
        <DayStats pair={pair} ticker={ticker} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({inset: {paddingHorizontal: space.l}});
