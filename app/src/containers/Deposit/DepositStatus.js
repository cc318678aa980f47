import {formatFiat, formatReference} from '@exchange/core/format';
import {METHOD_NAMES} from '@exchange/core/pricing';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {
  Button,
  Card,
  Empty,
  ErrorState,
  IconDisc,
  Loading,
  Notice,
  Row,
  Screen,
  ValueRow,
} from '../../components';
import {PaymentSheet} from '../../components/PaymentSheet';
import {useAccountGate} from '../../hooks/useAccountGate';
import {useMask} from '../../hooks/useMask';
import {useOpenTrade} from '../../hooks/useOpenTrade';
import {
  useCancelDepositMutation,
  useFiatDepositQuery,
} from '../../store/deposits';
import {selectBalance} from '../../store/portfolio';
import {space} from '../../styles';
import {goTo} from '../../utils/navigation';

const POLL_EVERY_MS = 4_000;
const DISC_SIZE = 88;
const HEADLINE = {flexGrow: 0};

const HEADLINES = {
  pending: {
    disc: {name: 'clock-outline'},
    title: 'Deposit pending',
    detail:
      'If you have paid, there is nothing more to do. Your balance updates as soon as the payment is confirmed.',
  },
  completed: {
    disc: {name: 'check', color: 'gain', fill: 'gainTint'},
    title: 'Deposit complete',
  },
  failed: {
    disc: {name: 'close', color: 'loss', fill: 'lossTint'},
    title: 'Deposit failed',
  },
};

/** One deposit by card or e-wallet, as the server sees it. */
export function DepositStatus({id, isPaying, onPayingChange, onNewDeposit}) {
  // The socket brings the outcome; polling covers a network that blocks it.
  const [isPending, setIsPending] = useState(false);
  const {
    currentData: deposit,
    error,
    refetch,
  } = useFiatDepositQuery(id, {
    pollingInterval: isPending ? POLL_EVERY_MS : 0,
  });
  if (isPending !== (deposit?.status === 'pending')) setIsPending(!isPending);

  if (!deposit) {
    return (
      <Screen title="Deposit">
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />}
      </Screen>
    );
  }

  function closePayment() {
    onPayingChange(false);
    refetch();
  }

  const {disc, ...words} = HEADLINES[deposit.status];
  const actions = {
    pending: (
      <PendingActions deposit={deposit} onPay={() => onPayingChange(true)} />
    ),
    completed: <CompletedActions currency={deposit.asset} />,
    failed: <Button label="New deposit" onPress={onNewDeposit} />,
  };
  return (
    <Screen title="Deposit" footer={actions[deposit.status]}>
      <Empty
        aria-live="polite"
        style={HEADLINE}
        picture={<IconDisc size={DISC_SIZE} {...disc} />}
        detail={deposit.failReason ?? deposit.note}
        {...words}
      />
      <Receipt deposit={deposit} />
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

function Receipt({deposit: {id, asset, amount, method, status}}) {
  const mask = useMask();
  const balance = useSelector(state => selectBalance(state, asset));
  return (
    <Card>
      <ValueRow label="Amount" value={formatFiat(amount, asset)} />
      <ValueRow label="Method" value={METHOD_NAMES[method]} />
      <ValueRow label="Reference" value={formatReference(id)} />
      {status === 'completed' && balance && (
        <ValueRow
          strong
          label={`${asset} balance`}
          value={mask(formatFiat(balance.available, asset))}
        />
      )}
    </Card>
  );
}

function PendingActions({deposit, onPay}) {
  const {offline} = useAccountGate();
  const [cancel, {error, isLoading}] = useCancelDepositMutation();
  return (
    <>
      {error && <Notice tone="error">{error.message}</Notice>}
      <Row gap={space.s} wrap>
        <Button
          grow
          kind="tinted"
          label="Cancel deposit"
          loading={isLoading}
          disabled={offline}
          onPress={() => cancel(deposit.id)}
        />
        {deposit.payment && (
          <Button
            grow
            label="Continue payment"
            disabled={offline}
            onPress={onPay}
          />
        )}
      </Row>
    </>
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
    <Row gap={space.s} wrap>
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
