import {useCallback, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Divider,
  Empty,
  ErrorState,
  Loading,
  Notice,
  Text,
} from '../../components';
import {HistoryRow} from '../../components/HistoryRow';
import {List} from '../../components/List';
import {useToday} from '../../hooks/useToday';
import {selectIsOffline} from '../../store/connection';
import {useHistoryInfiniteQuery} from '../../store/history';
import {space} from '../../styles';
import {dayName} from '../../utils/dates';
import {groupByDay} from './groupByDay';
import {NoEntries} from './NoEntries';
import {OrdersHeader} from './OrdersHeader';

// Far enough ahead that the next page arrives before a fling does.
const SCREENS_AHEAD = 2;

const keyOf = ({key}) => key;
const typeOf = ({type}) => type;

function DayHeading({moment}) {
  return (
    <Text heading variant="caption" color="muted" style={styles.day}>
      {dayName(moment, useToday())}
    </Text>
  );
}

function ListLine({kind, row}) {
  if (row.type === 'day') return <DayHeading moment={row.item.createdAt} />;
  return (
    <>
      {!row.startsDay && <Divider />}
      <HistoryRow isUnderDay kind={kind} item={row.item} />
    </>
  );
}

export function HistoryList({kind, asset, onShowAll}) {
  const isOffline = useSelector(selectIsOffline);
  const [isPulled, setPulled] = useState(false);
  const history = useHistoryInfiniteQuery({kind, asset});
  const {currentData, error, isFetching, refetch, fetchNextPage} = history;
  const rows = useMemo(
    () => groupByDay(currentData?.pages ?? []),
    [currentData],
  );
  const renderRow = useCallback(
    ({item}) => <ListLine kind={kind} row={item} />,
    [kind],
  );

  if (!currentData && isOffline) {
    return (
      <Empty
        icon="cloud-off-outline"
        title="History needs a connection"
        detail={`Your ${kind} appear here when you are back online.`}
      />
    );
  }
  if (!currentData) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
  }

  async function refresh() {
    setPulled(true);
    await refetch();
    setPulled(false);
  }

  const retry = history.isFetchNextPageError ? fetchNextPage : refetch;
  const canLoadMore = history.hasNextPage && !isFetching && !error;
  return (
    <>
      <List
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        ListHeaderComponent={
          kind === 'orders' ? <OrdersHeader asset={asset} /> : null
        }
        ListEmptyComponent={
          error || history.hasNextPage ? null : (
            <NoEntries {...{kind, asset, onShowAll}} />
          )
        }
        ListFooterComponent={
          history.hasNextPage && !error ? (
            <Loading label={`Loading older ${kind}`} />
          ) : null
        }
        onEndReached={canLoadMore ? () => fetchNextPage() : undefined}
        onEndReachedThreshold={SCREENS_AHEAD}
        onRefresh={refresh}
        refreshing={isPulled}
        contentContainerStyle={styles.list}
      />
      {error && !isOffline && (
        <Notice tone="error" action={{label: 'Retry', onPress: () => retry()}}>
          {error.message}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: space.l, paddingBottom: space.l},
  day: {
    paddingTop: space.m,
    paddingBottom: space.xs,
    textTransform: 'uppercase',
  },
});
