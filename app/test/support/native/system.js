import {AppState, Dimensions, Linking} from 'react-native';
import {phone} from '../phone';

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
