import {useSelector} from 'react-redux';
import {Screen, Text} from '../../components';
import {PasswordField} from '../../components/PasswordField';
import {SubmitButton} from '../../components/SubmitButton';
import {UnconfirmedEmail} from '../../components/UnconfirmedEmail';
import {useServerForm} from '../../hooks/useServerForm';
import {beginSecondFactor} from '../../store/security';
import {selectUser} from '../../store/session';

export function Begin({onBegun}) {
  const {emailConfirmed} = useSelector(selectUser);
  const form = useServerForm({password: ''}, values =>
    beginSecondFactor(values).then(onBegun),
  );
  return (
    <Screen
      title="Two-step verification"
      footer={
        <SubmitButton form={form} label="Continue" disabled={!emailConfirmed} />
      }>
      <Text variant="headline" heading>
        Two-step verification is off
      </Text>
      <Text color="muted">
        With it on, signing in, withdrawing and security changes also need a
        code from an authenticator app. A stolen password is then not enough.
      </Text>
      {emailConfirmed ? (
        <PasswordField {...form.field('password')} />
      ) : (
        <UnconfirmedEmail />
      )}
    </Screen>
  );
}
