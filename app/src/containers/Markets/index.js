import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Chips,
  CurrencyChoice,
  Icon,
  Picker,
  Row,
  Screen,
  SearchField,
  Text,
  Touchable,
} from '../../components';
import {FavouritesError} from '../../components/FavouritesError';
import {Freshness} from '../../components/Freshness';
import {selectDisplayCurrency} from '../../store/session';
import {MODEST_TEXT_SCALE, size, space, useTextScale} from '../../styles';
import {MarketList} from './MarketList';
import {FILTERS, SORT_OPTIONS, pairsIn, sortFor} from './listPairs';

export default function Markets() {
  const displayCurrency = useSelector(selectDisplayCurrency);
  const [chosenCurrency, setCurrency] = useState(null);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState('all');
  const [chosenSort, setSort] = useState(null);
  const isTextLarge = useTextScale() > MODEST_TEXT_SCALE;
  const currency = chosenCurrency ?? displayCurrency;
  const sort = chosenSort ?? sortFor(filter);

  return (
    <Screen
      title="Markets"
      bell
      scroll={false}
      padded={false}
      header={
        <SearchField
          value={search}
          onChangeText={setSearch}
          placeholder={isTextLarge ? 'Search' : 'Search by name or symbol'}
          onBar
        />
      }>
      <View style={styles.controls}>
        <Chips
          label="Show"
          options={FILTERS}
          value={filter}
          onChange={setFilter}
        />
        <FavouritesError />
      </View>
      <MarketList
        currency={currency}
        filter={filter}
        sort={sort}
        search={search}
        header={
          <Row justify="space-between" wrap>
            <Row gap={space.s} wrap>
              <SortButton value={sort} onChange={setSort} />
              <Freshness heading pairs={pairsIn(currency)} />
            </Row>
            <CurrencyChoice
              label="Prices in"
              value={currency}
              onChange={setCurrency}
            />
          </Row>
        }
      />
    </Screen>
  );
}

function SortButton({value, onChange}) {
  const [isOpen, setIsOpen] = useState(false);
  const {label} = SORT_OPTIONS.find(option => option.value === value);
  return (
    <>
      <Touchable
        label={`Sorted by: ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.sort}>
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Icon name="chevron-down" size={size.smallIcon} color="muted" />
      </Touchable>
      <Picker
        visible={isOpen}
        title="Sort by"
        options={SORT_OPTIONS}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: space.l, paddingTop: space.s},
  sort: {flexDirection: 'row', alignItems: 'center', minHeight: size.target},
});
