import {formatReference} from '@exchange/core/format';
import {METHOD_NAMES} from '@exchange/core/pricing';
import {Button, Row, Screen, ValueRow} from '../../components';
import {EntryOutcome} from '../../components/EntryOutcome';
import {EntryReceipt} from '../../components/EntryReceipt';
import {PaymentActions} from '../../components/PaymentActions';
import {PaymentSheet} from '../../components/PaymentSheet';
import {Unloaded} from '../../components/Unloaded';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useFreshBalance} from '../../hooks/useFreshBalance';
import {useOpenTrade} from '../../hooks/useOpenTrade';
import {useRepeat} from '../../hooks/useRepeat';
import {useEntry} from '../../hooks/useEntry';
import {goTo} from '../../utils/navigation';
import {outcomeOf} from '../../utils/outcomes';

const HOME = {label: 'Back to Home', onPress: () => goTo('Home')};

/** One deposit by card or e-wallet, as the server sees it. */
export function DepositStatus({id, isPaying, onPayingChange}) {
  const {currentData: deposit, error, refetch} = useEntry('deposits', id);

  if (!deposit) {
    return <Unloaded title="Deposit" error={error} onRetry={refetch} />;
  }

  function closePayment() {
    onPayingChange(false);
    refetch();
  }

  return (
    <Screen
      title="Deposit"
      footer={<Actions deposit={deposit} onPay={() => onPayingChange(true)} />}>
      <EntryOutcome kind="deposits" item={deposit} />
      <Details deposit={deposit} />
      {isPaying && deposit.payment && (
        <PaymentSheet
          payment={deposit.payment}
          method={deposit.method}
          onClose={closePayment}
        />
      )}
    </Screen>
  );
}

function Details({deposit}) {
  const {id, asset, amount, method, status} = deposit;
  const balance = useFreshBalance(asset, {skip: status !== 'completed'});
  const total = balance
    ? {label: `${asset} balance`, value: balance.available, asset}
    : {label: 'You get', value: amount, asset};
  return (
    <EntryReceipt kind="deposits" item={deposit} total={total}>
      <ValueRow label="Amount" value={amount} asset={asset} />
      <ValueRow label="Method" value={METHOD_NAMES[method]} />
      <ValueRow label="Reference" value={formatReference(id)} />
    </EntryReceipt>
  );
}

function Actions({deposit, onPay}) {
  const {offline} = useAccountGate();
  const openTrade = useOpenTrade();
  const repeat = useRepeat('deposits', deposit);
  const {isPayable, isRepeatable, related, mood} = outcomeOf(
    'deposits',
    deposit,
  );
  if (isPayable) {
    return <PaymentActions kind="deposits" item={deposit} onPay={onPay} />;
  }

  const buy = {
    label: 'Buy crypto',
    disabled: offline,
    onPress() {
      goTo('Home');
      openTrade({side: 'buy', currency: deposit.asset});
    },
  };
  const link = related && {
    label: related.label,
    onPress: () => goTo(related.route, related.params),
  };
  const [second, first] = isRepeatable
    ? [HOME, repeat]
    : [mood === 'good' ? buy : link, HOME];
  return (
    <Row wrap>
      {second && <Button grow kind="tinted" {...second} />}
      <Button grow {...first} />
    </Row>
  );
}
