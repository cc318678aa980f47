import {assetOf, pairOf} from '@exchange/core/assets';
import {formatPercent} from '@exchange/core/format';
import {memo} from 'react';
import {View} from 'react-native';
import {
  AssetCard,
  AssetIcon,
  ChangePill,
  Figure,
  Row,
  Text,
  Touchable,
} from '..';
import {Freshness} from '../Freshness';
import {makeStyles, radius, size, space} from '../../styles';
import {goTo} from '../../utils/navigation';

const PADDING = 10;

/** A tile of Home's grid, from `figuresOf`. */
export const HoldingCard = memo(function HoldingCard({
  asset,
  label,
  value,
  amount,
  dayPct,
  profit,
  direction,
  isEstimate,
  hasIcon,
}) {
  const styles = useStyles();
  const day = dayPct === undefined ? null : `${formatPercent(dayPct)} 24h`;
  const returnName = isEstimate ? 'Est. return' : 'Your return';
  return (
    <Touchable
      label={[label, day, `${returnName} ${profit}`].filter(Boolean).join(', ')}
      onPress={() => goTo('Holding', {asset})}
      style={styles.tile}>
      <AssetCard asset={asset} style={styles.card}>
        <View style={styles.body}>
          <Row justify="space-between" gap={space.xs} wrap>
            <Row gap={space.xs}>
              {hasIcon && <AssetIcon asset={asset} size={22} inverted />}
              <Text weight="bold" color="white">
                {asset}
              </Text>
            </Row>
            {day && <ChangePill percent={dayPct} text={day} kind="card" />}
          </Row>
          <Figure
            variant="title"
            color="white"
            text={value}
            style={styles.value}
          />
          <Freshness pairs={[pairOf(asset, 'EUR')]} color="white" />
          <Row justify="space-between" gap={space.xs} wrap>
            <Text variant="small" color="white" style={styles.amount}>
              {amount}
            </Text>
            {!assetOf(asset).tradable && (
              <Text variant="caption" color="white" style={styles.tag}>
                Hold only
              </Text>
            )}
          </Row>
        </View>
        <Row justify="space-between" gap={0} wrap style={styles.foot}>
          <Text variant="small" color="white">
            {returnName}
          </Text>
          <ChangePill kind="foot" percent={direction} text={profit} />
        </Row>
      </AssetCard>
    </Touchable>
  );
});

const useStyles = makeStyles(({colors}) => ({
  tile: {flex: 1, borderRadius: radius.card},
  card: {flexGrow: 1, minHeight: size.assetCard, padding: 0},
  body: {flexGrow: 1, padding: PADDING, paddingBottom: space.s},
  value: {marginTop: 'auto', paddingTop: space.xs},
  amount: {flexShrink: 1, minWidth: 0},
  tag: {
    paddingHorizontal: 6,
    overflow: 'hidden',
    borderRadius: radius.tag,
    backgroundColor: colors.scrim,
  },
  foot: {
    paddingHorizontal: PADDING,
    paddingVertical: 6,
    backgroundColor: colors.cardFoot,
  },
}));
