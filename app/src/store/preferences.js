import {defineSlice} from './defineSlice';

const initialState = {
  scheme: 'system',
  // Null follows the device.
  numberStyle: null,
  dateStyle: null,
  chartKind: 'line',
  hideBalances: false,
  payMethod: null,
  depositMethod: null,
  biometricLock: false,
  holdingsOrder: {by: 'value', isReversed: false, byHand: []},
  // Null follows the user's country.
  taxMethod: null,
};

export const preferencesSlice = defineSlice({
  name: 'preferences',
  initialState,
  cached: Object.keys(initialState),
  shared: ['chartKind', 'scheme', 'numberStyle', 'dateStyle'],
  reducers: {
    preferencesChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;

export const selectPreferences = state => state.preferences;
export const selectHidesBalances = state => state.preferences.hideBalances;
export const selectFormatsKey = ({preferences}) =>
  `${preferences.numberStyle} ${preferences.dateStyle}`;
export const selectTaxMethod = state =>
  state.preferences.taxMethod ?? undefined;
