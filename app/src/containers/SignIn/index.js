import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button, Notice, Screen, Text} from '../../components';
import {EmailField, useTypedEmail} from '../../components/EmailField';
import {PasswordField} from '../../components/PasswordField';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {selectSignOutReason, signIn} from '../../store/session';
import {goTo} from '../../utils/navigation';
import {CodeStep} from './CodeStep';

/** Why someone who did not ask for this screen is looking at it. */
function Reason({hasLink}) {
  if (useSelector(selectSignOutReason) === 'ended') {
    return <Notice>You have been signed out. Sign in to carry on.</Notice>;
  }
  return hasLink && <Notice>Sign in to open that link.</Notice>;
}

export default function SignIn({route}) {
  const dispatch = useDispatch();
  const [credentials, setCredentials] = useState();
  const form = useServerForm({email: useTypedEmail(), password: ''}, values =>
    dispatch(signIn(values)).catch(error => {
      if (error.code === 'code_required') return setCredentials(values);
      if (error.status === 401) error.field = 'password';
      throw error;
    }),
  );
  if (credentials) {
    return (
      <CodeStep credentials={credentials} onBack={() => setCredentials()} />
    );
  }
  return (
    <Screen
      title="Sign in"
      footer={<SubmitButton form={form} label="Sign in" />}>
      <Text variant="headline" heading>
        Welcome back
      </Text>
      <Reason hasLink={Boolean(route.params?.next)} />
      <EmailField {...form.field('email', {next: 'password'})} />
      <PasswordField {...form.field('password')} />
      <Button
        kind="text"
        label="Forgot your password?"
        onPress={() => goTo('ForgotPassword')}
      />
      <Button
        kind="text"
        label="New here? Create an account"
        onPress={() => goTo('SignUp', route.params)}
      />
      <Button kind="text" label="Get help" onPress={() => goTo('Support')} />
    </Screen>
  );
}
