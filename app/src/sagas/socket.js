import {call, delay, fork, put, race, select, take} from 'redux-saga/effects';
import {
  backgroundChanged,
  reachabilityChanged,
  selectIsAwake,
  socketOpened,
} from '../store/connection';
import {signedIn, signedOut} from '../store/events';
import {feedRested} from '../store/market';
import {onEach, watchAppState} from './effects';
import {followPrices} from './prices';
import {runSocket} from './socketConnection';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;

/** Random, so that the clients of a restarted server do not all return at once. */
function retryDelayMs(failures) {
  const ceiling = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
  return ceiling * (0.25 + 0.75 * Math.random());
}

function* keepSocketOpen(visit) {
  let failures = 0;
  yield fork(function* () {
    while (yield take(socketOpened.match)) failures = 0;
  });
  while (true) {
    const {hasMissedFrames} = visit;
    visit.hasMissedFrames = true;
    yield call(runSocket, {hasMissedFrames});
    yield delay(retryDelayMs(failures++));
  }
}

function* untilAwakeIs(wanted) {
  while ((yield select(selectIsAwake)) !== wanted) {
    yield take([backgroundChanged.match, reachabilityChanged.match]);
  }
}

/**
 * Holds the socket while the app is on screen and online. It is never reused
 * after a rest, when it may have died unnoticed, or by the next user.
 */
export function* socketSaga() {
  yield fork(onEach, watchAppState, function* (appState) {
    yield put(backgroundChanged(appState === 'background'));
  });
  const visit = {hasMissedFrames: false};
  while (true) {
    yield* untilAwakeIs(true);
    const {rest} = yield race({
      socket: call(keepSocketOpen, visit),
      prices: call(followPrices),
      newUser: take([signedIn.match, signedOut.match]),
      rest: call(function* () {
        yield* untilAwakeIs(false);
        return true;
      }),
    });
    if (rest) yield put(feedRested());
  }
}
