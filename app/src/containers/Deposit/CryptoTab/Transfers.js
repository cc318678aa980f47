import {useSelector} from 'react-redux';
import {
  Button,
  Icon,
  ListRow,
  Notice,
  Row,
  StatusLabel,
  Text,
} from '../../../components';
import {usePrint} from '../../../hooks/usePrint';
import {selectIsOffline, selectIsSandbox} from '../../../store/connection';
import {
  useIncomingTransfersQuery,
  useSimulateTransferMutation,
} from '../../../store/depositAddresses';
import {size, space} from '../../../styles';
import {goTo} from '../../../utils/navigation';
import {outcomeOf} from '../../../utils/outcomes';

/** What has lately arrived at this address, and in the sandbox a way to send more. */
export function Transfers({asset, address, memo}) {
  const print = usePrint();
  const isSandbox = useSelector(selectIsSandbox);
  const offline = useSelector(selectIsOffline);
  const {currentData: transfers = []} = useIncomingTransfersQuery(asset);
  const [simulate, {isLoading, error}] = useSimulateTransferMutation();

  return (
    <>
      <Row gap={space.s} justify="center">
        <Icon name="clock-outline" size={size.smallIcon} color="muted" />
        <Text variant="small" color="muted">
          Your balance updates once we confirm it.
        </Text>
      </Row>
      {isSandbox && (
        <Button
          kind="tinted"
          label="Simulate a transfer"
          loading={isLoading}
          disabled={offline}
          onPress={() => simulate({asset, address, memo})}
        />
      )}
      {error && <Notice tone="error">{error.message}</Notice>}
      {transfers.length > 0 && (
        <Text variant="section" heading>
          Recent transfers
        </Text>
      )}
      {transfers.map(transfer => (
        <ListRow
          key={transfer.id}
          chevron
          title={print.amount(transfer.amount, asset)}
          right={<StatusLabel outcome={outcomeOf('deposits', transfer)} />}
          onPress={() =>
            goTo('HistoryDetail', {kind: 'deposits', id: transfer.id})
          }
        />
      ))}
    </>
  );
}
