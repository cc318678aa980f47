import {View} from 'react-native';
import {makeStyles, radius} from '../styles';
import {Text} from './Text';

/** A warning, or with `quiet` a plain fact. */
export function Tag({label, quiet}) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, quiet && styles.quiet]}>
      <Text variant="caption" color={quiet ? 'muted' : 'warning'}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  tag: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.tag,
    backgroundColor: colors.warningTint,
  },
  quiet: {backgroundColor: colors.well},
}));
