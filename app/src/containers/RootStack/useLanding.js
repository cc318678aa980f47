import {useRef} from 'react';
import {useStore} from 'react-redux';
import {selectSignOutReason, selectUser} from '../../store/session';
import {goTo, navigationRef} from '../../utils/navigation';
import {addressOf, routeAt} from './linking';
import {SIGNED_OUT} from './routes';

function placeNow() {
  const state = navigationRef.getRootState();
  const {name, params} = navigationRef.getCurrentRoute();
  return {name, params, state, isUsers: state.routeNames.includes('Tabs')};
}

function afterSignIn(from, {kycStatus}) {
  const wanted = from.params?.next && routeAt(from.params.next);
  if (wanted && !(wanted.name in SIGNED_OUT)) goTo(wanted.name, wanted.params);
  else if (kycStatus !== 'verified') goTo('Verification');
}

function afterSessionEnded(from) {
  const next = from.name === 'Home' ? undefined : addressOf(from.state);
  goTo('SignIn', {next});
}

/**
 * Returns a function to call whenever the screen changes. Signing in leads to the
 * link that asked for it, or else to Verification until that is passed. A sign-in
 * that the server ends leads to Sign in, and from there back.
 */
export function useLanding() {
  const store = useStore();
  const last = useRef();
  return () => {
    const [from, to] = [last.current, placeNow()];
    last.current = to;
    if (!from || from.isUsers === to.isUsers) return;
    const state = store.getState();
    if (to.isUsers) {
      afterSignIn(from, selectUser(state));
    } else if (
      to.name === 'Welcome' &&
      selectSignOutReason(state) === 'ended'
    ) {
      afterSessionEnded(from);
    }
  };
}
