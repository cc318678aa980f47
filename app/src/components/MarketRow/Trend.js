import {splitPair} from '@exchange/core/assets';
import {memo} from 'react';
import {useSparklinesQuery} from '../../store/charts';
import {useTheme} from '../../styles';
import {Sparkline} from '../Sparkline';

const SPARKLINES_EVERY_MS = 10 * 60_000;

/** The shape of the pair's last week for the `period` '7d', and otherwise of its last day. */
export const Trend = memo(function Trend({pair, period, isDown, width}) {
  const {colors} = useTheme();
  const {prices} = useSparklinesQuery(
    {currency: splitPair(pair).currency, range: period === '7d' ? '1W' : '1D'},
    {
      pollingInterval: SPARKLINES_EVERY_MS,
      selectFromResult: ({currentData}) => ({prices: currentData?.[pair]}),
    },
  );
  const color = isDown ? colors.loss : colors.gain;
  return <Sparkline {...{prices, color, width}} />;
});
