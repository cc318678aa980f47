import {ALL_SYMBOLS} from '@exchange/core/assets';
import {Decimal} from '@exchange/core/money';
import {shallowEqual, useSelector} from 'react-redux';
import {selectBalance} from '../../store/portfolio';
import {Confirm} from './Confirm';
import {WithdrawFirst} from './WithdrawFirst';

const isHeld = balance =>
  balance && Decimal(balance.available).plus(balance.locked).gt(0);
const selectHeld = state =>
  ALL_SYMBOLS.map(asset => selectBalance(state, asset)).filter(isHeld);

/** The server has the last word. This only saves asking for a password in vain. */
export default function DeleteAccount() {
  const held = useSelector(selectHeld, shallowEqual);
  return held.length > 0 ? <WithdrawFirst held={held} /> : <Confirm />;
}
