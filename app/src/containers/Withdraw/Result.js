import {formatReference} from '@exchange/core/format';
import {Button, Row, Screen, ValueRow} from '../../components';
import {EntryOutcome} from '../../components/EntryOutcome';
import {Unloaded} from '../../components/Unloaded';
import {useWithdrawalStatusQuery} from '../../store/withdrawals';
import {goTo} from '../../utils/navigation';
import {CancelButton} from './CancelButton';
import {CodeStep} from './CodeStep';
import {SaveAddress} from './SavedAddresses';
import {Summary} from './Summary';

/** One withdrawal, from its code to staff's decision. */
export function Result({id}) {
  const {
    currentData: withdrawal,
    error,
    refetch,
  } = useWithdrawalStatusQuery(id);
  if (!withdrawal) {
    return <Unloaded title="Withdraw" error={error} onRetry={refetch} />;
  }

  const {status, method, txHash} = withdrawal;
  if (status === 'requested') return <CodeStep withdrawal={withdrawal} />;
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
      <EntryOutcome kind="withdrawals" item={withdrawal} />
      <Summary of={withdrawal}>
        <ValueRow label="Reference" value={formatReference(id)} />
        {txHash && <ValueRow copy label="Transaction" value={txHash} />}
      </Summary>
      {method === 'crypto' && status !== 'rejected' && (
        <SaveAddress of={withdrawal} />
      )}
      {status === 'processing' && <CancelButton id={id} />}
    </Screen>
  );
}
