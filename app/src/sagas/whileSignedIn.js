import {cancel, fork, take} from 'redux-saga/effects';
import {signedIn, signedOut} from '../store/events';

/** A saga that runs `saga` once for each sign-in, and cancels it at sign-out. */
export const whileSignedIn = saga =>
  function* () {
    while (true) {
      yield take(signedIn.match);
      const task = yield fork(saga);
      yield take(signedOut.match);
      yield cancel(task);
    }
  };
