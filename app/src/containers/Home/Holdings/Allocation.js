import {Decimal} from '@exchange/core/money';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row, Stack, Text} from '../../../components';
import {assetColor, radius, space, useTheme} from '../../../styles';
import {totalOf} from '../../../utils/amounts';

const shareText = percent => (percent < 1 ? '<1%' : `${Math.round(percent)}%`);

const Part = memo(function Part({color, thousandths}) {
  const look = {backgroundColor: color, flexGrow: thousandths};
  return <View style={[styles.part, look]} />;
});

const Key = memo(function Key({name, color, share}) {
  return (
    <Row gap={space.xs} style={styles.key}>
      <View style={[styles.dot, {backgroundColor: color}]} />
      <Text variant="caption" weight="regular" color="muted">
        <Text variant="caption">{name}</Text> {share}
      </Text>
    </Row>
  );
});

/** Each holding's share of the total, as a bar. */
export function Allocation({valuation: {coins, cash, totalEur}, hasLegend}) {
  const {colors} = useTheme();
  const parts = [
    ...coins.map(({asset, valueEur}) => [asset, assetColor(asset), valueEur]),
    ['Cash', colors.cash, totalOf(cash, 'valueEur')],
  ]
    .filter(([, , value]) => Decimal(value ?? 0).gt(0))
    .map(([name, color, value]) => ({
      name,
      color,
      percent: Decimal(value).times(100).div(totalEur).toNumber(),
    }));
  if (parts.length === 0) return null;

  return (
    <Stack gap={space.s}>
      <Row aria-hidden gap={2} style={styles.bar}>
        {parts.map(({name, color, percent}) => (
          <Part
            key={name}
            color={color}
            thousandths={Math.round(percent * 10)}
          />
        ))}
      </Row>
      {hasLegend && (
        <Row gap={space.xs} wrap style={styles.legend}>
          {parts.map(({name, color, percent}) => (
            <Key key={name} {...{name, color}} share={shareText(percent)} />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {marginTop: space.xs, overflow: 'hidden', borderRadius: radius.pill},
  part: {height: 8, minWidth: 2},
  legend: {marginBottom: space.xs},
  key: {marginRight: space.s},
  dot: {width: 8, height: 8, borderRadius: radius.pill},
});
