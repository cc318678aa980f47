import {formatReference} from '@exchange/core/format';
import {Button, Empty, Row, Screen, ValueRow} from '../../components';
import {useWithdrawalStatusQuery} from '../../store/withdrawals';
import {space} from '../../styles';
import {goTo} from '../../utils/navigation';
import {Summary} from './Summary';

const HEADLINES = {
  processing: () => ({
    icon: 'clock-outline',
    title: 'Withdrawal processing',
    detail:
      'Most funds are held offline, so our team releases each withdrawal. We will tell you when it is sent.',
  }),
  sent: () => ({icon: 'check', title: 'Withdrawal sent'}),
  rejected: ({rejectReason}) => ({
    icon: 'close',
    title: 'Withdrawal rejected',
    detail: `The whole amount is back in your balance. Reason: ${rejectReason}`,
  }),
};

/** The withdrawal as the server `first` gave it, and then as staff decide it. */
export function Result({first}) {
  const {data: withdrawal = first} = useWithdrawalStatusQuery(first.id);
  const {id, status, txHash} = withdrawal;
  const showDetails = () => goTo('HistoryDetail', {kind: 'withdrawals', id});
  return (
    <Screen
      title="Withdraw"
      footer={
        <Row gap={space.s} wrap>
          <Button
            grow
            kind="tinted"
            label="View in History"
            onPress={showDetails}
          />
          <Button grow label="Back to Home" onPress={() => goTo('Home')} />
        </Row>
      }>
      <Empty {...HEADLINES[status](withdrawal)} />
      <Summary of={withdrawal}>
        <ValueRow label="Reference" value={formatReference(id)} />
        {txHash && <ValueRow copy label="Transaction" value={txHash} />}
      </Summary>
    </Screen>
  );
}
