import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button, Loading, Outcome, Screen, Text} from '../../components';
import {NewPasswordField} from '../../components/PasswordField';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {resetPassword, useCheckResetLinkMutation} from '../../store/account';

/** By route: the link that undoes two-step verification sets a password too. */
const WORDS = {
  ResetPassword: {
    title: 'Reset password',
    explanation:
      'Choose a new password. Saving it signs you out on every device.',
    done: 'Your password has changed',
    instead: {label: 'Get a new link', screen: 'ForgotPassword'},
  },
  UndoTwoStep: {
    title: 'Two-step verification',
    explanation:
      'To turn off two-step verification, choose a new password. Saving it signs you out on every device, and holds withdrawals for 72 hours.',
    done: 'Two-step verification is off',
    instead: {label: 'Contact support', screen: 'Support'},
  },
};

const CUT_SHORT = {
  message: 'Part of it is missing. Open it from the e-mail again.',
};

const isDeadLink = error => error?.field === 'token';

function Changed({navigation, words}) {
  const signIn = () =>
    navigation.reset({routes: [{name: 'Welcome'}, {name: 'SignIn'}]});
  return (
    <Screen
      title={words.title}
      footer={<Button label="Sign in" onPress={signIn} />}>
      <Outcome
        mood="good"
        title={words.done}
        detail="Every device has been signed out, this one too."
      />
    </Screen>
  );
}

function DeadLink({navigation, words, error}) {
  const {label, screen} = words.instead;
  return (
    <Screen
      title={words.title}
      footer={
        <Button label={label} onPress={() => navigation.replace(screen)} />
      }>
      <Outcome
        mood="over"
        title="This link no longer works"
        detail={error.message}
      />
    </Screen>
  );
}

/** If the link cannot be checked first, the form shows anyway, and saving checks it. */
function Reset({navigation, words, token}) {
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

  if (outcome?.isChanged) return <Changed {...{navigation, words}} />;
  if (isDeadLink(error)) return <DeadLink {...{navigation, words, error}} />;
  if (isChecking) {
    return (
      <Screen title={words.title}>
        <Loading label="Checking the link" />
      </Screen>
    );
  }
  return (
    <Screen
      title={words.title}
      footer={<SubmitButton form={form} label="Save password" />}>
      <Text color="muted">{words.explanation} </Text>
      <NewPasswordField {...form.field('password')} label="New password" />
    </Screen>
  );
}

export default function ResetPassword({navigation, route}) {
  const token = route.params?.token;
  const words = WORDS[route.name];
  if (!token) return <DeadLink {...{navigation, words}} error={CUT_SHORT} />;
  return <Reset key={token} {...{navigation, words, token}} />;
}
