import {
  delay,
  put,
  putResolve,
  race,
  select,
  take,
  takeLeading,
} from 'redux-saga/effects';
import {selectIsOffline} from '../store/connection';
import {connectionRestored, frameReceived} from '../store/events';
import {
  isPending,
  recoverOrder,
  refreshOrder,
  selectSavedOrder,
  selectTrade,
} from '../store/trade';
import {whileSignedIn} from './whileSignedIn';

const ASK_EVERY_MS = 4000;

function* recover() {
  const unanswered = yield select(selectSavedOrder);
  if (unanswered && !unanswered.isSending) yield put(recoverOrder());
}

function* isWaitingForPayment() {
  const {order} = yield select(selectTrade);
  return order !== null && isPending(order);
}

/** The socket tells of a payment at once. Asking covers a frame that was lost. */
function* followOrders() {
  yield takeLeading(
    [connectionRestored.match, frameReceived('order').match],
    recover,
  );
  yield* recover();
  while (true) {
    if (!(yield* isWaitingForPayment())) {
      yield take(({type}) => type.startsWith('trade/'));
      continue;
    }
    yield race([delay(ASK_EVERY_MS), take(connectionRestored.match)]);
    if ((yield* isWaitingForPayment()) && !(yield select(selectIsOffline))) {
      yield putResolve(refreshOrder());
    }
  }
}

export const tradeSaga = whileSignedIn(followOrders);
