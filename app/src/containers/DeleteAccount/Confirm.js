import {useDispatch} from 'react-redux';
import {Button, FormField, Notice, Screen, Text} from '../../components';
import {useServerForm} from '../../hooks/useServerForm';
import {deleteAccount} from '../../store/account';

export function Confirm() {
  const dispatch = useDispatch();
  const {control, submit, isSubmitting, failure} = useServerForm(
    {password: ''},
    ({password}) => dispatch(deleteAccount(password)),
  );

  return (
    <Screen
      title="Delete account"
      footer={
        <Button
          kind="danger"
          label="Delete my account"
          loading={isSubmitting}
          onPress={submit}
        />
      }>
      <Notice tone="warning" title="This cannot be undone">
        You will be signed out on every device. Download your statement first if
        you need it.
      </Notice>
      <Text color="muted">
        We keep the records of your transactions and of your identity check.
      </Text>
      <FormField
        control={control}
        name="password"
        label="Password"
        rules={{required: 'Enter your password'}}
        secure
        autoComplete="current-password"
      />
      {failure && <Notice tone="error">{failure}</Notice>}
    </Screen>
  );
}
