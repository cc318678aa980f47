import {ErrorState, Section, SeeAll, Text} from '../../components';
import {ActivityRows, entriesOf} from '../../components/ActivityRows';
import {useHistoryInfiniteQuery} from '../../store/history';
import {goTo} from '../../utils/navigation';

const RECENT_COUNT = 2;
const UNPAID = 'awaiting_payment';

export function PendingOrders() {
  const query = useHistoryInfiniteQuery({kind: 'orders', status: UNPAID});
  const entries = entriesOf('orders', query).filter(
    ({item}) => item.status === UNPAID,
  );
  if (entries.length === 0) return null;
  return (
    <Section title="Pending orders">
      <Text variant="small" color="muted">
        The coins join your holdings once the payment arrives.
      </Text>
      <ActivityRows entries={entries} />
    </Section>
  );
}

export function RecentOrders({style}) {
  const query = useHistoryInfiniteQuery({kind: 'orders'});
  const entries = entriesOf('orders', query).slice(0, RECENT_COUNT);
  return (
    <Section
      title="Recent orders"
      aside={
        <SeeAll
          what="orders"
          onPress={() => goTo('History', {tab: 'orders'})}
        />
      }
      style={style}>
      <ActivityRows entries={entries} />
      {entries.length === 0 && query.isSuccess && (
        <Text color="muted">What you buy and sell appears here.</Text>
      )}
      {entries.length === 0 && query.isError && (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
    </Section>
  );
}
