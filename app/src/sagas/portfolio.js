import {delay, put, putResolve, select, takeEvery} from 'redux-saga/effects';
import {
  selectIsInBackground,
  selectIsOffline,
  selectIsSocketLive,
  socketOpened,
} from '../store/connection';
import {connectionRestored, frameReceived} from '../store/events';
import {fetchPortfolio, selectPortfolioError} from '../store/portfolio';
import {whileSignedIn} from './whileSignedIn';

const POLL_EVERY_MS = 5_000;

const selectShouldPoll = state =>
  !selectIsOffline(state) &&
  !selectIsInBackground(state) &&
  (!selectIsSocketLive(state) || selectPortfolioError(state) !== null);

function* load() {
  yield put(fetchPortfolio());
}

/** Frames keep balances current; a fetch covers any time without them. */
export const portfolioSaga = whileSignedIn(function* () {
  yield takeEvery(
    [
      connectionRestored.match,
      socketOpened.match,
      frameReceived('refetch').match,
    ],
    load,
  );
  yield* load();
  while (true) {
    yield delay(POLL_EVERY_MS);
    if (yield select(selectShouldPoll)) yield putResolve(fetchPortfolio());
  }
});
