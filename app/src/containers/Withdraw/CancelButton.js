import {useSelector} from 'react-redux';
import {Button, Notice} from '../../components';
import {selectIsOffline} from '../../store/connection';
import {useCancelWithdrawalMutation} from '../../store/withdrawals';

export function CancelButton({id}) {
  const [cancel, {isLoading, error}] = useCancelWithdrawalMutation();
  return (
    <>
      {error && <Notice tone="error">{error.message}</Notice>}
      <Button
        kind="danger"
        label="Cancel withdrawal"
        loading={isLoading}
        disabled={useSelector(selectIsOffline)}
        onPress={() => cancel(id)}
      />
    </>
  );
}
