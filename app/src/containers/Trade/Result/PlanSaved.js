import {useDispatch} from 'react-redux';
import {Button, Loading, Outcome, Row} from '../../../components';
import {tradeClosed} from '../../../store/trade';
import {usePlanQuery} from '../../../store/upcoming';
import {formatTime, formatWeekday} from '../../../utils/dates';
import {describePlan} from '../../../utils/plans';
import {StepLayout} from '../StepLayout';
import {useIsSettled} from '../useIsSettled';
import {useLeave} from '../useWayOut';

export function PlanSaved({trade: {planId}}) {
  const dispatch = useDispatch();
  const leave = useLeave();
  const paused = !useIsSettled(planId);
  const {currentData: plan} = usePlanQuery(planId);
  if (!plan) return <Loading />;
  const {nextRunAt} = plan;
  const footer = (
    <Row wrap>
      <Button
        grow
        kind="tinted"
        label="View repeating buy"
        paused={paused}
        onPress={leave('Plan', {planId})}
      />
      <Button
        grow
        takesFocus
        label="Done"
        paused={paused}
        onPress={() => dispatch(tradeClosed())}
      />
    </Row>
  );
  return (
    <StepLayout footer={footer}>
      <Outcome
        mood="good"
        title="Repeating buy saved"
        reason={describePlan(plan).replaceAll('*', '')}
        detail={
          nextRunAt
            ? `The next one is on ${formatWeekday(nextRunAt)} at ${formatTime(nextRunAt)}.`
            : 'It stays paused until you resume it.'
        }
      />
    </StepLayout>
  );
}
