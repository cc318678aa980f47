import {assetOf, splitPair} from '@exchange/core/assets';
import {formatPercent, formatPrice} from '@exchange/core/format';
import {memo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  AssetCard,
  AssetIcon,
  ChangePill,
  Row,
  Text,
  Touchable,
} from '../../components';
import {usePairs} from '../../hooks/usePairs';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {selectTicker} from '../../store/market';
import {radius, size, space, useTextScale} from '../../styles';
import {showPair} from '../../utils/navigation';

const MOST_MOVED = {by: 'movement', isRising: false};
const MOST_MOVERS = 5;
const TITLE_WIDTH = 104;
const CARD_WIDTH = 232;

const useMovers = (currency, count) =>
  usePairs({currency, filter: 'priced', sort: MOST_MOVED}).pairs.slice(
    0,
    count,
  );

const Title = () => (
  <>
    <Text variant="section" heading>
      Top movers
    </Text>
    <Text variant="small" color="muted">
      Past 24 hours
    </Text>
  </>
);

/** The pairs that have moved furthest either way, as many as fit into `room`. */
export function MoversRow({currency, room}) {
  const fitting = (room / useTextScale() - TITLE_WIDTH) / CARD_WIDTH;
  const pairs = useMovers(currency, Math.min(MOST_MOVERS, Math.floor(fitting)));
  if (pairs.length === 0) return null;
  return (
    <Row gap={space.m}>
      <View style={styles.title}>
        <Title />
      </View>
      {pairs.map(pair => (
        <Mover key={pair} pair={pair} isRoomy />
      ))}
    </Row>
  );
}

/** The same for a phone, in a row that scrolls. */
export function MoversStrip({currency}) {
  const pairs = useMovers(currency, MOST_MOVERS);
  if (pairs.length === 0) return null;
  return (
    <>
      <Row align="baseline" justify="space-between" wrap style={styles.heading}>
        <Title />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}>
        {pairs.map(pair => (
          <Mover key={pair} pair={pair} />
        ))}
      </ScrollView>
    </>
  );
}

const Mover = memo(function Mover({pair, isRoomy}) {
  const {asset, currency} = splitPair(pair);
  const change = useVisibleSelector(
    state => selectTicker(state, pair).change24hPct,
  );
  const last = useVisibleSelector(
    state => isRoomy && selectTicker(state, pair).last,
  );
  return (
    <Touchable
      label={`${assetOf(asset).name}, ${formatPercent(change)} in 24 hours`}
      onPress={() => showPair(pair)}
      style={[styles.target, isRoomy && styles.share]}>
      <AssetCard
        asset={asset}
        watermark={false}
        style={[styles.card, isRoomy && styles.roomy]}>
        <AssetIcon asset={asset} size={isRoomy ? size.disc : 28} inverted />
        <View style={styles.names}>
          <Text weight="semibold" color="white">
            {asset}
          </Text>
          {isRoomy && (
            <Text variant="small" color="white">
              {formatPrice(last, currency)}
            </Text>
          )}
        </View>
        <ChangePill percent={change} kind="card" />
      </AssetCard>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  title: {minWidth: TITLE_WIDTH},
  heading: {marginVertical: space.s, rowGap: 0},
  strip: {marginHorizontal: -space.l, marginBottom: space.xs},
  cards: {gap: space.s, paddingHorizontal: space.l},
  target: {borderRadius: radius.card},
  share: {flex: 1},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.m,
  },
  roomy: {minHeight: size.wideHeader},
  names: {flexGrow: 1},
});
