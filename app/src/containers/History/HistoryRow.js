import {format} from 'date-fns';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AssetIcon,
  ListRow,
  StatusLabel,
  Text,
  statusName,
} from '../../components';
import {goTo} from '../../utils/navigation';
import {useSummary} from './useSummary';

/** Under a day's heading the time is enough; elsewhere the row names its day. */
export const HistoryRow = memo(function HistoryRow({kind, item, isUnderDay}) {
  const {title, figure, asset, notes, isSettled} = useSummary(kind, item);
  const when = format(
    new Date(item.createdAt),
    isUnderDay ? 'HH:mm' : 'd MMM, HH:mm',
  );
  const detail = [when, ...notes].join(' · ');
  return (
    <ListRow
      left={<AssetIcon asset={asset} />}
      title={title}
      detail={detail}
      right={
        <View style={styles.outcome}>
          <Text
            weight="semibold"
            align="right"
            color={isSettled ? 'text' : 'muted'}
            style={styles.figure}>
            {figure}
          </Text>
          <StatusLabel status={item.status} />
        </View>
      }
      label={[title, figure, statusName(item.status), detail].join(', ')}
      onPress={() => goTo('HistoryDetail', {kind, id: item.id})}
    />
  );
});

const styles = StyleSheet.create({
  outcome: {alignItems: 'flex-end'},
  figure: {maxWidth: '100%'},
});
