import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Divider, ErrorState, Loading, Notice, Text} from '../../components';
import {selectIsOffline} from '../../store/connection';
import {useHistoryInfiniteQuery} from '../../store/history';
import {space} from '../../styles';
import {groupByDay} from './groupByDay';
import {HistoryRow} from './HistoryRow';
import {NoEntries} from './NoEntries';

const STAY_PUT = {disabled: true};

function ListLine({kind, row}) {
  if (row.type === 'day') {
    return (
      <Text heading variant="caption" color="muted" style={styles.day}>
        {row.name}
      </Text>
    );
  }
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
    () => groupByDay(currentData?.pages.flatMap(({items}) => items) ?? []),
    [currentData],
  );

  if (!currentData) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
  }
  if (rows.length === 0 && !error)
    return <NoEntries {...{kind, asset, onShowAll}} />;

  async function refresh() {
    setPulled(true);
    await refetch();
    setPulled(false);
  }

  const retry = history.isFetchNextPageError ? fetchNextPage : refetch;
  const canLoadMore = history.hasNextPage && !isFetching && !error;
  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={({key}) => key}
        getItemType={({type}) => type}
        renderItem={({item}) => <ListLine kind={kind} row={item} />}
        ListFooterComponent={
          history.hasNextPage && !error ? (
            <Loading label={`Loading older ${kind}`} />
          ) : null
        }
        onEndReached={canLoadMore ? () => fetchNextPage() : undefined}
        onEndReachedThreshold={1}
        onRefresh={refresh}
        refreshing={isPulled}
        maintainVisibleContentPosition={STAY_PUT}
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
