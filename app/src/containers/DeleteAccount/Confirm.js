import {useDispatch} from 'react-redux';
import {Button, Notice, Screen, Text} from '../../components';
import {ApprovalFields, NO_APPROVAL} from '../../components/ApprovalFields';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {deleteAccount} from '../../store/account';
import {goTo} from '../../utils/navigation';

export function Confirm() {
  const dispatch = useDispatch();
  const form = useServerForm(NO_APPROVAL, approval =>
    dispatch(deleteAccount(approval)),
  );

  return (
    <Screen
      title="Delete account"
      footer={
        <SubmitButton form={form} kind="danger" label="Delete my account" />
      }>
      <Notice tone="warning" title="This cannot be undone">
        You will be signed out on every device, and lose access to your history.
      </Notice>
      <Text color="muted">
        We keep the records of your transactions. Those of your identity check
        are erased after five years at most.
      </Text>
      <ApprovalFields form={form} />
      <Button
        kind="text"
        label="Download your statement first"
        onPress={() => goTo('Statement')}
      />
    </Screen>
  );
}
