import {call, delay, fork, put, race, select, take} from 'redux-saga/effects';
import {modeLearned} from '../store/connection';
import {signedIn, storageRead} from '../store/events';
import {restoreKept} from '../store/kept';
import {started} from '../store/session';
import {resumeSession} from '../utils/api';
import {USER_RECORD, readRecords} from '../utils/storage/records';
import {appLockSaga} from './appLock';
import {cacheSaga} from './cache';
import {connectionSaga} from './connection';
import {keepRunning} from './effects';
import {formatsSaga} from './formats';
import {notificationsSaga} from './notifications';
import {refreshSaga} from './refresh';
import {sessionSaga} from './session';
import {socketSaga} from './socket';
import {tradeSaga} from './trade';

const SAGAS = [
  formatsSaga,
  cacheSaga,
  sessionSaga,
  connectionSaga,
  notificationsSaga,
  refreshSaga,
  tradeSaga,
  appLockSaga,
  socketSaga,
];

const MODE_PATIENCE_MS = 400;

/** Welcome is taller in the sandbox, and would jump if it were drawn before knowing. */
function* learnMode() {
  if (yield select(({connection}) => connection.mode)) return;
  yield race([take(modeLearned.match), delay(MODE_PATIENCE_MS)]);
}

/** Starts from what the device has stored, so it needs no network. */
export function* rootSaga() {
  const records = yield call(readRecords);
  const user = records[USER_RECORD]?.session?.user;
  yield put(storageRead(records));
  yield call(resumeSession, user?.id);
  if (user) {
    yield put(restoreKept(records[USER_RECORD]));
    yield put(signedIn());
  }
  for (const saga of SAGAS) yield fork(keepRunning, saga);
  if (!user) yield* learnMode();
  yield put(started());
}
