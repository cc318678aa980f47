import {useDispatch, useSelector} from 'react-redux';
import {selectIsSignedIn} from '../store/session';
import {openTrade} from '../store/trade';
import {askToSignUp} from '../utils/navigation';
import {useAccountGate} from './useAccountGate';

/** `open({side, asset?, currency?})` shows the Buy/Sell sheet to those who may trade. */
export function useOpenTrade() {
  const dispatch = useDispatch();
  const {guard} = useAccountGate();
  return useSelector(selectIsSignedIn)
    ? guard(choices => dispatch(openTrade(choices)))
    : ({side, asset}) => askToSignUp(side, asset);
}
