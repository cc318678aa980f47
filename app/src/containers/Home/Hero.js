import {assetOf} from '@exchange/core/assets';
import {tradingProblem} from '@exchange/core/accounts';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, ChangePill, Row, Stack, Text} from '../../components';
import {describeTime} from '../../components/LineChart/geometry';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useOpenTrade} from '../../hooks/useOpenTrade';
import {UNKNOWN, useValuation} from '../../hooks/useValuation';
import {selectIsStale} from '../../store/market';
import {selectHasPortfolio} from '../../store/portfolio';
import {selectUser} from '../../store/session';
import {space, useIsWide} from '../../styles';
import {goTo} from '../../utils/navigation';
import {ValueChart} from './ValueChart';

/** The total, its chart and the three things that people come to do. */
export function Hero() {
  const isWide = useIsWide();
  const isLoaded = useSelector(selectHasPortfolio);
  const valuation = useValuation();
  const [range, setRange] = useState('1D');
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
  const [whole, cents] = text.split('.');
  return (
    <Text variant="total" color="onBar" testID="total">
      {whole}
      {cents && (
        <Text variant="headline" color="onBarMuted">
          .{cents}
        </Text>
      )}
    </Text>
  );
}

function Movement({valuation: {day, coins, incomplete, showChange}}) {
  const isStale = useSelector(selectIsStale);
  if (incomplete) {
    return (
      <Text variant="label" color="barWarning">
        Incomplete: some prices are missing
      </Text>
    );
  }
  if (coins.length === 0) return null;
  return (
    <Row wrap>
      <ChangePill kind="bar" percent={day.percent} text={showChange(day)} />
      <Text variant="small" color={isStale ? 'barWarning' : 'onBarMuted'}>
        {isStale ? '24h, at the last known prices' : '24h'}
      </Text>
    </Row>
  );
}

function Actions({canSell, style}) {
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
}

const styles = StyleSheet.create({
  figures: {flexShrink: 1},
  gap: {height: space.xs},
  wideActions: {width: 340},
});
