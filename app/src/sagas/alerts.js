import {put, takeEvery} from 'redux-saga/effects';
import {alertsChanged} from '../store/alerts';
import {frameReceived} from '../store/events';

/** An alert has fired, or was changed on another device. */
export function* alertsSaga() {
  yield takeEvery(frameReceived('alert').match, function* () {
    yield put(alertsChanged());
  });
}
