import {assetOf, pairOf} from '@exchange/core/assets';
import {memo} from 'react';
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
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {selectTicker} from '../../store/market';
import {makeStyles, radius, size, space} from '../../styles';
import {goTo} from '../../utils/navigation';

/** A tile of Home's grid. `value` and `amount` are text, ready to show. */
export const HoldingCard = memo(function HoldingCard({
  asset,
  currency,
  value,
  amount,
  hasIcon,
}) {
  const styles = useStyles();
  const {name, tradable} = assetOf(asset);
  const change = useVisibleSelector(
    state => selectTicker(state, pairOf(asset, currency))?.change24hPct,
  );
  return (
    <Touchable
      label={`${name} holding, ${value}, ${amount}`}
      onPress={() => goTo('Holding', {asset})}
      style={styles.tile}>
      <AssetCard asset={asset} style={styles.card}>
        <Row justify="space-between" gap={space.xs} wrap>
          <Row gap={space.xs}>
            {hasIcon && <AssetIcon asset={asset} size={size.icon} inverted />}
            <Text weight="bold" color="white">
              {asset}
            </Text>
          </Row>
          {change !== undefined && <ChangePill percent={change} kind="card" />}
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
          {!tradable && (
            <Text variant="caption" color="white" style={styles.tag}>
              Hold only
            </Text>
          )}
        </Row>
      </AssetCard>
    </Touchable>
  );
});

const useStyles = makeStyles(({colors}) => ({
  tile: {flex: 1, borderRadius: radius.card},
  card: {flexGrow: 1, minHeight: size.assetCard, padding: space.m},
  value: {marginTop: 'auto', paddingTop: space.xs},
  amount: {flexShrink: 1, minWidth: 0},
  tag: {
    paddingHorizontal: 6,
    overflow: 'hidden',
    borderRadius: radius.tag,
    backgroundColor: colors.scrim,
  },
}));
