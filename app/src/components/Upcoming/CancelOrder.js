import {fundsSetAside} from '@exchange/core/targets';
import {usePrint} from '../../hooks/usePrint';
import {useCancelOrderMutation} from '../../store/upcoming';
import {Confirmation} from '../Confirmation';

export function CancelOrder({order, onClose}) {
  const print = usePrint();
  const {amount, asset} = fundsSetAside(order);
  return (
    <Confirmation
      title="Cancel this order?"
      detail={`We will stop watching the price, and ${print.amount(amount, asset)} will be available again.`}
      label="Cancel order"
      mutation={useCancelOrderMutation()}
      subject={order.id}
      onClose={onClose}
    />
  );
}
