import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button, Row} from '../../../components';
import {useAccountGate} from '../../../hooks/useAccountGate';
import {
  amountReopened,
  cancelOrder,
  isPending,
  payingChanged,
  tradeClosed,
} from '../../../store/trade';
import {goTo} from '../../../utils/navigation';
import {useIsSettled} from '../useIsSettled';

/** What can be done next with an order. */
export function OrderActions({order}) {
  const dispatch = useDispatch();
  const {offline, guard} = useAccountGate();
  const [isCancelling, setCancelling] = useState(false);
  const shared = {grow: true, paused: !useIsSettled(order.status)};

  async function cancel() {
    setCancelling(true);
    await dispatch(cancelOrder());
    setCancelling(false);
  }

  const leaveFor = (route, params) => () => {
    dispatch(tradeClosed());
    goTo(route, params);
  };
  const home = {label: 'Back to Home', onPress: leaveFor('Home')};

  function actions() {
    if (isPending(order)) {
      return [
        {
          label: 'Cancel order',
          onPress: cancel,
          loading: isCancelling,
          disabled: offline,
        },
        {
          label: 'Continue payment',
          onPress: () => dispatch(payingChanged(true)),
          disabled: offline || !order.payment,
        },
      ];
    }
    if (order.status === 'filled') {
      return [
        {
          label: 'View order',
          onPress: leaveFor('HistoryDetail', {kind: 'orders', id: order.id}),
        },
        home,
      ];
    }
    return [
      home,
      {label: 'Try again', onPress: guard(() => dispatch(amountReopened()))},
    ];
  }

  const [second, first] = actions();
  return (
    <Row wrap>
      <Button kind="tinted" {...shared} {...second} />
      <Button takesFocus {...shared} {...first} />
    </Row>
  );
}
