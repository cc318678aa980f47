import {View} from 'react-native';
import {Text} from '../../components';
import {makeStyles, radius, space} from '../../styles';

const NAMES = {amount: 'Amount', quote: 'Quote', result: 'Result'};
const STEPS = Object.keys(NAMES);

export function Steps({step}) {
  const styles = useStyles();
  const reached = STEPS.indexOf(step);
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${reached + 1} of ${STEPS.length}: ${NAMES[step]}`}
      style={styles.steps}>
      {STEPS.map((name, at) => (
        <View key={name} style={styles.step}>
          <View style={[styles.track, at <= reached && styles.done]} />
          <Text
            variant="caption"
            modest
            align="center"
            color={at === reached ? 'link' : 'muted'}>
            {NAMES[name]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  steps: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingTop: space.xxs,
  },
  step: {flex: 1, gap: space.xs},
  track: {
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  done: {backgroundColor: colors.primary},
}));
