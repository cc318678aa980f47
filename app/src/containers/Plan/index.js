import {Empty, Screen} from '../../components';
import {Unloaded} from '../../components/Unloaded';
import {usePlanQuery} from '../../store/upcoming';
import {goTo} from '../../utils/navigation';
import {Actions} from './Actions';
import {Overview} from './Overview';
import {Runs} from './Runs';

const TITLE = 'Repeating buy';
const NO_SUCH_PLAN = [400, 404];

export default function Plan({route}) {
  const {
    currentData: plan,
    error,
    refetch,
  } = usePlanQuery(route.params.planId, {refetchOnMountOrArgChange: true});

  if (NO_SUCH_PLAN.includes(error?.status)) {
    return (
      <Screen title={TITLE}>
        <Empty
          icon="repeat-off"
          title="This repeating buy has ended"
          detail="Whatever it bought is still yours, and is listed in History."
          action={{
            label: 'Open History',
            onPress: () => goTo('History', {tab: 'orders'}),
          }}
        />
      </Screen>
    );
  }
  if (!plan) return <Unloaded title={TITLE} error={error} onRetry={refetch} />;

  return (
    <Screen
      eye
      title={TITLE}
      scroll={false}
      padded={false}
      footer={<Actions plan={plan} />}>
      <Runs plan={plan} header={<Overview plan={plan} />} />
    </Screen>
  );
}
