import {useState} from 'react';
import {PaymentActions} from '../../components/PaymentActions';
import {PaymentSheet} from '../../components/PaymentSheet';

export const awaitsPayment = ({status, method}) =>
  status === 'awaiting_payment' ||
  (status === 'pending' && method !== 'crypto');

/** The buttons of an entry that awaits payment, and the page that they open. */
export function Unpaid({kind, item, onPaymentClosed}) {
  const [isPaying, setPaying] = useState(false);

  function closePayment() {
    setPaying(false);
    onPaymentClosed();
  }

  return (
    <>
      <PaymentActions kind={kind} item={item} onPay={() => setPaying(true)} />
      {isPaying && item.payment && (
        <PaymentSheet
          method={item.payMethod ?? item.method}
          payment={item.payment}
          onClose={closePayment}
        />
      )}
    </>
  );
}
