import {ALL_SYMBOLS} from '@exchange/core/assets';
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip, Picker, assetOptions} from '../../components';
import {space} from '../../styles';

/** Chips for the likeliest assets and the chosen one; the rest are behind More. */
export function AssetFilter({shortcuts, value, onChange}) {
  const [isPicking, setPicking] = useState(false);
  const shown =
    !value || shortcuts.includes(value)
      ? shortcuts
      : [value, ...shortcuts.slice(0, -1)];
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}>
        {[undefined, ...shown].map(symbol => (
          <Chip
            key={symbol ?? 'all'}
            label={symbol ?? 'All assets'}
            selected={symbol === value}
            aria-pressed={symbol === value}
            onPress={() => onChange(symbol)}
          />
        ))}
        <Chip
          label="More"
          trailingIcon="chevron-down"
          onPress={() => setPicking(true)}
        />
      </ScrollView>
      <Picker
        searchable
        visible={isPicking}
        title="Filter by asset"
        options={assetOptions(ALL_SYMBOLS)}
        value={value}
        onSelect={onChange}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  chips: {gap: space.s, paddingHorizontal: space.l, paddingTop: space.s},
});
