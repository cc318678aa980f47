import {Decimal} from '@exchange/core/money';
import {StyleSheet, View} from 'react-native';
import {Row, Stack, Text} from '../../components';
import {totalOf} from '../../store/portfolio';
import {assetColor, radius, space, useTheme} from '../../styles';

const shareText = percent => (percent < 1 ? '<1%' : `${Math.round(percent)}%`);

/** Each holding's share of the total, as a bar and its legend. */
export function Allocation({valuation: {coins, cash, totalEur}}) {
  const {colors} = useTheme();
  const parts = [
    ...coins.map(({asset, valueEur}) => [asset, assetColor(asset), valueEur]),
    ['Cash', colors.cash, totalOf(cash, 'valueEur')],
  ]
    .filter(([, , value]) => Decimal(value ?? 0).gt(0))
    .map(([name, backgroundColor, value]) => ({
      name,
      fill: {backgroundColor},
      percent: Decimal(value).times(100).div(totalEur).toNumber(),
    }));
  if (parts.length === 0) return null;

  return (
    <Stack gap={space.s}>
      <Row aria-hidden gap={2} style={styles.bar}>
        {parts.map(({name, fill, percent}) => (
          <View key={name} style={[styles.part, fill, {flexGrow: percent}]} />
        ))}
      </Row>
      <Row gap={space.xs} wrap style={styles.legend}>
        {parts.map(({name, fill, percent}) => (
          <Row key={name} gap={space.xs} style={styles.key}>
            <View style={[styles.dot, fill]} />
            <Text variant="caption" weight="regular" color="muted">
              <Text variant="caption">{name}</Text> {shareText(percent)}
            </Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {overflow: 'hidden', borderRadius: radius.pill},
  part: {height: 8, minWidth: 2},
  legend: {marginBottom: space.xs},
  key: {marginRight: space.s},
  dot: {width: 8, height: 8, borderRadius: radius.pill},
});
