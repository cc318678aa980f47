import {getSystemName} from 'react-native-device-info';

// Apple's devices answer "iOS" or "iPadOS".
export const devicePlatform = () =>
  getSystemName() === 'Android' ? 'android' : 'ios';
