import {assetOf, splitPair} from '@exchange/core/assets';
import {memo} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {AssetIcon, ChangePill, IconButton, Tag, Text, Touchable} from '..';
import {useFavourite} from '../../hooks/useFavourite';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {useSparklinesQuery} from '../../store/charts';
import {selectIsStale, selectTicker} from '../../store/market';
import {
  makeStyles,
  makeVariants,
  size,
  space,
  useIsWide,
  useTextScale,
  useTheme,
} from '../../styles';
import {Freshness} from '../Freshness';
import {Sparkline} from '../Sparkline';
import {FlashingPrice} from './FlashingPrice';

const SPARKLINES_EVERY_MS = 10 * 60_000;
const NARROWEST_WITH_SPARKLINE = 360;

// The figures move below the names rather than squeeze them further.
const namesWidth = makeVariants(scale => ({flexBasis: 68 * scale}));

/**
 * A pair with its live price. Only the figures listen to ticks. Without
 * `onPress(pair)` it is read-only, and `starred` adds the favourite star.
 */
export const MarketRow = memo(function MarketRow({pair, onPress, starred}) {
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
        <Figures key={pair} pair={pair} currency={currency} />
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
      {starred && <Star asset={asset} />}
    </View>
  );
});

function Figures({pair, currency}) {
  const styles = useStyles();
  const last = useVisibleSelector(state => selectTicker(state, pair)?.last);
  const change = useVisibleSelector(
    state => selectTicker(state, pair)?.change24hPct,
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
  return (
    <>
      {isRoomy && age}
      {isRoomy && !isStale && (
        <Trend pair={pair} currency={currency} isDown={change < 0} />
      )}
      <View style={styles.figures}>
        <FlashingPrice price={last} currency={currency} isMuted={isStale} />
        <ChangePill percent={change} kind="plain" />
        {!isRoomy && age}
      </View>
    </>
  );
}

const Trend = memo(function Trend({pair, currency, isDown}) {
  const {colors} = useTheme();
  const {prices} = useSparklinesQuery(currency, {
    pollingInterval: SPARKLINES_EVERY_MS,
    selectFromResult: ({currentData}) => ({prices: currentData?.[pair]}),
  });
  return (
    <Sparkline prices={prices} color={isDown ? colors.loss : colors.gain} />
  );
});

function Star({asset}) {
  const styles = useStyles();
  const {isFavourite, icon, label, toggle} = useFavourite(asset);
  return (
    <View style={styles.star}>
      <IconButton
        icon={icon}
        label={label}
        color={isFavourite ? 'star' : 'muted'}
        onPress={toggle}
      />
    </View>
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
  figures: {alignItems: 'flex-end', minWidth: 82, maxWidth: '100%'},
  star: {marginRight: -space.m},
}));
