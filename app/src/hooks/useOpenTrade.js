import {useDispatch} from 'react-redux';
import {openTrade} from '../store/trade';
import {useAccountGate} from './useAccountGate';

/** `open({side, asset?, currency?})` shows the Buy/Sell sheet to those who may trade. */
export function useOpenTrade() {
  const dispatch = useDispatch();
  const {guard} = useAccountGate();
  return guard(choices => dispatch(openTrade(choices)));
}
