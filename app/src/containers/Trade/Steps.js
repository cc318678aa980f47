import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Text} from '../../components';
import {makeStyles, radius, space} from '../../styles';
import {selectIsReviewed} from './subject';

const NAMES = {
  amount: 'Amount',
  quote: 'Quote',
  review: 'Review',
  result: 'Result',
};

export function Steps({step}) {
  const styles = useStyles();
  const second = useSelector(selectIsReviewed) ? 'review' : 'quote';
  const steps = ['amount', second, 'result'];
  const reached = steps.indexOf(step);
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${reached + 1} of ${steps.length}: ${NAMES[step]}`}
      style={styles.steps}>
      {steps.map((name, at) => (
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
