import {isRejectedWithValue} from '@reduxjs/toolkit';
import {delay, put, select, takeEvery, takeLeading} from 'redux-saga/effects';
import {api, changed, refetchFailed, refetchFollowed} from '../store/api';
import {selectIsAwake, selectIsSocketLive} from '../store/connection';
import {connectionRestored, frameReceived, isFrame} from '../store/events';

const POLL_EVERY_MS = 5_000;
const RETRY_AFTER_MS = 5_000;

// Prices come several times a second, and no query follows them.
const isNews = action => isFrame(action) && action.payload.type !== 'tickers';

function* refetchSubject({payload: frame}) {
  yield put(changed(frame.type));
}

function* refetchEverything() {
  // A reconnection alone would settle for calls already under way, which may predate it.
  yield put(refetchFollowed());
  yield put(api.internalActions.onOnline());
}

function* retry() {
  yield delay(RETRY_AFTER_MS);
  if (yield select(selectIsAwake)) yield put(refetchFailed());
}

/** Keeps what the server holds current: see `follows` in store/api.js. */
export function* refreshSaga() {
  yield takeEvery(isNews, refetchSubject);
  yield takeEvery(
    [connectionRestored.match, frameReceived('refetch').match],
    refetchEverything,
  );
  yield takeLeading(isRejectedWithValue, retry);
  while (true) {
    yield delay(POLL_EVERY_MS);
    const isAwake = yield select(selectIsAwake);
    if (isAwake && !(yield select(selectIsSocketLive)))
      yield put(refetchFollowed());
  }
}
