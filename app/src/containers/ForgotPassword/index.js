import {Button, Empty, Screen, Text} from '../../components';
import {EmailField, useTypedEmail} from '../../components/EmailField';
import {OutboxButton} from '../../components/OutboxButton';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {useRequestResetMutation} from '../../store/account';
import {goTo} from '../../utils/navigation';

function Sent({to, onChange}) {
  const footer = (
    <>
      <OutboxButton to={to} kind="primary" />
      <Button kind="tinted" label="Use another address" onPress={onChange} />
      <Button
        kind="text"
        label="No e-mail? Contact support"
        onPress={() => goTo('Support', {tab: 'messages'})}
      />
    </>
  );
  return (
    <Screen title="Forgot password" footer={footer}>
      <Empty
        role="alert"
        icon="email-fast-outline"
        title="Check your e-mail"
        detail={`If ${to} is the confirmed address of an account, a link to reset its password is on its way. An address that was never confirmed gets none.`}
      />
    </Screen>
  );
}

export default function ForgotPassword() {
  const [requestReset, {isSuccess, originalArgs, reset}] =
    useRequestResetMutation();
  const form = useServerForm({email: useTypedEmail()}, ({email}) =>
    requestReset(email).unwrap(),
  );

  if (isSuccess) return <Sent to={originalArgs} onChange={reset} />;
  return (
    <Screen
      title="Forgot password"
      footer={<SubmitButton form={form} label="Send reset link" />}>
      <Text color="muted">
        We will e-mail you a link to choose a new password.
      </Text>
      <EmailField {...form.field('email')} />
    </Screen>
  );
}
