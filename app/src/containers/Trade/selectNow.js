import {PAIRS} from '@exchange/core/assets';
import {selectIsLive, selectTicker} from '../../store/market';

/** The server's time, as a live price tells it, so that a wrong device clock picks no wrong day. */
export function selectNow(state) {
  const pair = PAIRS.find(each => selectIsLive(state, each));
  return pair ? Date.parse(selectTicker(state, pair).ts) : Date.now();
}
