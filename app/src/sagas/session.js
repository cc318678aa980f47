import {fork, put, takeEvery} from 'redux-saga/effects';
import {frameReceived} from '../store/events';
import {followKept} from '../store/kept';
import {balancesArrived} from '../store/portfolio';
import {forgetSession, userUpdated} from '../store/session';
import {onSessionRefused} from '../utils/api';
import {onEach} from './effects';
import {whileSignedIn} from './whileSignedIn';

function* forget(reason) {
  yield put(forgetSession(reason));
}

/** Follows the user's account, and signs out when the server says so. */
export const sessionSaga = whileSignedIn(function* () {
  yield put(followKept());
  yield fork(onEach, onSessionRefused, forget);
  // These two show at once, ahead of the fetch that every frame leads to.
  yield takeEvery(frameReceived('user').match, function* ({payload}) {
    yield put(userUpdated(payload.user));
  });
  yield takeEvery(frameReceived('balances').match, function* ({payload}) {
    yield put(balancesArrived(payload.balances));
  });
});
