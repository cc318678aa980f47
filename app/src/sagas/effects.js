import {AppState} from 'react-native';
import {eventChannel} from 'redux-saga';
import {call, delay, putResolve, takeEvery} from 'redux-saga/effects';
import {ApiError} from '../utils/api';

const RESTART_AFTER_MS = 1_000;

/** Runs `saga`, and starts it again whenever it fails. No other saga notices. */
export function* keepRunning(saga) {
  while (true) {
    try {
      return yield call(saga);
    } catch (error) {
      console.error(error);
      yield delay(RESTART_AFTER_MS);
    }
  }
}

/** Runs `saga` for each event of a source whose `subscribe` returns its undoing. */
export function* onEach(subscribe, saga) {
  const events = eventChannel(emit => subscribe(value => emit({value})));
  try {
    yield takeEvery(events, ({value}) => saga(value));
    yield new Promise(() => {});
  } finally {
    events.close();
  }
}

/** A source for `onEach`: the app coming to the front and leaving it. */
export function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Runs a thunk whose failed call is made good by the next reconnection. */
export function* attempt(thunk) {
  try {
    yield putResolve(thunk);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
}
