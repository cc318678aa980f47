import {defineSlice} from './defineSlice';
import {isFrame} from './events';

const MINUTE_MS = 60_000;

const initialState = {isOffline: false, lastUpdatedAt: null, mode: null};

export const connectionSlice = defineSlice({
  name: 'connection',
  initialState,
  cached: ['lastUpdatedAt', 'mode'],
  shared: Object.keys(initialState),
  reducers: {
    reachabilityChanged(state, {payload: isReachable}) {
      state.isOffline = !isReachable;
    },
    modeLearned(state, {payload: mode}) {
      state.mode = mode;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isFrame, (state, {meta: {receivedAt}}) => {
      // The banner shows minutes, so most frames leave the state alone.
      state.lastUpdatedAt = receivedAt - (receivedAt % MINUTE_MS);
    }),
});

export const {reachabilityChanged, modeLearned} = connectionSlice.actions;

export const selectIsOffline = state => state.connection.isOffline;
export const selectLastUpdatedAt = state => state.connection.lastUpdatedAt;
export const selectIsSandbox = state => state.connection.mode === 'sandbox';
