import {Platform} from 'react-native';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';

const CAMERA = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});

/** Resolves with 'granted', 'denied' or 'unavailable'. */
export async function askForCamera() {
  const permission = await request(CAMERA);
  if (permission === RESULTS.UNAVAILABLE) return 'unavailable';
  return permission === RESULTS.GRANTED ? 'granted' : 'denied';
}
