import {useDispatch} from 'react-redux';
import {Button, Screen, Text} from '../../components';
import {EmailField, useTypedEmail} from '../../components/EmailField';
import {NewPasswordField} from '../../components/PasswordField';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {signUp} from '../../store/session';
import {goTo} from '../../utils/navigation';
import {CountryField} from './CountryField';
import {Reason} from './Reason';
import {Terms, useTerms} from './Terms';

export default function SignUp({route}) {
  const dispatch = useDispatch();
  const {version, accepting} = useTerms();
  const form = useServerForm(
    {email: useTypedEmail(), password: '', country: ''},
    values =>
      accepting(termsVersion => dispatch(signUp({...values, termsVersion}))),
  );
  return (
    <Screen
      title="Sign up"
      footer={<SubmitButton form={form} label="Create account" />}>
      <Text variant="headline" heading>
        Create your account
      </Text>
      <Reason {...route.params} />
      <Text color="muted">
        Before you trade, you verify your identity with an ID document and a
        selfie. That usually takes about a minute.
      </Text>
      <EmailField
        {...form.field('email', {next: 'password'})}
        hint="We send a link to confirm it"
      />
      <NewPasswordField {...form.field('password')} />
      <CountryField control={form.control} />
      <Terms version={version} />
      <Button
        kind="text"
        label="I already have an account"
        onPress={() => goTo('SignIn', route.params)}
      />
    </Screen>
  );
}
