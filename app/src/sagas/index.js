import {call, fork, put, select} from 'redux-saga/effects';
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
  socketSaga,
  alertsSaga,
  portfolioSaga,
  notificationsSaga,
  paymentsSaga,
  tradeSaga,
  custodySaga,
  historySaga,
  appLockSaga,
];

/** Starts from what the device has stored, so it needs no network. */
export function* rootSaga() {
  yield put(storageRead(yield call(readRecords)));
  const user = yield select(selectUser);
  yield call(resumeSession, user?.id);
  for (const saga of SAGAS) yield fork(saga);
  if (user) yield put(signedIn(user));
  yield put(started());
}
