import {useState} from 'react';
import {Button, Row} from '../../components';
import {PaymentActions} from '../../components/PaymentActions';
import {PaymentSheet} from '../../components/PaymentSheet';
import {CancelOrder} from '../../components/Upcoming/CancelOrder';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useOpenTrade} from '../../hooks/useOpenTrade';
import {useRepeat} from '../../hooks/useRepeat';
import {draftChanging} from '../../store/trade';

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

function Open({order}) {
  const {offline} = useAccountGate();
  const openTrade = useOpenTrade();
  const [isCancelling, setCancelling] = useState(false);
  return (
    <Row wrap>
      <Button
        grow
        kind="tinted"
        label="Cancel order"
        disabled={offline}
        onPress={() => setCancelling(true)}
      />
      <Button
        grow
        label="Change order"
        disabled={offline}
        onPress={() => openTrade(draftChanging(order))}
      />
      {isCancelling && (
        <CancelOrder order={order} onClose={() => setCancelling(false)} />
      )}
    </Row>
  );
}

export const hasActions = ({isPayable, isOpen, isRepeatable, related}) =>
  Boolean(isPayable || isOpen || isRepeatable || related);

/** What can be done next with an entry. */
export function Actions({kind, item, outcome, onOpen, onPaymentClosed}) {
  const repeat = useRepeat(kind, item);
  const {isPayable, isRepeatable, related} = outcome;
  if (isPayable) return <Unpaid {...{kind, item, onPaymentClosed}} />;
  if (outcome.isOpen) return <Open order={item} />;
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
