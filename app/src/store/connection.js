import {MINUTE_MS} from '@exchange/core/durations';
import {defineSlice} from './defineSlice';
import {isFrame} from './events';

const initialState = {
  isOffline: false,
  isSocketLive: false,
  isInBackground: false,
  lastUpdatedAt: null,
  mode: null,
};

export const connectionSlice = defineSlice({
  name: 'connection',
  initialState,
  cached: ['lastUpdatedAt', 'mode'],
  shared: Object.keys(initialState),
  reducers: {
    reachabilityChanged(state, {payload: isReachable}) {
      state.isOffline = !isReachable;
    },
    /** The socket delivers everything that this user, or visitor, may see. */
    socketOpened(state) {
      state.isSocketLive = true;
    },
    socketClosed(state) {
      state.isSocketLive = false;
    },
    backgroundChanged(state, {payload: isInBackground}) {
      state.isInBackground = isInBackground;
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

export const {
  backgroundChanged,
  modeLearned,
  reachabilityChanged,
  socketClosed,
  socketOpened,
} = connectionSlice.actions;

export const selectIsOffline = state => state.connection.isOffline;
export const selectIsSocketLive = state => state.connection.isSocketLive;
export const selectIsInBackground = state => state.connection.isInBackground;
/** On screen and online. */
export const selectIsAwake = ({connection}) =>
  !connection.isInBackground && !connection.isOffline;
export const selectLastUpdatedAt = state => state.connection.lastUpdatedAt;
export const selectIsSandbox = state => state.connection.mode === 'sandbox';
