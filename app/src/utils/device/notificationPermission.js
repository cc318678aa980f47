import {
  checkNotifications,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

/** 'granted', 'denied', or 'undetermined' while the user can still be asked. */
export async function notificationPermission() {
  const {status} = await checkNotifications();
  // The library's "denied" means not granted yet; a final refusal is "blocked".
  if (status === RESULTS.DENIED) return 'undetermined';
  return status === RESULTS.GRANTED ? 'granted' : 'denied';
}

export async function requestNotificationPermission() {
  const {status} = await requestNotifications(['alert', 'sound']);
  return status === RESULTS.GRANTED ? 'granted' : 'denied';
}
