import {assetOf, splitPair} from '@exchange/core/assets';
import {formatVolume} from '@exchange/core/format';
import {memo} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {AssetIcon, Tag, Text, Touchable} from '..';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {selectIsStale, selectTicker} from '../../store/market';
import {
  makeStyles,
  makeVariants,
  size,
  space,
  useIsWide,
  useTextScale,
} from '../../styles';
import {changeOver, volumeOf} from '../../utils/listPairs';
import {Freshness} from '../Freshness';
import {Change} from './Change';
import {FlashingPrice} from './FlashingPrice';
import {Star} from './Star';
import {Trend} from './Trend';

const NARROWEST_WITH_SPARKLINE = 360;

// The figures move below the names rather than squeeze them further.
const namesWidth = makeVariants(scale => ({flexBasis: 68 * scale}));

/**
 * A pair with its live price. Only the figures listen to ticks. Without
 * `onPress(pair)` it is read-only, and `starred` adds the favourite star. With a
 * `period` and the pair's `statistics`, it shows that change and the volume.
 */
export const MarketRow = memo(function MarketRow({
  pair,
  onPress,
  starred,
  period,
  statistics,
}) {
  const styles = useStyles();
  const {asset, currency} = splitPair(pair);
  const {name, tradable} = assetOf(asset);
  const content = (
    <>
      <AssetIcon asset={asset} />
      <View style={styles.middle}>
        <View style={[styles.names, namesWidth(useTextScale())]}>
          <Text weight="semibold">
            {asset}
            <Text variant="small" color="muted">{` / ${currency}`}</Text>
          </Text>
          <View style={styles.secondLine}>
            <Text variant="small" color="muted" numberOfLines={1}>
              {name}
            </Text>
            {!tradable && <Tag label="Hold only" />}
          </View>
        </View>
        <Figures key={pair} {...{pair, currency, period, statistics}} />
      </View>
    </>
  );
  return (
    <View style={styles.row} testID={`market-${pair}`}>
      {onPress ? (
        <Touchable onPress={() => onPress(pair)} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.main}>
          {content}
        </View>
      )}
      {starred && <Star asset={asset} style={styles.star} />}
    </View>
  );
});

function Figures({pair, currency, period, statistics}) {
  const styles = useStyles();
  const last = useVisibleSelector(state => selectTicker(state, pair)?.last);
  const change = useVisibleSelector(state =>
    changeOver(period ?? '24h', selectTicker(state, pair), statistics),
  );
  const volume = useVisibleSelector(
    state => period && volumeOf(selectTicker(state, pair), statistics),
  );
  const isStale = useVisibleSelector(state => selectIsStale(state, pair));
  const {width} = useWindowDimensions();
  // The narrowest list of a wide window is the one in its side column.
  const room = (useIsWide() ? size.sideColumn : width) / useTextScale();
  if (last === undefined) {
    return (
      <Text variant="small" color="muted">
        {isStale ? 'No price' : '–'}
      </Text>
    );
  }
  const isRoomy = room >= NARROWEST_WITH_SPARKLINE;
  const age = isStale && <Freshness pairs={[pair]} />;
  const traded = volume && !isStale && (
    <Text variant="caption" weight="regular" color="muted">
      {`Vol ${formatVolume(volume, currency)}`}
    </Text>
  );
  return (
    <>
      {isRoomy && age}
      {isRoomy && !isStale && (
        <View style={styles.trend}>
          <Trend pair={pair} period={period} isDown={change < 0} />
          {traded}
        </View>
      )}
      <View style={styles.figures}>
        <FlashingPrice price={last} currency={currency} isMuted={isStale} />
        <Change percent={change} />
        {!isRoomy && (age || traded)}
      </View>
    </>
  );
}

const useStyles = makeStyles(() => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: size.row + space.xxs,
    paddingVertical: space.s,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.s,
    marginLeft: space.xxs,
  },
  names: {flexGrow: 1, flexShrink: 1},
  secondLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  trend: {alignItems: 'center'},
  figures: {alignItems: 'flex-end', minWidth: 82, maxWidth: '100%'},
  star: {marginRight: -space.m},
}));
