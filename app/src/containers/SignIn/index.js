import {useDispatch} from 'react-redux';
import {Button, FormField, Notice, Screen, Text} from '../../components';
import {EmailField} from '../../components/EmailField';
import {useServerForm} from '../../hooks/useServerForm';
import {signIn} from '../../store/session';
import {goTo} from '../../utils/navigation';

export default function SignIn() {
  const dispatch = useDispatch();
  const {control, setFocus, submit, isSubmitting, failure} = useServerForm(
    {email: '', password: ''},
    values => dispatch(signIn(values)),
  );
  return (
    <Screen
      title="Sign in"
      footer={
        <Button label="Sign in" onPress={submit} loading={isSubmitting} />
      }>
      <Text variant="headline" heading>
        Welcome back
      </Text>
      <EmailField
        control={control}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        problem={text => (text === '' ? 'Enter your password' : undefined)}
        secure
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {failure && <Notice tone="error">{failure}</Notice>}
      <Button
        kind="text"
        label="Forgot your password?"
        onPress={() => goTo('ForgotPassword')}
      />
      <Button
        kind="text"
        label="New here? Create an account"
        onPress={() => goTo('SignUp')}
      />
    </Screen>
  );
}
