import {useSyncExternalStore} from 'react';
import {navigationRef} from '../../utils/navigation';

const watch = listener => navigationRef.addListener('state', listener);
const nameNow = () =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;

/** The name of the screen on top, for what is drawn outside the navigators. */
export const useRouteName = () => useSyncExternalStore(watch, nameNow);
