import {useDispatch, useSelector} from 'react-redux';
import {Button, Outcome, Row} from '../../../components';
import {
  amountReopened,
  resendOrder,
  selectSavedOrder,
  tradeClosed,
} from '../../../store/trade';
import {StepLayout} from '../StepLayout';
import {useIsSettled} from '../useIsSettled';

const NOT_HEARD = 'We have not heard whether it went through.';
const NOT_ARRIVED =
  'It has not reached us so far. If it does not within a few seconds, nothing is charged.';

/** The result step of something confirmed that has had no answer. */
export function Unknown({trade: {draft, isMissing, error}}) {
  const dispatch = useDispatch();
  const unanswered = useSelector(selectSavedOrder);
  const paused = !useIsSettled(Boolean(unanswered));
  const close = () => dispatch(tradeClosed());

  if (unanswered) {
    const resend = (
      <Button
        label="Send the order again"
        loading={unanswered.isSending}
        paused={paused}
        onPress={() => dispatch(resendOrder())}
      />
    );
    return (
      <StepLayout footer={resend}>
        <Outcome
          mood="waiting"
          title="Checking your order"
          reason={isMissing ? NOT_ARRIVED : NOT_HEARD}
          detail="Sending it again is safe: it cannot be placed twice."
        />
      </StepLayout>
    );
  }

  const footer = (
    <Row wrap>
      <Button
        grow
        kind="tinted"
        label="Close"
        paused={paused}
        onPress={close}
      />
      {draft && (
        <Button
          grow
          label="Try again"
          paused={paused}
          onPress={() => dispatch(amountReopened())}
        />
      )}
    </Row>
  );
  const isRefused = error && error.code !== 'quote_expired';
  return (
    <StepLayout footer={footer}>
      <Outcome
        mood="over"
        title="Order not placed"
        reason={isRefused ? error.message : 'It did not reach us in time.'}
        detail="Nothing was charged."
      />
    </StepLayout>
  );
}
