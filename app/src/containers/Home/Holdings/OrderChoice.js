import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton, Picker} from '../../../components';

const OPTIONS = [
  {value: 'value', label: 'Value', detail: 'Largest first'},
  {value: 'return', label: 'Your return', detail: 'Highest first'},
  {value: 'name', label: 'Name', detail: 'A to Z'},
  {value: 'hand', label: 'By hand', detail: 'Drag them into your own order'},
];

export function OrderChoice({value, onSelect}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="sort"
        color="link"
        label="Sort holdings"
        aria-haspopup="dialog"
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      <Picker
        visible={isOpen}
        title="Sort holdings"
        options={OPTIONS}
        {...{value, onSelect}}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

// It keeps its full target without growing the heading.
const styles = StyleSheet.create({button: {margin: -10, marginLeft: -4}});
