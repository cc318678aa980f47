import {memo} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Chip, Row} from '../../../components';
import {useOlderCandlesQuery} from '../../../store/charts';
import {space, useTheme} from '../../../styles';

/** Over a chart that has been moved: the way back, and the loading of candles before `beforeMs`. */
export const Corner = memo(function Corner({pair, range, beforeMs, onReset}) {
  const {colors} = useTheme();
  const {error, isFetching, refetch} = useOlderCandlesQuery(
    {pair, range, beforeMs},
    {skip: !beforeMs},
  );
  return (
    <Row wrap style={styles.corner}>
      <Chip icon="restore" label={`Back to ${range}`} onPress={onReset} />
      {isFetching && (
        <ActivityIndicator
          aria-label="Loading older prices"
          color={colors.link}
        />
      )}
      {Boolean(beforeMs && error && !isFetching) && (
        <Chip
          icon="alert-circle-outline"
          label="Retry older prices"
          onPress={refetch}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  corner: {position: 'absolute', bottom: space.xl, left: 0, rowGap: 0},
});
