import {format} from 'date-fns';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Stack, Text} from '../../../components';
import {makeStyles, radius, space} from '../../../styles';
import {formatDay} from '../../../utils/dates';
import {dayOf} from '../../../utils/plans';
import {selectNow} from '../selectNow';
import {localTimeAt, nextRuns} from './schedule';

export const useLocalNow = () =>
  useSelector(state => localTimeAt(selectNow(state)));

export function NextBuys({plan}) {
  const styles = useStyles();
  const days = nextRuns(plan, useLocalNow()).map(dayOf);
  return (
    <Stack gap={space.xs}>
      <Text variant="label">Next three buys</Text>
      <View role="list" aria-label="Next three buys" style={styles.days}>
        {days.map((day, at) => (
          <View
            key={at}
            accessible
            role="listitem"
            style={[styles.day, at > 0 && styles.later]}>
            <Text variant="small" color="muted" modest>
              {format(day, 'EEEE')}
            </Text>
            <Text variant="section" modest>
              {formatDay(day)}
            </Text>
          </View>
        ))}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({colors}) => ({
  days: {
    flexDirection: 'row',
    paddingVertical: space.s,
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
  day: {flex: 1, alignItems: 'center'},
  later: {borderLeftWidth: 1, borderColor: colors.hairline},
}));
