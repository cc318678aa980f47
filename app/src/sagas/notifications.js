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
  latestNotifications,
  markRead,
  notificationOpened,
  permissionLearned,
  selectDeviceToken,
  selectLatestNotifications,
} from '../store/notifications';
import {randomId} from '../utils/device/randomId';
import {createLocalPushChannel} from '../utils/push/localPushChannel';
import {attempt, onEach} from './effects';
import {whileSignedIn} from './whileSignedIn';

function* learnPermission(channel) {
  yield put(permissionLearned(yield call(channel.permissionState)));
}

function* register(channel) {
  if (!(yield select(selectDeviceToken)))
    yield put(deviceTokenMade(randomId()));
  const token = yield select(selectDeviceToken);
  yield* attempt(() => channel.register(token));
  yield* learnPermission(channel);
}

/** Raises each new notification once, whether the socket or a later fetch brought it. */
function* raiseWhatIsNew(channel) {
  const stored = yield select(selectLatestNotifications);
  const seen = new Set(stored?.map(({id}) => id));
  let knowsInbox = Boolean(stored);

  function raiseOnce(notification) {
    if (seen.has(notification.id)) return;
    seen.add(notification.id);
    if (notification.push && !notification.read) channel.raise(notification);
  }

  yield takeEvery(frameReceived('notification').match, ({payload}) =>
    raiseOnce(payload.notification),
  );
  yield takeEvery(latestNotifications.matchFulfilled, ({payload: {items}}) => {
    // What a device finds at its first look is history, however unread.
    if (knowsInbox) [...items].reverse().forEach(raiseOnce);
    else items.forEach(({id}) => seen.add(id));
    knowsInbox = true;
  });
}

export const notificationsSaga = whileSignedIn(function* () {
  const channel = createLocalPushChannel();
  yield fork(onEach, channel.onMessage, function* (notification) {
    yield put(bannerRaised(notification));
  });
  yield fork(raiseWhatIsNew, channel);
  yield takeEvery(notificationOpened.match, function* ({payload: {id, read}}) {
    if (!read) yield put(markRead.initiate([id], {track: false}));
  });
  // The user may be coming back from the device's settings.
  yield takeLatest(backgroundChanged.match, learnPermission, channel);
  yield takeLatest(connectionRestored.match, register, channel);
  yield fork(register, channel);
});
