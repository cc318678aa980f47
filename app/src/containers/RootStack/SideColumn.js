import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {Loading, Row, SearchField} from '../../components';
import {Boundary} from '../../components/Boundary';
import {onDemand} from '../../components/onDemand';
import {Bell, Eye} from '../../components/Screen/HeaderButtons';
import {selectFavourites} from '../../store/userChanges';
import {selectIsTradeOpen} from '../../store/trade';
import {makeStyles, radius, size, space, useTextScale} from '../../styles';
import Trade from '../Trade';
import {useRouteName} from './useRouteName';

const MARKET_ROW_HEIGHT = 62;

const MarketPanel = onDemand(() => import('../Markets/MarketPanel'), Loading);
const Upcoming = onDemand(async () => ({
  default: (await import('../../components/Upcoming')).Upcoming,
}));

/**
 * The right of a wide screen: the market list, which makes room for a trade, or on Home
 * for what is upcoming. Markets needs no second list.
 */
export function SideColumn() {
  const styles = useStyles();
  const routeName = useRouteName();
  const {top} = useSafeAreaInsets();
  const isTrading = useSelector(selectIsTradeOpen);
  const favouriteCount = useSelector(selectFavourites).length;
  const textScale = useTextScale();
  const [search, setSearch] = useState('');
  const isBesideHome = routeName === 'Home';
  const isBesideMarkets = routeName === 'Markets';
  const favouritesOnly =
    search === '' && favouriteCount > 0 && (isTrading || isBesideHome);
  // The list fills whatever it is given, so a short one is given no more than its rows.
  const maxHeight = favouritesOnly
    ? (size.header + favouriteCount * MARKET_ROW_HEIGHT) * textScale
    : undefined;
  if (isBesideMarkets && !isTrading) return null;
  return (
    <View
      role="complementary"
      aria-label="Trade and prices"
      style={[styles.column, {paddingTop: top}]}>
      <Row gap={space.xs} justify="flex-end" style={styles.header}>
        {!isBesideMarkets && (
          <SearchField
            onBar
            value={search}
            onChangeText={setSearch}
            placeholder="Search markets"
            style={styles.search}
          />
        )}
        <Eye />
        <Bell />
      </Row>
      {isTrading && (
        <View style={[styles.card, styles.trade]}>
          <Boundary>
            <Trade docked />
          </Boundary>
        </View>
      )}
      {!isBesideMarkets && (
        <View style={[styles.card, styles.markets, {maxHeight}]}>
          <Boundary>
            <MarketPanel search={search} favouritesOnly={favouritesOnly} />
          </Boundary>
        </View>
      )}
      {isBesideHome && !isTrading && (
        <ScrollView style={styles.upcoming}>
          <Boundary>
            <Upcoming style={styles.belowMarkets} />
          </Boundary>
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  column: {width: size.sideColumn, paddingBottom: space.xl},
  header: {minHeight: size.wideHeader},
  search: {flex: 1, marginRight: space.s},
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  trade: {flexShrink: 1, minHeight: 320, marginBottom: space.l},
  markets: {flex: 1, minHeight: 104},
  upcoming: {flexGrow: 0, maxHeight: '55%'},
  belowMarkets: {marginTop: space.l},
}));
