import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AssetIcon, StatusLabel, Text, Touchable} from '.';
import {useEntrySummary} from '../hooks/useEntrySummary';
import {formatDayTime, formatTime} from '../utils/dates';
import {size, space} from '../styles';
import {goTo} from '../utils/navigation';
import {PlanIcon} from './PlanIcon';

/**
 * Under a day's heading the time is enough; elsewhere the row names its day. Each
 * line shares out its own width, so a long status takes no room from the amount.
 */
export const HistoryRow = memo(function HistoryRow({kind, item, isUnderDay}) {
  const {title, figure, asset, notes, outcome} = useEntrySummary(kind, item);
  const when = (isUnderDay ? formatTime : formatDayTime)(item.createdAt);
  const detail = [when, ...notes].join(' · ');
  return (
    <Touchable
      label={[title, figure, outcome.label, detail].join(', ')}
      onPress={() => goTo('HistoryDetail', {kind, id: item.id})}
      style={styles.row}>
      {item.planId ? <PlanIcon asset={asset} /> : <AssetIcon asset={asset} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text weight="semibold" style={styles.start}>
            {title}
          </Text>
          <Text
            weight="semibold"
            align="right"
            color={outcome.mood === 'good' ? 'text' : 'muted'}
            style={styles.end}>
            {figure}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="small" color="muted" style={styles.start}>
            {detail}
          </Text>
          <StatusLabel outcome={outcome} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
  },
  lines: {flex: 1},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.xs,
  },
  start: {flexGrow: 1, maxWidth: '100%'},
  end: {maxWidth: '100%'},
});
