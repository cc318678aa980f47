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

export const linking = {
  prefixes: ['cryptoexchange://'],
  config: {
    screens: {
      Tabs: {screens: pathsOf(TABS)},
      ...pathsOf({...SIGNED_OUT, ...SIGNED_IN, ...PUBLIC}),
    },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(
      path.replace(/^\/?app(?=[/?]|$)/, ''),
      config,
    );
    // The navigator writes this path back to the address bar, so it needs its base.
    if (state) findFocusedRoute(state).path = path;
    return state;
  },
  getPathFromState: (state, config) => BASE + getPathFromState(state, config),
};
