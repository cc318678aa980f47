import {View} from 'react-native';
import {useVisibleSelector} from '../hooks/useVisibleSelector';
import {selectFreshness, selectStaleSince} from '../store/market';
import {makeStyles, radius, space} from '../styles';
import {formatTimeOrDay} from '../utils/dates';
import {Icon} from './Icon';
import {Text} from './Text';

const WARNINGS = {stale: 'Prices unavailable', mixed: 'Some prices are old'};

/**
 * Goes beside whatever is worked out from the prices of `pairs`, and gives their
 * time once they are old. As a `heading` it says instead whether they are live.
 */
export function Freshness({pairs, heading, color = 'warning'}) {
  if (heading) return <Verdict pairs={pairs} />;
  return <Age pairs={pairs} color={color} />;
}

function Age({pairs, color}) {
  const styles = useStyles();
  const since = useVisibleSelector(state => selectStaleSince(state, pairs));
  if (!since) return null;
  return (
    <View style={styles.marker}>
      <Icon name="clock-outline" size={14} color={color} />
      <Text variant="small" color={color}>
        {`As of ${formatTimeOrDay(since)}`}
      </Text>
    </View>
  );
}

function Verdict({pairs}) {
  const styles = useStyles();
  const freshness = useVisibleSelector(state => selectFreshness(state, pairs));
  return (
    <View role="status" style={styles.marker}>
      {freshness === 'live' && (
        <>
          <View style={styles.dot} />
          <Text variant="small" weight="semibold" color="gain">
            Live
          </Text>
        </>
      )}
      {freshness in WARNINGS && (
        <>
          <Icon name="alert-outline" size={14} color="warning" />
          <Text variant="small" weight="semibold" color="warning">
            {WARNINGS[freshness]}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  marker: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  dot: {
    width: 7,
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.gain,
  },
}));
