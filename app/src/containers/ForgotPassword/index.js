import {normaliseEmail} from '@exchange/core/accounts';
import {useForm} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {Button, Empty, Notice, Screen, Text} from '../../components';
import {EmailField} from '../../components/EmailField';
import {useRequestResetMutation} from '../../store/account';
import {selectIsSandbox} from '../../store/connection';
import {goTo} from '../../utils/navigation';

export default function ForgotPassword() {
  const isSandbox = useSelector(selectIsSandbox);
  const {control, handleSubmit} = useForm({defaultValues: {email: ''}});
  const [requestReset, {isLoading, isSuccess, error, originalArgs: to}] =
    useRequestResetMutation();
  const submit = handleSubmit(({email}) => requestReset(normaliseEmail(email)));

  if (isSuccess) {
    return (
      <Screen title="Forgot password">
        <Empty
          icon="email-fast-outline"
          title="Check your e-mail"
          detail={`If ${to} is the confirmed address of an account, a link to reset its password is on its way.`}
          action={
            isSandbox
              ? {
                  label: 'Open the sandbox outbox',
                  onPress: () => goTo('Outbox', {to}),
                }
              : undefined
          }
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Forgot password"
      footer={
        <Button label="Send reset link" loading={isLoading} onPress={submit} />
      }>
      <Text color="muted">
        We will e-mail you a link to choose a new password.
      </Text>
      <EmailField control={control} onSubmitEditing={submit} />
      {error && <Notice tone="error" title={error.message} />}
    </Screen>
  );
}
