import {useDispatch} from 'react-redux';
import {Button, Screen, Text} from '../../components';
import {CodeField} from '../../components/CodeField';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {signIn} from '../../store/session';
import {goTo} from '../../utils/navigation';

/** The password was right, and the account has two-step verification. */
export function CodeStep({credentials, onBack}) {
  const dispatch = useDispatch();
  const form = useServerForm({code: ''}, ({code}) =>
    dispatch(signIn({...credentials, code})),
  );
  return (
    <Screen
      title="Sign in"
      footer={<SubmitButton form={form} label="Sign in" />}>
      <Text variant="headline" heading>
        Enter your code
      </Text>
      <Text color="muted">{`Two-step verification is on for ${credentials.email}.`}</Text>
      <CodeField {...form.field('code')} autoFocus />
      <Button
        kind="text"
        label="Lost both? Get help"
        onPress={() => goTo('Support')}
      />
      <Button kind="text" label="Use another account" onPress={onBack} />
    </Screen>
  );
}
