import {HEARTBEAT_MS} from '@exchange/core/tickers';
import {buffers, channel} from 'redux-saga';
import {call, delay, fork, put, race, select, take} from 'redux-saga/effects';
import {
  selectIsSocketLive,
  socketClosed,
  socketOpened,
} from '../store/connection';
import {connectionRestored, frameReceived} from '../store/events';
import {selectIsSignedIn} from '../store/session';
import {ApiError, accessToken, refreshSession} from '../utils/api';
import {openSocket} from '../utils/api/socket';

/** Two missed heartbeats: the network has dropped the socket without a word. */
const DEAD_AFTER_MS = 2.5 * HEARTBEAT_MS;

const OPENED = {type: 'opened'};
const CLOSED = {type: 'closed'};
const MOST_REFUSALS = 2;

/**
 * One socket, from opening to closing, with its frames put to the store.
 * `hasMissedFrames` says that prices on screen predate it.
 */
export function* runSocket({hasMissedFrames}) {
  const isSignedIn = yield select(selectIsSignedIn);
  const frames = channel(buffers.expanding());
  const socket = openSocket({
    onOpen: () => frames.put(OPENED),
    onFrame: frames.put,
    onClose: () => frames.put(CLOSED),
  });
  let refusals = 0;

  function* authenticate(getToken) {
    try {
      socket.send({type: 'auth', token: yield call(getToken)});
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      frames.put(CLOSED);
    }
  }

  function* goLive() {
    if (yield select(selectIsSocketLive)) return;
    yield put(socketOpened());
    // A user's first requests may also have run before the stream began.
    if (hasMissedFrames || isSignedIn) yield put(connectionRestored());
  }

  function* handle(frame) {
    switch (frame.type) {
      case OPENED.type:
        return yield isSignedIn
          ? fork(authenticate, accessToken)
          : call(goLive);
      case 'authenticated':
        refusals = 0;
        return yield* goLive();
      case 'expiring':
        return yield fork(authenticate, refreshSession);
      case 'unauthenticated':
        yield put(socketClosed());
        if (++refusals >= MOST_REFUSALS) return frames.put(CLOSED);
        return yield fork(authenticate, refreshSession);
      default:
        return yield put(frameReceived(frame.type)(frame));
    }
  }

  try {
    while (true) {
      const [frame] = yield race([take(frames), delay(DEAD_AFTER_MS)]);
      if (!frame || frame === CLOSED) return;
      yield* handle(frame);
    }
  } finally {
    socket.close();
    yield put(socketClosed());
  }
}
