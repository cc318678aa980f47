import {
  call,
  fork,
  put,
  select,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import {backgroundChanged} from '../store/connection';
import {connectionRestored, frameReceived} from '../store/events';
import {
  bannerRaised,
  deviceTokenMade,
  fetchNotifications,
  markRead,
  notificationArrived,
  notificationOpened,
  permissionLearned,
  selectInbox,
} from '../store/notifications';
import {randomId} from '../utils/device/randomId';
import {createLocalPushChannel} from '../utils/push/localPushChannel';
import {attempt, onEach} from './effects';
import {whileSignedIn} from './whileSignedIn';

function* learnPermission(channel) {
  yield put(permissionLearned(yield call(channel.permissionState)));
}

function* register(channel) {
  if (!(yield select(selectInbox)).deviceToken)
    yield put(deviceTokenMade(randomId()));
  const {deviceToken} = yield select(selectInbox);
  yield* attempt(() => channel.register(deviceToken));
  yield* learnPermission(channel);
}

/** Raises each notification once, whether the socket or a later fetch brought it. */
function* createRaiser(channel) {
  const seen = new Set((yield select(selectInbox)).items.map(({id}) => id));
  return notification => {
    if (seen.has(notification.id)) return;
    seen.add(notification.id);
    if (notification.push && !notification.read) channel.raise(notification);
  };
}

export const notificationsSaga = whileSignedIn(function* () {
  const channel = createLocalPushChannel();
  const raiseOnce = yield* createRaiser(channel);

  function* catchUp() {
    yield* attempt(fetchNotifications());
    const {items} = yield select(selectInbox);
    [...items].reverse().forEach(raiseOnce);
  }

  function* connect() {
    yield fork(register, channel);
    yield* catchUp();
  }

  yield fork(onEach, channel.onMessage, function* (notification) {
    yield put(bannerRaised(notification));
  });
  yield takeEvery(frameReceived('notification').match, function* ({payload}) {
    yield put(notificationArrived(payload.notification));
    raiseOnce(payload.notification);
  });
  yield takeEvery(notificationOpened.match, function* ({payload: {id, read}}) {
    if (!read) yield* attempt(markRead([id]));
  });
  // The user may be coming back from the device's settings.
  yield takeLatest(backgroundChanged.match, learnPermission, channel);
  yield takeLatest(connectionRestored.match, connect);
  yield fork(connect);
});
