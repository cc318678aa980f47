import {put, takeEvery} from 'redux-saga/effects';
import {frameReceived} from '../store/events';
import {historyChanged} from '../store/history';
import {orderArrived} from '../store/trade';

function* refetch(kind) {
  yield put(historyChanged(kind));
}

/** Keeps every open list and detail current, whichever device acted. */
export function* historySaga() {
  // The trade sheet's own replies count too: the socket may be down.
  const orderNews = [frameReceived('order').match, orderArrived.match];
  yield takeEvery(orderNews, refetch, 'orders');
  yield takeEvery(frameReceived('deposit').match, refetch, 'deposits');
  yield takeEvery(frameReceived('withdrawal').match, refetch, 'withdrawals');
}
