import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button, Outcome, Screen, Text} from '../../components';
import {NewPasswordField} from '../../components/PasswordField';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {resetPassword} from '../../store/account';

export default function ResetPassword({navigation, route}) {
  const dispatch = useDispatch();
  const token = route.params?.token ?? '';
  const [outcome, setOutcome] = useState();
  const form = useServerForm({password: ''}, async ({password}) => {
    try {
      await dispatch(resetPassword({token, password}));
      setOutcome('changed');
    } catch (error) {
      if (error.status !== 400 || error.field === 'password') throw error;
      setOutcome('deadLink');
    }
  });

  if (outcome === 'changed') {
    const signIn = () =>
      navigation.reset({routes: [{name: 'Welcome'}, {name: 'SignIn'}]});
    return (
      <Screen
        title="Reset password"
        footer={<Button label="Sign in" onPress={signIn} />}>
        <Outcome
          mood="good"
          title="Your password has changed"
          detail="Every device has been signed out, this one too."
        />
      </Screen>
    );
  }
  if (outcome === 'deadLink') {
    const askAgain = () => navigation.replace('ForgotPassword');
    return (
      <Screen
        title="Reset password"
        footer={<Button label="Get a new link" onPress={askAgain} />}>
        <Outcome
          mood="over"
          title="This link no longer works"
          detail="It has expired or was already used. Your password has not changed."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Reset password"
      footer={<SubmitButton form={form} label="Save password" />}>
      <Text color="muted">
        Choose a new password. Saving it signs you out on every device.
      </Text>
      <NewPasswordField {...form.field('password')} label="New password" />
    </Screen>
  );
}
