import {
  checkNotifications,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

let hasAsked = false;

/** 'granted', 'denied', or 'undetermined' while the user can still be asked. */
export async function notificationPermission() {
  const {status} = await checkNotifications();
  if (status === RESULTS.GRANTED) return 'granted';
  // The library's "denied" means not asked yet, but on Android a refusal reads the same.
  return status === RESULTS.DENIED && !hasAsked ? 'undetermined' : 'denied';
}

export async function requestNotificationPermission() {
  await requestNotifications(['alert', 'sound']);
  hasAsked = true;
  return notificationPermission();
}
