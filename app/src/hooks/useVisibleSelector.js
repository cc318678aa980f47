import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';

/**
 * `useSelector` for values that tick: it stops listening while its screen is
 * hidden, and catches up when that is shown again. The selector must return the
 * same value for the same state.
 */
export function useVisibleSelector(selector) {
  const store = useStore();
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    listener => {
      if (!navigation) return store.subscribe(listener);
      const stopStore = store.subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      const stopFocus = navigation.addListener('focus', listener);
      return () => {
        stopStore();
        stopFocus();
      };
    },
    [store, navigation],
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
