import {defineSlice} from './defineSlice';

export const LOCK_AFTER_MINUTES = 5;

export const appLockSlice = defineSlice({
  name: 'appLock',
  initialState: {isLocked: false, isCovered: false},
  reducers: {
    lockChanged(state, {payload: isLocked}) {
      state.isLocked = isLocked;
    },
    coverChanged(state, {payload: isCovered}) {
      state.isCovered = isCovered;
    },
  },
});

export const {lockChanged, coverChanged} = appLockSlice.actions;

export const selectIsLocked = state => state.appLock.isLocked;
export const selectIsAppHidden = ({appLock}) =>
  appLock.isLocked || appLock.isCovered;
