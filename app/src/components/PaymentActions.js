import {useAccountGate} from '../hooks/useAccountGate';
import {useCancelPaymentMutation} from '../store/payments';
import {KINDS} from '../utils/historyKinds';
import {Button} from './Button';
import {Row} from './layout';
import {Notice} from './Notice';

/** Resumes or cancels an order or a deposit that has not been paid. */
export function PaymentActions({kind, item, onPay, paused, takesFocus}) {
  const {offline, guard} = useAccountGate();
  const [cancelPayment, {error, isLoading}] = useCancelPaymentMutation();

  return (
    <>
      {error && <Notice tone="error">{error.message}</Notice>}
      <Row wrap>
        <Button
          grow
          kind="tinted"
          label={`Cancel ${KINDS[kind].name.toLowerCase()}`}
          onPress={() => cancelPayment({kind, id: item.id})}
          loading={isLoading}
          disabled={offline}
          paused={paused}
        />
        <Button
          grow
          label="Continue payment"
          onPress={guard(onPay)}
          disabled={offline || isLoading || !item.payment}
          {...{paused, takesFocus}}
        />
      </Row>
    </>
  );
}
