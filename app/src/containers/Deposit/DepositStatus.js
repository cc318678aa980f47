import {formatReference} from '@exchange/core/format';
import {METHOD_NAMES} from '@exchange/core/pricing';
import {useSelector} from 'react-redux';
import {Button, Card, Outcome, Row, Screen, ValueRow} from '../../components';
import {PaymentActions} from '../../components/PaymentActions';
import {PaymentSheet} from '../../components/PaymentSheet';
import {Unloaded} from '../../components/Unloaded';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useOpenTrade} from '../../hooks/useOpenTrade';
import {useFiatDepositQuery} from '../../store/deposits';
import {selectBalance} from '../../store/portfolio';
import {goTo} from '../../utils/navigation';

const OUTCOMES = {
  pending: {
    mood: 'waiting',
    title: 'Deposit pending',
    detail:
      'If you have paid, there is nothing more to do. Your balance updates as soon as the payment is confirmed.',
  },
  completed: {mood: 'good', title: 'Deposit complete'},
  failed: {mood: 'bad', title: 'Deposit failed'},
};

/** One deposit by card or e-wallet, as the server sees it. */
export function DepositStatus({id, isPaying, onPayingChange, onNewDeposit}) {
  const {currentData: deposit, error, refetch} = useFiatDepositQuery(id);

  if (!deposit) {
    return <Unloaded title="Deposit" error={error} onRetry={refetch} />;
  }

  function closePayment() {
    onPayingChange(false);
    refetch();
  }

  const actions = {
    pending: (
      <PaymentActions
        kind="deposits"
        item={deposit}
        onPay={() => onPayingChange(true)}
      />
    ),
    completed: <CompletedActions currency={deposit.asset} />,
    failed: <Button label="New deposit" onPress={onNewDeposit} />,
  };
  return (
    <Screen title="Deposit" footer={actions[deposit.status]}>
      <Outcome
        {...OUTCOMES[deposit.status]}
        reason={deposit.failReason ?? deposit.note}
      />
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

function Details({deposit: {id, asset, amount, method, status}}) {
  const balance = useSelector(state => selectBalance(state, asset));
  return (
    <Card>
      <ValueRow label="Amount" value={amount} asset={asset} />
      <ValueRow label="Method" value={METHOD_NAMES[method]} />
      <ValueRow label="Reference" value={formatReference(id)} />
      {status === 'completed' && balance && (
        <ValueRow
          strong
          label={`${asset} balance`}
          value={balance.available}
          asset={asset}
        />
      )}
    </Card>
  );
}

function CompletedActions({currency}) {
  const {offline} = useAccountGate();
  const openTrade = useOpenTrade();

  function buy() {
    goTo('Home');
    openTrade({side: 'buy', currency});
  }

  return (
    <Row wrap>
      <Button
        grow
        kind="tinted"
        label="Buy crypto"
        disabled={offline}
        onPress={buy}
      />
      <Button grow label="Back to Home" onPress={() => goTo('Home')} />
    </Row>
  );
}
