import {useState} from 'react';
import {Button, Notice, Row} from '../../components';
import {Confirmation} from '../../components/Confirmation';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useOpenTrade} from '../../hooks/useOpenTrade';
import {draftChangingPlan} from '../../store/trade';
import {useChangePlanMutation, useEndPlanMutation} from '../../store/upcoming';
import {goBack} from '../../utils/navigation';

const EndPlan = ({plan, onClose}) => (
  <Confirmation
    title="End this repeating buy?"
    detail="Nothing more will be bought. The coins it has bought stay yours."
    label="End it"
    mutation={useEndPlanMutation()}
    subject={plan.id}
    onClose={onClose}
    onDone={goBack}
  />
);

export function Actions({plan}) {
  const {offline, guard} = useAccountGate();
  const openTrade = useOpenTrade();
  const [changePlan, {error, isLoading}] = useChangePlanMutation();
  const [isEnding, setEnding] = useState(false);
  const setStatus = status => () => changePlan({id: plan.id, status});
  const toggle =
    plan.status === 'paused'
      ? {label: 'Resume', icon: 'play', onPress: guard(setStatus('active'))}
      : {label: 'Pause', icon: 'pause', onPress: setStatus('paused')};
  const look = {grow: true, kind: 'tinted', disabled: offline};
  return (
    <>
      {error && <Notice tone="error">{error.message}</Notice>}
      <Row wrap>
        <Button {...look} {...toggle} loading={isLoading} />
        <Button
          {...look}
          label="Edit"
          icon="pencil-outline"
          onPress={() => openTrade(draftChangingPlan(plan))}
        />
        <Button
          {...look}
          kind="danger"
          label="End"
          icon="stop-circle-outline"
          onPress={() => setEnding(true)}
        />
      </Row>
      {isEnding && <EndPlan plan={plan} onClose={() => setEnding(false)} />}
    </>
  );
}
