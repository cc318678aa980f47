import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
} from '@react-navigation/native';
import {PUBLIC, SIGNED_IN, SIGNED_OUT, TABS} from './routes';

const BASE = '/app';

const pathsOf = routes =>
  Object.fromEntries(
    Object.entries(routes).map(([name, {path}]) => [name, path]),
  );

// A visitor's Markets is written with the tab's address, which is read as the tab.
const {VisitorMarkets, ...stackPaths} = pathsOf({
  ...SIGNED_OUT,
  ...SIGNED_IN,
  ...PUBLIC,
});
const config = {screens: {Tabs: {screens: pathsOf(TABS)}, ...stackPaths}};
const writingConfig = {screens: {...config.screens, VisitorMarkets}};

const stateAt = address =>
  getStateFromPath(address.replace(/^\/?app(?=[/?]|$)/, ''), config);

export const addressOf = state => BASE + getPathFromState(state, writingConfig);

/** The `{name, params}` of the screen at an address. */
export function routeAt(address) {
  const state = stateAt(address);
  return state ? findFocusedRoute(state) : {name: 'NotFound'};
}

/** Where to go instead, if the screen at `address` is for the other kind of person. */
function detour(address, isSignedIn) {
  const {name} = routeAt(address);
  if (name in PUBLIC) return undefined;
  if (name in SIGNED_OUT) return isSignedIn ? {name: 'Tabs'} : undefined;
  if (isSignedIn) return undefined;
  if (name === 'Home') return {name: 'Welcome'};
  if (name === 'Markets') return {name: 'VisitorMarkets'};
  return {name: 'SignIn', params: {next: address}};
}

export const linkingFor = isSignedIn => ({
  prefixes: ['cryptoexchange://'],
  config,
  getPathFromState: addressOf,
  getStateFromPath(address) {
    const instead = detour(address, isSignedIn);
    if (instead) return {routes: [instead]};
    const state = stateAt(address);
    // The navigator writes this path back to the address bar, so it needs its base.
    if (state) findFocusedRoute(state).path = address;
    return state;
  },
});
