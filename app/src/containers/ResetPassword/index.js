import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button, Loading, Outcome, Screen, Text} from '../../components';
import {NewPasswordField} from '../../components/PasswordField';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {resetPassword, useCheckResetLinkMutation} from '../../store/account';

const isDeadLink = error => error?.field === 'token';

function Changed({navigation}) {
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

function DeadLink({navigation, error}) {
  const askAgain = () => navigation.replace('ForgotPassword');
  return (
    <Screen
      title="Reset password"
      footer={<Button label="Get a new link" onPress={askAgain} />}>
      <Outcome
        mood="over"
        title="This link no longer works"
        detail={error.message}
      />
    </Screen>
  );
}

/** If the link cannot be checked first, the form shows anyway, and saving checks it. */
function Reset({navigation, token}) {
  const dispatch = useDispatch();
  const [checkLink, check] = useCheckResetLinkMutation();
  const [isChecking, setChecking] = useState(true);
  const [outcome, setOutcome] = useState();
  const form = useServerForm({password: ''}, async ({password}) => {
    try {
      await dispatch(resetPassword({token, password}));
      setOutcome({isChanged: true});
    } catch (error) {
      if (!isDeadLink(error)) throw error;
      setOutcome({error});
    }
  });
  const {error} = outcome ?? check;

  useEffect(() => {
    checkLink(token).then(() => setChecking(false));
  }, [checkLink, token]);

  if (outcome?.isChanged) return <Changed navigation={navigation} />;
  if (isDeadLink(error)) return <DeadLink {...{navigation, error}} />;
  if (isChecking) {
    return (
      <Screen title="Reset password">
        <Loading label="Checking the link" />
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

export default function ResetPassword({navigation, route}) {
  const token = route.params?.token ?? '';
  return <Reset key={token} {...{navigation, token}} />;
}
