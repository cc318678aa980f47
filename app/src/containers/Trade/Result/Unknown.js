import {useDispatch, useSelector} from 'react-redux';
import {Button, ErrorState, Loading, Outcome} from '../../../components';
import {
  recoverOrder,
  refreshOrder,
  selectSavedOrder,
  tradeClosed,
} from '../../../store/trade';
import {StepLayout} from '../StepLayout';

/** The result step while there is no order to show. */
export function Unknown({orderId, error}) {
  const dispatch = useDispatch();
  const unanswered = useSelector(selectSavedOrder);

  if (unanswered) {
    const retry = (
      <Button
        label="Retry"
        loading={unanswered.isSending}
        onPress={() => dispatch(recoverOrder())}
      />
    );
    return (
      <StepLayout footer={retry}>
        <Outcome
          mood="waiting"
          title="Checking your order"
          reason="We have not heard whether it went through. Retrying is safe: it cannot be placed twice."
          detail={error?.message}
        />
      </StepLayout>
    );
  }

  if (!error) return <Loading />;

  return (
    <StepLayout
      footer={<Button label="Done" onPress={() => dispatch(tradeClosed())} />}>
      {error.code === 'quote_expired' ? (
        <Outcome
          mood="over"
          title="Order not placed"
          reason="It did not reach us before its quote expired. You have paid nothing."
        />
      ) : (
        <ErrorState
          title="We could not show this order"
          error={error}
          onRetry={orderId ? () => dispatch(refreshOrder()) : undefined}
        />
      )}
    </StepLayout>
  );
}
