import {useState} from 'react';
import {Button, Notice, Row} from '../../components';
import {PaymentSheet} from '../../components/PaymentSheet';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useCancelPaymentMutation} from '../../store/history';
import {space} from '../../styles';
import {KINDS} from '../../utils/historyKinds';

export const awaitsPayment = ({status, method}) =>
  status === 'awaiting_payment' ||
  (status === 'pending' && method !== 'crypto');

/** Resumes or cancels an order or a deposit that has not been paid. */
export function PaymentActions({kind, item, onPaymentClosed}) {
  const {offline, guard} = useAccountGate();
  const [isPaying, setPaying] = useState(false);
  const [cancel, {error, isLoading}] = useCancelPaymentMutation();

  function closePayment() {
    setPaying(false);
    onPaymentClosed();
  }

  return (
    <>
      {error && <Notice tone="error">{error.message}</Notice>}
      <Row wrap gap={space.s}>
        <Button
          grow
          kind="tinted"
          label={`Cancel ${KINDS[kind].name.toLowerCase()}`}
          onPress={() => cancel({kind, id: item.id})}
          loading={isLoading}
          disabled={offline}
        />
        <Button
          grow
          label="Continue payment"
          onPress={guard(() => setPaying(true))}
          disabled={offline || isLoading || !item.payment}
        />
      </Row>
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
