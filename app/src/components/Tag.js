import {View} from 'react-native';
import {makeStyles, radius} from '../styles';
import {Text} from './Text';

export function Tag({label}) {
  return (
    <View style={useStyles().tag}>
      <Text variant="caption" color="warning">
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
}));
