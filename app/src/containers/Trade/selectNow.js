import {selectIsLive, selectPricesTime} from '../../store/market';

/** The server's time while prices tell it, so that a wrong device clock picks no wrong day. */
export const selectNow = state =>
  selectIsLive(state) ? Date.parse(selectPricesTime(state)) : Date.now();
