import {formatReference} from '@exchange/core/format';
import {Button, Outcome, Row, Screen, ValueRow} from '../../components';
import {Unloaded} from '../../components/Unloaded';
import {useWithdrawalStatusQuery} from '../../store/withdrawals';
import {goTo} from '../../utils/navigation';
import {Summary} from './Summary';

const OUTCOMES = {
  processing: {
    mood: 'waiting',
    title: 'Withdrawal processing',
    detail:
      'Most funds are held offline, so our team releases each withdrawal. We will tell you when it is sent.',
  },
  sent: {mood: 'good', title: 'Withdrawal sent'},
  rejected: {
    mood: 'bad',
    title: 'Withdrawal rejected',
    detail: 'The whole amount is back in your balance.',
  },
};

/** One withdrawal, as staff decide it. */
export function Result({id}) {
  const {
    currentData: withdrawal,
    error,
    refetch,
  } = useWithdrawalStatusQuery(id);
  if (!withdrawal) {
    return <Unloaded title="Withdraw" error={error} onRetry={refetch} />;
  }

  const {status, rejectReason, txHash} = withdrawal;
  const footer = (
    <Row wrap>
      <Button
        grow
        kind="tinted"
        label="View in History"
        onPress={() => goTo('HistoryDetail', {kind: 'withdrawals', id})}
      />
      <Button grow label="Back to Home" onPress={() => goTo('Home')} />
    </Row>
  );
  return (
    <Screen title="Withdraw" footer={footer}>
      <Outcome {...OUTCOMES[status]} reason={rejectReason} />
      <Summary of={withdrawal}>
        <ValueRow label="Reference" value={formatReference(id)} />
        {txHash && <ValueRow copy label="Transaction" value={txHash} />}
      </Summary>
    </Screen>
  );
}
