import {useRef} from 'react';
import {useStore} from 'react-redux';
import {selectSignOutReason, selectUser} from '../../store/session';
import {goTo, navigationRef} from '../../utils/navigation';
import {addressOf, routeAt} from './linking';
import {PUBLIC, SIGNED_OUT} from './routes';

function placeNow() {
  const state = navigationRef.getRootState();
  const {name, params} = navigationRef.getCurrentRoute();
  return {name, params, state, isUsers: state.routeNames.includes('Tabs')};
}

/** The link that led to signing in, or else the screen that the visitor came from. */
function wantedRoute({params: {next, owner} = {}, state}, userId) {
  if (owner && owner !== userId) return undefined;
  const linked = next && routeAt(next);
  if (linked && !(linked.name in SIGNED_OUT)) return linked;
  return state.routes.findLast(({name}) => PUBLIC[name]?.resumes);
}

function afterSignIn(from, {id, kycStatus}) {
  const wanted = wantedRoute(from, id);
  if (wanted) goTo(wanted.name, wanted.params);
  else if (kycStatus !== 'verified') goTo('Verification');
}

function afterSessionEnded({name, state}, owner) {
  if (name === 'Home') goTo('SignIn');
  else goTo('SignIn', {next: addressOf(state), owner});
}

/**
 * Returns a function to call whenever the screen changes. Signing in leads to what
 * the visitor wanted, or else to Verification until that is passed. A sign-in that
 * the server ends leads to Sign in, and from there back, but only for the same user.
 */
export function useLanding() {
  const store = useStore();
  const last = useRef();
  // Read while drawing: the server may end a sign-in before its first screen is ready.
  const lastUser = useRef(selectUser(store.getState()));
  return () => {
    const state = store.getState();
    const [from, to] = [last.current, placeNow()];
    last.current = to;
    lastUser.current = selectUser(state) ?? lastUser.current;
    if (!from || from.isUsers === to.isUsers) return;
    if (to.isUsers) {
      afterSignIn(from, lastUser.current);
    } else if (
      to.name === 'Welcome' &&
      selectSignOutReason(state) === 'ended'
    ) {
      afterSessionEnded(from, lastUser.current.id);
    }
  };
}
