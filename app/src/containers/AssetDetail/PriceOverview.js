import {splitPair} from '@exchange/core/assets';
import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {Row, Stack} from '../../components';
import {roundPrice} from '../../components/Chart/plot';
import {usePriceSeries} from '../../hooks/usePriceSeries';
import {useStableCallback} from '../../hooks/useStableCallback';
import {selectPreferences} from '../../store/preferences';
import {space, useIsWide} from '../../styles';
import {ChartChoices} from './ChartChoices';
import {Legend} from './Legend';
import {PriceChart} from './PriceChart';
import {PriceHeader, startOf} from './PriceHeader';
import {Statistics} from './Statistics';
import {TargetBar} from './TargetBar';
import {TradesSheet, openOrderOf} from './TradesSheet';
import {useTargets} from './useTargets';
import {useUserLayers} from './useUserLayers';

const DAY = ['24h change', '24h high', '24h low', '24h volume'];

/** Halfway to the further end of the range: in sight, and clear of the price's tag. */
function firstTarget({high, low, close}) {
  const further = high - close > close - low ? high : low;
  const isFlat = high === low;
  return roundPrice(
    isFlat ? close * 0.99 : (Number(further) + Number(close)) / 2,
  );
}

/** The price, and its chart with the user on it. A wide screen has `actions` beside the price. */
export function PriceOverview({pair, actions}) {
  const isWide = useIsWide();
  const [range, setRange] = useState('1D');
  const kind = useSelector(state => selectPreferences(state).chartKind);
  const {series, ticker, isLive, query} = usePriceSeries(pair, range);
  const {trades, levels} = useUserLayers(pair);
  const {targets, own} = useTargets(pair);
  const addTarget = useStableCallback(() =>
    own.setPrice(firstTarget(series.whole)),
  );
  const [listed, list] = useState(null);
  const onOpenTrades = useCallback(
    group => (group.length > 1 ? list(group) : openOrderOf(group[0])),
    [],
  );

  const header = (
    <PriceHeader
      pair={pair}
      last={ticker?.last}
      {...startOf(range, series, ticker)}
    />
  );
  const choices = <ChartChoices range={range} onRange={setRange} kind={kind} />;
  return (
    <Stack gap={space.s}>
      {isWide ? (
        <>
          <Row wrap>
            {header}
            {actions}
          </Row>
          <Row wrap justify="space-between">
            {choices}
            <Statistics packed pair={pair} names={DAY} />
          </Row>
        </>
      ) : (
        header
      )}
      <PriceChart
        {...{pair, range, kind, series, isLive, query}}
        {...{trades, levels, targets, onOpenTrades}}
      />
      {!isWide && choices}
      {own?.price && ticker ? (
        <TargetBar
          pair={pair}
          price={own.price}
          last={ticker.last}
          onClose={() => own.setPrice(null)}
        />
      ) : (
        <Legend
          hasTrades={trades.length > 0}
          onAddTarget={own && series && ticker && addTarget}
        />
      )}
      {listed && (
        <TradesSheet
          trades={listed}
          asset={splitPair(pair).asset}
          onClose={() => list(null)}
        />
      )}
    </Stack>
  );
}
