import {useSelector} from 'react-redux';
import {selectBalance} from '../store/portfolio';
import {describeHolds} from '../utils/holds';
import {usePrint} from './usePrint';

/** "€500.00 set aside for an open order", or undefined if none of the asset is. */
export function useSetAside(asset) {
  const print = usePrint();
  const holds = useSelector(state => selectBalance(state, asset)?.holds);
  return holds?.length ? describeHolds(holds, print) : undefined;
}
