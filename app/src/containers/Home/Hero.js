import {assetOf} from '@exchange/core/assets';
import {numberStyle} from '@exchange/core/numberStyle';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Figure, Row, Stack, Text} from '../../components';
import {UNKNOWN, useValuation} from '../../hooks/useValuation';
import {selectHasPortfolio} from '../../store/portfolio';
import {FIRST_RANGE} from '../../store/valueHistory';
import {space} from '../../styles';
import {formatDateTime} from '../../utils/dates';
import {Actions, useHasPills} from './Actions';
import {Gain} from './Gain';
import {Standing} from './Standing';
import {ValueChart} from './ValueChart';

/** The total, the user's gain, their chart and what they can do. */
export function Hero() {
  const hasPills = useHasPills();
  const isLoaded = useSelector(selectHasPortfolio);
  const valuation = useValuation();
  const [range, setRange] = useState(FIRST_RANGE);
  const [point, setPoint] = useState(null);
  const {coins, cash, total, show} = valuation;
  const hasFunds = isLoaded && coins.length + cash.length > 0;
  const actions = (
    <Actions
      canSell={isLoaded && coins.some(({asset}) => assetOf(asset).tradable)}
      canWithdraw={!isLoaded || hasFunds}
    />
  );

  function chooseRange(chosen) {
    setPoint(null);
    setRange(chosen);
  }

  return (
    <Stack gap={space.xs}>
      <Row justify="space-between" align="flex-start" wrap>
        <View style={styles.figures}>
          <Text variant="label" weight="regular" color="onBarMuted">
            {point ? formatDateTime(point.time) : 'Total value'}
          </Text>
          <Total text={isLoaded ? show(point?.value ?? total) : UNKNOWN} />
          {hasFunds && <Gain {...{valuation, range, point}} />}
          {isLoaded && !hasFunds && <Standing />}
        </View>
        {hasPills && actions}
      </Row>
      {hasFunds ? (
        <ValueChart
          valuation={valuation}
          range={range}
          onRange={chooseRange}
          onSelect={setPoint}
        />
      ) : (
        <View style={styles.gap} />
      )}
      {!hasPills && actions}
    </Stack>
  );
}

function Total({text}) {
  const {point} = numberStyle();
  const [whole, cents] = text.split(point);
  return (
    <Figure
      variant="total"
      color="onBar"
      text={whole}
      tail={cents && point + cents}
      tailColor="onBarMuted"
      testID="total"
    />
  );
}

const styles = StyleSheet.create({
  // The buttons stretch only once they have wrapped to a line of their own.
  figures: {flexGrow: 1000, flexShrink: 1, flexBasis: 320},
  gap: {height: space.xs},
});
