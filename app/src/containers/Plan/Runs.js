import {splitPair} from '@exchange/core/assets';
import {formatPrice} from '@exchange/core/format';
import {format} from 'date-fns';
import {StyleSheet, View} from 'react-native';
import {
  Divider,
  ErrorState,
  ListRow,
  Loading,
  Row,
  StatusLabel,
  Text,
} from '../../components';
import {List} from '../../components/List';
import {usePrint} from '../../hooks/usePrint';
import {useHistoryInfiniteQuery} from '../../store/history';
import {space} from '../../styles';
import {formatShortDay, formatWeekday} from '../../utils/dates';
import {goTo} from '../../utils/navigation';
import {outcomeOf} from '../../utils/outcomes';

function Run({order}) {
  const print = usePrint();
  const {asset, currency} = splitPair(order.pair);
  const outcome = outcomeOf('orders', order);
  const isFilled = order.status === 'filled';
  const bought = isFilled && (
    <View>
      <Text weight="semibold" align="right">
        {print.amount(order.amount, asset, {signed: true})}
      </Text>
      <Text variant="small" color="muted" align="right">
        {print.amount(order.total, currency)}
      </Text>
    </View>
  );
  return (
    <ListRow
      title={`${format(order.createdAt, 'EEE')} ${formatShortDay(order.createdAt)}`}
      detail={
        isFilled
          ? `At ${formatPrice(order.avgPrice, currency)}`
          : print.sentence(outcome.reason ?? '')
      }
      right={bought || <StatusLabel outcome={outcome} />}
      onPress={() => goTo('HistoryDetail', {kind: 'orders', id: order.id})}
    />
  );
}

const renderRun = ({item}) => <Run order={item} />;
const keyOf = ({id}) => id;

const NoRuns = ({plan: {nextRunAt}}) => (
  <Text color="muted">
    {nextRunAt
      ? `Your first buy is on ${formatWeekday(nextRunAt)}.`
      : 'It has bought nothing yet.'}
  </Text>
);

/** Every run of a plan, newest first, beneath `header`. */
export function Runs({plan, header}) {
  const history = useHistoryInfiniteQuery({kind: 'orders', planId: plan.id});
  const {currentData, error, hasNextPage, isFetching} = history;
  const runs = currentData?.pages.flatMap(({items}) => items) ?? [];

  function footer() {
    if (error) return <ErrorState error={error} onRetry={history.refetch} />;
    if (!currentData || hasNextPage) return <Loading label="Loading runs" />;
    return runs.length === 0 ? <NoRuns plan={plan} /> : null;
  }

  return (
    <List
      data={runs}
      keyExtractor={keyOf}
      renderItem={renderRun}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          {header}
          <Row justify="space-between" wrap style={styles.heading}>
            <Text variant="section" heading>
              Runs
            </Text>
            {plan.runs > 0 && (
              <Text variant="small" color="muted">
                {`${plan.runs} bought · fees included`}
              </Text>
            )}
          </Row>
        </>
      }
      ListFooterComponent={footer()}
      onEndReached={
        hasNextPage && !isFetching && !error
          ? () => history.fetchNextPage()
          : undefined
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: {padding: space.l, paddingTop: space.s},
  heading: {paddingTop: space.l, paddingBottom: space.xs},
});
