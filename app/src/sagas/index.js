import {call, delay, fork, put, race, select, take} from 'redux-saga/effects';
import {modeLearned} from '../store/connection';
import {signedIn, storageRead} from '../store/events';
import {selectUser, started} from '../store/session';
import {resumeSession} from '../utils/api';
import {readRecords} from '../utils/storage/records';
import {alertsSaga} from './alerts';
import {appLockSaga} from './appLock';
import {cacheSaga} from './cache';
import {connectionSaga} from './connection';
import {custodySaga} from './custody';
import {historySaga} from './history';
import {notificationsSaga} from './notifications';
import {paymentsSaga} from './payments';
import {portfolioSaga} from './portfolio';
import {sessionSaga} from './session';
import {socketSaga} from './socket';
import {tradeSaga} from './trade';

const SAGAS = [
  cacheSaga,
  connectionSaga,
  sessionSaga,
  alertsSaga,
  portfolioSaga,
  notificationsSaga,
  paymentsSaga,
  tradeSaga,
  custodySaga,
  historySaga,
  appLockSaga,
];

const MODE_PATIENCE_MS = 400;

/** Welcome is taller in the sandbox, and would jump if it were drawn before knowing. */
function* learnMode() {
  if (yield select(({connection}) => connection.mode)) return;
  yield race([take(modeLearned.match), delay(MODE_PATIENCE_MS)]);
}

/** Starts from what the device has stored, so it needs no network. */
export function* rootSaga() {
  yield put(storageRead(yield call(readRecords)));
  const user = yield select(selectUser);
  yield call(resumeSession, user?.id);
  for (const saga of SAGAS) yield fork(saga);
  if (user) yield put(signedIn(user));
  yield fork(socketSaga);
  if (!user) yield* learnMode();
  yield put(started());
}
