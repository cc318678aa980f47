import {cancel, fork, select, take} from 'redux-saga/effects';
import {signedIn, signedOut} from '../store/events';
import {selectIsSignedIn} from '../store/session';

/** A saga that runs `saga` once for each sign-in, and cancels it at sign-out. */
export const whileSignedIn = saga =>
  function* () {
    while (true) {
      if (!(yield select(selectIsSignedIn))) yield take(signedIn.match);
      const task = yield fork(saga);
      yield take(signedOut.match);
      yield cancel(task);
    }
  };
