import {useDispatch} from 'react-redux';
import {Button, Outcome, Screen} from '../../components';
import {signOut} from '../../store/session';
import {goTo} from '../../utils/navigation';

export const GO_HOME = {label: 'Go to Home', onPress: () => goTo('Home')};

/** Offers to open the link at `path` again, under another sign-in. */
export function WrongAccount({title, path, token, message}) {
  const dispatch = useDispatch();

  async function switchAccount() {
    await dispatch(signOut());
    goTo('SignIn', {next: `/app/${path}?token=${encodeURIComponent(token)}`});
  }

  const footer = (
    <>
      <Button label="Switch account" onPress={switchAccount} />
      <Button kind="tinted" {...GO_HOME} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Outcome mood="over" title="Wrong account" detail={message} />
    </Screen>
  );
}
