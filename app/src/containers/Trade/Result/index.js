import {formatReference} from '@exchange/core/format';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {ErrorState, Loading, Notice} from '../../../components';
import {EntryOutcome} from '../../../components/EntryOutcome';
import {PaymentSheet} from '../../../components/PaymentSheet';
import {useEntry} from '../../../hooks/useEntry';
import {useToday} from '../../../hooks/useToday';
import {payingChanged} from '../../../store/trade';
import {dayName, formatTime} from '../../../utils/dates';
import {outcomeOf} from '../../../utils/outcomes';
import {StepLayout} from '../StepLayout';
import {NowHeld} from './NowHeld';
import {OrderActions} from './OrderActions';
import {OrderReceipt} from './OrderReceipt';
import {PlanSaved} from './PlanSaved';
import {Unknown} from './Unknown';

function stamp({id, filledAt, createdAt}, today) {
  const moment = filledAt ?? createdAt;
  return `${dayName(moment, today)} at ${formatTime(moment)} · order ${formatReference(id)}`;
}

function Placed({trade: {orderId, isPaying}, docked}) {
  const dispatch = useDispatch();
  const today = useToday();
  const {currentData: order, error, refetch} = useEntry('orders', orderId);
  const endPayment = useCallback(() => {
    dispatch(payingChanged(false));
    refetch();
  }, [dispatch, refetch]);

  if (!order) {
    return error ? (
      <ErrorState
        title="We could not show this order"
        error={error}
        onRetry={refetch}
      />
    ) : (
      <Loading />
    );
  }

  const outcome = outcomeOf('orders', order);
  return (
    <StepLayout footer={<OrderActions {...{order, outcome}} />}>
      <EntryOutcome kind="orders" item={order} detail={stamp(order, today)} />
      {error && outcome.isPayable && (
        <Notice tone="error">{error.message}</Notice>
      )}
      <OrderReceipt order={order} />
      {order.status === 'filled' && !docked && <NowHeld order={order} />}
      {isPaying && outcome.isPayable && (
        <PaymentSheet
          payment={order.payment}
          method={order.payMethod}
          onClose={endPayment}
        />
      )}
    </StepLayout>
  );
}

export function Result(props) {
  const {orderId, planId} = props.trade;
  if (planId) return <PlanSaved {...props} />;
  return orderId ? <Placed {...props} /> : <Unknown {...props} />;
}
