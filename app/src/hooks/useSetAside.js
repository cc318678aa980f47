import {sum} from '@exchange/core/money';
import {useSelector} from 'react-redux';
import {selectBalance} from '../store/portfolio';
import {describePurposes} from '../utils/holds';
import {usePrint} from './usePrint';

/** "€500.00 set aside for an open order", or undefined if nothing is. */
export function useSetAside(asset) {
  const print = usePrint();
  const holds = useSelector(state => selectBalance(state, asset)?.holds);
  if (!holds?.length) return undefined;
  const total = sum(holds.map(({amount}) => amount));
  return `${print.amount(total, asset)} set aside for ${describePurposes(holds)}`;
}
