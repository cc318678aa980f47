import {
  Empty,
  ErrorState,
  HeaderButton,
  Loading,
  Screen,
} from '../../components';
import {useEntry} from '../../hooks/useEntry';
import {KINDS, isKind} from '../../utils/historyKinds';
import {goTo} from '../../utils/navigation';
import {outcomeOf} from '../../utils/outcomes';
import {Actions, hasActions} from './Actions';
import {Entry} from './Entry';

const NO_SUCH_ENTRY = [400, 404];

export default function HistoryDetail({navigation, route}) {
  const {kind, id} = route.params;
  const {
    currentData: item,
    error,
    refetch,
  } = useEntry(kind, id, {
    skip: !isKind(kind),
    refetchOnMountOrArgChange: true,
  });

  if (!isKind(kind) || NO_SUCH_ENTRY.includes(error?.status)) {
    return (
      <Screen title="Details">
        <Empty
          icon="magnify"
          title="This is not in your history"
          detail="The link may be incomplete, or belong to another account."
          action={{label: 'Open History', onPress: () => goTo('History')}}
        />
      </Screen>
    );
  }

  const outcome = item && outcomeOf(kind, item);
  const placeholder = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <Loading />
  );
  return (
    <Screen
      eye
      title={KINDS[kind].name}
      actions={
        <HeaderButton
          icon="help-circle-outline"
          label="Get help"
          onPress={() => goTo('Support')}
        />
      }
      footer={
        outcome &&
        hasActions(outcome) && (
          <Actions
            {...{kind, item, outcome}}
            onOpen={related => navigation.push(related.route, related.params)}
            onPaymentClosed={refetch}
          />
        )
      }>
      {item ? <Entry kind={kind} item={item} /> : placeholder}
    </Screen>
  );
}
