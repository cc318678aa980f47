import {configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {api} from './api';
import {appLockSlice} from './appLock';
import {connectionSlice} from './connection';
import {marketSlice} from './market';
import {notificationsSlice} from './notifications';
import {preferencesSlice} from './preferences';
import {savedRequestsSlice} from './savedRequests';
import {sessionSlice} from './session';
import {tradeSlice} from './trade';
import {userChangesSlice} from './userChanges';
import {valueHistorySlice} from './valueHistory';

export const slices = [
  appLockSlice,
  connectionSlice,
  marketSlice,
  notificationsSlice,
  preferencesSlice,
  savedRequestsSlice,
  sessionSlice,
  tradeSlice,
  userChangesSlice,
  valueHistorySlice,
];

/** The store, with `runSaga` to start long-lived work on it. */
export function createStore() {
  const sagas = createSagaMiddleware();
  const store = configureStore({
    reducer: Object.fromEntries(
      [api, ...slices].map(slice => [slice.reducerPath, slice.reducer]),
    ),
    // The development checks would walk the whole state on every price tick.
    middleware: defaults =>
      defaults({immutableCheck: false, serializableCheck: false}).concat(
        api.middleware,
        sagas,
      ),
  });
  return {...store, runSaga: sagas.run};
}
