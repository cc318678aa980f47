import {useDispatch} from 'react-redux';
import {Button, Row} from '../../../components';
import {PaymentActions} from '../../../components/PaymentActions';
import {useAccountGate} from '../../../hooks/useAccountGate';
import {
  amountReopened,
  isPending,
  orderArrived,
  payingChanged,
  tradeClosed,
} from '../../../store/trade';
import {goTo} from '../../../utils/navigation';
import {useIsSettled} from '../useIsSettled';

/** What can be done next with an order. */
export function OrderActions({order}) {
  const dispatch = useDispatch();
  const {guard} = useAccountGate();
  const paused = !useIsSettled(order.status);

  if (isPending(order)) {
    return (
      <PaymentActions
        takesFocus
        kind="orders"
        item={order}
        paused={paused}
        onPay={() => dispatch(payingChanged(true))}
        onCancelled={cancelled => dispatch(orderArrived(cancelled))}
      />
    );
  }

  const leaveFor = (route, params) => () => {
    dispatch(tradeClosed());
    goTo(route, params);
  };
  const home = {label: 'Back to Home', onPress: leaveFor('Home')};
  const view = {
    label: 'View order',
    onPress: leaveFor('HistoryDetail', {kind: 'orders', id: order.id}),
  };
  const again = {
    label: 'Try again',
    onPress: guard(() => dispatch(amountReopened())),
  };
  const [second, first] =
    order.status === 'filled' ? [view, home] : [home, again];
  return (
    <Row wrap>
      <Button grow kind="tinted" paused={paused} {...second} />
      <Button grow takesFocus paused={paused} {...first} />
    </Row>
  );
}
