import {NavigationContext} from '@react-navigation/native';
import {startTransition, useContext, useEffect, useReducer} from 'react';
import {useStore} from 'react-redux';

/**
 * `useSelector` for values that tick. They are drawn as a transition, which a
 * touch can interrupt, and not at all while their screen is hidden. The selector
 * must return the same value for the same state.
 */
export function useVisibleSelector(selector) {
  const store = useStore();
  const navigation = useContext(NavigationContext);
  const [, redraw] = useReducer(count => count + 1, 0);
  const shown = selector(store.getState());

  useEffect(() => {
    function catchUp() {
      if (navigation?.isFocused() === false) return;
      if (!Object.is(selector(store.getState()), shown))
        startTransition(redraw);
    }
    // The store may have moved on while this value was being drawn.
    catchUp();
    const stopStore = store.subscribe(catchUp);
    const stopFocus = navigation?.addListener('focus', catchUp);
    return () => {
      stopStore();
      stopFocus?.();
    };
  }, [store, navigation, selector, shown]);

  return shown;
}
