import {ALL_SYMBOLS} from '@exchange/core/assets';
import {amountHeld} from '@exchange/core/portfolio';
import {shallowEqual, useSelector} from 'react-redux';
import {selectBalance} from '../../store/portfolio';
import {Confirm} from './Confirm';
import {WithdrawFirst} from './WithdrawFirst';

const isHeld = balance => balance && amountHeld(balance).gt(0);
const selectHeld = state =>
  ALL_SYMBOLS.map(asset => selectBalance(state, asset)).filter(isHeld);

/** The server has the last word. This only saves asking for a password in vain. */
export default function DeleteAccount() {
  const held = useSelector(selectHeld, shallowEqual);
  return held.length > 0 ? <WithdrawFirst held={held} /> : <Confirm />;
}
