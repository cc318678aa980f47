import {chooseNumberStyle} from '@exchange/core/numberStyle';
import {select, take} from 'redux-saga/effects';
import {preferencesChanged, selectPreferences} from '../store/preferences';
import {chooseDateStyle} from '../utils/dates';
import {deviceDateStyle, deviceNumberStyle} from '../utils/device/region';

/** Keeps the formatters in the styles that the user chose, or else in the device's. */
export function* formatsSaga() {
  while (true) {
    const {numberStyle, dateStyle} = yield select(selectPreferences);
    chooseNumberStyle(numberStyle ?? deviceNumberStyle());
    chooseDateStyle(dateStyle ?? deviceDateStyle());
    yield take(preferencesChanged.match);
  }
}
