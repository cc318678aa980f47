import {StyleSheet} from 'react-native';
import {makeStyles, space} from '../../styles';

export const useStyles = makeStyles(({colors}) => ({
  fill: {flex: 1},
  hidden: {opacity: 0},
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xl,
    backgroundColor: colors.bar,
  },
  unlock: {width: '100%', maxWidth: 360},
}));
