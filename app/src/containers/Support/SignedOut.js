import {Button, Text} from '../../components';
import {goTo} from '../../utils/navigation';
import {SupportAddress} from './SupportAddress';

/** In place of the messages, for someone who may be unable to sign in. */
export const SignedOut = () => (
  <>
    <Text variant="section" heading>
      Cannot sign in?
    </Text>
    <Text color="muted">
      Write to us, and name the e-mail address that you signed up with. Never
      send your password.
    </Text>
    <SupportAddress label="E-mail" />
    <Button
      kind="tinted"
      label="Sign in to see your messages"
      onPress={() => goTo('SignIn')}
    />
  </>
);
