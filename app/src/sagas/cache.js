import {call, select, takeEvery, throttle} from 'redux-saga/effects';
import {slices} from '../store';
import {backgroundChanged, reachabilityChanged} from '../store/connection';
import {signedIn} from '../store/events';
import {withKept} from '../store/kept';
import {preferencesChanged} from '../store/preferences';
import {selectIsSignedIn} from '../store/session';
import {
  DEVICE_RECORD,
  USER_RECORD,
  writeRecord,
} from '../utils/storage/records';

const SAVE_USER_EVERY_MS = 500;
// Prices change every second, and writing them as often would drain a battery.
const SAVE_DEVICE_EVERY_MS = 10_000;
const SAVE_AT_ONCE = [
  signedIn,
  preferencesChanged,
  reachabilityChanged,
  backgroundChanged,
];

const recordOf = (name, state) =>
  Object.fromEntries(
    slices.map(slice => [slice.name, slice.partFor(name, state[slice.name])]),
  );

/** Stores the slices' `cached` fields and the kept queries as they change. */
export function* cacheSaga() {
  const lastSaved = {};

  async function save(name, record) {
    const text = JSON.stringify(record);
    // An idle tab must not overwrite what another one has stored since.
    if (text === lastSaved[name]) return;
    lastSaved[name] = text;
    // A full disk costs the offline view, which is no reason to stop the app.
    await writeRecord(name, record).catch(() => delete lastSaved[name]);
  }

  function* saveUser() {
    const state = yield select();
    if (!selectIsSignedIn(state)) return;
    yield call(
      save,
      USER_RECORD,
      withKept(recordOf(USER_RECORD, state), state),
    );
  }

  function* saveDevice() {
    yield call(save, DEVICE_RECORD, recordOf(DEVICE_RECORD, yield select()));
  }

  yield takeEvery(signedIn.match, () => delete lastSaved[USER_RECORD]);
  yield takeEvery(SAVE_AT_ONCE, saveUser);
  yield takeEvery(SAVE_AT_ONCE, saveDevice);
  yield throttle(SAVE_USER_EVERY_MS, '*', saveUser);
  yield throttle(SAVE_DEVICE_EVERY_MS, '*', saveDevice);
}
