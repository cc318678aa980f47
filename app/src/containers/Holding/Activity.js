import {ErrorState, Loading, Section, SeeAll, Text} from '../../components';
import {ActivityRows, entriesOf} from '../../components/ActivityRows';
import {useHistoryInfiniteQuery} from '../../store/history';
import {goTo} from '../../utils/navigation';

const SHOWN_COUNT = 10;

const newestFirst = (a, b) =>
  Date.parse(b.item.createdAt) - Date.parse(a.item.createdAt);

/** An asset's latest orders, deposits and withdrawals in one list. */
export function Activity({asset}) {
  const queries = Object.entries({
    orders: useHistoryInfiniteQuery({kind: 'orders', asset}),
    deposits: useHistoryInfiniteQuery({kind: 'deposits', asset}),
    withdrawals: useHistoryInfiniteQuery({kind: 'withdrawals', asset}),
  });
  const entries = queries
    .flatMap(([kind, query]) => entriesOf(kind, query))
    .sort(newestFirst)
    .slice(0, SHOWN_COUNT);
  const states = queries.map(([, query]) => query);
  const failed = states.filter(({isError}) => isError);
  const isLoading = states.some(query => query.isLoading);
  const tab = entries[0]?.kind;

  return (
    <Section
      title="Activity"
      aside={
        tab && (
          <SeeAll
            what="activity"
            onPress={() => goTo('History', {tab, asset})}
          />
        )
      }>
      {isLoading ? <Loading /> : <ActivityRows entries={entries} />}
      {failed.length > 0 && (
        <ErrorState
          error={failed[0].error}
          onRetry={() => failed.forEach(({refetch}) => refetch())}
        />
      )}
      {!isLoading && failed.length + entries.length === 0 && (
        <Text color="muted">
          Nothing yet. Each {asset} movement appears here.
        </Text>
      )}
    </Section>
  );
}
