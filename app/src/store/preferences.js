import {defineSlice} from './defineSlice';

const initialState = {
  scheme: 'system',
  hideBalances: false,
  payMethod: null,
  depositMethod: null,
  biometricLock: false,
};

export const preferencesSlice = defineSlice({
  name: 'preferences',
  initialState,
  cached: Object.keys(initialState),
  shared: ['scheme'],
  reducers: {
    preferencesChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;

export const selectPreferences = state => state.preferences;
export const selectHidesBalances = state => state.preferences.hideBalances;
