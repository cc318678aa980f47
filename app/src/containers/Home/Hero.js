import {numberStyle} from '@exchange/core/numberStyle';
import {assetOf} from '@exchange/core/assets';
import {tradingProblem} from '@exchange/core/accounts';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, ChangePill, Figure, Row, Stack, Text} from '../../components';
import {Freshness} from '../../components/Freshness';
import {describeTime} from '../../components/LineChart/geometry';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useOpenTrade} from '../../hooks/useOpenTrade';
import {UNKNOWN, useValuation} from '../../hooks/useValuation';
import {selectHasPortfolio} from '../../store/portfolio';
import {selectUser} from '../../store/session';
import {FIRST_RANGE} from '../../store/valueHistory';
import {space, useIsWide} from '../../styles';
import {goTo} from '../../utils/navigation';
import {Standing} from './Standing';
import {ValueChart} from './ValueChart';

/** The total, its chart and the three things that people come to do. */
export function Hero() {
  const isWide = useIsWide();
  const isLoaded = useSelector(selectHasPortfolio);
  const valuation = useValuation();
  const [range, setRange] = useState(FIRST_RANGE);
  const [point, setPoint] = useState(null);
  const {coins, cash, total, show} = valuation;
  const hasFunds = isLoaded && coins.length + cash.length > 0;
  const canSell = !isLoaded || coins.some(({asset}) => assetOf(asset).tradable);
  const actions = (
    <Actions canSell={canSell} style={isWide && styles.wideActions} />
  );

  return (
    <Stack gap={space.xs}>
      <Row justify="space-between" align="flex-start" wrap>
        <View style={styles.figures}>
          <Text variant="label" weight="regular" color="onBarMuted">
            {point ? describeTime(range, point.time) : 'Total value'}
          </Text>
          <Total text={isLoaded ? show(point?.value ?? total) : UNKNOWN} />
          {hasFunds && <Movement valuation={valuation} />}
          {isLoaded && !hasFunds && <Standing />}
        </View>
        {isWide && actions}
      </Row>
      {hasFunds ? (
        <ValueChart
          valuation={valuation}
          range={range}
          onRange={setRange}
          onSelect={setPoint}
        />
      ) : (
        <View style={styles.gap} />
      )}
      {!isWide && actions}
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

function Movement({valuation: {day, coins, pairs, incomplete, showChange}}) {
  if (incomplete) {
    return (
      <Row wrap>
        <Text variant="label" color="barWarning">
          Incomplete: some prices are missing
        </Text>
        <Freshness pairs={pairs} color="barWarning" />
      </Row>
    );
  }
  if (coins.length === 0) return null;
  return (
    <Row wrap>
      <ChangePill kind="bar" percent={day.percent} text={showChange(day)} />
      <Text variant="small" color="onBarMuted">
        24h
      </Text>
      <Freshness pairs={pairs} color="barWarning" />
    </Row>
  );
}

const Actions = memo(function Actions({canSell, style}) {
  const {offline, guard} = useAccountGate();
  const openTrade = useOpenTrade();
  // For those who may not trade, Sell stays a way to find out why.
  const mayTrade = useSelector(state => {
    const user = selectUser(state);
    return Boolean(user) && !tradingProblem(user);
  });
  return (
    <Row wrap style={style}>
      <Button
        grow
        kind="hero"
        icon="plus"
        label="Buy"
        disabled={offline}
        onPress={() => openTrade({side: 'buy'})}
      />
      <Button
        grow
        kind="heroTinted"
        icon="minus"
        label="Sell"
        disabled={offline || (mayTrade && !canSell)}
        onPress={() => openTrade({side: 'sell'})}
      />
      <Button
        grow
        kind="heroTinted"
        icon="tray-arrow-down"
        label="Deposit"
        disabled={offline}
        onPress={guard(() => goTo('Deposit'))}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  // The buttons stretch only once they have wrapped to a line of their own.
  figures: {flexGrow: 1000, flexShrink: 1, flexBasis: 280},
  gap: {height: space.xs},
  wideActions: {flexGrow: 1, minWidth: 340, maxWidth: '100%'},
});
