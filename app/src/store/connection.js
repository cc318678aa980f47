import {defineSlice} from './defineSlice';

const initialState = {
  isOffline: false,
  isSocketLive: false,
  isInBackground: false,
  mode: null,
};

export const connectionSlice = defineSlice({
  name: 'connection',
  initialState,
  cached: ['mode'],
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
export const selectIsSandbox = state => state.connection.mode === 'sandbox';
