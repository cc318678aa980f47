import {selectIsCutOff, selectPricesTime} from '../../store/market';

/** The server's time, as its prices tell it, so that a wrong device clock picks no wrong day. */
export function selectNow(state) {
  const told = !selectIsCutOff(state) && selectPricesTime(state);
  return told ? Date.parse(told) : Date.now();
}
