import {StyleSheet} from 'react-native';
import {space} from '../styles';
import {Button} from './Button';

/** A link beside a section's title. It keeps its full target without growing the row. */
export const SeeAll = ({what, onPress}) => (
  <Button
    kind="text"
    label="See all"
    aria-label={`See all ${what}`}
    onPress={onPress}
    style={styles.link}
  />
);

const styles = StyleSheet.create({
  link: {marginVertical: -10, marginRight: -space.s},
});
