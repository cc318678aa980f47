// Replaces what needs a phone. Everything else, the server included, is real.
import './network';
import './photos';
import './system';

jest.mock('../../../env', () => ({SERVER_URL: global.testServer.url}));

jest.mock('@dr.pogodin/react-native-fs', () => require('./files').fileSystem);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheet'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  '@react-native-clipboard/clipboard',
  () => require('./sharing').clipboard,
);
jest.mock(
  '@react-native-community/image-editor',
  () => require('./photos').imageEditor,
);
jest.mock(
  '@react-native-community/netinfo',
  () => require('./network').netInfo,
);
jest.mock('react-native-biometrics', () => require('./security').Biometrics);
jest.mock('react-native-camera-kit-no-google', () => ({Camera: 'Camera'}));
jest.mock('react-native-device-info', () => ({
  getSystemName: () =>
    require('react-native').Platform.select({ios: 'iOS', android: 'Android'}),
}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-image-picker', () => require('./photos').imagePicker);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-keychain', () => require('./security').keychain);
jest.mock('react-native-permissions', () => require('./security').permissions);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => require('./sharing').share);
// Metro leaves it out too.
jest.mock('react-native-svg/css', () => ({}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

// Nothing is laid out here, so lists are told that their window fits 60 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({x: 0, y: 0, width: 390, height});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(60 * 56),
    measureFirstChildLayout: box(60 * 56),
    measureItemLayout: box(56),
  };
});
