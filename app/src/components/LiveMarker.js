import {View} from 'react-native';
import {useVisibleSelector} from '../hooks/useVisibleSelector';
import {selectIsLive, selectIsStale} from '../store/market';
import {makeStyles, radius, space} from '../styles';
import {Icon} from './Icon';
import {Text} from './Text';

/** Says whether `pair`, or without one the market, has current prices. */
export function LiveMarker({pair}) {
  const styles = useStyles();
  const isLive = useVisibleSelector(state => selectIsLive(state, pair));
  const isStale = useVisibleSelector(state => selectIsStale(state, pair));
  return (
    <View role="status" style={styles.marker}>
      {isLive && (
        <>
          <View style={styles.dot} />
          <Text variant="small" weight="semibold" color="gain">
            Live
          </Text>
        </>
      )}
      {isStale && (
        <>
          <Icon name="alert-outline" size={14} color="warning" />
          <Text variant="small" weight="semibold" color="warning">
            Prices unavailable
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
