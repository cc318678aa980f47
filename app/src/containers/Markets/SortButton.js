import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Icon, Picker, Text, Touchable} from '../../components';
import {size} from '../../styles';
import {MOST_TRADED} from '../../utils/listPairs';

const sortsFor = period => ({
  'Most traded': MOST_TRADED,
  'Name, A to Z': {by: 'name', isRising: true},
  'Highest price': {by: 'price', isRising: false},
  'Biggest gain': {by: period, isRising: false},
  'Biggest loss': {by: period, isRising: true},
});

export function SortButton({sort, period, onChange}) {
  const [isOpen, setIsOpen] = useState(false);
  const sorts = sortsFor(period);
  const labels = Object.keys(sorts);
  // A wide window's headings give more orders than these.
  const label = labels.find(one => shallowEqual(sorts[one], sort)) ?? 'Sort';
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
        options={labels.map(one => ({value: one, label: one}))}
        value={label}
        onSelect={chosen => onChange(sorts[chosen])}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sort: {flexDirection: 'row', alignItems: 'center', minHeight: size.target},
});
