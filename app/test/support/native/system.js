import {
  AppState,
  Dimensions,
  Linking,
  Platform,
  ReactNativeVersion,
} from 'react-native';
import {phone} from '../phone';

// The preset claims version 1000, for which React Navigation uses a deprecated API.
const {major, minor, patch} = ReactNativeVersion;
Platform.constants.reactNativeVersion = {major, minor, patch};

const display = {width: 390, height: 844, scale: 3, fontScale: 1};
Dimensions.set({window: display, screen: display});

Object.defineProperty(AppState, 'currentState', {get: () => phone.appState});
AppState.addEventListener = (type, listener) => ({
  remove: phone.watch(type === 'change' ? 'appState' : type, listener),
});

Linking.openSettings = async () => {
  phone.settingsOpened = true;
};

const realNow = Date.now;
Date.now = () => realNow() + phone.clockAheadMs;

for (const name of ['NumberFormat', 'DateTimeFormat']) {
  Intl[name] = new Proxy(Intl[name], {
    construct: (Real, [locale = phone.locale, options]) =>
      new Real(locale, options),
  });
}
