import {put, select} from 'redux-saga/effects';
import {coverChanged, LOCK_AFTER_MINUTES, lockChanged} from '../store/appLock';
import {selectPreferences} from '../store/preferences';
import {onEach, watchAppState} from './effects';
import {whileSignedIn} from './whileSignedIn';

const LOCK_AFTER_MS = LOCK_AFTER_MINUTES * 60_000;

function* isLockOn() {
  return (yield select(selectPreferences)).biometricLock;
}

function* guardApp() {
  let leftAt = null;

  // Otherwise closing the app would be a way round the lock.
  if (yield* isLockOn()) yield put(lockChanged(true));

  yield* onEach(watchAppState, function* (appState) {
    const isOn = yield* isLockOn();
    if (appState === 'background') leftAt ??= Date.now();
    if (appState === 'active' && leftAt !== null) {
      const awayMs = Date.now() - leftAt;
      leftAt = null;
      // A clock that was set back says nothing about the time spent away.
      if (isOn && (awayMs >= LOCK_AFTER_MS || awayMs < 0))
        yield put(lockChanged(true));
    }
    yield put(coverChanged(isOn && appState !== 'active'));
  });
}

/** With the biometric lock on: covers the app while away, and locks it after long. */
export const appLockSaga = whileSignedIn(guardApp);
