import {useSelector} from 'react-redux';
import {
  Button,
  Divided,
  ErrorState,
  Loading,
  Section,
  SeeAll,
  Text,
} from '../../components';
import {ActivityRows, entriesOf} from '../../components/ActivityRows';
import {useHistoryInfiniteQuery} from '../../store/history';
import {useMovementsInfiniteQuery} from '../../store/movements';
import {selectDisplayCurrency} from '../../store/session';
import {goTo} from '../../utils/navigation';
import {MovementRow, historyTabOf} from './MovementRow';

/** The deposits on their way, and then every change to the amount held, newest first. */
export function Movements({asset, onCost}) {
  const currency = useSelector(selectDisplayCurrency);
  const query = useMovementsInfiniteQuery({asset, currency});
  const arriving = entriesOf(
    'deposits',
    useHistoryInfiniteQuery({kind: 'deposits', asset}),
  ).filter(({item}) => item.status === 'pending');
  const pages = query.currentData?.pages ?? [];
  const isEmpty = pages[0]?.items.length === 0 && arriving.length === 0;
  // History opens where the newest row is, since its other tabs may be empty.
  const tab =
    arriving.length > 0 ? 'deposits' : historyTabOf(pages[0]?.items[0]);

  return (
    <Section
      title="Activity"
      aside={
        pages.length > 0 &&
        !isEmpty && (
          <SeeAll
            what="activity"
            onPress={() => goTo('History', {asset, tab})}
          />
        )
      }>
      {arriving.length > 0 && <ActivityRows entries={arriving} />}
      <Divided>
        {pages.flatMap(page =>
          page.items.map(movement => (
            <MovementRow
              key={movement.id}
              currency={page.currency}
              {...{movement, onCost}}
            />
          )),
        )}
      </Divided>
      {pages.length === 0 && !query.isError && <Loading />}
      {query.isError && (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
      {isEmpty && (
        <Text color="muted">
          Nothing yet. Each {asset} movement appears here.
        </Text>
      )}
      {query.hasNextPage && (
        <Button
          kind="tinted"
          label="Show earlier"
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
