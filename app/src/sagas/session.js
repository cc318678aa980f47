import {fork, put, select, takeLatest} from 'redux-saga/effects';
import {connectionRestored, frameReceived} from '../store/events';
import {fetchUser, forgetSession, selectIsSignedIn} from '../store/session';
import {onSessionRefused} from '../utils/api';
import {attempt, onEach} from './effects';

function* refreshUser() {
  if (yield select(selectIsSignedIn)) yield* attempt(fetchUser());
}

function* forget() {
  yield put(forgetSession('ended'));
}

/** Keeps the user's record current, and signs out when the server says so. */
export function* sessionSaga() {
  yield fork(onEach, onSessionRefused, forget);
  yield takeLatest(
    [connectionRestored.match, frameReceived('refetch').match],
    refreshUser,
  );
  yield* refreshUser();
}
