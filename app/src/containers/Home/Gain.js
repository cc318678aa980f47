import {exactValue, gainOf} from '@exchange/core/gain';
import {StyleSheet} from 'react-native';
import {ChangePill, Row, Text} from '../../components';
import {Freshness} from '../../components/Freshness';
import {UNKNOWN} from '../../hooks/useValuation';
import {selectStoredGain, useGainQuery} from '../../store/valueHistory';
import {useRangeQuery} from './useRangeQuery';

const PERIODS = {
  '1D': 'Past day',
  '1W': 'Past week',
  '1M': 'Past month',
  '1Y': 'Past year',
  ALL: 'All time',
};

/**
 * The server's basis at the latest prices. It names the amounts that it counted,
 * so a deposit that the balances already show never looks like a gain.
 */
function liveGain({basis}, {eurPriceOf, gbpRate, currency}) {
  const {held} = basis;
  const {value, incomplete} = exactValue({held, eurPriceOf, gbpRate, currency});
  return incomplete ? null : gainOf(value, basis);
}

/** The user's own gain over `range`. While a `point` of the chart is held, what was paid in by then. */
export function Gain({valuation, range, point}) {
  const {currency, pairs, incomplete, show, showChange} = valuation;
  const {figures} = useRangeQuery(useGainQuery, selectStoredGain, {
    range,
    currency,
  });
  const own = figures && liveGain(figures, valuation);

  function content() {
    if (point?.paidIn)
      return (
        <Text
          variant="label"
          color="onBar">{`Paid in ${show(point.paidIn)}`}</Text>
      );
    if (incomplete)
      return (
        <Text variant="label" color="barWarning">
          Incomplete: some prices are missing
        </Text>
      );
    return (
      <>
        <ChangePill
          kind="bar"
          percent={Math.sign(own?.gain ?? 0)}
          text={
            own ? showChange({amount: own.gain, percent: own.gainPct}) : UNKNOWN
          }
        />
        <Text variant="small" color="onBarMuted">
          {`${PERIODS[range]}, deposits excluded`}
        </Text>
      </>
    );
  }

  return (
    <Row wrap testID="gain" style={styles.line}>
      {content()}
      <Freshness pairs={pairs} color="barWarning" />
    </Row>
  );
}

// As high as the pill, so that the chart stays put under a finger.
const styles = StyleSheet.create({
  line: {minHeight: 24, rowGap: 2, alignContent: 'center'},
});
