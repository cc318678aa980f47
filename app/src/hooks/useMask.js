import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {selectHidesBalances} from '../store/preferences';

const MASK = '••••';

/** `mask(text)` gives the text, or dots while the user hides their balances. */
export function useMask() {
  const hides = useSelector(selectHidesBalances);
  return useCallback(text => (hides ? MASK : text), [hides]);
}
