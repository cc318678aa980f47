import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Chips,
  CurrencyChoice,
  Row,
  Screen,
  SearchField,
  Section,
} from '../../components';
import {FavouritesError} from '../../components/FavouritesError';
import {Freshness} from '../../components/Freshness';
import {MarketTable} from '../../components/MarketTable';
import {Bell, Eye} from '../../components/Screen/HeaderButtons';
import {usePairs} from '../../hooks/usePairs';
import {selectIsSignedIn} from '../../store/session';
import {selectIsTradeOpen} from '../../store/trade';
import {
  MODEST_TEXT_SCALE,
  makeStyles,
  size,
  space,
  useTextScale,
} from '../../styles';
import {pairsIn} from '../../utils/listPairs';
import {FILTERS} from './choices';
import {NoPairs} from './NoPairs';
import {MoversRow} from './TopMovers';

const USERS_COLUMNS = [
  'star',
  'name',
  'price',
  '1h',
  '24h',
  '7d',
  'week',
  'volume',
  'held',
  'buy',
];
const VISITORS_COLUMNS = USERS_COLUMNS.filter(name => name !== 'held');
const TABLE_MARGINS = 2 * (space.m + space.s);
const SEARCH_WIDTH = 320;

/** From the window, since measuring it would draw the table twice. */
function usePageWidth({isSignedIn, isTrading}) {
  const stage = useWindowDimensions().width - (isSignedIn ? size.rail : 0);
  const side = isTrading ? size.sideColumn + space.gutter : 0;
  return Math.min(stage, size.widestPage) - 2 * space.xl - side;
}

export function WideMarkets({choice, choose}) {
  const styles = useStyles();
  const {currency, filter, search, sort} = choice;
  const isSignedIn = useSelector(selectIsSignedIn);
  const isTrading = useSelector(selectIsTradeOpen);
  const width = usePageWidth({isSignedIn, isTrading});
  const isTight = useTextScale() > MODEST_TEXT_SCALE || isTrading;
  const {pairs, statistics} = usePairs(choice);

  const actions = (
    <Row style={styles.actions}>
      <SearchField
        onBar
        value={search}
        onChangeText={text => choose({search: text})}
        placeholder={isTight ? 'Search' : 'Search by name or symbol'}
        style={styles.search}
      />
      <CurrencyChoice
        label="Prices in"
        value={currency}
        onChange={next => choose({currency: next})}
        style={styles.track}
      />
      {/* Above a trade, the side column has these. */}
      {isSignedIn && !isTrading && (
        <Row gap={space.xs}>
          <Eye />
          <Bell />
        </Row>
      )}
    </Row>
  );

  return (
    <Screen title="Markets" actions={actions} cards>
      <MoversRow currency={currency} room={width} />
      <Section style={styles.card}>
        <Row justify="space-between" wrap style={styles.filters}>
          <Chips
            label="Show"
            options={FILTERS}
            value={filter}
            onChange={next => choose({filter: next})}
          />
          <Freshness heading pairs={pairsIn(currency)} />
        </Row>
        <FavouritesError />
        {pairs.length === 0 ? (
          <NoPairs {...choice} onClear={() => choose({search: ''})} />
        ) : (
          <MarketTable
            {...{pairs, statistics, sort}}
            columns={isSignedIn ? USERS_COLUMNS : VISITORS_COLUMNS}
            room={width - TABLE_MARGINS}
            onSort={next => choose({sort: next})}
          />
        )}
      </Section>
    </Screen>
  );
}

const useStyles = makeStyles(({colors}) => ({
  track: {backgroundColor: colors.hairline},
  actions: {maxWidth: '64%'},
  search: {width: SEARCH_WIDTH, flexShrink: 1},
  card: {
    gap: 0,
    padding: space.m,
    paddingVertical: space.s,
    paddingBottom: 0,
    overflow: 'hidden',
  },
  filters: {paddingHorizontal: space.s},
}));
