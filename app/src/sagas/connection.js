import NetInfo from '@react-native-community/netinfo';
import {fork, put, select, takeEvery} from 'redux-saga/effects';
import {SERVER_URL} from '../../env';
import {
  modeLearned,
  reachabilityChanged,
  selectIsOffline,
} from '../store/connection';
import {connectionRestored} from '../store/events';
import {finishSignOut, request} from '../utils/api';
import {attempt, onEach} from './effects';

function watchNetwork(listener) {
  // Left alone, NetInfo asks a third party. Only our own server matters.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({status}) => status === 200,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(listener);
}

function* noteReachability({isConnected, isInternetReachable}) {
  const isReachable = isConnected !== false && isInternetReachable !== false;
  const wasOffline = yield select(selectIsOffline);
  yield put(reachabilityChanged(isReachable));
  if (wasOffline && isReachable) yield put(connectionRestored());
}

const fetchMode = () => async dispatch => {
  const {mode} = await request({url: '/health'});
  dispatch(modeLearned(mode));
};

function* catchUp() {
  yield fork(attempt, finishSignOut);
  yield* attempt(fetchMode());
}

export function* connectionSaga() {
  yield takeEvery(connectionRestored.match, catchUp);
  yield fork(onEach, watchNetwork, noteReachability);
  yield* catchUp();
}
