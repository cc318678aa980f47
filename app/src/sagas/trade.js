import {QUOTE_LIFETIME_MS} from '@exchange/core/limits';
import {
  delay,
  put,
  putResolve,
  race,
  select,
  take,
  takeLatest,
} from 'redux-saga/effects';
import {connectionRestored, frameReceived} from '../store/events';
import {answerMissed, checkOrder, selectSavedOrder} from '../store/trade';
import {whileSignedIn} from './whileSignedIn';

const ASK_EVERY_MS = 4000;
const NEWS = [connectionRestored.match, frameReceived('order').match];

/** Asks after an unanswered order until it is found, or can no longer come. */
function* settleUnanswered() {
  const quoteEndsBy = performance.now() + QUOTE_LIFETIME_MS;
  while (yield select(selectSavedOrder)) {
    yield putResolve(checkOrder({isLast: performance.now() >= quoteEndsBy}));
    yield race([delay(ASK_EVERY_MS), take(NEWS)]);
  }
}

function* followOrders() {
  yield takeLatest(answerMissed.match, settleUnanswered);
  if (yield select(selectSavedOrder)) yield put(answerMissed());
}

export const tradeSaga = whileSignedIn(followOrders);
