import {StyleSheet, View} from 'react-native';
import {
  Chips,
  CurrencyChoice,
  Row,
  Screen,
  SearchField,
  Segmented,
} from '../../components';
import {FavouritesError} from '../../components/FavouritesError';
import {Freshness} from '../../components/Freshness';
import {MODEST_TEXT_SCALE, space, useTextScale} from '../../styles';
import {pairsIn} from '../../utils/listPairs';
import {FILTERS, PERIODS} from './choices';
import {MarketList} from './MarketList';
import {SortButton} from './SortButton';
import {MoversStrip} from './TopMovers';

const PERIOD_OPTIONS = Object.keys(PERIODS).map(value => ({
  value,
  label: value,
}));

export function NarrowMarkets({choice, choose}) {
  const {currency, filter, period, search, sort} = choice;
  const isTextLarge = useTextScale() > MODEST_TEXT_SCALE;

  // An order by change goes along to the new period.
  const choosePeriod = next =>
    choose({
      period: next,
      ...(sort.by === period && {sort: {...sort, by: next}}),
    });

  const controls = (
    <View>
      {search === '' && filter === 'all' && <MoversStrip currency={currency} />}
      <Row justify="space-between" wrap style={styles.switches}>
        <Segmented
          label="Change over"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={choosePeriod}
        />
        <CurrencyChoice
          label="Prices in"
          value={currency}
          onChange={next => choose({currency: next})}
        />
      </Row>
      <Row justify="space-between" wrap>
        <SortButton
          {...{sort, period}}
          onChange={next => choose({sort: next})}
        />
        <Freshness heading pairs={pairsIn(currency)} />
      </Row>
    </View>
  );

  return (
    <Screen
      title="Markets"
      bell
      scroll={false}
      padded={false}
      header={
        <SearchField
          value={search}
          onChangeText={text => choose({search: text})}
          placeholder={isTextLarge ? 'Search' : 'Search by name or symbol'}
          onBar
        />
      }>
      <View style={styles.filters}>
        <Chips
          label="Show"
          options={FILTERS}
          value={filter}
          onChange={next => choose({filter: next})}
        />
        <FavouritesError />
      </View>
      <MarketList
        {...choice}
        header={controls}
        onClear={() => choose({search: ''})}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {paddingHorizontal: space.l, paddingTop: space.s},
  switches: {marginTop: space.s},
});
