import {useDispatch} from 'react-redux';
import {Button, Row} from '../../../components';
import {PaymentActions} from '../../../components/PaymentActions';
import {useRepeat} from '../../../hooks/useRepeat';
import {payingChanged} from '../../../store/trade';
import {useIsSettled} from '../useIsSettled';
import {useLeave} from '../useWayOut';

/** What can be done next with an order. */
export function OrderActions({order, outcome}) {
  const dispatch = useDispatch();
  const leave = useLeave();
  const repeat = useRepeat('orders', order);
  const paused = !useIsSettled(outcome.label);

  if (outcome.isPayable) {
    return (
      <PaymentActions
        takesFocus
        kind="orders"
        item={order}
        paused={paused}
        onPay={() => dispatch(payingChanged(true))}
      />
    );
  }

  const home = {label: 'Back to Home', onPress: leave('Home')};
  const {label, route, params} = outcome.related ?? {
    label: 'View order',
    route: 'HistoryDetail',
    params: {kind: 'orders', id: order.id},
  };
  const link = {label, onPress: leave(route, params)};
  const [second, first] = outcome.isRepeatable
    ? [outcome.related ? link : home, repeat]
    : [link, home];
  return (
    <Row wrap>
      <Button grow kind="tinted" paused={paused} {...second} />
      <Button grow takesFocus paused={paused} {...first} />
    </Row>
  );
}
