import {useDispatch, useSelector} from 'react-redux';
import {selectIsSignedIn} from '../store/session';
import {openTrade} from '../store/trade';
import {askToSignUp} from '../utils/navigation';
import {useAccountGate} from './useAccountGate';

/** `open({mode?, side?, asset?, currency?, price?})` shows the trade sheet to those who may trade. */
export function useOpenTrade() {
  const dispatch = useDispatch();
  const {guard} = useAccountGate();
  return useSelector(selectIsSignedIn)
    ? guard(choices => dispatch(openTrade(choices)))
    : ({side = 'buy', asset}) => askToSignUp(side, asset);
}
