import {useState} from 'react';
import {Button, Row} from '../../components';
import {PaymentActions} from '../../components/PaymentActions';
import {PaymentSheet} from '../../components/PaymentSheet';
import {useRepeat} from '../../hooks/useRepeat';

function Unpaid({kind, item, onPaymentClosed}) {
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

export const hasActions = ({isPayable, isRepeatable, related}) =>
  Boolean(isPayable || isRepeatable || related);

/** What can be done next with an entry. */
export function Actions({kind, item, outcome, onOpen, onPaymentClosed}) {
  const repeat = useRepeat(kind, item);
  const {isPayable, isRepeatable, related} = outcome;
  if (isPayable) return <Unpaid {...{kind, item, onPaymentClosed}} />;
  return (
    <Row wrap>
      {related && (
        <Button
          grow
          kind="tinted"
          label={related.label}
          onPress={() => onOpen(related)}
        />
      )}
      {isRepeatable && <Button grow {...repeat} />}
    </Row>
  );
}
